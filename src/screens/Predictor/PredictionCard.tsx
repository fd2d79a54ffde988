import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  getFinishDistribution,
  type FinishDistribution,
} from '../../domain/population/finishTimes';
import { getRangePercent } from '../../domain/prediction/predictFinishTime';
import {
  getProfileCohortQuery,
  type ProfilePrediction,
} from '../../domain/prediction/predictForProfile';
import { formatDuration } from '../../domain/time/formatDuration';
import { useProfile } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getCohortLabel } from '../../locales/cohortLabel';
import { colors, radii, spacing, tints } from '../../theme';
import { RangeChart } from './RangeChart';
import type { TimeRange } from './rangeChartGeometry';

function formatRangeEnds({ p10Sec, p90Sec }: TimeRange) {
  return { fastest: formatDuration(p10Sec), slowest: formatDuration(p90Sec) };
}

function CohortNote({ distribution }: { distribution: FinishDistribution }) {
  const { t } = useTranslation();
  const { cohort } = distribution;
  return (
    <Column style={styles.note}>
      <Text variant="caption" weight="semibold">
        {t('predictor.chart.cohortSize', {
          cohort: getCohortLabel(cohort),
          count: cohort.resultCount,
        })}
      </Text>
      <Text variant="caption" color="softText">
        {t('predictor.chart.cohortRange', formatRangeEnds(distribution))}
      </Text>
      {cohort.isFallback && (
        <Text variant="caption" color="softText">
          {t('predictor.chart.cohortFallback')}
        </Text>
      )}
    </Column>
  );
}

export function PredictionCard({ prediction }: { prediction: ProfilePrediction }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const { basis, p50Sec, raceCount } = prediction;
  const distribution =
    basis === 'population' ? getFinishDistribution(getProfileCohortQuery(profile, today)) : null;

  return (
    <LinearGradient colors={[tints.run, colors.card]} style={styles.card}>
      <Column accessible>
        <Text variant="label" color="softText">
          {t(`predictor.finish.${basis}`)}
        </Text>
        <Text variant="hero" color="run" isNumeric>
          {formatDuration(p50Sec)}
        </Text>
        <Text weight="medium">
          {t(`predictor.range.${basis}`, {
            ...formatRangeEnds(prediction),
            percent: getRangePercent(raceCount),
          })}
        </Text>
      </Column>
      <RangeChart
        prediction={prediction}
        cohortRange={distribution}
        targetSec={profile.targetSec}
      />
      {distribution && <CohortNote distribution={distribution} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.margin, borderRadius: radii.card },
  note: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});
