import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { HeartRateSensor } from '../../services/HeartRateMonitor';

function FoundSensorRow({ sensor }: { sensor: HeartRateSensor }) {
  const { t } = useTranslation();
  const { sensors } = useStores();
  const pair = useAsyncAction(() => sensors.setPairedSensor(sensor));
  return (
    <ListRow
      icon={HeartPulse}
      iconColor="alert"
      title={sensor.name ?? t('sensors.strap.unnamed')}
      trailing={
        <Text weight="semibold" color="action">
          {t('sensors.strap.pair')}
        </Text>
      }
      error={pair.hasFailed ? t('common.saveFailed') : undefined}
      onPress={() => pair.run()}
    />
  );
}

/** Finds and pairs a strap. Bluetooth is not touched until the athlete presses the button. */
export function SensorSearch() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { sensors } = useStores();
  const bluetooth = useStore(sensors.state, state => state.bluetooth);
  const { status: scanStatus, foundSensors } = useStore(sensors.scanState);
  const search = useAsyncAction(sensors.searchSensors);
  const openSettings = useAsyncAction(() => links.openSystemSettings());
  const isBlocked = bluetooth !== 'on' && bluetooth !== 'undetermined';
  const status = isBlocked ? bluetooth : scanStatus;
  const searchLabel = t(status === 'idle' ? 'sensors.strap.search' : 'sensors.strap.searchAgain');

  const footer = status !== 'unsupported' && (
    <>
      <FieldError
        message={
          search.hasFailed || openSettings.hasFailed ? t('sensors.requestFailed') : undefined
        }
      />
      {status === 'denied' ? (
        <Button label={t('common.openSettings')} onPress={() => openSettings.run()} />
      ) : (
        <Button
          label={status === 'scanning' ? t('sensors.strap.searching') : searchLabel}
          variant={foundSensors.length > 0 ? 'secondary' : 'primary'}
          isLoading={search.isRunning || status === 'scanning'}
          onPress={() => search.run()}
        />
      )}
    </>
  );
  return (
    <Screen header={<NavigationBar title={t('sensors.strap.title')} />} footer={footer}>
      {foundSensors.length > 0 && !isBlocked ? (
        <ListGroup title={t('sensors.strap.nearby')} footnote={t('sensors.strap.nearbyHint')}>
          {foundSensors.map(sensor => (
            <FoundSensorRow key={sensor.id} sensor={sensor} />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon={isBlocked ? BluetoothOff : HeartPulse}
          color={isBlocked ? 'secondaryText' : 'alert'}
          title={t(`sensors.strap.status.${status}.title`)}
          message={t(`sensors.strap.status.${status}.message`)}
        />
      )}
    </Screen>
  );
}
