import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import { getDeviceValueKey, STORAGE_FORMAT_VERSION } from './storageKeys';

/** One value that stays on this device and is never synced. */
export interface DeviceValue<Value> {
  /** Returns null when the value is absent or unreadable. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createDeviceValue<Value>(
  database: LocalDatabase,
  name: string,
  schema: z.ZodType<Value>,
): DeviceValue<Value> {
  const key = getDeviceValueKey(name);
  const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: schema });

  return {
    async read() {
      const [envelope] = await database.readParsed([key], json => envelopeSchema.parse(json));
      return envelope?.value ?? null;
    },
    write: value =>
      database.runExclusive(store =>
        store.write([[key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value })]]),
      ),
    remove: () => database.runExclusive(store => store.remove([key])),
  };
}
