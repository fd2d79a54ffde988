import { createStore } from 'zustand/vanilla';

import type { CoachMessage } from '../domain/schemas/coachMessage';
import type { CollectionName, RecordOf } from '../domain/schemas/collections';
import { PACING_PLAN_ID, type PacingPlan } from '../domain/schemas/pacingPlan';
import { PROFILE_ID, type Profile } from '../domain/schemas/profile';
import type { Race } from '../domain/schemas/race';
import type { Reminder } from '../domain/schemas/reminder';
import type { Session } from '../domain/schemas/session';
import type { TrainingPlan } from '../domain/schemas/trainingPlan';
import type { RecordEntry, RecordRepository } from '../storage/recordRepository';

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

type Comparator<Value> = (first: Value, second: Value) => number;

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const compareIds: Comparator<{ id: string }> = (first, second) =>
  compareStrings(first.id, second.id);

const compareRaces: Comparator<Race> = (first, second) =>
  compareStrings(second.date, first.date) || second.createdAt - first.createdAt;

const compareSessions: Comparator<Session> = (first, second) =>
  compareStrings(first.date, second.date);

const compareMessages: Comparator<CoachMessage> = (first, second) =>
  first.createdAt - second.createdAt;

/** Returns `records` with the entries of `collection` applied, or `records` itself when there are none. */
function applyEntries<Name extends CollectionName>(
  records: readonly RecordOf<Name>[],
  entries: readonly RecordEntry[],
  collection: Name,
  compare: Comparator<RecordOf<Name>> = compareIds,
): readonly RecordOf<Name>[] {
  const changedRecords = new Map(
    entries
      .filter(entry => entry.collection === collection)
      .map(({ record }) => [record.id, record]),
  );
  if (changedRecords.size === 0) {
    return records;
  }
  const savedRecords = [...changedRecords.values()].filter(
    (record): record is RecordOf<Name> => record.deletedAt === null,
  );
  return records
    .filter(({ id }) => !changedRecords.has(id))
    .concat(savedRecords)
    .sort((first, second) => compare(first, second) || compareIds(first, second));
}

/** Mirrors `repository` as zustand state for screens and other stores. */
export function createRecordsStore(repository: RecordRepository) {
  function findRecord<Name extends CollectionName>(collection: Name, id: string) {
    const record = repository.getEntry(collection, id)?.record;
    return record?.deletedAt === null ? record : null;
  }

  const state = createStore<RecordsState>(() => ({
    profile: null,
    races: [],
    pacingPlan: null,
    trainingPlans: [],
    sessions: [],
    reminders: [],
    coachMessages: [],
  }));

  repository.subscribe(entries =>
    state.setState(previous => ({
      profile: findRecord('profiles', PROFILE_ID),
      races: applyEntries(previous.races, entries, 'races', compareRaces),
      pacingPlan: findRecord('pacingPlans', PACING_PLAN_ID),
      trainingPlans: applyEntries(previous.trainingPlans, entries, 'trainingPlans'),
      sessions: applyEntries(previous.sessions, entries, 'sessions', compareSessions),
      reminders: applyEntries(previous.reminders, entries, 'reminders'),
      coachMessages: applyEntries(
        previous.coachMessages,
        entries,
        'coachMessages',
        compareMessages,
      ),
    })),
  );

  return { state };
}

export type RecordsStore = ReturnType<typeof createRecordsStore>;
