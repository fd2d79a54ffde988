import { createStore } from 'zustand/vanilla';

import type { Backend } from '../services/Backend';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import { findSessionEnd, type SessionEnd } from '../sync/findSessionEnd';
import { createOnlineTask, type OnlineTask } from '../sync/onlineTask';
import { syncCheckpointSchema, type SyncCheckpoint } from '../sync/syncCheckpoint';
import { listPendingEntries } from '../sync/syncQueue';
import { syncRecords } from '../sync/syncRecords';
import type { StoreContext } from './StoreContext';

/** Edits in quick succession share one sync. */
export const EDIT_DEBOUNCE_MS = 1000;

export interface SyncState {
  status: 'idle' | 'syncing' | 'failed';
  /** Null before the first complete sync with the account. */
  lastBackupAt: number | null;
  pendingCount: number;
  /** The pending records that the server refused in the last sync. */
  refusedCount: number;
  /** The remote documents that this version of the app cannot read. */
  unreadableCount: number;
}

const INITIAL_STATE: SyncState = {
  status: 'idle',
  lastBackupAt: null,
  pendingCount: 0,
  refusedCount: 0,
  unreadableCount: 0,
};

/** Syncs in the background while the account store keeps it connected to an account. */
export function createSyncStore({ services, database, repository }: StoreContext) {
  const state = createStore<SyncState>(() => INITIAL_STATE);
  const checkpointValue = createDeviceValue(database, 'syncCheckpoint', syncCheckpointSchema);
  let lastCheckpoint: SyncCheckpoint | null = null;
  let task: OnlineTask | undefined;

  function publishProgress(uid: string) {
    const checkpoint = lastCheckpoint?.uid === uid ? lastCheckpoint : null;
    state.setState({
      pendingCount: listPendingEntries(repository).length,
      lastBackupAt: checkpoint?.lastBackupAt ?? null,
      unreadableCount: checkpoint?.unreadablePaths.length ?? 0,
    });
  }

  function connect(
    backend: Backend,
    uid: string,
    onSessionEnd: (reason: SessionEnd) => Promise<void>,
  ): Unsubscribe {
    async function attemptSync(signal: AbortSignal) {
      state.setState({ status: 'syncing' });
      try {
        const run = { uid, remote: backend.records, repository, clock: services.clock, signal };
        const { checkpoint, refusedCount } = await syncRecords(run, checkpointValue);
        lastCheckpoint = checkpoint;
        publishProgress(uid);
        state.setState({ status: 'idle', refusedCount });
        return refusedCount === 0;
      } catch (error) {
        const sessionEnd = await findSessionEnd(backend, uid, error).catch(() => null);
        if (!signal.aborted) {
          state.setState({ status: 'failed' });
          if (sessionEnd) {
            await onSessionEnd(sessionEnd);
          }
        }
        return false;
      }
    }

    const accountTask = createOnlineTask(services, attemptSync);
    const unsubscribe = repository.subscribe(entries => {
      publishProgress(uid);
      if (entries.some(entry => entry.isPending)) {
        accountTask.runAfter(EDIT_DEBOUNCE_MS);
      }
    });
    task = accountTask;
    publishProgress(uid);
    void accountTask.runNow();

    return () => {
      unsubscribe();
      accountTask.stop();
      state.setState(INITIAL_STATE);
    };
  }

  return {
    state,
    connect,
    async load() {
      lastCheckpoint = await checkpointValue.read();
    },
    /** Never rejects: the outcome is in `state`. Does nothing for a guest. */
    async syncNow() {
      await task?.runNow();
    },
  };
}
