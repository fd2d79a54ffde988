import { DEV_BASE_PORT, LOOPBACK_HOST } from '../emulators/emulatorAddress';
import { runMain, waitForStopSignal } from './processes';
import { startEmulators } from './startEmulators';

/** `npm run emulators`: runs the emulators of the dev entry alone, until Ctrl-C. */
runMain(async () => {
  const stopSignal = waitForStopSignal();
  const emulators = await startEmulators({ host: LOOPBACK_HOST, basePort: DEV_BASE_PORT });
  try {
    const announcement = emulators.ready.then(() =>
      console.log('The Firebase emulators are ready.'),
    );
    await Promise.race([announcement, stopSignal]);
    await stopSignal;
    return 0;
  } finally {
    await emulators.stop();
  }
});
