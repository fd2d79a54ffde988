import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

import { COLLECTION_SCHEMAS, type CollectionName, type RecordOf } from '../schemas/collections';
import type { Prediction } from '../schemas/prediction';

const APP_NAME = 'splitline';
const EXPORT_FORMAT_VERSION = 1;

/** A restore parses the whole file in memory. An export has no limit. */
export const MAX_RESTORE_BYTES = 20 * 1024 * 1024;

export type ExportedRecords = { [Name in CollectionName]: readonly RecordOf<Name>[] };

interface ExportContent {
  exportedAt: number;
  records: ExportedRecords;
  /** Derived from the races, so a restore ignores it. */
  prediction: Prediction | null;
  /** The raw text of stored values that did not parse, by storage key. A restore ignores it. */
  unreadable: Record<string, string>;
}

export function encodeExportFile({ records, ...content }: ExportContent): string {
  return JSON.stringify({
    app: APP_NAME,
    formatVersion: EXPORT_FORMAT_VERSION,
    ...content,
    ...records,
  });
}

export type DecodeFailure = 'notAnExport' | 'damaged' | 'newerVersion';
type DecodeResult = { ok: true; records: ExportedRecords } | { ok: false; reason: DecodeFailure };

const appSchema = z.object({ app: z.literal(APP_NAME) });
const versionSchema = z.object({ formatVersion: z.int().positive() });
const recordsSchema = z.object(mapValues(COLLECTION_SCHEMAS, schema => z.array(schema)));

/** Every export starts with its `app` field, which identifies a file that is cut short. */
const EXPORT_PREFIX = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP_NAME}"`);

/** Accepts the whole file or nothing. */
export function decodeExportFile(text: string): DecodeResult {
  // `trim` also removes a byte-order mark.
  const jsonText = text.trim();
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return { ok: false, reason: EXPORT_PREFIX.test(jsonText) ? 'damaged' : 'notAnExport' };
  }

  if (!appSchema.safeParse(json).success) {
    return { ok: false, reason: 'notAnExport' };
  }
  const header = versionSchema.safeParse(json);
  if (!header.success) {
    return { ok: false, reason: 'damaged' };
  }
  if (header.data.formatVersion > EXPORT_FORMAT_VERSION) {
    return { ok: false, reason: 'newerVersion' };
  }
  const records = recordsSchema.safeParse(json);
  return records.success
    ? { ok: true, records: records.data as ExportedRecords }
    : { ok: false, reason: 'damaged' };
}
