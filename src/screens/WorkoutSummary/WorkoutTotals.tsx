import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { LiveFigure } from '../../components/live/LiveFigure';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WorkoutMetrics } from '../../components/workout/WorkoutMetrics';
import { formatDuration } from '../../domain/time/formatDuration';
import type { Activity } from '../../domain/timer/activity';
import { getWorkoutResult } from '../../domain/workout/getWorkoutResult';
import { getAveragePaceSecPerKm, listStepResults } from '../../domain/workout/stepResults';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../locales/format';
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
  const { durationSec, distanceM, heartRateAvg } = getWorkoutResult(activity.timer);
  return (
    <>
      <Headline activity={activity} durationSec={durationSec} />
      {(distanceM !== null || heartRateAvg !== null) && (
        <Card>
          <WorkoutMetrics
            durationSec={null}
            distanceM={distanceM}
            paceSecPerKm={getAveragePaceSecPerKm(listStepResults(activity))}
            heartRateBpm={heartRateAvg}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.margin, paddingBottom: spacing.sm },
  title: { marginTop: spacing.gap },
});
