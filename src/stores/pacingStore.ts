import { isEqual } from 'es-toolkit/predicate';

import { PACING_PLAN_ID, type PacingPlanDraft } from '../domain/schemas/pacingPlan';
import type { StoreContext } from './StoreContext';

/** Writes the athlete's one pacing plan, which screens read from the records store. */
export function createPacingStore({ repository, records, services }: StoreContext) {
  /** Replaces the current plan; an unchanged one stays marked as sent. Rejects on a failed write. */
  function savePlan(draft: PacingPlanDraft): Promise<void> {
    const { pacingPlan } = records.state.getState();
    const isUnchanged = pacingPlan !== null && isEqual(pacingPlan, { ...pacingPlan, ...draft });
    const sentToWatchAt = isUnchanged ? pacingPlan.sentToWatchAt : null;
    return repository.save('pacingPlans', [{ ...draft, id: PACING_PLAN_ID, sentToWatchAt }]);
  }

  /** Rejects when there is no plan or the write fails. */
  function markSentToWatch(): Promise<void> {
    return repository.update('pacingPlans', PACING_PLAN_ID, {
      sentToWatchAt: services.clock.now(),
    });
  }

  return { savePlan, markSentToWatch };
}
