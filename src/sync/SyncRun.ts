import type { RemoteRecords } from '../services/Backend';
import type { Clock } from '../services/Clock';
import type { RecordRepository } from '../storage/recordRepository';

/** What the steps of one sync share. */
export interface SyncRun {
  uid: string;
  remote: RemoteRecords;
  repository: RecordRepository;
  clock: Clock;
  /** Aborted at sign-out or deletion. The run then sends and stores nothing more. */
  signal: AbortSignal;
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The sync was aborted');
  }
}
