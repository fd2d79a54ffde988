import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getRunDurations } from '../../domain/analysis/runFatigue';
import { listSegmentIndexes, ROUND_COUNT } from '../../domain/course/course';
import { getItem } from '../../domain/getItem';
import type { CohortBenchmarks } from '../../domain/population/benchmarks';
import { getRunFatigue } from '../../domain/population/runFatigue';
import type { Race } from '../../domain/schemas/race';
import { formatDuration, formatSign } from '../../domain/time/formatDuration';
import { i18n } from '../../locales/i18n';
import { colors, radii, spacing, withOpacity } from '../../theme';

const MIN_BAR_HEIGHT = 28;
const MAX_BAR_HEIGHT = 104;

/** Formats a fatigue ratio of 1.062 as "+6.2%". */
function formatFatigue(fatigue: number): string {
  const tenthsOfPercent = Math.round((fatigue - 1) * 1000);
  return i18n.t('raceDetail.fatigue.percent', {
    sign: formatSign(tenthsOfPercent),
    value: (Math.abs(tenthsOfPercent) / 10).toFixed(1),
  });
}

function RunChart({ runsSec, mediansSec }: { runsSec: number[]; mediansSec: number[] }) {
  const { t } = useTranslation();
  // Runs differ by a few percent, so the scale spans their range and does not start at 0.
  const minSec = Math.min(...runsSec, ...mediansSec);
  const rangeSec = Math.max(...runsSec, ...mediansSec, minSec + 1) - minSec;
  const getHeight = (durationSec: number) =>
    MIN_BAR_HEIGHT + ((durationSec - minSec) / rangeSec) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('raceDetail.fatigue.chartLabel', {
        times: runsSec.map(formatDuration).join(', '),
      })}
    >
      {runsSec.map((durationSec, roundIndex) => (
        <Column key={roundIndex} fill align="center">
          <View style={styles.plot}>
            <View
              style={[
                styles.bar,
                roundIndex >= ROUND_COUNT / 2 && styles.lateBar,
                { height: getHeight(durationSec) },
              ]}
            />
            <View style={[styles.median, { bottom: getHeight(getItem(mediansSec, roundIndex)) }]} />
          </View>
          <Text variant="label" isNumeric maxFontSizeMultiplier={1} style={styles.time}>
            {formatDuration(durationSec)}
          </Text>
          <Text variant="label" color="secondaryText">
            {roundIndex + 1}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Renders nothing unless the athlete timed all 8 runs. */
export function RunFatigueCard({ race, benchmarks }: { race: Race; benchmarks: CohortBenchmarks }) {
  const { t } = useTranslation();
  const runsSec = getRunDurations(race);
  if (runsSec === null) {
    return null;
  }
  const mediansSec = listSegmentIndexes('run').map(
    index => getItem(benchmarks.segments, index).medianSec,
  );
  return (
    <Card gap="md">
      <Row gap="md" align="flex-end">
        <Metric
          fill
          label={t('raceDetail.fatigue.title')}
          value={formatFatigue(getRunFatigue(runsSec))}
          color="run"
        />
        <Metric
          fill
          label={t('raceDetail.fatigue.typical')}
          value={formatFatigue(benchmarks.runFatigueMedian)}
        />
      </Row>
      <RunChart runsSec={runsSec} mediansSec={mediansSec} />
      <Text variant="caption" color="secondaryText">
        {t('raceDetail.fatigue.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { width: '80%', height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { marginHorizontal: 2, borderRadius: spacing.sm, backgroundColor: withOpacity('run', 0.45) },
  lateBar: { backgroundColor: colors.run },
  median: {
    position: 'absolute',
    width: '100%',
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  time: { marginTop: spacing.xs, fontSize: 11, letterSpacing: -0.3 },
});
