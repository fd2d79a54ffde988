import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildRace } from '../../dev/samples/sampleRecords';
import type { Athlete } from '../../dev/samples/seedAthlete';
import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';
import { createFinishedActivity, TEST_PACING_PLAN } from '../../test/timerFixtures';
import { encodeResult, endWatchActivity, startWatchRace } from '../../test/watchFixtures';
import { getItem } from '../domain/getItem';
import { listUpcomingSessions } from '../domain/training/sessionQueries';

const PLAN = { ...TEST_PACING_PLAN, isTuned: false };
const TRAINING_ATHLETE: Athlete = { profile: { raceDate: '2027-03-06' }, hasPlan: true };
const RESULT = encodeResult(createFinishedActivity());

async function startPairedDevice(athlete: Athlete = {}) {
  const services = createFakeServices();
  const { watchLink, clock } = services;
  watchLink.setStatus('ready');
  const device = await startDevice(athlete, services);
  await flushPromises();
  const getRecords = () => device.stores.records.state.getState();
  return {
    device,
    services,
    watchLink,
    getRecords,
    getWatchState: watchLink.watch.state.getState,
    getDrafts: () => device.stores.raceDraft.state.getState().drafts,
    getProblem: () => device.stores.watch.state.getState().inboxProblem,
    getNextSession: () => getItem(listUpcomingSessions(getRecords().sessions, '2027-01-11'), 0),
    /** Lets the context's delay pass and every message arrive. */
    async settle() {
      await flushPromises();
      clock.advance(1000);
      await flushPromises();
    },
  };
}

describe('the watch’s context', () => {
  it('holds a subscriber’s targets', async () => {
    const { device, settle, getWatchState } = await startPairedDevice({ isSubscriber: true });

    await device.stores.pacing.savePlan(PLAN);
    await settle();

    expect(getWatchState().context?.race).toMatchObject({
      summary: 'Open · 1:30:00',
      setup: { race: { segmentTargets: PLAN.segmentTargets } },
      comparison: { reference: 'plan' },
    });
  });

  it('holds the timer without targets for a free athlete', async () => {
    const { device, settle, getWatchState } = await startPairedDevice();

    await device.stores.pacing.savePlan(PLAN);
    await settle();

    const race = getWatchState().context?.race;
    expect(race?.setup.program.steps.map(step => step.targetSec)).toEqual(Array(32).fill(null));
    expect(race?.comparison?.reference).toBe('typical');
  });

  it('loses its targets when the subscription expires', async () => {
    const { device, services, settle, getWatchState } = await startPairedDevice({
      isSubscriber: true,
    });

    services.clock.jump(400 * 24 * 3_600_000);
    services.appLifecycle.enterForeground();
    await settle();

    expect(device.stores.subscription.state.getState().access.tier).toBe('free');
    expect(getWatchState().context?.race?.setup.race?.segmentTargets).toBeNull();
  });

  it('follows a new personal best', async () => {
    const { device, settle, getWatchState } = await startPairedDevice();

    await device.stores.races.saveRace(buildRace({ totalSec: 5100 }));
    await settle();

    expect(getWatchState().context?.race?.comparison).toMatchObject({
      personalBestSec: 5100,
      reference: 'personalBest',
    });
  });

  it('follows the profile', async () => {
    const { device, settle, getWatchState } = await startPairedDevice();

    await device.stores.profile.updateProfile({ units: 'mi_lb', raceDate: '2027-04-05' });
    await settle();

    expect(getWatchState().context).toMatchObject({
      distanceUnit: 'mi',
      countdown: { raceDate: '2027-04-05' },
    });
  });

  it('drops a session that the athlete skips', async () => {
    const { device, settle, getWatchState, getNextSession } =
      await startPairedDevice(TRAINING_ATHLETE);
    const listSessionIds = () =>
      getWatchState().context?.sessions.map(({ setup }) => setup.sessionId);
    const { id } = getNextSession();
    expect(listSessionIds()).toContain(id);

    await device.stores.training.skipSession(id);
    await settle();

    expect(listSessionIds()).not.toContain(id);
  });

  it('is not sent again while it is unchanged', async () => {
    const { services, watchLink, settle } = await startPairedDevice();
    const send = jest.spyOn(watchLink, 'send');

    services.appLifecycle.enterForeground();
    await settle();

    expect(send).not.toHaveBeenCalled();
  });

  it('is sent again to a reinstalled watch app', async () => {
    const { watchLink, settle, getWatchState } = await startPairedDevice();
    watchLink.setStatus('notInstalled');
    watchLink.reset();

    watchLink.setStatus('ready');
    await settle();

    expect(getWatchState().context).not.toBeNull();
  });
});

describe('sentToWatchAt', () => {
  it('is set only once the watch confirms the plan', async () => {
    const { device, watchLink, settle, getRecords } = await startPairedDevice();
    watchLink.setInRange(false);
    await device.stores.pacing.savePlan(PLAN);
    await settle();
    expect(getRecords().pacingPlan?.sentToWatchAt).toBeNull();

    watchLink.setInRange(true);
    await settle();

    expect(getRecords().pacingPlan?.sentToWatchAt).toEqual(expect.any(Number));
  });

  it('is not set by a late receipt for an earlier plan', async () => {
    const { device, watchLink, settle, getRecords, getWatchState } = await startPairedDevice({
      isSubscriber: true,
    });
    const messageId = getWatchState().context?.id;
    watchLink.setInRange(false);
    await device.stores.pacing.savePlan(PLAN);

    watchLink.addToInbox(JSON.stringify({ version: 1, type: 'received', messageId }));
    await settle();

    expect(getRecords().pacingPlan?.sentToWatchAt).toBeNull();
  });
});

describe('a result', () => {
  it('gives one race when it is delivered twice', async () => {
    const { device, watchLink, settle, getDrafts, getRecords } = await startPairedDevice();

    watchLink.addToInbox(RESULT);
    watchLink.addToInbox(RESULT);
    await settle();
    await device.stores.raceDraft.saveDraft('race-1');

    expect(getRecords().races).toMatchObject([{ id: 'race-1', totalSec: 5400 }]);
    expect(getDrafts()).toEqual([]);
  });

  it('adds nothing when it is repeated after the race was saved', async () => {
    const { device, watchLink, settle, getDrafts, getRecords } = await startPairedDevice();
    watchLink.addToInbox(RESULT);
    await settle();
    await device.stores.raceDraft.saveDraft('race-1');
    await device.restart();

    watchLink.addToInbox(RESULT);
    await settle();

    expect(getRecords().races).toHaveLength(1);
    expect(getDrafts()).toEqual([]);
  });

  it('gives one race, on its own date, when it arrives days late', async () => {
    const { services, watchLink, settle, getDrafts } = await startPairedDevice();
    watchLink.setInRange(false);
    startWatchRace(services);
    endWatchActivity(services);
    services.clock.jump(3 * 24 * 3_600_000);

    watchLink.setInRange(true);
    await settle();

    expect(getDrafts()).toMatchObject([{ race: { date: '2027-01-11', totalSec: 60 } }]);
  });

  it('gives one race when it arrived while the app was closed', async () => {
    const { device, services, watchLink, settle, getDrafts } = await startPairedDevice();
    device.stop();
    startWatchRace(services);
    endWatchActivity(services);
    watchLink.watch.resendResults();

    await device.restart();
    await settle();

    expect(getDrafts()).toHaveLength(1);
    expect(await watchLink.listInbox()).toEqual([]);
  });

  it('is acknowledged only once it is stored', async () => {
    const { device, services, settle, getWatchState, getProblem } = await startPairedDevice();
    services.keyValueStore.setFailure('write');
    startWatchRace(services);
    endWatchActivity(services);
    await settle();
    expect(getWatchState().outbox).toHaveLength(1);
    expect(getProblem()).toBe('storeFailed');

    services.keyValueStore.setFailure('none');
    await device.stores.watch.readInbox();

    expect(getWatchState().outbox).toEqual([]);
    expect(getProblem()).toBeNull();
  });

  it('marks the session that was started on the watch as done', async () => {
    const { device, services, settle, getRecords, getNextSession } =
      await startPairedDevice(TRAINING_ATHLETE);
    const session = getNextSession();
    await device.stores.watch.startSession(session);
    services.clock.advance(3000);

    endWatchActivity(services);
    await settle();

    expect(getRecords().sessions.find(({ id }) => id === session.id)).toMatchObject({
      status: 'done',
      result: { durationSec: 60 },
    });
  });
});

describe('an unreadable message', () => {
  it.each([
    ['unknownVersion', encodeResult(createFinishedActivity(), 2)],
    ['invalid', RESULT.slice(0, 100)],
  ])('is kept and reported as %s, also after a restart', async (problem, text) => {
    const { device, watchLink, settle, getProblem } = await startPairedDevice();
    watchLink.addToInbox(text);
    await settle();

    await device.restart();
    await settle();

    expect(getProblem()).toBe(problem);
    expect(await watchLink.listInbox()).toMatchObject([{ text }]);
  });

  it('does not block the result after it', async () => {
    const { watchLink, settle, getDrafts } = await startPairedDevice();

    watchLink.addToInbox('{"version":2}');
    watchLink.addToInbox(RESULT);
    await settle();

    expect(getDrafts()).toHaveLength(1);
  });
});

describe('delete all data', () => {
  it('empties the watch and the inbox', async () => {
    const { device, watchLink, settle, getWatchState } = await startPairedDevice();
    watchLink.addToInbox('{"version":2}');

    await device.stores.account.deleteAllData();
    await settle();

    expect(getWatchState().context).toBeNull();
    expect(await watchLink.listInbox()).toEqual([]);
  });

  it('drops a late result of a race that ended earlier', async () => {
    const { device, services, watchLink, settle, getDrafts } = await startPairedDevice();
    const { activity } = JSON.parse(RESULT);
    services.clock.jump(activity.timer.lastEventAtMs + 1000 - services.clock.now());
    await device.stores.account.deleteAllData();

    watchLink.addToInbox(RESULT);
    await settle();

    expect(getDrafts()).toEqual([]);
  });

  it('keeps a race that was still running on the watch', async () => {
    const { device, services, settle, getDrafts } = await startPairedDevice();
    startWatchRace(services);
    services.clock.advance(1000);
    await device.stores.account.deleteAllData();

    endWatchActivity(services);
    await settle();

    expect(getDrafts()).toHaveLength(1);
  });

  it('reads the time of the deletion in format 1', async () => {
    const { device, services, watchLink, settle, getDrafts } = await startPairedDevice();
    await services.keyValueStore.write([['splitline-watch/clearedAtMs', '1830000000000']]);
    await device.restart();

    watchLink.addToInbox(RESULT);
    await settle();

    expect(getDrafts()).toEqual([]);
  });
});
