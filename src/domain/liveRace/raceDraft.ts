import { z } from 'zod';

import { ROUND_COUNT, SEGMENT_COUNT } from '../course/course';
import { heartRateSchema, idSchema } from '../schemas/common';
import { raceSchema } from '../schemas/race';
import { toLocalDate } from '../time/localDate';
import type { Activity } from '../timer/activity';
import { getElapsedMs } from '../timer/readings';
import { addTotals, EMPTY_TOTALS, getAverageHeartRateBpm } from '../timer/totals';
import { buildSegments } from './buildSegments';
import { STEPS_PER_ROUND } from './courseSteps';
import { findRaceProblem, findSegmentProblem, type RaceProblem } from './raceProblem';

/** A timed race that the athlete has neither saved nor discarded. */
export const raceDraftSchema = z.object({
  race: raceSchema.omit({ updatedAt: true, deletedAt: true }),
  sessionId: idSchema.nullable(),
  segmentTargets: z.array(z.number().positive()).length(SEGMENT_COUNT).nullable(),
  /** Fewer than 8 in a partial simulation. */
  roundCount: z.int().min(1).max(ROUND_COUNT),
  isEndedEarly: z.boolean(),
  averageHeartRateBpm: heartRateSchema.nullable(),
});
export type RaceDraft = z.infer<typeof raceDraftSchema>;

export type RaceDraftChanges = Partial<Pick<RaceDraft['race'], 'name' | 'raceType' | 'segments'>>;

export function findDraftProblem(draft: RaceDraft): RaceProblem | null {
  if (draft.isEndedEarly) {
    return { type: 'endedEarly' };
  }
  return draft.roundCount === ROUND_COUNT
    ? findRaceProblem(draft.race)
    : findSegmentProblem(draft.race.segments);
}

/** Applies `changes` and decides `race.complete` again. */
export function changeDraft(draft: RaceDraft, changes: RaceDraftChanges): RaceDraft {
  const race = { ...draft.race, ...changes };
  const complete =
    draft.roundCount === ROUND_COUNT && findDraftProblem({ ...draft, race }) === null;
  return { ...draft, race: { ...race, complete } };
}

/** `activity` must be a race whose timer is over. */
export function createRaceDraft({ id, program, timer, race, sessionId }: Activity): RaceDraft {
  if (race === null) {
    throw new Error(`Cannot create a race draft: activity ${id} has no race context`);
  }
  const { segmentTargets, ...raceFields } = race;
  const courseStepCount = program.steps.flatMap(step => step.courseStepIndexes).length;
  // A relay athlete rests during the unassigned steps, which would lower the average heart rate.
  const assignedTotals = timer.splits
    .filter((_, index) => program.steps[index]?.kind !== 'unassigned')
    .reduce((sum, split) => addTotals(sum, split.totals), EMPTY_TOTALS);
  const draft: RaceDraft = {
    race: {
      ...raceFields,
      id,
      createdAt: timer.startedAtMs,
      date: toLocalDate(timer.startedAtMs),
      name: '',
      source: 'live',
      totalSec: Math.floor(getElapsedMs(timer) / 1000),
      complete: false,
      segments: [],
    },
    sessionId,
    segmentTargets,
    roundCount: Math.ceil(courseStepCount / STEPS_PER_ROUND),
    isEndedEarly: timer.status !== 'finished',
    averageHeartRateBpm: getAverageHeartRateBpm(assignedTotals),
  };
  return changeDraft(draft, { segments: buildSegments(id, program.steps, timer) });
}
