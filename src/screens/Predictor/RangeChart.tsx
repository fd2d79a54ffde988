import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ProfilePrediction } from '../../domain/prediction/predictForProfile';
import { formatDuration } from '../../domain/time/formatDuration';
import { colors, withOpacity } from '../../theme';
import { CHART_SIZE, createRangeGeometry, type TimeRange } from './rangeChartGeometry';

const VERDICTS_FASTEST_FIRST = ['ambitious', 'realistic', 'comfortable'] as const;
/** Keeps the line of an off-scale target inside the drawing. */
const TARGET_INSET = 0.01;
const FADE_DURATION_MS = 500;

const RANGE_FILLS = { predicted: withOpacity('run', 0.32), cohort: withOpacity('text', 0.1) };

interface RangeChartProps {
  prediction: ProfilePrediction;
  /** Drawn behind the predicted range of a population estimate. */
  cohortRange: TimeRange | null;
  targetSec: number | null;
}

export function RangeChart({ prediction, cohortRange, targetSec }: RangeChartProps) {
  const { t } = useTranslation();
  const geometry = createRangeGeometry(prediction, cohortRange ?? prediction);
  const targetFraction = clamp(
    geometry.getAxisFraction(targetSec ?? 0),
    TARGET_INSET,
    1 - TARGET_INSET,
  );
  const targetX = targetFraction * CHART_SIZE.width;

  return (
    <Column
      accessible
      role="img"
      aria-label={t('predictor.chart.label', { time: formatDuration(prediction.p50Sec) })}
      gap="xs"
    >
      {targetSec !== null && (
        // The spacers slide the label along with its line, and never past either edge.
        <Row>
          <View style={{ flex: targetFraction }} />
          <Text variant="caption" weight="semibold" color="time">
            {t('predictor.chart.target', { time: formatDuration(targetSec) })}
          </Text>
          <View style={{ flex: 1 - targetFraction }} />
        </Row>
      )}
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}`}>
          {cohortRange && <Path d={geometry.getAreaPath(cohortRange)} fill={RANGE_FILLS.cohort} />}
          <Path d={geometry.getAreaPath(prediction)} fill={RANGE_FILLS.predicted} />
          <Path d={geometry.curvePath} fill="none" stroke={colors.run} strokeWidth={2.5} />
          {targetSec !== null && (
            <Line
              x1={targetX}
              x2={targetX}
              y1={0}
              y2={CHART_SIZE.height}
              stroke={colors.time}
              strokeWidth={2}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
      </Animated.View>
      <Row>
        {VERDICTS_FASTEST_FIRST.map(verdict => (
          <Text
            key={verdict}
            variant="caption"
            weight="semibold"
            color={verdict === prediction.verdict ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.1}
            style={styles[verdict]}
          >
            {t(`predictor.verdicts.${verdict}`)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: CHART_SIZE.width / CHART_SIZE.height },
  ambitious: { flex: 1, textAlign: 'left' },
  realistic: { textAlign: 'center' },
  comfortable: { flex: 1, textAlign: 'right' },
});
