import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValuePair, KeyValueStore } from '../KeyValueStore';

// AsyncStorage throws on an empty argument list, so each method returns early for one.
export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async read(keys) {
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return pairs.filter((pair): pair is KeyValuePair => pair[1] !== null);
    },
    write: async pairs => (pairs.length > 0 ? AsyncStorage.multiSet(pairs) : undefined),
    remove: async keys => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  };
}
