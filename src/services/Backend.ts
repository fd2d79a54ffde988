import type { Account } from '../domain/schemas/account';
import type { CollectionName, RecordOrTombstone } from '../domain/schemas/collections';
import type { AppleCredential } from './AppleSignIn';

interface BackendAuth {
  signIn(credential: AppleCredential): Promise<Account>;
  signOut(): Promise<void>;
  /** Returns the uid of the stored session. Null after sign-out, or once the server has ended it. */
  getSessionUid(): Promise<string | null>;
}

export interface RemoteDocument {
  id: string;
  /** The server's time of the last write, in microseconds since the Unix epoch. */
  syncedAtUs: number;
  /** Not validated: another client version may have written it. */
  data: unknown;
}

export interface PageQuery {
  collection: CollectionName;
  /** Exclusive lower bound. Without `id`, every document at `syncedAtUs` is excluded. */
  after: { syncedAtUs: number; id?: string };
  limit: number;
}

export interface RemoteWrite {
  collection: CollectionName;
  record: RecordOrTombstone;
}

/** The documents under `users/{uid}`. */
export interface RemoteRecords {
  /** Returns documents ordered by `syncedAtUs`, then by id. */
  readPage(uid: string, query: PageQuery): Promise<RemoteDocument[]>;
  /** Atomic. Rejects with `permission-denied` when the rules refuse any one of `writes`. */
  writeBatch(uid: string, writes: readonly RemoteWrite[]): Promise<void>;
  isAccountDeleted(uid: string): Promise<boolean>;
}

/** Makes no request until a method is called. Every method rejects with a BackendError. */
export interface Backend {
  auth: BackendAuth;
  records: RemoteRecords;
  /** Sends the session's token, if any. The caller validates the response. */
  callFunction(name: string, request: unknown, options?: { timeoutMs?: number }): Promise<unknown>;
}
