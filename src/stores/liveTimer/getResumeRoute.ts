import type { RaceDraft } from '../../domain/liveRace/raceDraft';
import type { Activity } from '../../domain/timer/activity';
import { isFinal } from '../../domain/timer/readings';

/** Returns the screen to reopen at launch, so that a kill never hides a running or unsaved activity. */
export function getResumeRoute(
  { activity }: { activity: Activity | null },
  { drafts }: { drafts: readonly RaceDraft[] },
) {
  if (activity === null) {
    return drafts.length > 0 ? 'FinishSummary' : null;
  }
  if (activity.program.kind === 'race') {
    return isFinal(activity.timer) ? 'FinishSummary' : 'LiveRace';
  }
  return isFinal(activity.timer) ? 'WorkoutSummary' : 'LiveWorkout';
}
