import { createContext, use } from 'react';

export const IsSheetOpenContext = createContext(false);

/** True while any sheet covers the app. */
export function useIsSheetOpen(): boolean {
  return use(IsSheetOpenContext);
}
