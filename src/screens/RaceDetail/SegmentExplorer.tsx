import { clamp } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { KindTotals } from '../../components/KindTotals';
import { getTimelineWeight, RaceTimeline } from '../../components/RaceTimeline';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getKindTotals, type SplitRow } from '../../domain/analysis/splitRows';
import { getItem } from '../../domain/getItem';
import { formatDuration } from '../../domain/time/formatDuration';
import { useProfile } from '../../hooks/useRecords';
import { joinDetails } from '../../locales/format';
import { getSegmentLabel } from '../../locales/labels';
import { sizes } from '../../theme';
import { findTimelineIndex } from './findTimelineIndex';
import { describeSegment, formatSplit } from './splitText';

function SegmentReadout({ row: { segment, clockSec } }: { row: SplitRow }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <Column accessible aria-live="polite" fill>
      <Text variant="headline" color={segment.kind} align="center">
        {joinDetails(getSegmentLabel(segment.index), formatSplit(segment))}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {joinDetails(
          clockSec !== null && t('raceDetail.timeline.clock', { time: formatDuration(clockSec) }),
          describeSegment(segment, units),
        )}
      </Text>
    </Column>
  );
}

/** The timeline bar. A tap selects a segment; the arrows reach those too narrow for a finger. */
export function SegmentExplorer({ rows }: { rows: readonly SplitRow[] }) {
  const { t } = useTranslation();
  const [barWidth, setBarWidth] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const pressLocationXRef = useRef(0);
  const segments = rows.map(row => row.segment);

  function selectPressedSegment() {
    const fraction = pressLocationXRef.current / barWidth;
    const index = findTimelineIndex(segments.map(getTimelineWeight), fraction);
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  function moveSelection(offset: number) {
    setSelectedIndex(index => clamp((index ?? 0) + offset, 0, rows.length - 1));
  }

  return (
    <View>
      <Touchable
        aria-label={t('raceDetail.timeline.label')}
        accessibilityHint={t('raceDetail.timeline.hint')}
        onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
        onPressIn={event => (pressLocationXRef.current = event.nativeEvent.locationX)}
        onPress={selectPressedSegment}
        style={styles.bar}
      >
        <RaceTimeline segments={segments} height={24} selectedIndex={selectedIndex} />
      </Touchable>
      {selectedIndex === null ? (
        <KindTotals totalsSec={getKindTotals({ segments })} />
      ) : (
        <Row gap="sm">
          <IconButton
            icon={ChevronLeft}
            label={t('raceDetail.timeline.previous')}
            disabled={selectedIndex === 0}
            onPress={() => moveSelection(-1)}
          />
          <SegmentReadout row={getItem(rows, selectedIndex)} />
          <IconButton
            icon={ChevronRight}
            label={t('raceDetail.timeline.next')}
            disabled={selectedIndex === rows.length - 1}
            onPress={() => moveSelection(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the parts must not be touch targets.
  bar: { height: sizes.touchTarget, justifyContent: 'center', pointerEvents: 'box-only' },
});
