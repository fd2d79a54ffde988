import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { RaceStatusBadges } from '../../components/RaceStatusBadges';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isEligibleRace } from '../../domain/analysis/eligibleRaces';
import { compareWithPersonalBest } from '../../domain/analysis/personalBests';
import type { SplitRow } from '../../domain/analysis/splitRows';
import type { Race } from '../../domain/schemas/race';
import { formatDuration, formatSignedDuration } from '../../domain/time/formatDuration';
import { getDeltaColor } from '../../theme';
import { SegmentExplorer } from './SegmentExplorer';

function DeltaMetric({ label, deltaSec }: { label: string; deltaSec: number }) {
  return (
    <Metric
      fill
      label={label}
      value={formatSignedDuration(deltaSec)}
      color={getDeltaColor(deltaSec)}
    />
  );
}

interface ResultCardProps {
  race: Race;
  races: readonly Race[];
  splitRows: readonly SplitRow[];
}

export function ResultCard({ race, races, splitRows }: ResultCardProps) {
  const { t } = useTranslation();
  const { deltaSec, isNewPersonalBest } = useMemo(
    () => compareWithPersonalBest(races, race),
    [races, race],
  );
  const isEligible = isEligibleRace(race);

  return (
    <Card gap="sm">
      {isNewPersonalBest && <Badge icon={Trophy} label={t('raceDetail.newPersonalBest')} />}
      {isEligible && deltaSec === null && <Badge label={t('raceDetail.firstResult')} />}
      {!isEligible && (
        <Row wrap gap="sm">
          <RaceStatusBadges race={race} />
        </Row>
      )}
      <Row gap="md" align="flex-end">
        <Metric
          fill
          label={t(race.complete ? 'raceDetail.finishTime' : 'raceDetail.elapsedTime')}
          value={formatDuration(race.totalSec)}
          color="time"
        />
        {deltaSec !== null && (
          <DeltaMetric label={t('raceDetail.vsPersonalBest')} deltaSec={deltaSec} />
        )}
        {deltaSec === null && race.complete && race.targetSec !== null && (
          <DeltaMetric label={t('raceDetail.vsTarget')} deltaSec={race.totalSec - race.targetSec} />
        )}
      </Row>
      {splitRows.length > 0 && <SegmentExplorer rows={splitRows} />}
      {!isEligible && (
        <Text variant="caption" color="secondaryText">
          {t('raceDetail.notCounted')}
        </Text>
      )}
    </Card>
  );
}
