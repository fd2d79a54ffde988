import { DEV_BASE_PORT, LOOPBACK_HOST } from '../emulators/emulatorAddress';
import { printAppAddresses } from './printAppAddresses';
import { runMain, runNodeScript } from './processes';
import { startEmulators } from './startEmulators';

const EXPO_PORT = Number(process.env.RCT_METRO_PORT || 8081);
const EXPO_ARGUMENTS = ['start', 'dev', '--web', '--go', '--port', String(EXPO_PORT)];

// Without these Expo calls its servers and downloads its DevTools.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** `npm run dev`: runs the dev entry and the emulators. The app does not wait for the emulators. */
runMain(async () => {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;
  const startup = startEmulators({ host, basePort: DEV_BASE_PORT });
  startup
    .then(emulators => emulators.ready)
    .then(
      () => console.log(`The Firebase emulators are ready on ${host}.`),
      (error: Error) =>
        console.warn(`${error.message}\nWithout emulators the app runs for guests only.`),
    );
  try {
    printAppAddresses(EXPO_PORT);
    const expoArguments = [...EXPO_ARGUMENTS, ...process.argv.slice(2)];
    return await runNodeScript(require.resolve('expo/bin/cli'), expoArguments, EXPO_ENVIRONMENT);
  } finally {
    const emulators = await startup.catch(() => null);
    await emulators?.stop();
  }
});
