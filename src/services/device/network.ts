import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../Network';

export function createNetwork(): Network {
  // NetInfo's reachability probe calls a Google address; a guest makes no network request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineState = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineState.setState(isConnected !== false));
  return { isOnline: isOnlineState.getState, subscribe: isOnlineState.subscribe };
}
