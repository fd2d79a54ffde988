import { act, screen } from '@testing-library/react-native';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { startLiveRace } from '../../../test/liveRaceSteps';
import { advanceClock, pressControl, renderApp } from '../../../test/renderApp';
import * as progressRingModule from '../../components/ProgressRing';

const DAY_MS = 24 * 3600 * 1000;

/** Makes Home's countdown throw by changing the date while its ring is broken. */
async function crashApp(services) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const ring = jest.spyOn(progressRingModule, 'ProgressRing').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  services.clock.jump(DAY_MS);
  await act(async () => services.appLifecycle.enterForeground());
  ring.mockRestore();
  consoleError.mockRestore();
}

it('exports the races after a render error', async () => {
  const services = await renderApp({ races: [buildRace()] });
  await crashApp(services);
  await pressControl('Export everything');
  expect(JSON.parse(services.files.sharedTexts[0].text).races).toHaveLength(1);
});

it('reopens a running race with its clock after a restart from a render error', async () => {
  const services = await startLiveRace();
  await advanceClock(services, 60_000);
  await crashApp(services);
  await advanceClock(services, 30_000);
  await pressControl('Restart');
  expect(screen.getByTestId('stepClock')).toHaveTextContent('24:01:30');
});
