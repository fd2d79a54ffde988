import type { CollectionName } from '../domain/schemas/collections';
import { deriveId } from '../domain/ids/deriveId';

export const KEY_PREFIX = 'splitline/';
export const QUARANTINE_PREFIX = `${KEY_PREFIX}quarantine/`;

/** The format of every stored value. A change to a stored shape raises it and adds a migration. */
export const STORAGE_FORMAT_VERSION = 1;

export function getCollectionPrefix(collection: CollectionName): string {
  return `${KEY_PREFIX}${collection}/`;
}

export function getRecordKey(collection: CollectionName, id: string): string {
  return getCollectionPrefix(collection) + id;
}

export function getDeviceValueKey(name: string): string {
  return `${KEY_PREFIX}device/${name}`;
}

/** The key depends on `text`, so a second unreadable value under `key` cannot replace the first. */
export function getQuarantineKey(key: string, text: string): string {
  return `${QUARANTINE_PREFIX}${key.slice(KEY_PREFIX.length)}/${deriveId(text)}`;
}
