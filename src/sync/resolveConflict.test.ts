import { createSampleRace, getSampleRecord } from '../../test/remoteFixtures';
import type { Profile } from '../domain/schemas/profile';
import type { RecordEntry } from '../storage/recordRepository';
import { resolveConflict, resolveFirstConflict } from './resolveConflict';

function createRaceEntry(name: string, updatedAt: number, isPending = false): RecordEntry {
  return { collection: 'races', record: createSampleRace('race', { name, updatedAt }), isPending };
}

function toTombstone(entry: RecordEntry): RecordEntry {
  const { id, updatedAt } = entry.record;
  return { ...entry, record: { id, updatedAt, deletedAt: updatedAt } };
}

function createProfileEntry(changes: Partial<Profile>, isPending = false): RecordEntry {
  const record = { ...getSampleRecord('profiles'), ...changes };
  return { collection: 'profiles', record, isPending };
}

describe('resolveConflict', () => {
  const remote = createRaceEntry('remote', 10);

  it('takes a later remote version over a pending edit', () => {
    expect(resolveConflict(createRaceEntry('local', 9, true), remote)).toBe(remote);
  });

  it('keeps a later pending edit', () => {
    expect(resolveConflict(createRaceEntry('local', 11, true), remote)).toBeNull();
  });

  it("takes the server's copy at equal updatedAt", () => {
    expect(resolveConflict(createRaceEntry('local', 10, true), remote)).toBe(remote);
  });

  it('stores nothing for a version that the device already has', () => {
    expect(resolveConflict(createRaceEntry('remote', 10), remote)).toBeNull();
  });

  it('keeps a deletion over an edit of equal updatedAt', () => {
    expect(resolveConflict(toTombstone(createRaceEntry('local', 10, true)), remote)).toBeNull();
  });

  it('queues a done session again when a tombstone of equal updatedAt replaced it', () => {
    const record = getSampleRecord('sessions');
    const done: RecordEntry = { collection: 'sessions', record, isPending: false };

    expect(resolveConflict(done, toTombstone(done))).toEqual({ ...done, isPending: true });
  });
});

describe('resolveFirstConflict', () => {
  it("takes the account's profile over a later blank one", () => {
    const blank = { updatedAt: 99, raceDate: null, targetSec: null, trainingWeekdays: [] };
    const remote = createProfileEntry({ updatedAt: 10 });

    expect(resolveFirstConflict(createProfileEntry(blank, true), remote)).toBe(remote);
  });

  it("fills an empty field of the account's profile from the device", () => {
    const local = createProfileEntry({ raceDate: '2027-06-05', birthYear: 2000 }, true);
    const remote = createProfileEntry({ raceDate: null, updatedAt: 10 });

    expect(resolveFirstConflict(local, remote)).toEqual(
      createProfileEntry({ raceDate: '2027-06-05', updatedAt: 11 }, true),
    );
  });
});
