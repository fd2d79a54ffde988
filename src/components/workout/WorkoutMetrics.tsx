import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/time/formatDuration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useProfile } from '../../hooks/useRecords';
import { formatDistance, formatPace } from '../../locales/format';
import { spacing } from '../../theme';
import { Metric } from '../Metric';

interface WorkoutMetricsProps {
  durationSec: number | null;
  distanceM: number | null;
  paceSecPerKm: number | null;
  heartRateBpm: number | null;
}

/** A workout's totals in two columns. A null value is left out. */
export function WorkoutMetrics(props: WorkoutMetricsProps) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const variant = useIsCompact() ? 'figure' : 'metric';
  const { durationSec, distanceM, paceSecPerKm, heartRateBpm } = props;
  const metrics = [
    { name: 'time', color: 'time', value: durationSec && formatDuration(durationSec) },
    { name: 'distance', color: 'run', value: distanceM && formatDistance(distanceM, units) },
    { name: 'pace', color: 'run', value: paceSecPerKm && formatPace(paceSecPerKm, units) },
    {
      name: 'heartRate',
      color: 'alert',
      value: heartRateBpm && t('common.units.bpm', { value: heartRateBpm }),
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {metrics.map(({ name, color, value }) =>
        value ? (
          <View key={name} style={styles.cell}>
            <Metric
              label={t(`workout.metrics.${name}`)}
              value={value}
              color={color}
              variant={variant}
            />
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // A cell whose large text needs more than half the width takes a row of its own.
  cell: { minWidth: '50%', paddingRight: spacing.sm },
});
