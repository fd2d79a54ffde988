import { sum } from 'es-toolkit/math';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '../../src/components/Stack';
import { isLoss, rankSegmentLosses } from '../../src/domain/analysis/segmentLosses';
import { createRaceDraft } from '../../src/domain/liveRace/raceDraft';
import { formatDuration, formatSignedDuration } from '../../src/domain/time/formatDuration';
import type { Activity } from '../../src/domain/timer/activity';
import { getElapsedMs } from '../../src/domain/timer/readings';
import type { Comparison } from '../../src/domain/watch/messages';
import { getSegmentLabel } from '../../src/locales/labels';
import { getDeltaColor, spacing } from '../../src/theme';
import type { WatchSimulator } from './createWatchSimulator';
import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

const LOSS_COUNT = 3;

function RaceComparison({ activity, comparison }: { activity: Activity; comparison: Comparison }) {
  const { race } = createRaceDraft(activity);
  const { personalBestSec, reference, referenceDurationsSec } = comparison;
  const referenceTotalSec = sum(referenceDurationsSec.map(durationSec => durationSec ?? 0));
  const scale = reference === 'typical' && race.complete ? race.totalSec / referenceTotalSec : 1;
  const scaledDurationsSec = referenceDurationsSec.map(
    durationSec => durationSec && durationSec * scale,
  );
  const losses = rankSegmentLosses(race, scaledDurationsSec).filter(isLoss).slice(0, LOSS_COUNT);
  const deltaSec =
    personalBestSec !== null && race.complete ? race.totalSec - personalBestSec : null;
  return (
    <>
      {deltaSec !== null && (
        <WatchText size={16} color={getDeltaColor(deltaSec)}>
          {`${formatSignedDuration(deltaSec)} vs PB`}
        </WatchText>
      )}
      {losses.map(({ segmentIndex, lossSec }) => (
        <Row key={segmentIndex} gap="xs" justify="space-between">
          <WatchText size={13} weight="medium">
            {getSegmentLabel(segmentIndex)}
          </WatchText>
          <WatchText size={13} color="alert">
            {formatSignedDuration(lossSec)}
          </WatchText>
        </Row>
      ))}
    </>
  );
}

export function SummaryView({ watch, activity }: { watch: WatchSimulator; activity: Activity }) {
  const { option, outbox } = useStore(watch.state);
  const isSending = outbox.some(({ id }) => id === activity.id);
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.summary}>
      <WatchText size={40} weight="bold" color="time">
        {formatDuration(Math.floor(getElapsedMs(activity.timer) / 1000))}
      </WatchText>
      {option?.comparison && <RaceComparison activity={activity} comparison={option.comparison} />}
      <WatchText size={12} weight="medium" color={isSending ? 'secondaryText' : 'action'}>
        {isSending ? 'Sending to iPhone' : 'On your iPhone'}
      </WatchText>
      <WatchButton label="Done" onPress={watch.closeActivity} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.margin,
  },
});
