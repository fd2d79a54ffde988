import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { RaceTimeline } from '../../components/RaceTimeline';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SEGMENT_KINDS, sumByKind } from '../../domain/course/course';
import type { RaceDraft } from '../../domain/liveRace/raceDraft';
import type { Segment } from '../../domain/schemas/race';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { getDeltaColor } from '../../theme';

function DeltaMetric({ label, deltaSec }: { label: string; deltaSec: number }) {
  const { t } = useTranslation();
  const color = getDeltaColor(deltaSec);
  const direction = deltaSec < 0 ? 'faster' : 'slower';
  return (
    <Column accessible fill>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <Text variant="metric" color={color} isNumeric>
        {formatSignedDuration(deltaSec)}
      </Text>
      <Text variant="caption" weight="medium" color={color}>
        {t(`finish.directions.${deltaSec === 0 ? 'even' : direction}`)}
      </Text>
    </Column>
  );
}

function KindTotals({ segments }: { segments: readonly Segment[] }) {
  const { t } = useTranslation();
  const totalsSec = sumByKind(segments.map(segment => segment.durationSec));
  return (
    <Row wrap gap="sm" justify="space-between">
      {SEGMENT_KINDS.map(kind => (
        <Metric
          key={kind}
          variant="figure"
          color={kind}
          label={t(`common.segmentKindTotals.${kind}`)}
          value={formatDuration(totalsSec[kind])}
        />
      ))}
    </Row>
  );
}

interface ComparisonCardProps {
  draft: RaceDraft;
  personalBestDeltaSec: number | null;
}

/** The total against the personal best and the target, or without either, the time by segment kind. */
export function ComparisonCard({ draft, personalBestDeltaSec }: ComparisonCardProps) {
  const { t } = useTranslation();
  const { race, averageHeartRateBpm } = draft;
  const targetDeltaSec =
    race.complete && race.targetSec !== null ? race.totalSec - race.targetSec : null;
  return (
    <Card gap="md">
      {personalBestDeltaSec === null && targetDeltaSec === null ? (
        <KindTotals segments={race.segments} />
      ) : (
        <Row gap="md" align="flex-start">
          {personalBestDeltaSec !== null && (
            <DeltaMetric label={t('finish.versusPersonalBest')} deltaSec={personalBestDeltaSec} />
          )}
          {targetDeltaSec !== null && (
            <DeltaMetric label={t('finish.versusTarget')} deltaSec={targetDeltaSec} />
          )}
        </Row>
      )}
      <RaceTimeline segments={race.segments} />
      {averageHeartRateBpm !== null && (
        <Row accessible justify="space-between">
          <Text variant="secondary" weight="medium">
            {t('finish.averageHeartRate')}
          </Text>
          <Text variant="headline" color="alert">
            {t('common.units.bpm', { value: averageHeartRateBpm })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
