import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { union } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getReminder } from '../../domain/reminders/reminders';
import type { Reminder } from '../../domain/schemas/reminder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme';
import { FieldError } from '../FieldError';
import { PickerRow } from '../PickerRow';
import { SwitchRow } from '../SwitchRow';

/** Every quarter of an hour, as `HH:MM`. */
const TIMES = range(24).flatMap(hour =>
  ['00', '15', '30', '45'].map(minutes => `${String(hour).padStart(2, '0')}:${minutes}`),
);

/** The switch of one reminder and, while it is on, its time. These rows save as they change. */
export function ReminderRows({ kind }: { kind: Reminder['kind'] }) {
  const { t } = useTranslation();
  const { reminders } = useStores();
  const isGranted = useStore(reminders.state, state => state.permission === 'granted');
  const storedReminders = useRecords(state => state.reminders);
  const { enabled, time } = getReminder(storedReminders, kind);
  const update = useAsyncAction(reminders.updateReminder);
  // A reminder that arrived by sync is off here until this phone allows notifications.
  const isOn = enabled && isGranted;

  // Any date without a daylight-saving change serves to format a time of day.
  const formatTime = (value: string) =>
    format(parseISO(`2000-01-01T${value}`), t('reminders.timeFormat'));

  return (
    <>
      <SwitchRow
        icon={kind === 'training' ? Bell : Flag}
        title={t(`reminders.${kind}.title`)}
        subtitle={t(`reminders.${kind}.hint`)}
        isOn={isOn}
        onChange={isEnabled => update.run(kind, { enabled: isEnabled })}
      />
      {isOn && (
        <PickerRow
          icon={Clock}
          title={t(`reminders.${kind}.timeTitle`)}
          options={union(TIMES, [time]).map(value => ({ value, label: formatTime(value) }))}
          value={time}
          onChange={value => update.run(kind, { time: value })}
        />
      )}
      <FieldError
        message={update.hasFailed ? t('common.saveFailed') : undefined}
        style={styles.error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
