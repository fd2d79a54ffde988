import { StackActions } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DateSheet } from '../../components/DateSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ReminderRows } from '../../components/training/ReminderRows';
import { addCalendarDays } from '../../domain/time/localDate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlanState } from '../../hooks/usePlanState';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';
import type { ScreenProps } from '../../navigation/routes';
import { PlanPreview } from './PlanPreview';
import { usePlanForm } from './usePlanForm';
import { WeekdayPicker } from './WeekdayPicker';

export function PlanSetupScreen({ navigation }: ScreenProps<'PlanSetup'>) {
  const { t } = useTranslation();
  const { training, reminders } = useStores();
  const today = useToday();
  const hasPlan = usePlanState().kind === 'training';
  const isNotifierDenied = useStore(reminders.state, state => state.permission === 'denied');
  const [isDateOpen, setIsDateOpen] = useState(false);
  const { form, raceDate, weekdays, validSettings } = usePlanForm(today);
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const save = useAsyncAction(
    form.handleSubmit(async settings => {
      await training.savePlanSettings(settings);
      discardGuard.allowExit();
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'PlanTab' }));
    }),
  );

  return (
    <Screen
      header={<NavigationBar exit="close" title={t('plan.setup.title')} />}
      footer={
        <>
          {save.hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
          <Button
            label={t(hasPlan ? 'plan.setup.update' : 'plan.build')}
            isLoading={save.isRunning}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('plan.setup.raceDate')}
          value={
            raceDate.field.value
              ? formatDate(raceDate.field.value, 'date')
              : t('plan.setup.chooseDate')
          }
          error={raceDate.fieldState.invalid ? t('plan.setup.errors.raceDate') : undefined}
          onPress={() => setIsDateOpen(true)}
        />
      </ListGroup>
      <WeekdayPicker
        value={weekdays.field.value}
        error={weekdays.fieldState.invalid ? t('plan.setup.errors.weekdays') : undefined}
        onChange={weekdays.field.onChange}
      />
      {validSettings && <PlanPreview {...validSettings} />}
      {!isNotifierDenied && (
        <ListGroup>
          <ReminderRows kind="training" />
        </ListGroup>
      )}
      <DateSheet
        isOpen={isDateOpen}
        title={t('plan.setup.raceDate')}
        value={raceDate.field.value}
        minDate={addCalendarDays(today, 1)}
        onChange={raceDate.field.onChange}
        onClose={() => setIsDateOpen(false)}
      />
      <ConfirmSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
