import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LONG_PRESS_MS } from '../../src/components/live/useAdvancePress';
import type { Activity } from '../../src/domain/timer/activity';
import type { TimerAction } from '../../src/domain/timer/timerState';
import { spacing } from '../../src/theme';
import type { WatchSimulator } from './createWatchSimulator';
import { LiveFace } from './LiveFace';
import { WatchButton } from './WatchButton';

/** A tap advances, and a long press opens the menu. */
export function LiveView({ watch, activity }: { watch: WatchSimulator; activity: Activity }) {
  const distanceUnit = useStore(watch.state, ({ context }) => context?.distanceUnit ?? 'km');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPaused = activity.timer.status === 'paused';

  function chooseAction(action: TimerAction) {
    setIsMenuOpen(false);
    watch.dispatch(action);
  }

  if (isMenuOpen) {
    return (
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.menu}>
        <WatchButton
          label="I missed a press"
          onPress={() => chooseAction({ type: 'missedPress' })}
        />
        {activity.program.kind === 'workout' && !isPaused && (
          <WatchButton label="Pause" onPress={() => chooseAction({ type: 'pause' })} />
        )}
        <WatchButton label="End" onPress={() => chooseAction({ type: 'end' })} />
        <WatchButton label="Discard" color="alert" onPress={watch.closeActivity} />
        <WatchButton label="Keep going" color="action" onPress={() => setIsMenuOpen(false)} />
      </ScrollView>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label="Watch screen"
        delayLongPress={LONG_PRESS_MS}
        onPress={() => watch.dispatch({ type: isPaused ? 'resume' : 'advance' })}
        onLongPress={() => setIsMenuOpen(true)}
        style={styles.screen}
      >
        <LiveFace activity={activity} distanceUnit={distanceUnit} />
      </Pressable>
      {activity.timer.canUndo && (
        <View style={styles.undo}>
          <WatchButton label="Undo" onPress={() => watch.dispatch({ type: 'undo' })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  undo: { position: 'absolute', right: spacing.margin, bottom: spacing.md },
  menu: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: spacing.margin },
});
