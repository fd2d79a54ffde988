import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ReminderRows } from '../../components/training/ReminderRows';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

export function RemindersSection() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { reminders } = useStores();
  const { permission, hasScheduleError } = useStore(reminders.state);
  const openSettings = useAsyncAction(() => links.openSystemSettings());

  if (permission === 'denied') {
    return (
      <ListGroup title={t('reminders.title')}>
        <ListRow
          icon={BellOff}
          iconColor="secondaryText"
          title={t('reminders.denied')}
          subtitle={t('reminders.deniedHint')}
          onPress={() => openSettings.run()}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={t('reminders.title')}>
      <ReminderRows kind="training" />
      <ReminderRows kind="result" />
      {hasScheduleError && (
        <ListRow
          icon={CircleAlert}
          iconColor="alert"
          title={t('reminders.scheduleFailed')}
          subtitle={t('common.retry')}
          onPress={() => void reminders.reschedule()}
        />
      )}
    </ListGroup>
  );
}
