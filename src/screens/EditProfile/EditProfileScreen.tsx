import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { AthleteFields } from '../../components/profile/AthleteFields';
import { ProfileTextField } from '../../components/profile/ProfileTextField';
import { RaceGoalFields } from '../../components/profile/RaceGoalFields';
import { TeamTypeField } from '../../components/profile/TeamTypeField';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { getDefaultMaxHeartRateBpm } from '../../domain/heartRate/zones';
import { MAX_HEART_RATE_RANGE } from '../../domain/profileForm/profileForm';
import { getAgeYears } from '../../domain/time/localDate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useProfile } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { listDivisionOptions } from '../../locales/labels';
import type { ScreenProps } from '../../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const profile = useProfile();
  const defaultBpm = getDefaultMaxHeartRateBpm(getAgeYears(profile.birthYear, useToday()));
  const { control, formState, handleSubmit } = useProfileForm(profile);
  const discardGuard = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async changes => {
      await stores.profile.updateProfile(changes);
      discardGuard.allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      header={<NavigationBar title={t('settings.profile.title')} />}
      footer={
        <>
          {save.hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
          <Button label={t('common.save')} onPress={() => save.run()} />
        </>
      }
    >
      <SectionHeader title={t('settings.profile.nextRace')} />
      <Controller
        control={control}
        name="division"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label={t('common.division')}
            options={listDivisionOptions()}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TeamTypeField control={control} />
      <RaceGoalFields control={control} />

      <SectionHeader title={t('settings.profile.aboutYou')} />
      <Column gap="margin">
        <AthleteFields control={control} />
        <ProfileTextField
          control={control}
          name="maxHeartRateBpm"
          inputMode="numeric"
          label={t('settings.profile.maxHeartRate')}
          placeholder={t('settings.profile.maxHeartRatePlaceholder', { bpm: defaultBpm })}
          hint={t('settings.profile.maxHeartRateHint')}
          error={t('settings.profile.errors.maxHeartRate', MAX_HEART_RATE_RANGE)}
        />
      </Column>
      <ConfirmSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
