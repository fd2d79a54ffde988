import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LossList } from '../../components/LossList';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findTopLosses } from '../../domain/analysis/segmentLosses';
import type { RaceDraft } from '../../domain/liveRace/raceDraft';
import { useProfile, useRecords } from '../../hooks/useRecords';

export function TopLosses({ draft: { race, segmentTargets } }: { draft: RaceDraft }) {
  const { t } = useTranslation();
  const { sex } = useProfile();
  const races = useRecords(state => state.races);
  const topLosses = findTopLosses({ race, races, segmentTargets, sex });
  // Finding no loss in part of a race is no achievement.
  if (topLosses === null || (topLosses.losses.length === 0 && !race.complete)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('finish.losses.title')}
        detail={t(`finish.losses.reference.${topLosses.reference}`)}
      />
      <Card>
        {topLosses.losses.length > 0 ? (
          <LossList losses={topLosses.losses} />
        ) : (
          <Text color="softText">{t('finish.losses.none')}</Text>
        )}
      </Card>
    </>
  );
}
