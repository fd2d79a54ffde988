import type { Backend } from '../services/Backend';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { deleteRemoteAccount } from '../sync/deleteRemoteAccount';
import { createOnlineTask, type OnlineTask } from '../sync/onlineTask';

/** Deletes the account on the server, retrying until that succeeds, and only then the local data. */
export function createAccountDeletion(services: Services, deleteLocalData: () => Promise<void>) {
  let authorizationCode: string | null = null;
  let task: OnlineTask | undefined;
  let firstAttempt = Promise.resolve();

  async function attemptDeletion(backend: Backend) {
    // Apple's code is single use, so only the first attempt sends it.
    const code = authorizationCode;
    authorizationCode = null;
    await deleteRemoteAccount(backend, code);
    await backend.auth.signOut();
    await deleteLocalData();
    return true;
  }

  return {
    /**
     * Asks Apple for the code with which the server revokes its token. Returns false when the
     * athlete cancels. When Apple is unreachable, the deletion proceeds without the revocation.
     */
    async requestAuthorization(): Promise<boolean> {
      if (!services.network.isOnline()) {
        return true;
      }
      try {
        const credential = await services.appleSignIn.requestCredential();
        authorizationCode = credential?.authorizationCode ?? null;
        return credential !== null;
      } catch {
        return true;
      }
    },
    start(backend: Backend): Unsubscribe {
      task = createOnlineTask(services, () => attemptDeletion(backend));
      firstAttempt = task.runNow();
      return task.stop;
    },
    waitForFirstAttempt: () => firstAttempt,
    async retryNow() {
      await task?.runNow();
    },
  };
}
