import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';

/** Keeps the screen awake and upright, and sends Android's back button to `onBack`. */
export function useLiveScreen(onBack: () => void): void {
  const { display } = useServices();
  useEffect(() => display.holdAwakeAndUpright(), [display]);
  useHardwareBack(onBack, useIsFocused());
}
