import { isEqual } from 'es-toolkit/predicate';

import type { RecordOrTombstone } from '../domain/schemas/collections';
import type { Profile } from '../domain/schemas/profile';
import type { RecordEntry } from '../storage/recordRepository';

/** At equal `updatedAt`: a done or skipped session, then a tombstone, then any other record. */
function getTiePriority({ collection, record }: RecordEntry): number {
  if (record.deletedAt !== null) {
    return 1;
  }
  return collection === 'sessions' && 'status' in record && record.status !== 'planned' ? 2 : 0;
}

/**
 * Returns the entry to store after pulling `remote`, or null when `local` needs no change. The
 * later `updatedAt` wins. A full tie goes to the server's copy, which every device sees.
 */
export function resolveConflict(
  local: RecordEntry | undefined,
  remote: RecordEntry,
): RecordEntry | null {
  if (!local) {
    return remote;
  }
  const localLead =
    local.record.updatedAt - remote.record.updatedAt ||
    getTiePriority(local) - getTiePriority(remote);
  if (localLead > 0) {
    return local.isPending ? null : { ...local, isPending: true };
  }
  return isEqual(local, remote) ? null : remote;
}

function isProfile(record: RecordOrTombstone | undefined): record is Profile {
  return record !== undefined && 'birthYear' in record;
}

/**
 * Resolves the first pull from an account. The account's profile wins whatever its `updatedAt`,
 * since a new device's profile is recent but nearly blank; the device only fills empty fields.
 */
export function resolveFirstConflict(
  local: RecordEntry | undefined,
  remote: RecordEntry,
): RecordEntry | null {
  const deviceProfile = local?.record;
  const accountProfile = remote.record;
  if (!isProfile(deviceProfile) || !isProfile(accountProfile)) {
    return resolveConflict(local, remote);
  }
  const profile: Profile = {
    ...accountProfile,
    raceDate: accountProfile.raceDate ?? deviceProfile.raceDate,
    targetSec: accountProfile.targetSec ?? deviceProfile.targetSec,
    maxHeartRateBpm: accountProfile.maxHeartRateBpm ?? deviceProfile.maxHeartRateBpm,
    trainingWeekdays:
      accountProfile.trainingWeekdays.length > 0
        ? accountProfile.trainingWeekdays
        : deviceProfile.trainingWeekdays,
  };
  return isEqual(profile, accountProfile)
    ? remote
    : { ...remote, record: { ...profile, updatedAt: profile.updatedAt + 1 }, isPending: true };
}
