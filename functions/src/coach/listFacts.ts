import { compact } from 'es-toolkit/array';

import {
  getCohortName,
  getSegmentKeyPhrase,
  SESSION_NAMES,
} from '../../../src/domain/coach/answers/wording';
import type { CoachAnswer } from '../../../src/domain/coach/protocol';
import type { CoachSummary, RaceSummary } from '../../../src/domain/coach/summary';
import { formatDuration, formatSignedDuration } from '../../../src/domain/time/formatDuration';

/** Older races are listed by finish time only, to fit a small model's context. */
const DETAILED_RACE_COUNT = 2;

function describeRace(race: RaceSummary): string {
  const tags = compact([race.date, race.isSimulation && 'simulation', race.isPersonalBest && 'PB']);
  return `${race.name.trim() || 'Unnamed race'} (${tags.join(', ')}): ${formatDuration(race.totalSec)}`;
}

function listSplits({ durationsSec, typicalSec, heartRatesBpm }: RaceSummary): string[] {
  return typicalSec.flatMap((referenceSec, index) => {
    const durationSec = durationsSec[index];
    const heartRate = heartRatesBpm[index] ? `, ${heartRatesBpm[index]} bpm` : '';
    return durationSec
      ? `- ${getSegmentKeyPhrase(index)}: ${formatDuration(durationSec)} (${formatSignedDuration(durationSec - referenceSec)} against ${formatDuration(referenceSec)} for the same finish time${heartRate})`
      : [];
  });
}

/** Returns the summary and the engine's answer as text, with every time already formatted. */
export function listFacts(summary: CoachSummary, engineAnswer: CoachAnswer): string {
  const { today, units, goal, cohort, races, upcomingSessions } = summary;
  const { p10Sec, p50Sec, p90Sec } = goal.prediction;
  return compact([
    `Today: ${today}. Division: ${goal.division}. Units: ${units}.`,
    goal.raceDate && `Race date: ${goal.raceDate}.`,
    goal.targetSec && `Target: ${formatDuration(goal.targetSec)}.`,
    `Prediction: ${formatDuration(p50Sec)}, range ${formatDuration(p10Sec)} to ${formatDuration(p90Sec)}.`,
    `Median finish of ${getCohortName(summary)}: ${formatDuration(cohort.medianFinishSec)}.`,
    ...races.flatMap((race, index) => [
      describeRace(race),
      ...(index < DETAILED_RACE_COUNT ? listSplits(race) : []),
    ]),
    ...upcomingSessions.map(
      ({ date, type, plannedMinutes }) =>
        `Planned on ${date}: ${SESSION_NAMES[type]}, ${plannedMinutes} min.`,
    ),
    `Analysis for this question: ${engineAnswer.text}`,
  ]).join('\n');
}
