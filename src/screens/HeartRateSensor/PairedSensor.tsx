import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconCircle } from '../../components/IconCircle';
import { LiveFigure } from '../../components/live/LiveFigure';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { HeartRateSensor } from '../../services/HeartRateMonitor';
import { spacing } from '../../theme';

function getConnection(heartRateBpm: number | null) {
  if (heartRateBpm === null) {
    return 'connecting';
  }
  return heartRateBpm === 0 ? 'noContact' : 'connected';
}

function BluetoothNotice({ state }: { state: 'off' | 'denied' }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const openSettings = useAsyncAction(() => links.openSystemSettings());
  const action = { label: t('common.openSettings'), onPress: () => openSettings.run() };
  return (
    <Notice
      icon={BluetoothOff}
      accent="time"
      title={t(`sensors.strap.status.${state}.title`)}
      message={t(`sensors.strap.status.${state}.message`)}
      action={state === 'denied' ? action : undefined}
    />
  );
}

/** The paired strap with its live reading, so that the athlete can tell that it is their own. */
export function PairedSensor({ sensor }: { sensor: HeartRateSensor }) {
  const { t } = useTranslation();
  const { sensors } = useStores();
  const { bluetooth, heartRateBpm } = useStore(sensors.state);
  const forget = useAsyncAction(() => sensors.setPairedSensor(null));
  const connection = getConnection(heartRateBpm);
  const isConnected = connection === 'connected';
  const isBlocked = connection === 'connecting' && (bluetooth === 'off' || bluetooth === 'denied');
  return (
    <Screen
      header={<NavigationBar title={t('sensors.strap.title')} />}
      footer={
        <>
          <FieldError message={forget.hasFailed ? t('common.saveFailed') : undefined} />
          <Button
            label={t('sensors.strap.forget')}
            variant="destructive"
            onPress={() => forget.run()}
          />
        </>
      }
    >
      {isBlocked && <BluetoothNotice state={bluetooth} />}
      <Card gap="md" style={styles.card}>
        <IconCircle icon={HeartPulse} color="alert" size={64} />
        <Column accessible align="center">
          <LiveFigure testID="strapHeartRate" fontSize={76} color="alert">
            {isConnected ? String(heartRateBpm) : t('common.noValue')}
          </LiveFigure>
          <Text variant="label" color="secondaryText">
            {t('liveRace.heartRate.unit')}
          </Text>
        </Column>
        <Text variant="headline" align="center">
          {sensor.name ?? t('sensors.strap.unnamed')}
        </Text>
        {!isBlocked && (
          <Badge
            label={t(`sensors.strap.connection.${connection}`)}
            color={isConnected ? 'action' : 'time'}
          />
        )}
      </Card>
      {!isBlocked && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t(isConnected ? 'sensors.strap.pairedHint' : 'sensors.strap.wearHint')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
});
