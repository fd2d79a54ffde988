import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';

/** Explains the notification prompt. `onContinue` follows any answer, and a failed request. */
export function AlertsPrompt({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const { liveTimer, sensors } = useStores();
  const request = useAsyncAction(() =>
    sensors.requestPermission('notifications').finally(onContinue),
  );
  return (
    <Screen
      header={<NavigationBar exit="close" onExit={() => void liveTimer.dismiss()} />}
      footer={
        <>
          <Button
            label={t('workout.alerts.allow')}
            isLoading={request.isRunning}
            onPress={() => request.run()}
          />
          <Button label={t('workout.alerts.skip')} variant="secondary" onPress={onContinue} />
        </>
      }
    >
      <EmptyState
        icon={BellRing}
        color="time"
        title={t('workout.alerts.title')}
        message={t('workout.alerts.message')}
      />
    </Screen>
  );
}
