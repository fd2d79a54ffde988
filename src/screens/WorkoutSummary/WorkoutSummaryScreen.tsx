import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { StopWorkoutSheet } from '../../components/workout/StopWorkoutSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { HealthNotice } from './HealthNotice';
import { StepResultList } from './StepResultList';
import { WorkoutTotals } from './WorkoutTotals';

export function WorkoutSummaryScreen({ navigation }: ScreenProps<'WorkoutSummary'>) {
  const { t } = useTranslation();
  const { toast, platform } = useServices();
  const { liveTimer, workout } = useStores();
  // A finished workout no longer changes, and the copy stays visible while the screen closes.
  const [activity] = useState(() => liveTimer.state.getState().activity);
  const isClosed = useStore(liveTimer.state, state => state.activity === null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const save = useAsyncAction(async () => {
    const { hasHealthError } = await workout.saveLiveWorkout();
    toast.show(t(hasHealthError ? 'workout.health.failed' : 'workout.summary.saved'));
  });

  useHardwareBack(() => setIsDiscarding(true), useIsFocused());

  useEffect(() => {
    if (isClosed) {
      navigation.goBack();
    }
  }, [isClosed, navigation]);

  if (activity === null) {
    return null;
  }
  return (
    <Screen
      footer={
        <>
          <FieldError message={save.hasFailed ? t('common.saveFailed') : undefined} />
          <Button
            label={t('workout.summary.save')}
            isLoading={save.isRunning}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <WorkoutTotals activity={activity} />
      {platform === 'ios' && <HealthNotice />}
      {activity.program.steps.length > 1 && <StepResultList activity={activity} />}
      <Button
        label={t('workout.summary.discard')}
        variant="destructive"
        disabled={save.isRunning}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && !isClosed && (
        <StopWorkoutSheet action="discard" onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  );
}
