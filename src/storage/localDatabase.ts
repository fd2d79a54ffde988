import type { KeyValuePair, KeyValueStore } from '../services/KeyValueStore';
import { getQuarantineKey, KEY_PREFIX, QUARANTINE_PREFIX } from './storageKeys';

/** Serializes access to the key-value store and quarantines values that do not parse. */
export interface LocalDatabase {
  /** Runs `task` after every earlier task has settled. Rejects once the database is wiped. */
  runExclusive<Result>(task: (store: KeyValueStore) => Promise<Result>): Promise<Result>;
  /** Returns the parsed values of `keys`. A value for which `parse` throws is copied to quarantine. */
  readParsed<Value>(keys: readonly string[], parse: (json: unknown) => Value): Promise<Value[]>;
  listKeys(): Promise<readonly string[]>;
  /** Returns how many values `readParsed` has quarantined since launch. */
  getUnreadableCount(): number;
  readQuarantine(): Promise<KeyValuePair[]>;
  /** Removes all of the app's keys and refuses later tasks, so a late write cannot restore data. */
  wipe(): Promise<void>;
}

export function createLocalDatabase(keyValueStore: KeyValueStore): LocalDatabase {
  let lastTask: Promise<unknown> = Promise.resolve();
  let isWiped = false;
  const quarantineKeys = new Set<string>();

  const runExclusive: LocalDatabase['runExclusive'] = task => {
    const result = lastTask.then(() => {
      if (isWiped) {
        throw new Error('The local database was wiped and accepts no further tasks');
      }
      return task(keyValueStore);
    });
    lastTask = result.catch(() => undefined);
    return result;
  };

  async function listKeysWithPrefix(prefix: string) {
    return (await keyValueStore.listKeys()).filter(key => key.startsWith(prefix));
  }

  async function readParsed<Value>(keys: readonly string[], parse: (json: unknown) => Value) {
    const values: Value[] = [];
    const unreadablePairs: KeyValuePair[] = [];
    for (const [key, text] of await keyValueStore.read(keys)) {
      try {
        values.push(parse(JSON.parse(text)));
      } catch {
        unreadablePairs.push([getQuarantineKey(key, text), text]);
      }
    }
    if (unreadablePairs.length > 0) {
      await keyValueStore.write(unreadablePairs);
      unreadablePairs.forEach(([key]) => quarantineKeys.add(key));
    }
    return values;
  }

  return {
    runExclusive,
    readParsed: (keys, parse) => runExclusive(() => readParsed(keys, parse)),
    listKeys: () => runExclusive(() => listKeysWithPrefix(KEY_PREFIX)),
    getUnreadableCount: () => quarantineKeys.size,
    readQuarantine: () =>
      runExclusive(async store => store.read(await listKeysWithPrefix(QUARANTINE_PREFIX))),
    wipe: () =>
      runExclusive(async store => {
        await store.remove(await listKeysWithPrefix(KEY_PREFIX));
        isWiped = true;
      }),
  };
}
