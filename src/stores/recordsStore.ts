import { createStore } from 'zustand/vanilla';

import type { CoachMessage } from '../domain/schemas/coachMessage';
import type { CollectionName, RecordOf } from '../domain/schemas/collections';
import { PACING_PLAN_ID, type PacingPlan } from '../domain/schemas/pacingPlan';
import { PROFILE_ID, type Profile } from '../domain/schemas/profile';
import type { Race } from '../domain/schemas/race';
import type { Reminder } from '../domain/schemas/reminder';
import type { Session } from '../domain/schemas/session';
import type { TrainingPlan } from '../domain/schemas/trainingPlan';
import type { RecordRepository } from '../storage/recordRepository';

/** The records that are not deleted. A field keeps its identity until its collection changes. */
export interface RecordsState {
  /** Null before onboarding. */
  profile: Profile | null;
  /** Newest first. */
  races: readonly Race[];
  pacingPlan: PacingPlan | null;
  trainingPlans: readonly TrainingPlan[];
  /** Earliest first. */
  sessions: readonly Session[];
  reminders: readonly Reminder[];
  /** Oldest first. */
  coachMessages: readonly CoachMessage[];
}

function compareDates(first: { date: string }, second: { date: string }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** Mirrors `repository` as zustand state for screens and other stores. */
export function createRecordsStore(repository: RecordRepository) {
  function listRecords<Name extends CollectionName>(collection: Name) {
    return repository
      .listEntries(collection)
      .map(entry => entry.record)
      .filter((record): record is RecordOf<Name> => record.deletedAt === null);
  }

  const readers: Record<CollectionName, () => Partial<RecordsState>> = {
    profiles: () => ({
      profile: listRecords('profiles').find(({ id }) => id === PROFILE_ID) ?? null,
    }),
    races: () => ({
      races: listRecords('races').sort(
        (first, second) => compareDates(second, first) || second.createdAt - first.createdAt,
      ),
    }),
    pacingPlans: () => ({
      pacingPlan: listRecords('pacingPlans').find(({ id }) => id === PACING_PLAN_ID) ?? null,
    }),
    trainingPlans: () => ({ trainingPlans: listRecords('trainingPlans') }),
    sessions: () => ({ sessions: listRecords('sessions').sort(compareDates) }),
    reminders: () => ({ reminders: listRecords('reminders') }),
    coachMessages: () => ({
      coachMessages: listRecords('coachMessages').sort(
        (first, second) => first.createdAt - second.createdAt,
      ),
    }),
  };

  const state = createStore<RecordsState>(() => ({
    profile: null,
    races: [],
    pacingPlan: null,
    trainingPlans: [],
    sessions: [],
    reminders: [],
    coachMessages: [],
  }));

  repository.subscribe(entries => {
    const changes: Partial<RecordsState> = {};
    for (const collection of new Set(entries.map(entry => entry.collection))) {
      Object.assign(changes, readers[collection]());
    }
    state.setState(changes);
  });

  return { state };
}

export type RecordsStore = ReturnType<typeof createRecordsStore>;
