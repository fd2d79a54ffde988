import { parseRecord, type CollectionName } from '../../domain/schemas/collections';
import { PROFILE_ID, type Profile } from '../../domain/schemas/profile';
import { TRAINING_PLAN_ID, trainingWeekdaysSchema } from '../../domain/schemas/trainingPlan';
import { toLocalDate } from '../../domain/time/localDate';
import { buildPlan, type PlanSettings } from '../../domain/training/buildPlan';
import { isPlanOutdated } from '../../domain/training/isPlanOutdated';
import { findCurrentPlan, findStoredPlan } from '../../domain/training/planQueries';
import { reconcileSessions } from '../../domain/training/reconcileSessions';
import type { RecordEntry } from '../../storage/recordRepository';
import type { StoreContext } from '../StoreContext';

function createEntry(collection: CollectionName, draft: object, updatedAt: number): RecordEntry {
  const record = parseRecord(collection, { ...draft, updatedAt, deletedAt: null });
  return { collection, record, isPending: true };
}

/**
 * Returns the earliest `updatedAt` that replaces the stored version. The athlete's edits are
 * stamped with the clock, so under last-write-wins they beat a generated write from any device.
 */
function getGeneratedUpdatedAt(
  { repository }: StoreContext,
  collection: CollectionName,
  id: string,
) {
  return (repository.getEntry(collection, id)?.record.updatedAt ?? 0) + 1;
}

/** Includes tombstones, so the value never decreases. */
function getRacesUpdatedAt({ repository }: StoreContext): number {
  return Math.max(0, ...repository.listEntries('races').map(({ record }) => record.updatedAt));
}

function createPlanEntry(
  context: StoreContext,
  profile: Profile,
  settings: PlanSettings,
  updatedAt: number,
): RecordEntry {
  const { races, trainingPlans } = context.records.state.getState();
  const plan = buildPlan({
    ...settings,
    profile,
    races,
    racesUpdatedAt: getRacesUpdatedAt(context),
    previousPlan: findStoredPlan(trainingPlans),
    now: context.services.clock.now(),
  });
  return createEntry('trainingPlans', plan, updatedAt);
}

/** Returns the profile with `settings`, and the plan for it. */
export function buildSettingsEntries(context: StoreContext, settings: PlanSettings): RecordEntry[] {
  const { profile } = context.records.state.getState();
  if (profile === null) {
    throw new Error('Cannot build a training plan: the profile does not exist');
  }
  const { getNextUpdatedAt } = context.repository;
  return [
    createEntry('profiles', { ...profile, ...settings }, getNextUpdatedAt('profiles', PROFILE_ID)),
    createPlanEntry(
      context,
      profile,
      settings,
      getNextUpdatedAt('trainingPlans', TRAINING_PLAN_ID),
    ),
  ];
}

/**
 * Returns a rebuilt plan when the stored one is outdated. It never creates the first plan: on a
 * new device the profile can arrive by sync before the account's plan does.
 */
export function buildPlanEntries(context: StoreContext): RecordEntry[] {
  const { repository, records, services } = context;
  const { profile, trainingPlans } = records.state.getState();
  const plan = findStoredPlan(trainingPlans);
  if (!plan || !profile || !isPlanOutdated(plan, profile, getRacesUpdatedAt(context))) {
    return [];
  }
  const { raceDate, trainingWeekdays } = profile;
  if (
    raceDate === null ||
    raceDate < toLocalDate(services.clock.now()) ||
    !trainingWeekdaysSchema.safeParse(trainingWeekdays).success
  ) {
    return [];
  }
  // When the profile arrived by sync, the plan of the device that edited it must win.
  const updatedAt = repository.getEntry('profiles', PROFILE_ID)?.isPending
    ? repository.getNextUpdatedAt('trainingPlans', TRAINING_PLAN_ID)
    : getGeneratedUpdatedAt(context, 'trainingPlans', TRAINING_PLAN_ID);
  return [createPlanEntry(context, profile, { raceDate, trainingWeekdays }, updatedAt)];
}

/** Returns the writes that make the upcoming sessions match the current plan. */
export function buildSessionEntries(context: StoreContext): RecordEntry[] {
  const records = context.records.state.getState();
  // Sessions whose plan or profile has not been restored or synced yet are left alone.
  if (records.profile === null || findStoredPlan(records.trainingPlans) === null) {
    return [];
  }
  const today = toLocalDate(context.services.clock.now());
  const { saved, removedIds } = reconcileSessions(
    findCurrentPlan(records),
    records.sessions,
    today,
  );
  return [
    ...saved.map(session =>
      createEntry('sessions', session, getGeneratedUpdatedAt(context, 'sessions', session.id)),
    ),
    ...removedIds.map((id): RecordEntry => {
      const updatedAt = getGeneratedUpdatedAt(context, 'sessions', id);
      const record = { id, updatedAt, deletedAt: context.services.clock.now() };
      return { collection: 'sessions', record, isPending: true };
    }),
  ];
}
