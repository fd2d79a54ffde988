import { useDeferredValue, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while mounted and `isEnabled`. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  // The last listener added is called first. A screen that opens at launch mounts together with the
  // navigator, whose effect runs later, so this listener is added one render after the mount.
  const shouldListen = useDeferredValue(true, false) && isEnabled;
  useEffect(() => {
    if (!shouldListen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [shouldListen]);
}
