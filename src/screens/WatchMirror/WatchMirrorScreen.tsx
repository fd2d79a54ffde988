import { useIsFocused } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RaceDashboard } from '../../components/live/RaceDashboard';
import { useActivity } from '../../components/live/useActivity';
import { NavigationBar } from '../../components/NavigationBar';
import { FixedScreen, Screen } from '../../components/Screen';
import { WorkoutDashboard } from '../../components/workout/WorkoutDashboard';
import { useMirrorStatus } from '../../hooks/useMirrorStatus';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { MirrorPanel } from './MirrorPanel';

/** Follows the activity on the watch. It has no controls: only the watch can change its timer. */
export function WatchMirrorScreen({ navigation }: ScreenProps<'WatchMirror'>) {
  const { t } = useTranslation();
  const { display } = useServices();
  const { mirror } = useStores().watch;
  const status = useMirrorStatus();
  const isRace = useActivity(mirror, ({ program }) => program.kind === 'race');
  const shouldStayAwake = useIsFocused() && status !== null;

  useEffect(
    () => (shouldStayAwake ? display.holdAwakeAndUpright() : undefined),
    [display, shouldStayAwake],
  );

  const header = <NavigationBar title={t('watch.mirror.title')} exit="close" />;
  if (status === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Watch}
          color="time"
          title={t('watch.mirror.emptyTitle')}
          message={t('watch.mirror.emptyMessage')}
        >
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FixedScreen header={header}>
      <ScrollView
        alwaysBounceVertical={false}
        style={status === 'lost' && styles.stale}
        contentContainerStyle={styles.content}
      >
        {isRace ? <RaceDashboard source={mirror} /> : <WorkoutDashboard source={mirror} />}
      </ScrollView>
      <MirrorPanel status={status} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.margin, paddingVertical: spacing.sm },
  stale: { opacity: 0.78 },
});
