import { parseRecord, type CollectionName, type RecordOf } from '../src/domain/schemas/collections';
import type { Race } from '../src/domain/schemas/race';
import formatOneDocuments from './fixtures/firestore-format-1.json';

/** One document of each collection, as format 1 stores it in Firestore, without `syncedAt`. */
export const FORMAT_ONE_DOCUMENTS = formatOneDocuments;

export function getSampleRecord<Name extends CollectionName>(collection: Name): RecordOf<Name> {
  return parseRecord(collection, FORMAT_ONE_DOCUMENTS[collection]) as RecordOf<Name>;
}

/** Returns a race with all 24 segments. */
export function createSampleRace(id: string, changes: Partial<Race> = {}): Race {
  const race = getSampleRecord('races');
  const segments = race.segments.map(segment => ({ ...segment, raceId: id }));
  return { ...race, id, name: id, segments, ...changes };
}
