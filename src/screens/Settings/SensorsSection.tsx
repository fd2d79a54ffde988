import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { PermissionState } from '../../services/PermissionState';
import type { PermissionName } from '../../stores/sensorsStore';

const ICONS = { location: MapPin, bluetooth: Bluetooth, health: Heart, notifications: Bell };
const STATE_COLORS = {
  undetermined: 'action',
  granted: 'secondaryText',
  denied: 'station',
} as const;

interface PermissionRowProps {
  name: PermissionName | 'bluetooth';
  permission: PermissionState;
}

/** A press shows the system's prompt if it has no answer yet, and else opens the system settings. */
function PermissionRow({ name, permission }: PermissionRowProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { sensors } = useStores();
  const change = useAsyncAction(() => {
    if (permission !== 'undetermined') {
      return links.openSystemSettings();
    }
    return name === 'bluetooth' ? sensors.requestBluetooth() : sensors.requestPermission(name);
  });
  return (
    <ListRow
      icon={ICONS[name]}
      title={t(`sensors.${name}.title`)}
      subtitle={t(`sensors.${name}.${permission === 'denied' ? 'denied' : 'purpose'}`)}
      trailing={
        <Text variant="secondary" weight="medium" color={STATE_COLORS[permission]}>
          {t(`sensors.states.${permission}`)}
        </Text>
      }
      error={change.hasFailed ? t('sensors.requestFailed') : undefined}
      onPress={() => change.run()}
    />
  );
}

export function SensorsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform } = useServices();
  const { sensors } = useStores();
  const { pairedSensor, location, bluetooth, health, notifications } = useStore(sensors.state);

  useEffect(() => {
    void sensors.refreshPermissions();
  }, [sensors]);

  return (
    <ListGroup title={t('sensors.title')}>
      <ListRow
        icon={HeartPulse}
        title={t('sensors.strap.title')}
        subtitle={
          pairedSensor
            ? (pairedSensor.name ?? t('sensors.strap.unnamed'))
            : t('sensors.strap.notPaired')
        }
        onPress={() => navigation.navigate('HeartRateSensor')}
      />
      <PermissionRow name="location" permission={location} />
      {bluetooth !== 'unsupported' && (
        <PermissionRow
          name="bluetooth"
          permission={bluetooth === 'on' || bluetooth === 'off' ? 'granted' : bluetooth}
        />
      )}
      {platform === 'ios' && <PermissionRow name="health" permission={health} />}
      <PermissionRow name="notifications" permission={notifications} />
    </ListGroup>
  );
}
