import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { flushPromises } from '../../test/flushPromises';
import { startDevice } from '../../test/startDevice';
import { listBundledBenchmarks } from '../domain/population/benchmarks';
import { benchmarksRequestSchema } from '../domain/tiers/protocol';
import { BackendError } from '../services/BackendError';
import { BENCHMARKS_MAX_AGE_MS } from './benchmarksStore';

const OPEN_FEMALE_ROWS = listBundledBenchmarks({ division: 'open', sex: 'female' });

async function startBenchmarksDevice({ isSubscriber = true } = {}) {
  const services = createFakeServices();
  const handler = jest.fn((request: unknown): unknown => ({
    rows: listBundledBenchmarks(benchmarksRequestSchema.parse(request)),
  }));
  services.backend.setFunction('benchmarks', handler);
  const device = await startDevice(
    { profile: { division: 'open', sex: 'female' }, isSubscriber },
    services,
  );
  await flushPromises();
  return { device, handler, getRows: () => device.stores.benchmarks.state.getState().rows };
}

it("fetches the rows of a subscriber's division and sex", async () => {
  const { getRows } = await startBenchmarksDevice();

  expect(getRows()).toEqual(OPEN_FEMALE_ROWS);
});

it('fetches nothing until a free athlete subscribes', async () => {
  const { device, handler } = await startBenchmarksDevice({ isSubscriber: false });
  expect(handler).not.toHaveBeenCalled();

  await device.stores.subscription.purchase('yearly');
  await flushPromises();

  expect(handler).toHaveBeenCalledTimes(1);
});

it('uses a current cache after a restart, without a request', async () => {
  const { device, handler, getRows } = await startBenchmarksDevice();

  await device.restart();
  await flushPromises();

  expect(getRows()).toEqual(OPEN_FEMALE_ROWS);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('fetches again when the division changes', async () => {
  const { device, getRows } = await startBenchmarksDevice();

  await device.stores.profile.updateProfile({ division: 'pro' });
  await flushPromises();

  expect(getRows()).toEqual(listBundledBenchmarks({ division: 'pro', sex: 'female' }));
});

it.each([
  ['a server error', () => Promise.reject(new BackendError('internal', 'Simulated failure'))],
  ['a malformed response', () => ({ rows: [{ division: 'open' }] })],
  ['an empty response', () => ({ rows: [] })],
])('keeps the stale cache after %s', async (_, respond) => {
  const { device, handler, getRows } = await startBenchmarksDevice();
  handler.mockImplementation(respond);
  device.services.clock.jump(BENCHMARKS_MAX_AGE_MS);

  device.services.appLifecycle.enterForeground();
  await flushPromises();

  expect(handler).toHaveBeenCalledTimes(2);
  expect(getRows()).toEqual(OPEN_FEMALE_ROWS);
});

it('opens the cache from storage format 1', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.set(
    'splitline/device/benchmarks',
    '{"version":1,"value":{"fetchedAt":1799650800000,"rows":[{"division":"open","sex":"female","ageGroup":"30-34","segmentIndex":0,"medianSec":301,"p25Sec":270,"p75Sec":335,"runFatigueMedian":1.08,"resultCount":1200}]}}',
  );

  const { stores } = await startDevice({}, services);

  expect(stores.benchmarks.state.getState().rows).toMatchObject([{ medianSec: 301 }]);
});
