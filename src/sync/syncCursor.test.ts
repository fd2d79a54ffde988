import { advanceCursor, COMMIT_OVERLAP_MS, INITIAL_CURSOR, type SyncCursor } from './syncCursor';

const LATEST_US = 1_799_000_000_000_000;
const OVERLAP_START_US = LATEST_US - COMMIT_OVERLAP_MS * 1000;
const FIRST_PULL_AT = 5_000_000;

function pullAt(cursor: SyncCursor, time: number, latestUs = LATEST_US) {
  return advanceCursor(cursor, { startedAt: time, endedAt: time, latestUs });
}

const cursor = pullAt(INITIAL_CURSOR, FIRST_PULL_AT);

it('stays one overlap behind a new document', () => {
  expect(cursor.completeThroughUs).toBe(OVERLAP_START_US);
});

it('keeps the overlap while an earlier write may still commit', () => {
  expect(pullAt(cursor, FIRST_PULL_AT + COMMIT_OVERLAP_MS - 1)).toEqual(cursor);
});

it('closes the overlap after a pull that started a whole overlap later', () => {
  expect(pullAt(cursor, FIRST_PULL_AT + COMMIT_OVERLAP_MS).completeThroughUs).toBe(LATEST_US);
});

it('does not move back after an empty pull', () => {
  const closedCursor = pullAt(cursor, FIRST_PULL_AT + COMMIT_OVERLAP_MS);

  expect(pullAt(closedCursor, 0, 0)).toEqual(closedCursor);
});
