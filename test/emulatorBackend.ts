import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';

import { DEV_BASE_PORT, LOOPBACK_HOST } from '../dev/emulators/emulatorAddress';
import { createEmulatorBackend } from '../dev/emulators/emulatorBackend';
import { createTestCredential } from '../dev/fakes/fakeAppleSignIn';
import type { Backend } from '../src/services/Backend';

/** `npm test` sets the port. Jest alone uses the emulators of `npm run dev`. */
export const TEST_ADDRESS = {
  host: LOOPBACK_HOST,
  basePort: Number(process.env.EMULATOR_BASE_PORT ?? DEV_BASE_PORT),
};

/** Tests share the emulators, and are isolated by their accounts. */
export function createAccountName(): string {
  return `athlete-${randomUUID()}`;
}

/** Returns a signed-out backend with a session of its own. */
export function createTestBackend(): Backend {
  return createEmulatorBackend({
    ...TEST_ADDRESS,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
}

export async function createSignedInBackend(accountName = createAccountName()) {
  const backend = createTestBackend();
  const { uid } = await backend.auth.signIn(createTestCredential(accountName));
  return { backend, uid };
}
