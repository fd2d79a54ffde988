import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 780;

/** True when the live figures must shrink to fit above the control panel without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
