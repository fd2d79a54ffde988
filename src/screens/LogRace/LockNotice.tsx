import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { isLockedAfterSave } from '../../domain/analysis/raceHistory';
import type { RaceBase } from '../../domain/raceForm/buildRaceFromForm';
import { FREE_RACE_COUNT } from '../../domain/tiers/access';
import { useAccess } from '../../hooks/useAccess';
import { useRecords } from '../../hooks/useRecords';
import type { RaceFieldProps } from './useRaceForm';

/** Warns a free athlete before the save that the chosen date will lock the race. */
export function LockNotice({ control, race }: RaceFieldProps & { race: RaceBase }) {
  const { t } = useTranslation();
  const date = useWatch({ control, name: 'date' });
  const races = useRecords(state => state.races);
  const access = useAccess();
  if (!isLockedAfterSave({ ...race, date }, races, access)) {
    return null;
  }
  return <Notice icon={Lock} message={t('logRace.willBeLocked', { count: FREE_RACE_COUNT })} />;
}
