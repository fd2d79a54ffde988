import { LOOPBACK_HOST, TEST_BASE_PORT } from '../emulators/emulatorAddress';
import { runMain, runNodeScript, waitForStopSignal } from './processes';
import { startEmulators } from './startEmulators';

/** `npm test`: runs Jest with this script's arguments, against emulators of its own. */
runMain(async () => {
  console.log('Starting the Firebase emulators...');
  const stopSignal = waitForStopSignal();
  const emulators = await startEmulators({ host: LOOPBACK_HOST, basePort: TEST_BASE_PORT });
  try {
    const isReady = await Promise.race([
      emulators.ready.then(() => true),
      stopSignal.then(() => false),
    ]);
    if (!isReady) {
      return 1;
    }
    return await runNodeScript(require.resolve('jest/bin/jest'), process.argv.slice(2), {
      EMULATOR_BASE_PORT: String(TEST_BASE_PORT),
    });
  } finally {
    await emulators.stop();
  }
});
