import { buildRace } from '../../dev/samples/sampleRecords';
import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';
import { getItem } from '../domain/getItem';
import { listMoveOptions } from '../domain/training/moveOptions';

type Device = Awaited<ReturnType<typeof startDevice>>;

const DAY_MS = 86_400_000;
const RACE_DATE = '2027-04-04';
const FIRST_ID = 'session-2027-01-11';
const RESULT = {
  startedAt: new Date(2027, 0, 11, 8).getTime(),
  durationSec: 2400,
  distanceM: 6500,
  raceId: null,
  heartRateAvg: 151,
};

async function startWithPlan(services?: Device['services']): Promise<Device> {
  const device = await startDevice({}, services);
  await device.stores.training.savePlanSettings({
    raceDate: RACE_DATE,
    trainingWeekdays: [1, 3, 6],
  });
  await flushPromises();
  return device;
}

function getSessions(device: Device) {
  return device.stores.records.state.getState().sessions;
}

function findSession(device: Device, id: string) {
  return getSessions(device).find(session => session.id === id);
}

async function updateProfile(
  device: Device,
  changes: Parameters<Device['stores']['profile']['updateProfile']>[0],
) {
  await device.stores.profile.updateProfile(changes);
  await flushPromises();
}

describe('rebuilding', () => {
  it('extends the sessions when the profile gets a later race date', async () => {
    const device = await startWithPlan();

    await updateProfile(device, { raceDate: '2027-04-18' });

    expect(getSessions(device).at(-1)?.date).toBe('2027-04-14');
  });

  it('moves the sessions when the profile gets other weekdays', async () => {
    const device = await startWithPlan();

    await updateProfile(device, { trainingWeekdays: [2, 4] });

    expect(getSessions(device).slice(0, 2)).toMatchObject([
      { date: '2027-01-12' },
      { date: '2027-01-14' },
    ]);
  });

  it('keeps only the done sessions when the race date is cleared', async () => {
    const device = await startWithPlan();
    await device.stores.training.completeSession(FIRST_ID);

    await updateProfile(device, { raceDate: null });

    expect(getSessions(device)).toMatchObject([{ id: FIRST_ID, status: 'done' }]);
  });

  it('takes new paces from a newly logged race', async () => {
    const device = await startWithPlan();
    const getPace = () => findSession(device, FIRST_ID)?.steps[1]?.steps[0]?.paceSecPerKm ?? 0;
    const previousPace = getPace();

    await device.stores.races.saveRace(buildRace({ totalSec: 4000 }));
    await flushPromises();

    expect(getPace()).toBeLessThan(previousPace - 30);
  });

  it('writes nothing when the app restarts', async () => {
    const device = await startWithPlan();
    const { writtenPairs } = device.services.keyValueStore;
    writtenPairs.length = 0;

    await device.restart();
    await flushPromises();

    expect(writtenPairs.filter(([key]) => /sessions|trainingPlans/.test(key))).toEqual([]);
  });

  it('builds no first plan from a profile alone', async () => {
    const device = await startDevice({
      profile: { raceDate: RACE_DATE, trainingWeekdays: [1, 3] },
    });
    await flushPromises();

    expect(getSessions(device)).toEqual([]);
  });

  it('reports a rebuild whose write failed, and completes it on retry', async () => {
    const device = await startWithPlan();
    await device.stores.profile.updateProfile({ raceDate: '2027-04-18' });
    device.services.keyValueStore.setFailure('write');
    await flushPromises();
    expect(device.stores.training.state.getState().hasRebuildError).toBe(true);

    device.services.keyValueStore.setFailure('none');
    await device.stores.training.rebuildPlan();

    expect(getSessions(device).at(-1)?.date).toBe('2027-04-14');
  });
});

describe('sessions', () => {
  it('stores the result and heart rate of a completed session', async () => {
    const device = await startWithPlan();

    await device.stores.training.completeSession(FIRST_ID, RESULT);

    expect(findSession(device, FIRST_ID)).toMatchObject({
      status: 'done',
      heartRateAvg: 151,
      result: { durationSec: 2400, distanceM: 6500 },
    });
  });

  it('saves the result as a free workout when a rebuild removed its session', async () => {
    const device = await startWithPlan();
    await updateProfile(device, { raceDate: null });

    await device.stores.training.completeSession(FIRST_ID, RESULT);

    expect(getSessions(device)).toMatchObject([
      { planId: null, status: 'done', heartRateAvg: 151 },
    ]);
  });

  it('saves one free workout when the same result is saved twice', async () => {
    const device = await startDevice();

    await device.stores.training.saveFreeWorkout(RESULT);
    await device.stores.training.saveFreeWorkout(RESULT);

    expect(getSessions(device)).toHaveLength(1);
  });

  it('swaps two sessions when one moves to the day of the other', async () => {
    const device = await startWithPlan();
    const sessions = getSessions(device);
    const session = getItem(sessions, 0);
    const options = listMoveOptions(session, {
      sessions,
      raceDate: RACE_DATE,
      today: '2027-01-11',
    });

    await device.stores.training.moveSession(session, getItem(options, 1));
    await flushPromises();

    expect(getSessions(device).slice(0, 2)).toMatchObject([
      { id: 'session-2027-01-13', date: '2027-01-11' },
      { id: FIRST_ID, date: '2027-01-13' },
    ]);
  });

  it('keeps a missed session of an earlier schedule on the day it is moved to', async () => {
    const device = await startWithPlan();
    device.services.clock.jump(DAY_MS);
    await updateProfile(device, { raceDate: '2027-04-18' });
    const option = { date: '2027-01-14', swappedSession: null, breaksRecovery: false };

    await device.stores.training.moveSession(getItem(getSessions(device), 0), option);
    await flushPromises();

    expect(findSession(device, FIRST_ID)?.date).toBe('2027-01-14');
  });
});
