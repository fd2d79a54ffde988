import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEXES } from '../../domain/course/division';
import { getBirthYearRange } from '../../domain/profileForm/profileForm';
import type { ProfileFieldProps } from '../../hooks/useProfileForm';
import { useToday } from '../../hooks/useToday';
import { FieldError } from '../FieldError';
import { SegmentedControl } from '../SegmentedControl';
import { Column } from '../Stack';
import { Text } from '../Text';
import { ProfileTextField } from './ProfileTextField';

/** Sex and birth year, which select the athlete's age group. */
export function AthleteFields({ control }: ProfileFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const sex = useController({ control, name: 'sex' });
  return (
    <Column gap="margin">
      <Column gap="sm">
        <Text aria-hidden variant="label" color="secondaryText">
          {t('settings.profile.sex')}
        </Text>
        <SegmentedControl
          label={t('settings.profile.sex')}
          options={SEXES.map(value => ({ value, label: t(`settings.profile.sexes.${value}`) }))}
          value={sex.field.value}
          onChange={value => {
            sex.field.onChange(value);
            sex.field.onBlur();
          }}
        />
        {sex.fieldState.invalid && <FieldError message={t('settings.profile.errors.sex')} />}
      </Column>
      <ProfileTextField
        control={control}
        name="birthYear"
        label={t('settings.profile.birthYear')}
        placeholder={t('settings.profile.birthYearPlaceholder')}
        inputMode="numeric"
        error={t('settings.profile.errors.birthYear', getBirthYearRange(today))}
      />
    </Column>
  );
}
