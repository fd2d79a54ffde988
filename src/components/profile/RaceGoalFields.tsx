import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/time/localDate';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { formatDate } from '../../locales/format';
import { Button } from '../Button';
import { DateSheet } from '../DateSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { ProfileTextField } from './ProfileTextField';

/** The optional date and target of the next race. */
export function RaceGoalFields({ control }: ProfileFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'raceDate' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function setRaceDate(date: LocalDate | null) {
    setIsCalendarOpen(false);
    field.onChange(date);
    // A blur validates the field, so a past date gets its message at once.
    field.onBlur();
  }

  return (
    <Column gap="margin">
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('settings.profile.raceDate')}
          value={field.value ? formatDate(field.value, 'date') : t('settings.profile.noRaceDate')}
          error={fieldState.invalid ? t('settings.profile.errors.raceDate') : undefined}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListGroup>
      <ProfileTextField
        control={control}
        name="targetSec"
        isTime
        label={t('settings.profile.target')}
        placeholder={t('settings.profile.targetPlaceholder')}
        hint={t('settings.profile.targetHint')}
        error={t('common.errors.finishTime')}
      />
      <DateSheet
        isOpen={isCalendarOpen}
        title={t('settings.profile.raceDate')}
        value={field.value}
        onChange={setRaceDate}
        onClose={() => setIsCalendarOpen(false)}
      >
        {field.value !== null && (
          <Button
            variant="secondary"
            label={t('settings.profile.clearRaceDate')}
            onPress={() => setRaceDate(null)}
          />
        )}
      </DateSheet>
    </Column>
  );
}
