import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { LiveFigure } from '../../components/live/LiveFigure';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/time/formatDuration';
import type { Activity } from '../../domain/timer/activity';
import { getWorkoutResult } from '../../domain/workout/getWorkoutResult';
import { getAveragePaceSecPerKm, listStepResults } from '../../domain/workout/stepResults';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { formatDistance, formatPace, joinDetails } from '../../locales/format';
import { getSessionTitle } from '../../locales/sessionText';
import { spacing } from '../../theme';

function Headline({ activity, durationSec }: { activity: Activity; durationSec: number }) {
  const { t } = useTranslation();
  const session = useRecords(state => state.sessions.find(({ id }) => id === activity.sessionId));
  const stepCount = activity.timer.splits.length;
  const totalCount = activity.program.steps.length;
  const isComplete = stepCount === totalCount;
  return (
    <Column align="center" style={styles.headline}>
      <IconCircle icon={isComplete ? Check : Flag} size={64} />
      <Text role="heading" variant="section" color="action" align="center" style={styles.title}>
        {t(isComplete ? 'workout.complete' : 'workout.summary.endedEarly')}
      </Text>
      <LiveFigure fontSize={useIsCompact() ? 62 : 76} color="time">
        {formatDuration(durationSec)}
      </LiveFigure>
      <Text variant="secondary" color="secondaryText" align="center">
        {joinDetails(
          session ? getSessionTitle(session) : t('plan.freeWorkout'),
          !isComplete && t('workout.summary.stepCount', { stepCount, totalCount }),
        )}
      </Text>
    </Column>
  );
}

export function WorkoutTotals({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const variant = useIsCompact() ? 'figure' : 'metric';
  const { durationSec, distanceM, heartRateAvg } = getWorkoutResult(activity.timer);
  const paceSecPerKm = getAveragePaceSecPerKm(listStepResults(activity));
  const noValue = t('common.noValue');
  return (
    <>
      <Headline activity={activity} durationSec={durationSec} />
      <Card gap="md">
        <Row gap="gap" align="flex-start">
          <Metric
            label={t('workout.summary.distance')}
            value={distanceM === null ? noValue : formatDistance(distanceM, units)}
            color="run"
            variant={variant}
            fill
          />
          <Metric
            label={t('workout.summary.pace')}
            value={paceSecPerKm === null ? noValue : formatPace(paceSecPerKm, units)}
            color="run"
            variant={variant}
            fill
          />
        </Row>
        <Metric
          label={t('workout.summary.heartRate')}
          value={heartRateAvg === null ? noValue : t('common.units.bpm', { value: heartRateAvg })}
          color="alert"
          variant={variant}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.margin, paddingBottom: spacing.sm },
  title: { marginTop: spacing.gap },
});
