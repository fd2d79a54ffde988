import { PACING_PLAN_ID, type PacingPlanDraft } from '../domain/schemas/pacingPlan';
import type { StoreContext } from './StoreContext';

/** Writes the athlete's one pacing plan, which screens read from the records store. */
export function createPacingStore({ repository, services }: StoreContext) {
  return {
    /** Replaces the current plan. Rejects when the write fails. */
    savePlan: (draft: PacingPlanDraft): Promise<void> =>
      repository.save('pacingPlans', [{ ...draft, id: PACING_PLAN_ID, sentToWatchAt: null }]),
    /** Rejects when there is no plan or the write fails. */
    markSentToWatch: (): Promise<void> =>
      repository.update('pacingPlans', PACING_PLAN_ID, { sentToWatchAt: services.clock.now() }),
  };
}
