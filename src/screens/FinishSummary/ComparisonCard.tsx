import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { KindTotals } from '../../components/KindTotals';
import { RaceTimeline } from '../../components/RaceTimeline';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sumByKind } from '../../domain/course/course';
import type { RaceDraft } from '../../domain/liveRace/raceDraft';
import { formatSignedDuration } from '../../domain/time/formatDuration';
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
        <KindTotals totalsSec={sumByKind(race.segments.map(segment => segment.durationSec))} />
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
