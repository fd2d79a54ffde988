import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getFinishPercentile } from '../../domain/population/finishTimes';
import type { Race } from '../../domain/schemas/race';
import { getCohortLabel } from '../../locales/cohortLabel';
import { colors, radii, withOpacity } from '../../theme';
import { useCohortQuery } from './useRaceCohort';

/** Renders nothing for an incomplete race, which has no finish time. */
export function PercentileCard({ race }: { race: Race }) {
  const { t } = useTranslation();
  const query = useCohortQuery(race);
  if (!race.complete) {
    return null;
  }
  const { cohort, fasterThanPercent } = getFinishPercentile({ ...query, totalSec: race.totalSec });
  return (
    <Card accessible accent="run" gap="gap">
      <Column>
        <Text variant="figure" color="run">
          {t('raceDetail.benchmarks.percentile', { percent: fasterThanPercent })}
        </Text>
        <Text variant="secondary" color="softText">
          {t('raceDetail.benchmarks.percentileCohort', {
            resultCount: cohort.resultCount,
            division: t(`common.divisions.${cohort.division}`),
            cohort: getCohortLabel(cohort),
          })}
        </Text>
      </Column>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fasterThanPercent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: withOpacity('run', 0.2) },
  fill: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.run },
});
