import type { DeviceValue } from '../storage/deviceValue';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createCheckpoint, type SyncCheckpoint } from './syncCheckpoint';
import { queueAllEntries } from './syncQueue';
import { throwIfAborted, type SyncRun } from './SyncRun';

interface SyncResult {
  checkpoint: SyncCheckpoint;
  /** The records that the server refused. They stay in the queue. */
  refusedCount: number;
}

/**
 * Pulls, then pushes. The checkpoint is stored only after the records that it covers, so a sync
 * that is interrupted at any step can be repeated.
 */
export async function syncRecords(
  run: SyncRun,
  checkpointValue: DeviceValue<SyncCheckpoint>,
): Promise<SyncResult> {
  const storedCheckpoint = await checkpointValue.read();
  let checkpoint = storedCheckpoint ?? createCheckpoint(run.uid);

  async function saveCheckpoint(nextCheckpoint: SyncCheckpoint) {
    throwIfAborted(run.signal);
    await checkpointValue.write(nextCheckpoint);
    checkpoint = nextCheckpoint;
  }

  async function pull() {
    await saveCheckpoint(await pullChanges(run, checkpoint));
  }

  if (storedCheckpoint?.uid !== run.uid) {
    await queueAllEntries(run.repository);
    await saveCheckpoint(createCheckpoint(run.uid));
  }
  await pull();
  const refusedCount = await pushChanges(run, pull);
  if (refusedCount === 0) {
    await saveCheckpoint({ ...checkpoint, lastBackupAt: run.clock.now() });
  }
  return { checkpoint, refusedCount };
}
