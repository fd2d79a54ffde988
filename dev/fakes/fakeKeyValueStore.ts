import type { KeyValuePair, KeyValueStore } from '../../src/services/KeyValueStore';

type Failure = 'none' | 'read' | 'write';

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** Every pair that was written, in order. */
  writtenPairs: KeyValuePair[];
  /** Makes every later read or write reject. */
  setFailure(failure: Failure): void;
}

/** Returns an in-memory store. With `backingStore`, each change is also written there. */
export function createFakeKeyValueStore(
  initialPairs: readonly KeyValuePair[] = [],
  backingStore?: KeyValueStore,
): FakeKeyValueStore {
  const values = new Map(initialPairs);
  const writtenPairs: KeyValuePair[] = [];
  let currentFailure: Failure = 'none';

  function assertAvailable(operation: Failure) {
    if (currentFailure === operation) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    values,
    writtenPairs,
    setFailure: failure => (currentFailure = failure),
    async listKeys() {
      assertAvailable('read');
      return [...values.keys()];
    },
    async read(keys) {
      assertAvailable('read');
      return keys.flatMap((key): KeyValuePair[] => {
        const value = values.get(key);
        return value === undefined ? [] : [[key, value]];
      });
    },
    async write(pairs) {
      assertAvailable('write');
      await backingStore?.write(pairs);
      pairs.forEach(([key, value]) => values.set(key, value));
      writtenPairs.push(...pairs);
    },
    async remove(keys) {
      assertAvailable('write');
      await backingStore?.remove(keys);
      keys.forEach(key => values.delete(key));
    },
  };
}
