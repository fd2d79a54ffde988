import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentIcon } from '../../components/SegmentIcon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { SegmentBenchmark } from '../../domain/analysis/segmentBenchmarks';
import { getCourseSegment } from '../../domain/course/course';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { describeDelta } from '../../locales/describeDelta';
import { getSegmentLabel } from '../../locales/labels';
import { colors, getDeltaColor, radii, withOpacity } from '../../theme';

/** Every row draws its cohort's middle half at the same position, so the rows share one scale. */
const BAND_START_PERCENT = 30;
const BAND_WIDTH_PERCENT = 40;
const MARKER_EDGE_PERCENT = 2;
const MARKER_SIZE = 18;
const TRACK_HEIGHT = 10;

export function BenchmarkRow({ comparison }: { comparison: SegmentBenchmark }) {
  const { t } = useTranslation();
  const { benchmark, durationSec, deltaSec, interquartilePosition } = comparison;
  const { segmentIndex } = benchmark;
  const { kind } = getCourseSegment(segmentIndex);
  const markerPercent = clamp(
    BAND_START_PERCENT + interquartilePosition * BAND_WIDTH_PERCENT,
    MARKER_EDGE_PERCENT,
    100 - MARKER_EDGE_PERCENT,
  );

  return (
    <Column
      accessible
      aria-label={t('raceDetail.benchmarks.rowLabel', {
        segment: getSegmentLabel(segmentIndex),
        time: formatDuration(durationSec),
        difference: describeDelta(deltaSec),
        median: formatDuration(benchmark.medianSec),
      })}
      gap="sm"
    >
      <Row gap="sm">
        <SegmentIcon segmentIndex={segmentIndex} />
        <Text weight="medium" fill>
          {getSegmentLabel(segmentIndex)}
        </Text>
        <Text variant="headline" isNumeric>
          {formatDuration(durationSec)}
        </Text>
        <Text
          variant="headline"
          color={getDeltaColor(deltaSec)}
          align="right"
          isNumeric
          style={styles.delta}
        >
          {formatSignedDuration(deltaSec)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.band, { backgroundColor: withOpacity(kind, 0.4) }]} />
        <View
          style={[styles.marker, { left: `${markerPercent}%`, backgroundColor: colors[kind] }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  delta: { minWidth: 56 },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.control },
  band: {
    left: `${BAND_START_PERCENT}%`,
    width: `${BAND_WIDTH_PERCENT}%`,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
});
