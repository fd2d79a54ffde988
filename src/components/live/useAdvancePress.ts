import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** A shorter touch is a tap, however slow. A longer one opens the menu. */
export const LONG_PRESS_MS = 700;

/** A tap is known only when the finger lifts, but the boundary belongs at its first touch. */
export function useAdvancePress() {
  const { clock } = useServices();
  const { liveTimer } = useStores();
  const [press] = useState(() => {
    let touchedAtMs: number | undefined;
    return {
      recordTouch() {
        touchedAtMs = clock.now();
      },
      advanceStep() {
        // A screen reader activates a button without a touch, so an old touch must not count.
        const isRecent = touchedAtMs !== undefined && clock.now() - touchedAtMs <= LONG_PRESS_MS;
        liveTimer.advance(isRecent ? touchedAtMs : undefined);
      },
    };
  });
  return press;
}
