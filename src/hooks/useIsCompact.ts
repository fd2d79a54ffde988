import { createContext, use } from 'react';

/** Provided once by the app, so that each text does not subscribe to the window size. */
export const IsCompactContext = createContext(false);

/** True on a screen narrower than `COMPACT_WIDTH`. */
export function useIsCompact(): boolean {
  return use(IsCompactContext);
}
