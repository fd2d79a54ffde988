import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { WeekSummary } from '../../domain/training/planQueries';
import type { Phase } from '../../domain/training/planWeeks';
import { colors, spacing, withOpacity, type Accent } from '../../theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const PHASE_ACCENTS: Record<Phase, Accent> = {
  base: 'run',
  build: 'action',
  peak: 'station',
  taper: 'transition',
};

const CHART_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
/** Each bar appears slightly after the one before it, all within this time. */
const DRAW_IN_MS = 400;
/** The gap and corner radius of the bars shrink in a chart of more weeks than this. */
const FULL_SIZE_WEEK_COUNT = 14;

/** A label starts at its phase. The taper is narrower than its label, so the others make room. */
function getLabelStyle(phase: Phase, weekShare: number): ViewStyle {
  const width = `${100 * weekShare}%` as const;
  switch (phase) {
    case 'taper':
      return { minWidth: width };
    case 'peak':
      return { flexGrow: 1, paddingRight: spacing.sm };
    default:
      return { width, flexShrink: 1 };
  }
}

interface PhaseChartProps {
  weeks: readonly WeekSummary<unknown>[];
  /** Without it, no bar is dimmed. */
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

/** A bar for each week's planned minutes, colored by phase. */
export function PhaseChart({ weeks, selectedIndex, onSelect }: PhaseChartProps) {
  const { t } = useTranslation();
  // A taper bar fills at most half the height, so that a taper-only plan also looks light.
  const maxMinutes = Math.max(
    1,
    ...weeks.map(week => week.plannedMinutes * (week.phase === 'taper' ? 2 : 1)),
  );
  const scale = Math.min(1, FULL_SIZE_WEEK_COUNT / weeks.length);
  const phases = uniq(weeks.map(week => week.phase)).map(phase => ({
    phase,
    label: t(`plan.phases.${phase}`),
    count: weeks.filter(week => week.phase === phase).length,
  }));
  const phaseLengths = phases.map(({ label, count }) =>
    t('plan.phaseLength', { phase: label, count }),
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={t('plan.chartLabel', { phases: phaseLengths.join('; ') })}
      gap="sm"
    >
      <Row align="stretch" style={{ height: CHART_HEIGHT, gap: spacing.xs * scale }}>
        {weeks.map(({ index, phase, plannedMinutes }) => {
          const isDimmed = selectedIndex !== undefined && index !== selectedIndex;
          const accent = PHASE_ACCENTS[phase];
          return (
            <Pressable
              key={index}
              accessible={false}
              disabled={!onSelect}
              onPress={() => onSelect?.(index)}
              style={styles.column}
            >
              <Animated.View
                entering={FadeIn.delay((DRAW_IN_MS * index) / weeks.length)}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * plannedMinutes) / maxMinutes),
                  borderRadius: 6 * scale,
                  backgroundColor: isDimmed ? withOpacity(accent, 0.4) : colors[accent],
                }}
              />
            </Pressable>
          );
        })}
      </Row>
      <Row>
        {phases.map(({ phase, label, count }) => (
          <View key={phase} style={getLabelStyle(phase, count / weeks.length)}>
            <Text
              variant="caption"
              weight="semibold"
              color={PHASE_ACCENTS[phase]}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end' },
});
