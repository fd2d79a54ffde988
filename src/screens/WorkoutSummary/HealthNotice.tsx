import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** Says whether the workout will reach Apple Health, and offers the way to allow it. */
export function HealthNotice() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { sensors } = useStores();
  const permission = useStore(sensors.state, state => state.health);
  const canPrompt = permission === 'undetermined';
  const allow = useAsyncAction(() =>
    canPrompt ? sensors.requestPermission('health') : links.openSystemSettings(),
  );
  const action = {
    label: t(canPrompt ? 'workout.health.connect' : 'common.openSettings'),
    onPress: () => allow.run(),
  };
  return (
    <>
      <Notice
        icon={Heart}
        message={t(`workout.health.${permission}`)}
        action={permission === 'granted' ? undefined : action}
      />
      <FieldError message={allow.hasFailed ? t('sensors.requestFailed') : undefined} />
    </>
  );
}
