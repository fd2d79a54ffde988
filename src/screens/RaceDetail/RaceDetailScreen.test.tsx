import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_CAPTURE_URI } from '../../../dev/fakes/fakeImageCapture';
import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import { openFinishSummary } from '../../../test/liveRaceSteps';
import { pressControl, readStoredRecords, renderApp, settleApp } from '../../../test/renderApp';
import { ON_TARGET_STEPS_SEC } from '../../../test/timerFixtures';

const SKI_ERG_INDEX = 2;
const TWO_YEARS_MS = 2 * 365 * 24 * 60 * 60 * 1000;

const latestRace = buildRace({
  totalSec: 5530,
  segmentOverrides: { [SKI_ERG_INDEX]: { durationSec: 263, avgHr: 168 } },
});
const earlierRace = buildRace({
  date: '2026-06-20',
  name: 'Summer Series',
  totalSec: 5700,
  segmentOverrides: { [SKI_ERG_INDEX]: { durationSec: 340 } },
});

async function openLatestRace(athlete: Athlete = {}) {
  const services = await renderApp({ races: [latestRace, earlierRace], ...athlete });
  await pressControl(/^Last race/);
  return services;
}

async function chooseMenuItem(name: string) {
  await pressControl('Race options');
  await pressControl(name);
}

describe('Home', () => {
  it('shows the last race with its difference to the personal best', async () => {
    await renderApp({ races: [latestRace, earlierRace] });

    expect(screen.getByRole('button', { name: /^Last race/ })).toHaveTextContent(/1:32:10−2:50/);
  });
});

describe('Race Detail', () => {
  it('lists a split with its heart rate and its difference to the earlier best', async () => {
    await openLatestRace();

    expect(screen.getByText('168 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:17 faster')).toHaveTextContent('−1:17');
  });

  it('shows the segment under a tap on the timeline', async () => {
    await openLatestRace();
    const timeline = screen.getByLabelText('Race timeline');
    fireEvent(timeline, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(timeline, 'pressIn', { nativeEvent: { locationX: 25 } });
    fireEvent.press(timeline);

    expect(screen.getByText('Ski erg · 4:23')).toBeOnTheScreen();
  });

  it('offers a free athlete the upgrade in place of benchmarks', async () => {
    await openLatestRace();

    await pressControl('Benchmarks', 'radio');

    expect(screen.getByText('See where your time goes')).toBeOnTheScreen();
    expect(screen.queryByText(/^Faster than/)).toBeNull();
  });

  it('names the cohort and its size behind a subscriber’s weaknesses', async () => {
    await openLatestRace({ isSubscriber: true });

    await pressControl('Weaknesses', 'radio');

    expect(screen.getByText(/^Men 30–34 in Open, from [\d,]+ results\.$/)).toBeOnTheScreen();
  });

  it('shows a subscriber the finish percentile of an "Only total" race', async () => {
    await openLatestRace({ races: [buildRace({ segments: [] })], isSubscriber: true });

    expect(screen.getByText(/^Faster than \d+%$/)).toBeOnTheScreen();
  });

  it('hides an older race once the subscription has expired', async () => {
    const races = [...buildRaces(3), earlierRace];
    const { clock, appLifecycle } = await renderApp({ races, isSubscriber: true });
    await pressControl('History', 'tab');
    await pressControl(/^Summer Series/);

    clock.jump(TWO_YEARS_MS);
    act(() => appLifecycle.enterForeground());
    await settleApp();

    expect(screen.getByText('Saved, but locked')).toBeOnTheScreen();
    expect(screen.queryByText('1:35:00')).toBeNull();
  });

  it('deletes the race after confirmation', async () => {
    const services = await openLatestRace();

    await chooseMenuItem('Delete race');
    await pressControl('Delete');

    expect((await readStoredRecords(services)).races).toMatchObject([{ id: earlierRace.id }]);
  });

  it('reports a deletion that storage refuses', async () => {
    const services = await openLatestRace();
    services.keyValueStore.setFailure('write');

    await chooseMenuItem('Delete race');
    await pressControl('Delete');

    expect(screen.getByText('The race wasn’t deleted. Try again.')).toBeOnTheScreen();
  });
});

describe('Share card', () => {
  it('passes the captured image to the share sheet', async () => {
    const services = await openLatestRace();

    await chooseMenuItem('Share');
    await pressControl('Share image');

    expect(services.files.sharedUris).toEqual([FAKE_CAPTURE_URI]);
  });

  it('shares a race that is not saved yet', async () => {
    const services = await openFinishSummary(ON_TARGET_STEPS_SEC);

    await pressControl('Share');
    await pressControl('Share image');

    expect(services.files.sharedUris).toEqual([FAKE_CAPTURE_URI]);
  });

  it('reports a failed capture', async () => {
    const services = await openLatestRace();
    services.imageCapture.setFailing(true);

    await chooseMenuItem('Share');
    await pressControl('Share image');

    expect(screen.getByText('The image couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});
