import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { RootStackParamList } from '../navigation/routes';
import { useIsSheetOpen } from './useIsSheetOpen';
import { useMirrorStatus } from './useMirrorStatus';
import { useStores } from './useStores';

/**
 * Finish Summary returns to the tabs, which closes every screen under it. These screens lose nothing
 * by that: Race Setup stores its plan when it closes.
 */
const INTERRUPTIBLE_ROUTES: readonly string[] = [
  'Tabs',
  'RaceSetup',
  'RaceDetail',
  'Predictor',
  'SessionDetail',
  'Settings',
  'Legal',
  'WatchMirror',
] satisfies (keyof RootStackParamList)[];

/** Opens Finish Summary for a race from the watch, as soon as that interrupts nothing. */
export function useWatchNavigation(): void {
  const navigation = useNavigation();
  const hasDraft = useStore(useStores().raceDraft.state, ({ drafts }) => drafts.length > 0);
  const mirrorStatus = useMirrorStatus();
  const isMirrorLive = mirrorStatus === 'live' || mirrorStatus === 'paused';
  const isInterruptible = useNavigationState(({ routes }) =>
    routes.every(
      ({ name }) =>
        INTERRUPTIBLE_ROUTES.includes(name) && !(name === 'WatchMirror' && isMirrorLive),
    ),
  );
  const isTyping = useKeyboardState(state => state.isVisible);
  const isSheetOpen = useIsSheetOpen();
  const shouldOpen = hasDraft && isInterruptible && !isTyping && !isSheetOpen;

  useEffect(() => {
    if (shouldOpen) {
      navigation.navigate('FinishSummary');
    }
  }, [shouldOpen, navigation]);
}
