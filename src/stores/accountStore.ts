import { createStore } from 'zustand/vanilla';

import { accountLinkSchema, type Account, type AccountLink } from '../domain/schemas/account';
import { i18n } from '../locales/i18n';
import type { Backend } from '../services/Backend';
import { BackendError, hasErrorCode } from '../services/BackendError';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import type { SessionEnd } from '../sync/findSessionEnd';
import { listAllEntries } from '../sync/syncQueue';
import { createAccountDeletion } from './accountDeletion';
import type { StoreContext } from './StoreContext';
import { createSyncStore } from './syncStore';

interface AccountState {
  /** `unavailable`: the build has no backend. */
  status: 'unavailable' | 'guest' | 'awaitingMerge' | 'signedIn' | 'deleting';
  /** Null for a guest, and until the athlete has confirmed a merge. */
  accountId: string | null;
  email: string | null;
  isSigningIn: boolean;
  /** True when the local records have been linked to an account, even after a sign-out. */
  hasUsedAccount: boolean;
}

interface AccountDependencies {
  deleteLocalData: () => Promise<void>;
}

export function createAccountStore(
  context: StoreContext,
  { deleteLocalData }: AccountDependencies,
) {
  const { backend, appleSignIn, network, toast } = context.services;
  const linkValue = createDeviceValue(context.database, 'accountLink', accountLinkSchema);
  const sync = createSyncStore(context);
  const deletion = createAccountDeletion(context.services, deleteLocalData);
  const state = createStore<AccountState>(() => ({
    status: backend ? 'guest' : 'unavailable',
    accountId: null,
    email: null,
    isSigningIn: false,
    hasUsedAccount: false,
  }));
  let link: AccountLink = { ownerUid: null, session: null };

  function publishLink(nextLink: AccountLink) {
    link = nextLink;
    const { session, ownerUid } = link;
    state.setState({
      status: session?.status ?? 'guest',
      accountId: session && session.status !== 'awaitingMerge' ? session.uid : null,
      email: session?.email ?? null,
      hasUsedAccount: ownerUid !== null,
    });
  }

  async function saveLink(nextLink: AccountLink) {
    await linkValue.write(nextLink);
    publishLink(nextLink);
  }

  function linkAccount(account: Account) {
    return saveLink({ ownerUid: account.uid, session: { ...account, status: 'signedIn' } });
  }

  async function saveSession(account: Account) {
    const isOtherAccount = link.ownerUid !== null && link.ownerUid !== account.uid;
    if (isOtherAccount && listAllEntries(context.repository).length > 0) {
      await saveLink({ ...link, session: { ...account, status: 'awaitingMerge' } });
    } else {
      await linkAccount(account);
      toast.show(i18n.t('account.toasts.signedIn'));
    }
  }

  async function authenticate(availableBackend: Backend) {
    if (!network.isOnline()) {
      throw new BackendError('unavailable', 'The device is offline');
    }
    const credential = await appleSignIn.requestCredential();
    if (!credential) {
      return;
    }
    const account = await availableBackend.auth.signIn(credential);
    try {
      await saveSession(account);
    } catch (error) {
      // A guest's paid calls must carry no token, or the account would claim the subscription.
      await availableBackend.auth.signOut();
      throw error;
    }
  }

  /** Never rejects: a failure leaves a guest with unchanged data, and shows a toast. */
  async function signIn() {
    if (!backend || link.session || state.getState().isSigningIn) {
      return;
    }
    state.setState({ isSigningIn: true });
    try {
      await authenticate(backend);
    } catch (error) {
      const isUnreachable = hasErrorCode(error, 'unavailable', 'deadline-exceeded');
      toast.show(i18n.t(`account.toasts.${isUnreachable ? 'signInOffline' : 'signInRefused'}`));
    } finally {
      state.setState({ isSigningIn: false });
    }
  }

  /** Keeps the local records. It also declines a merge. */
  async function signOut() {
    // A pending deletion needs the session for its retries.
    if (link.session && link.session.status !== 'deleting') {
      await saveLink({ ...link, session: null });
      await backend?.auth.signOut();
    }
  }

  async function handleSessionEnd(reason: SessionEnd) {
    await signOut();
    toast.show(i18n.t(`account.toasts.${reason}`));
  }

  function startSessionWork(): Unsubscribe | undefined {
    if (backend && link.session?.status === 'signedIn') {
      return sync.connect(backend, link.session.uid, handleSessionEnd);
    }
    return backend && link.session?.status === 'deleting' ? deletion.start(backend) : undefined;
  }

  return {
    state,
    sync,
    signIn,
    signOut,
    async confirmMerge() {
      if (link.session?.status === 'awaitingMerge') {
        await linkAccount(link.session);
      }
    },
    /** When the server cannot delete the account yet, `status` stays `deleting` and data is kept. */
    async deleteAllData() {
      const { session } = link;
      if (!session || session.status === 'awaitingMerge') {
        await signOut();
        await deleteLocalData().catch(() => toast.show(i18n.t('account.deletion.failed')));
      } else if (session.status === 'deleting') {
        await deletion.retryNow();
      } else if (await deletion.requestAuthorization()) {
        await saveLink({ ...link, session: { ...session, status: 'deleting' } });
        await deletion.waitForFirstAttempt();
      }
    },
    async load() {
      if (backend) {
        const [storedLink] = await Promise.all([linkValue.read(), sync.load()]);
        publishLink(storedLink ?? link);
      }
    },
    start(): Unsubscribe {
      let stopSessionWork = startSessionWork();
      const unsubscribe = state.subscribe(({ status }, previous) => {
        if (status !== previous.status) {
          stopSessionWork?.();
          stopSessionWork = startSessionWork();
        }
      });
      return () => {
        unsubscribe();
        stopSessionWork?.();
      };
    },
  };
}

export type AccountStore = ReturnType<typeof createAccountStore>;
