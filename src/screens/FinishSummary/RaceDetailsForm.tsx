import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { RaceDraft } from '../../domain/liveRace/raceDraft';
import { MAX_RACE_NAME_LENGTH } from '../../domain/schemas/race';
import { useStores } from '../../hooks/useStores';
import { listRaceTypeOptions } from '../../locales/labels';

/** Each change goes into the stored draft, so a kill loses nothing that was typed. */
export function RaceDetailsForm({ race }: { race: RaceDraft['race'] }) {
  const { t } = useTranslation();
  const { raceDraft } = useStores();
  return (
    <>
      <SectionHeader title={t('finish.details')} />
      <SegmentedControl
        label={t('common.raceType')}
        options={listRaceTypeOptions()}
        value={race.raceType}
        onChange={raceType => void raceDraft.updateDraft(race.id, { raceType })}
      />
      <TextField
        label={t('finish.eventName')}
        placeholder={t('finish.eventNamePlaceholder')}
        value={race.name}
        maxLength={MAX_RACE_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={name => void raceDraft.updateDraft(race.id, { name })}
      />
    </>
  );
}
