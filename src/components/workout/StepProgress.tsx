import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/time/formatDuration';
import type { Activity } from '../../domain/timer/activity';
import type { Step } from '../../domain/timer/program';
import {
  getCurrentStep,
  getOverallTotals,
  getStepIndex,
  getStepProgress,
  getWholeStepSec,
} from '../../domain/timer/readings';
import { useProfile } from '../../hooks/useRecords';
import { formatDistance } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { colors, radii, spacing } from '../../theme';
import { StepClock } from '../live/clocks';
import { LiveFigure } from '../live/LiveFigure';
import { getStepStyle } from '../live/stepStyle';
import { useActivity, type ActivitySource } from '../live/useActivity';
import { useIsShortScreen } from '../live/useIsShortScreen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** GPS is no more exact than this, and a figure that changes less often is easier to read. */
const DISTANCE_RESOLUTION_M = 10;

function getCaption({ program, timer }: Activity): string {
  const { end } = getCurrentStep(program, timer);
  const { distanceM } = timer.currentTotals;
  if (end.type !== 'distance') {
    return i18n.t(end.type === 'time' ? 'workout.caption.timeLeft' : 'workout.caption.time');
  }
  if (distanceM === 0) {
    return i18n.t('workout.caption.noDistance');
  }
  const value =
    Math.ceil((end.distanceM - distanceM) / DISTANCE_RESOLUTION_M) * DISTANCE_RESOLUTION_M;
  return i18n.t('workout.caption.distanceLeft', {
    distance: i18n.t('common.units.meters', { value }),
  });
}

interface RemainingClockProps {
  source: ActivitySource;
  durationSec: number;
  fontSize: number;
}

function RemainingClock({ source, durationSec, fontSize }: RemainingClockProps) {
  const stepSec = useActivity(source, ({ timer }) => getWholeStepSec(timer, getStepIndex(timer)));
  return (
    <LiveFigure testID="remainingClock" fontSize={fontSize}>
      {formatDuration(Math.max(0, durationSec - (stepSec ?? 0)))}
    </LiveFigure>
  );
}

function ProgressBar({ source, step }: { source: ActivitySource; step: Step }) {
  const percent = useActivity(source, ({ program, timer }) =>
    Math.round(100 * (getStepProgress(program, timer) ?? 0)),
  );
  const backgroundColor = colors[getStepStyle(step).color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent ?? 0}%`, backgroundColor }]} />
    </View>
  );
}

function CaptionRow({ source }: { source: ActivitySource }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const variant = useIsShortScreen() ? 'headline' : 'figure';
  const isPaused = useActivity(source, ({ timer }) => timer.status === 'paused');
  const caption = useActivity(source, getCaption);
  const totalDistance = useActivity(source, ({ timer }) => {
    const { distanceM } = getOverallTotals(timer);
    return distanceM > 0 ? formatDistance(distanceM, units) : null;
  });
  return (
    <Row gap="sm">
      {isPaused && <Pause size={20} color={colors.time} />}
      <Text variant={variant} color={isPaused ? 'time' : 'secondaryText'} fill>
        {isPaused ? t('workout.paused') : caption}
      </Text>
      {totalDistance !== null && (
        <Text variant={variant} color="run" isNumeric>
          {t('workout.caption.totalDistance', { distance: totalDistance })}
        </Text>
      )}
    </Row>
  );
}

/** The step's clock, which counts down in a timed step, its progress, and the total distance. */
export function StepProgress({ source, step }: { source: ActivitySource; step: Step }) {
  const fontSize = useIsShortScreen() ? 76 : 116;
  return (
    <Column gap="xs" justify="center" style={styles.grow}>
      {step.end.type === 'time' ? (
        <RemainingClock source={source} durationSec={step.end.durationSec} fontSize={fontSize} />
      ) : (
        <StepClock source={source} fontSize={fontSize} />
      )}
      {step.end.type !== 'tap' && <ProgressBar source={source} step={step} />}
      <CaptionRow source={source} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  track: {
    height: 8,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
