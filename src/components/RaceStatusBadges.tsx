import { useTranslation } from 'react-i18next';

import type { Race } from '../domain/schemas/race';
import { Badge } from './Badge';

/** Marks a race that does not count for the personal best. Renders nothing for one that does. */
export function RaceStatusBadges({ race }: { race: Pick<Race, 'complete' | 'raceType'> }) {
  const { t } = useTranslation();
  return (
    <>
      {race.raceType === 'simulation' && (
        <Badge label={t('common.raceTypes.simulation')} color="run" />
      )}
      {!race.complete && <Badge label={t('raceDetail.incomplete')} color="station" />}
    </>
  );
}
