import type { Backend } from '../services/Backend';
import { hasErrorCode } from '../services/BackendError';

/** Longer than the function's own timeout of 55 s. */
const DELETION_TIMEOUT_MS = 60_000;

/** Resolves once the account and its documents no longer exist. Safe to repeat. */
export async function deleteRemoteAccount(
  backend: Backend,
  authorizationCode: string | null,
): Promise<void> {
  try {
    await backend.callFunction(
      'deleteAccountData',
      { authorizationCode },
      { timeoutMs: DELETION_TIMEOUT_MS },
    );
  } catch (error) {
    // The function deletes the user last, and Firebase then ends the session. So an ended session
    // means that an earlier call succeeded and its response was lost.
    const isAlreadyDeleted =
      hasErrorCode(error, 'unauthenticated') && (await backend.auth.getSessionUid()) === null;
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}
