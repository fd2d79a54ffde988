import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Expo prints no QR code in headless mode. */
export function printAppAddresses(port: number): void {
  const phoneHost = process.env.EXPO_PUBLIC_EMULATOR_HOST || findLanAddress();
  if (phoneHost) {
    const phoneUrl = `exp://${phoneHost}:${port}`;
    console.log(`${renderUnicodeCompact(phoneUrl, { border: 2 })}\nPhone (Expo Go): ${phoneUrl}`);
  }
  console.log(`Browser: http://localhost:${port}`);
}
