import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentIcon } from '../../components/SegmentIcon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { COURSE, type CourseSegment } from '../../domain/course/course';
import { getItem } from '../../domain/getItem';
import type { PacingPlanDraft } from '../../domain/schemas/pacingPlan';
import { formatDuration } from '../../domain/time/formatDuration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getSegmentLabel } from '../../locales/labels';
import { colors, MAX_FONT_SCALE, spacing } from '../../theme';

const ICON_SIZE = 24;
const COMPACT_COLUMN_SCALE = 0.9;

interface TargetRowProps {
  plan: PacingPlanDraft;
  segment: CourseSegment;
  columnStyles: Record<'split' | 'clock', TextStyle>;
}

function TargetRow({ plan, segment: { index, kind }, columnStyles }: TargetRowProps) {
  const { t } = useTranslation();
  const isAssigned = getItem(plan.assignedSegments, index);
  const isTransition = kind === 'transition';
  const isProminent = isAssigned && !isTransition;
  const split = formatDuration(getItem(plan.segmentTargets, index));
  const clock = formatDuration(sum(plan.segmentTargets.slice(0, index + 1)));
  const segment = getSegmentLabel(index);

  return (
    <Row
      accessible
      aria-label={t(`raceSetup.splits.${isAssigned ? 'row' : 'teammateRow'}`, {
        segment,
        split,
        clock,
      })}
      gap="sm"
      style={[styles.row, kind === 'run' && index > 0 && styles.roundStart]}
    >
      <View style={styles.icon}>
        <SegmentIcon
          segmentIndex={index}
          size={isTransition ? 16 : ICON_SIZE}
          isMuted={!isAssigned}
        />
      </View>
      <Text
        variant="secondary"
        weight={isTransition ? 'regular' : 'medium'}
        color={isProminent ? 'text' : 'secondaryText'}
        fill
      >
        {isTransition ? t('common.transition') : segment}
      </Text>
      <Text
        variant="secondary"
        weight="semibold"
        color={isProminent ? 'time' : 'secondaryText'}
        isNumeric
        style={columnStyles.split}
      >
        {split}
      </Text>
      <Text
        variant="secondary"
        weight="medium"
        color="secondaryText"
        isNumeric
        style={columnStyles.clock}
      >
        {clock}
      </Text>
    </Row>
  );
}

/** The 24 targets, each with the race clock at its end. */
export function TargetSplitTable({ plan }: { plan: PacingPlanDraft }) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.text);
  const widthScale = fontScale * (useIsCompact() ? COMPACT_COLUMN_SCALE : 1);
  const columnStyles = {
    split: { minWidth: 44 * widthScale, textAlign: 'right' },
    clock: { minWidth: 60 * widthScale, textAlign: 'right' },
  } as const;

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <Text role="heading" variant="label" color="secondaryText" fill>
          {t(plan.isTuned ? 'raceSetup.splits.tunedTitle' : 'raceSetup.splits.title')}
        </Text>
        <Text aria-hidden variant="label" color="secondaryText" style={columnStyles.split}>
          {t('raceSetup.splits.split')}
        </Text>
        <Text aria-hidden variant="label" color="secondaryText" style={columnStyles.clock}>
          {t('raceSetup.splits.clock')}
        </Text>
      </Row>
      {COURSE.map(segment => (
        <TargetRow key={segment.index} plan={plan} segment={segment} columnStyles={columnStyles} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: { paddingBottom: spacing.xs },
  row: { paddingVertical: 6 },
  roundStart: {
    marginTop: 2,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  icon: { width: ICON_SIZE, alignItems: 'center' },
});
