import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentIcon } from '../../components/SegmentIcon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LAST_TRANSITION_INDEX } from '../../domain/analysis/comparableDurations';
import { hasNoTransitionTimes, type SplitRow } from '../../domain/analysis/splitRows';
import { getItem } from '../../domain/getItem';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { useProfile } from '../../hooks/useRecords';
import { describeDelta } from '../../locales/describeDelta';
import { getSegmentLabel } from '../../locales/labels';
import { colors, getDeltaColor, spacing } from '../../theme';
import { Footnote } from './Footnote';
import { describeSegment, formatSplit } from './splitText';

function DeltaCell({ deltaSec }: { deltaSec: number | null }) {
  if (deltaSec === null) {
    return <View style={styles.figure} />;
  }
  return (
    <Text
      aria-label={describeDelta(deltaSec)}
      variant="secondary"
      weight="semibold"
      color={getDeltaColor(deltaSec)}
      align="right"
      isNumeric
      style={styles.figure}
    >
      {formatSignedDuration(deltaSec)}
    </Text>
  );
}

function ClockCell({ clockSec }: { clockSec: number | null }) {
  return (
    <Text variant="secondary" color="secondaryText" align="right" isNumeric style={styles.figure}>
      {clockSec !== null && formatDuration(clockSec)}
    </Text>
  );
}

function SplitTableRow({ row, hasBests }: { row: SplitRow; hasBests: boolean }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { segment } = row;
  const isMuted = !segment.assigned || segment.durationSec === null;
  const isMinor = isMuted || segment.kind === 'transition';
  const variant = segment.kind === 'transition' ? 'secondary' : 'headline';
  const details = describeSegment(segment, units);

  return (
    <Row accessible gap="sm" style={[styles.row, segment.kind === 'run' && styles.roundStart]}>
      <View style={styles.icon}>
        <SegmentIcon
          segmentIndex={segment.index}
          size={segment.kind === 'transition' ? 18 : 24}
          isMuted={isMuted}
        />
      </View>
      <Column fill>
        <Text variant={variant} weight="medium" color={isMinor ? 'secondaryText' : 'text'}>
          {getSegmentLabel(segment.index)}
        </Text>
        {(row.isSegmentBest || details !== '') && (
          <Row wrap style={styles.details}>
            {row.isSegmentBest && (
              <Text variant="caption" weight="semibold" color="action">
                {t('raceDetail.splits.best')}
              </Text>
            )}
            <Text variant="caption" color="secondaryText">
              {details}
            </Text>
          </Row>
        )}
      </Column>
      <Text variant={variant} color={isMinor ? 'secondaryText' : 'time'} isNumeric>
        {formatSplit(segment)}
      </Text>
      {hasBests ? <DeltaCell deltaSec={row.bestDeltaSec} /> : <ClockCell clockSec={row.clockSec} />}
    </Row>
  );
}

function listVisibleRows(rows: readonly SplitRow[]): SplitRow[] {
  if (hasNoTransitionTimes({ segments: rows.map(row => row.segment) })) {
    return rows.filter(({ segment }) => segment.kind !== 'transition');
  }
  // An official result stores 0 for transition 8.
  return rows.filter(
    ({ segment }) => segment.index !== LAST_TRANSITION_INDEX || segment.durationSec !== 0,
  );
}

/** The last column holds the differences to earlier bests, or the race clock when there are none. */
export function SplitTable({ rows }: { rows: readonly SplitRow[] }) {
  const { t } = useTranslation();
  const hasBests = rows.some(row => row.bestDeltaSec !== null);
  const lastTransitionSec = getItem(rows, LAST_TRANSITION_INDEX).segment.durationSec;
  const visibleRows = listVisibleRows(rows);

  return (
    <>
      <Card style={styles.card}>
        <Row aria-hidden gap="sm">
          <Text variant="label" color="secondaryText" fill>
            {t('raceDetail.splits.segment')}
          </Text>
          <Text variant="label" color="secondaryText">
            {t('raceDetail.splits.split')}
          </Text>
          <Text variant="label" color="secondaryText" align="right" style={styles.figure}>
            {t(hasBests ? 'raceDetail.splits.vsBest' : 'raceDetail.splits.clock')}
          </Text>
        </Row>
        {visibleRows.map(row => (
          <SplitTableRow key={row.segment.index} row={row} hasBests={hasBests} />
        ))}
      </Card>
      <Footnote
        sentences={[
          hasBests && t('raceDetail.splits.bestNote'),
          Boolean(lastTransitionSec) && t('raceDetail.splits.lastRoundNote'),
          visibleRows.some(row => row.segment.isEstimated) && t('raceDetail.splits.estimatedNote'),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.gap },
  row: { paddingVertical: 6 },
  roundStart: {
    marginTop: 6,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  icon: { width: 26, alignItems: 'center' },
  details: { columnGap: spacing.sm },
  figure: { minWidth: 60 },
});
