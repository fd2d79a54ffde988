import { buildProfile, buildRace } from '../dev/samples/sampleRecords';
import { buildSummary } from '../src/domain/coach/buildSummary';
import type { CoachRequest } from '../src/domain/coach/protocol';

type AthleteData = Partial<Parameters<typeof buildSummary>[0]>;

/** Returns a valid `coachAsk` payload, by default for an athlete with one race. */
export function createCoachRequest(
  question = 'Where do I lose the most time?',
  athleteData: AthleteData = {},
): CoachRequest {
  const summary = buildSummary({
    profile: buildProfile(),
    races: [buildRace()],
    sessions: [],
    pacingPlan: null,
    benchmarks: [],
    today: '2027-01-11',
    ...athleteData,
  });
  return { question, summary, recentMessages: [] };
}
