import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../../src/services/KeyValueStore';

/**
 * Returns state that survives a page reload once `save` is called. Storage errors are ignored,
 * because a simulated failure of the phone's disk must not affect the watch.
 */
export function createPersistedState<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  initialState: State,
) {
  const state = createStore<State>(() => initialState);
  const loaded = keyValueStore.read([key]).then(([pair]) => {
    if (pair !== undefined) {
      state.setState(JSON.parse(pair[1]) as State);
    }
  }, noop);

  function save(changes: Partial<State>) {
    state.setState(changes);
    keyValueStore.write([[key, JSON.stringify(state.getState())]]).catch(noop);
  }

  return { state, loaded, save };
}
