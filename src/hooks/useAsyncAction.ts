import { useRef, useState } from 'react';

/**
 * Runs an asynchronous action from a press. A press while it runs is ignored, and a rejection sets
 * `hasFailed` until the next run.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // State updates after the next render; the ref also blocks a second press within one frame.
  const isRunningRef = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    action(...actionArguments)
      .then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      )
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  return { run, isRunning: status === 'running', hasFailed: status === 'failed' };
}
