import { SAMPLE_SENSOR } from '../../dev/fakes/fakeHeartRateMonitor';
import { startDevice } from '../../test/startDevice';
import { flushPromises } from '../../test/flushPromises';
import { createWorkoutSetup } from '../../test/workoutFixtures';
import { getHeartRateBpm } from '../domain/timer/readings';

type Device = Awaited<ReturnType<typeof startDevice>>;

async function startPairedDevice() {
  const device = await startDevice();
  await device.stores.sensors.requestBluetooth();
  await device.stores.sensors.setPairedSensor(SAMPLE_SENSOR);
  return device;
}

async function startWorkoutWithStrap() {
  const device = await startPairedDevice();
  device.stores.liveTimer.prepareActivity(createWorkoutSetup(null));
  device.stores.liveTimer.startClock();
  await flushPromises();
  device.services.heartRateMonitor.setHeartRate(150);
  device.services.clock.advance(3000);
  return device;
}

function getLiveHeartRate({ stores }: Device): number | null {
  const { activity } = stores.liveTimer.state.getState();
  return activity && getHeartRateBpm(activity.timer);
}

describe('pairing', () => {
  it('shows no Bluetooth prompt before the athlete searches', async () => {
    const { stores, services } = await startDevice();

    stores.sensors.startPreview();
    stores.liveTimer.prepareActivity(createWorkoutSetup(null));
    services.appLifecycle.enterForeground();
    await flushPromises();

    expect(await services.heartRateMonitor.getPermission()).toBe('undetermined');
  });

  it('lists a strap once, however often it advertises', async () => {
    const { stores, services } = await startDevice();
    services.heartRateMonitor.setNearbySensors([SAMPLE_SENSOR, SAMPLE_SENSOR]);

    stores.sensors.startPreview();
    await stores.sensors.searchSensors();

    expect(stores.sensors.scanState.getState().foundSensors).toEqual([SAMPLE_SENSOR]);
  });

  it('stops the search when the preview ends', async () => {
    const { stores, services } = await startDevice();
    const endPreview = stores.sensors.startPreview();
    await stores.sensors.searchSensors();

    endPreview();

    expect(services.heartRateMonitor.isScanning()).toBe(false);
  });

  it('stays unpaired after a failed write', async () => {
    const { stores, services } = await startDevice();
    services.keyValueStore.setFailure('write');

    await expect(stores.sensors.setPairedSensor(SAMPLE_SENSOR)).rejects.toThrow();

    expect(stores.sensors.state.getState().pairedSensor).toBeNull();
  });
});

describe('a paired strap', () => {
  it('is not connected while nothing is timed', async () => {
    const { services } = await startPairedDevice();

    expect(services.heartRateMonitor.isConnected()).toBe(false);
  });

  it('is released when the workout ends', async () => {
    const { stores, services } = await startWorkoutWithStrap();

    stores.liveTimer.end();

    expect(services.heartRateMonitor.isConnected()).toBe(false);
  });

  it('reconnects at once after a reported disconnection', async () => {
    const { services } = await startWorkoutWithStrap();

    services.heartRateMonitor.dropConnection();

    expect(services.heartRateMonitor.isConnected()).toBe(true);
  });

  it('reconnects after five minutes out of range', async () => {
    const device = await startWorkoutWithStrap();
    const { heartRateMonitor, clock } = device.services;
    heartRateMonitor.setNearbySensors([]);
    heartRateMonitor.dropConnection();
    clock.advance(300_000);

    heartRateMonitor.setNearbySensors([SAMPLE_SENSOR]);
    clock.advance(13_000);

    expect(getLiveHeartRate(device)).toBe(150);
  });

  it('reconnects in the background, where timer events arrive but timeouts do not fire', async () => {
    const { services } = await startWorkoutWithStrap();
    services.heartRateMonitor.stallConnection();

    for (let second = 0; second < 12; second += 1) {
      services.clock.jump(1000);
      services.locationTracker.emitFixes([]);
    }

    expect(services.heartRateMonitor.isConnected()).toBe(true);
  });

  it('reconnects to a workout that resumes after a kill', async () => {
    const device = await startWorkoutWithStrap();
    await flushPromises();

    await device.restart();
    device.services.heartRateMonitor.setHeartRate(170);
    device.services.clock.advance(1000);

    expect(getLiveHeartRate(device)).toBe(170);
  });
});

describe('permissions', () => {
  it('are read again when the app returns from the system settings', async () => {
    const { stores, services } = await startDevice();

    services.locationTracker.setPermission('denied');
    services.appLifecycle.enterForeground();
    await flushPromises();

    expect(stores.sensors.state.getState().location).toBe('denied');
  });

  it('share a refusal of notifications with the reminders', async () => {
    const { stores, services } = await startDevice();
    services.notifier.setPermissionAnswer('denied');

    await stores.sensors.requestPermission('notifications');

    expect(stores.reminders.state.getState().permission).toBe('denied');
  });
});
