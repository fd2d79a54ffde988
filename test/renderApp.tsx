import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { seedAthlete, type Athlete } from '../dev/samples/seedAthlete';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { createStoreContext } from '../src/stores/createStoreContext';

/** Longer than any screen transition or sheet animation. */
const ANIMATION_SETTLE_MS = 1000;

/** Returns a simulated phone of the platform that the Jest project runs. */
export function createPhone(): FakeServices {
  return createFakeServices({ platform: Platform.OS === 'android' ? 'android' : 'ios' });
}

/** Lets pending promises and animations finish. The app's clock does not move. */
export async function settleApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_SETTLE_MS));
}

/** Opens the app on whatever `services` have stored. */
export async function launchApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await settleApp();
}

/** Opens the app for `athlete`; null is a fresh install. Returns the phone's fakes. */
export async function renderApp(athlete: Athlete | null = {}, services = createPhone()) {
  if (athlete !== null) {
    await seedAthlete(services, athlete);
  }
  await launchApp(services);
  return services;
}

/** Kills the app and opens it again. */
export async function relaunchApp(services: Services): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

/** Replaces the text of the field with `label`, and leaves the field. */
export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await settleApp();
}

/** Moves the app's clock forward, firing its timers. */
export async function advanceClock({ clock }: FakeServices, durationMs: number): Promise<void> {
  await act(async () => clock.advance(durationMs));
}

/** Returns the records in storage, as the next launch would load them. */
export async function readStoredRecords(services: Services) {
  const { repository, records } = createStoreContext(services);
  await repository.load();
  return records.state.getState();
}
