import { buildProfile, buildRace } from '../dev/samples/sampleRecords';
import { answerQuestion } from '../src/domain/coach/answerQuestion';
import { buildSummary } from '../src/domain/coach/buildSummary';
import { coachRequestSchema, type CoachRequest } from '../src/domain/coach/protocol';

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

/** A `coachAsk` handler for the fake backend: the real engine, without the subscription check. */
export function respondAsCoach(request: unknown) {
  return answerQuestion(coachRequestSchema.parse(request));
}
