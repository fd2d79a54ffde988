import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../../theme';
import { LONG_PRESS_MS, useAdvancePress } from './useAdvancePress';

/** A running athlete's finger slides this far during a tap. */
const MAX_TAP_DISTANCE = 40;

interface AdvanceAreaProps {
  onLongPress: () => void;
  children: ReactNode;
}

/**
 * Makes the whole area above the control panel advance the timer. The timer ignores the second tap
 * of a double tap, so neither gesture waits for the other. Scrolls only at large text sizes.
 */
export function AdvanceArea({ onLongPress, children }: AdvanceAreaProps) {
  const { recordTouch, advanceStep } = useAdvancePress();
  const tap = Gesture.Tap()
    .withTestId('advanceTap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(recordTouch)
    .onStart(advanceStep);
  const longPress = Gesture.LongPress()
    .withTestId('menuLongPress')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(onLongPress);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <GestureDetector gesture={Gesture.Race(tap, longPress)} touchAction="pan-y">
        <View testID="advanceArea" collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  area: { flexGrow: 1, paddingHorizontal: spacing.margin, paddingVertical: spacing.sm },
});
