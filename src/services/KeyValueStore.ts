export type KeyValuePair = [key: string, value: string];

export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns the pairs of those `keys` that exist. */
  read(keys: readonly string[]): Promise<KeyValuePair[]>;
  /** Atomic for each pair, not across pairs. */
  write(pairs: readonly KeyValuePair[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
