import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFinishedActivity, createTestRaceSetup } from '../../../test/timerFixtures';
import type { Activity } from '../../domain/timer/activity';
import { getElapsedMs } from '../../domain/timer/readings';
import { reduceTimer, startTimer } from '../../domain/timer/reduceTimer';
import { createMirror } from './createMirror';

const SETUP = createTestRaceSetup();
/** An hour ahead of the phone's clock, which starts at 0. */
const WATCH_START_AT_MS = 3_600_000;

function createRunningActivity(elapsedMs: number): Activity {
  const { state } = startTimer(SETUP.program, WATCH_START_AT_MS);
  const atMs = WATCH_START_AT_MS + elapsedMs;
  return {
    ...SETUP,
    id: 'race-1',
    timer: reduceTimer(SETUP.program, state, { type: 'tick', atMs }).state,
  };
}

function startMirror() {
  const clock = createFakeClock(0);
  const mirror = createMirror(clock);
  mirror.receive(createRunningActivity(60_000));
  function getMirroredElapsedMs() {
    const { activity } = mirror.state.getState();
    return activity && getElapsedMs(activity.timer);
  }
  return { clock, mirror, getMirroredElapsedMs };
}

describe('watch mirror', () => {
  it('ticks between messages, whatever the watch’s clock says', () => {
    const { clock, getMirroredElapsedMs } = startMirror();

    clock.advance(3000);

    expect(getMirroredElapsedMs()).toBe(63_000);
  });

  it('stops its clocks after 8 s without a message', () => {
    const { clock, mirror, getMirroredElapsedMs } = startMirror();

    clock.advance(120_000);

    expect(mirror.state.getState().isConnectionLost).toBe(true);
    expect(getMirroredElapsedMs()).toBe(68_000);
  });

  it('reconnects with the next message', () => {
    const { clock, mirror } = startMirror();
    clock.advance(120_000);

    mirror.receive(createRunningActivity(180_000));

    expect(mirror.state.getState().isConnectionLost).toBe(false);
  });

  it('closes after 30 minutes without a message', () => {
    const { clock, getMirroredElapsedMs } = startMirror();

    clock.advance(30 * 60_000);

    expect(getMirroredElapsedMs()).toBeNull();
  });

  it('closes when the watch discards the activity', () => {
    const { mirror, getMirroredElapsedMs } = startMirror();

    mirror.receive(null);

    expect(getMirroredElapsedMs()).toBeNull();
  });

  it('ignores a message that arrives out of order', () => {
    const { mirror, getMirroredElapsedMs } = startMirror();

    mirror.receive(createRunningActivity(58_000));

    expect(getMirroredElapsedMs()).toBe(60_000);
  });

  it('ignores a message that arrives after the result', () => {
    const { mirror, getMirroredElapsedMs } = startMirror();
    mirror.finish('race-1');

    mirror.receive(createRunningActivity(62_000));

    expect(getMirroredElapsedMs()).toBeNull();
  });

  it('does not open for an activity that has already finished', () => {
    const mirror = createMirror(createFakeClock(0));

    mirror.receive(createFinishedActivity());

    expect(mirror.state.getState().activity).toBeNull();
  });
});
