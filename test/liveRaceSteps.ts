import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { Athlete } from '../dev/samples/seedAthlete';
import { createPhone, launchApp, pressControl, renderApp } from './renderApp';
import { startDevice } from './startDevice';
import { createFinishedActivity } from './timerFixtures';

/** Opens Live Race with a 1:30:00 target, up to its countdown or location prompt. */
export async function openLiveRace(athlete: Athlete = {}, services = createPhone()) {
  await renderApp({ ...athlete, profile: { targetSec: 5400, ...athlete.profile } }, services);
  await pressControl(/Set up race/);
  await pressControl('Start on phone');
  return services;
}

export async function startLiveRace(athlete: Athlete = {}, services = createPhone()) {
  await openLiveRace(athlete, services);
  await pressControl('Tap to start now');
  return services;
}

/** Presses the advance button after each of `stepDurationsSec`, without the ticks in between. */
export async function pressThroughSteps(
  services: FakeServices,
  stepDurationsSec: readonly number[],
) {
  const button = screen.getByTestId('advanceButton');
  for (const durationSec of stepDurationsSec) {
    services.clock.jump(durationSec * 1000);
    await act(async () => fireEvent.press(button));
  }
}

/** Opens the app on the Finish Summary of a race that was timed with `stepDurationsSec`. */
export async function openFinishSummary(
  stepDurationsSec: readonly number[],
  athlete: Athlete = {},
) {
  const services = createPhone();
  const device = await startDevice(athlete, services);
  await device.stores.raceDraft.addFinishedRace(createFinishedActivity({ stepDurationsSec }));
  device.stop();
  await launchApp(services);
  return services;
}
