import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createStoreContext } from './createStoreContext';
import { createStores, type Stores } from './createStores';
import type { StoreContext, StoreLifecycle } from './StoreContext';

type AppState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  /** `startCount` differs for each set of stores. */
  | { status: 'ready'; stores: Stores; startCount: number };

function listLifecycles(stores: Stores) {
  return Object.values(stores) as StoreLifecycle[];
}

/** Creates, loads, starts and stops the feature stores. */
export function createAppStore(services: Services) {
  const state = createStore<AppState>(() => ({ status: 'loading' }));
  let currentContext: StoreContext | null = null;
  let startCount = 0;
  let stopCallbacks: Unsubscribe[] = [];

  function stop() {
    currentContext = null;
    stopCallbacks.forEach(stopStore => stopStore());
    stopCallbacks = [];
  }

  /** Starts from what is in storage. A failed read leaves storage untouched, in status `failed`. */
  async function start() {
    stop();
    state.setState({ status: 'loading' }, true);
    const context = createStoreContext(services);
    currentContext = context;
    const stores: Stores = createStores(context, () => deleteLocalData(context, stores));
    try {
      await context.repository.load();
      for (const store of listLifecycles(stores)) {
        await store.load?.();
      }
      // A `stop` or another `start` during the load supersedes this one.
      if (currentContext === context) {
        stopCallbacks = listLifecycles(stores).flatMap(store => store.start?.() ?? []);
        startCount += 1;
        state.setState({ status: 'ready', stores, startCount }, true);
      }
    } catch (error) {
      state.setState({ status: 'failed', error }, true);
    }
  }

  /** Rejects when the wipe fails, and leaves the stores running. */
  async function deleteLocalData(context: StoreContext, stores: Stores) {
    await context.database.wipe();
    stop();
    // An unreachable watch or notification center must not block the restart.
    await Promise.allSettled(listLifecycles(stores).map(store => store.clear?.()));
    await start();
  }

  return { state, start, stop };
}
