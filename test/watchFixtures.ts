import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { Activity } from '../src/domain/timer/activity';
import { MESSAGE_VERSION } from '../src/domain/watch/messages';

export function encodeResult(activity: Activity, version: number = MESSAGE_VERSION): string {
  return JSON.stringify({ version, type: 'result', activity });
}

/** Starts the race that the fake watch has received, and waits out its countdown. */
export function startWatchRace({ watchLink: { watch }, clock }: FakeServices): void {
  const option = watch.state.getState().context?.race;
  if (!option) {
    throw new Error('The fake watch has received no context with a race');
  }
  watch.startCountdown(option);
  clock.advance(3000);
}

/** Ends the fake watch's activity after one minute, which queues its result. */
export function endWatchActivity({ watchLink: { watch }, clock }: FakeServices): void {
  clock.jump(60_000);
  watch.dispatch({ type: 'end' });
}
