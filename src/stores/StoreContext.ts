import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { LocalDatabase } from '../storage/localDatabase';
import type { RecordRepository } from '../storage/recordRepository';
import type { RecordsStore } from './recordsStore';

/** What every feature store is created with. */
export interface StoreContext {
  services: Services;
  database: LocalDatabase;
  repository: RecordRepository;
  records: RecordsStore;
}

/** The optional methods through which the app runs a feature store. */
export interface StoreLifecycle {
  /** Reads the store's device values. Runs after the records load and before the first screen. */
  load?(): Promise<void>;
  /** Starts subscriptions and background work. Runs after every store has loaded. */
  start?(): Unsubscribe;
  /** Removes what the store left outside local storage. Runs during "delete all data". */
  clear?(): Promise<void>;
}
