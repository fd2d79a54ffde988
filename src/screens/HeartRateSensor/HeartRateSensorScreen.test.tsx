import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceClock, createPhone, pressControl, renderApp } from '../../../test/renderApp';

async function openSettings(services = createPhone()) {
  await renderApp({}, services);
  await pressControl('Settings');
  return services;
}

async function searchStraps(services = createPhone()) {
  await openSettings(services);
  await pressControl(/Heart-rate strap/);
  await pressControl('Find my strap');
  return services;
}

describe('pairing a strap', () => {
  it('shows its live heart rate', async () => {
    const services = await searchStraps();
    services.heartRateMonitor.setHeartRate(68);

    await pressControl(/Chest strap 7A41/);
    await advanceClock(services, 1000);

    expect(screen.getByTestId('strapHeartRate')).toHaveTextContent('68');
  });

  it('says what to check when no strap is found', async () => {
    const services = createPhone();
    services.heartRateMonitor.setNearbySensors([]);
    await searchStraps(services);

    await advanceClock(services, 20_000);

    expect(screen.getByRole('heading', { name: 'No strap found' })).toBeOnTheScreen();
  });

  it('leads to the system settings when Bluetooth is refused', async () => {
    const services = createPhone();
    services.heartRateMonitor.setPermissionAnswer('denied');
    await searchStraps(services);

    await pressControl('Open Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });
});

describe('permissions in Settings', () => {
  it('requests one that has no answer yet', async () => {
    await openSettings();

    await pressControl(/Step alerts and reminders/);

    expect(screen.getByRole('button', { name: /Step alerts and reminders/ })).toHaveTextContent(
      /Allowed/,
    );
  });

  it('opens the system settings for a denied one', async () => {
    const services = createPhone();
    services.locationTracker.setPermission('denied');
    await openSettings(services);

    await pressControl(/without pace or distance/);

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('lists Apple Health on iOS only', async () => {
    await openSettings();

    expect(screen.queryAllByText('Apple Health')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});
