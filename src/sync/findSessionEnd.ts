import type { Backend } from '../services/Backend';
import { hasErrorCode } from '../services/BackendError';

export type SessionEnd = 'expired' | 'accountDeleted';

/** Returns why the session of `uid` has ended, or null when `error` has another cause. */
export async function findSessionEnd(
  backend: Backend,
  uid: string,
  error: unknown,
): Promise<SessionEnd | null> {
  if (!hasErrorCode(error, 'permission-denied', 'unauthenticated')) {
    return null;
  }
  if ((await backend.auth.getSessionUid()) !== uid) {
    return 'expired';
  }
  return (await backend.records.isAccountDeleted(uid)) ? 'accountDeleted' : null;
}
