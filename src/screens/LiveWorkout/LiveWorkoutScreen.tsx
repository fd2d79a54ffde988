import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ControlPanel } from '../../components/live/ControlPanel';
import { LiveNotices } from '../../components/live/LiveNotices';
import { StartSequence } from '../../components/live/StartSequence';
import { useActivity } from '../../components/live/useActivity';
import { useLiveScreen } from '../../components/live/useLiveScreen';
import { FixedScreen } from '../../components/Screen';
import { WorkoutDashboard } from '../../components/workout/WorkoutDashboard';
import { isFinal } from '../../domain/timer/readings';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AlertsPrompt } from './AlertsPrompt';
import { getAdvanceLabel } from './getAdvanceLabel';
import { PauseButton } from './PauseButton';
import { WorkoutMenu } from './WorkoutMenu';

export function LiveWorkoutScreen({ navigation }: ScreenProps<'LiveWorkout'>) {
  const { liveTimer, sensors, workout } = useStores();
  const pendingSetup = useStore(liveTimer.state, state => state.pendingSetup);
  const advanceLabel = useActivity(liveTimer.state, activity =>
    isFinal(activity.timer) ? null : getAdvanceLabel(activity),
  );
  const isClosed = pendingSetup === null && advanceLabel === null;
  const [needsAlertsPrompt, setNeedsAlertsPrompt] = useState(
    () =>
      !workout.hasSeenAlertsPrompt() &&
      sensors.state.getState().notifications === 'undetermined' &&
      pendingSetup?.program.steps.some(({ end }) => end.type === 'time'),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  function closeAlertsPrompt() {
    setNeedsAlertsPrompt(false);
    void workout.markAlertsPromptSeen();
  }

  useLiveScreen(pendingSetup ? () => void liveTimer.dismiss() : openMenu);

  useEffect(() => {
    if (!isClosed) {
      return;
    }
    if (liveTimer.state.getState().activity === null) {
      navigation.goBack();
    } else {
      navigation.replace('WorkoutSummary');
    }
  }, [isClosed, liveTimer, navigation]);

  if (pendingSetup) {
    return needsAlertsPrompt ? <AlertsPrompt onContinue={closeAlertsPrompt} /> : <StartSequence />;
  }
  if (advanceLabel === null) {
    return null;
  }
  return (
    <FixedScreen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.dashboard}>
        <WorkoutDashboard source={liveTimer.state} />
      </ScrollView>
      <LiveNotices />
      <ControlPanel advanceLabel={advanceLabel} onOpenMenu={openMenu}>
        <PauseButton />
      </ControlPanel>
      <WorkoutMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  dashboard: { flexGrow: 1, paddingHorizontal: spacing.margin, paddingVertical: spacing.sm },
});
