import { v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this namespace: it must never change.
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-71c2e5a9b804';

/** Returns the same UUID for the same `name` on every device. */
export function deriveId(name: string): string {
  return createNameBasedUuid(name, ID_NAMESPACE);
}
