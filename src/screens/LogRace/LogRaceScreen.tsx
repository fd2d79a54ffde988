import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { DetailFields } from './DetailFields';
import { LockNotice } from './LockNotice';
import { PasteCard } from './PasteCard';
import { SaveBar } from './SaveBar';
import { SaveQuestionSheet } from './SaveQuestionSheet';
import { TimeFields } from './TimeFields';
import { useRaceForm } from './useRaceForm';
import { useSaveRace } from './useSaveRace';

const ENTRY_MODES = ['splits', 'total'] as const;

export function LogRaceScreen({ navigation, route: { params } }: ScreenProps<'LogRace'>) {
  const { t } = useTranslation();
  const storedRace = useRecords(
    state => state.races.find(({ id }) => id === params?.raceId) ?? null,
  );
  const form = useRaceForm(storedRace);
  const { field: hasSplits } = useController({ control: form.control, name: 'hasSplits' });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const save = useSaveRace(storedRace, raceId => {
    discardGuard.allowExit();
    if (storedRace) {
      navigation.goBack();
    } else {
      navigation.replace('RaceDetail', { raceId });
    }
  });
  const dropsStoredSplits = !hasSplits.value && Boolean(storedRace?.segments.length);

  return (
    <Screen
      header={
        <NavigationBar exit="close" title={t(storedRace ? 'logRace.editTitle' : 'logRace.title')} />
      }
      footer={
        <SaveBar
          control={form.control}
          hasFailed={save.hasFailed}
          onSave={() => void form.handleSubmit(save.submit)()}
        />
      }
    >
      <PasteCard
        form={form}
        storedRace={storedRace}
        isInitiallyOpen={params?.shouldPaste === true}
      />
      <DetailFields control={form.control} />
      <LockNotice control={form.control} race={save.baseRace} />
      <SegmentedControl
        label={t('logRace.entryMode')}
        options={ENTRY_MODES.map(value => ({ value, label: t(`logRace.entryModes.${value}`) }))}
        value={hasSplits.value ? 'splits' : 'total'}
        onChange={mode => {
          form.clearErrors();
          hasSplits.onChange(mode === 'splits');
        }}
      />
      {dropsStoredSplits && <Notice accent="time" message={t('logRace.dropsSplits')} />}
      <TimeFields form={form} />
      <SaveQuestionSheet save={save} />
      <ConfirmSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
