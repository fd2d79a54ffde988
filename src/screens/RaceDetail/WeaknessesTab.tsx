import { sumBy } from 'es-toolkit/math';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { LossList } from '../../components/LossList';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { isGain, isLoss, type SegmentLoss } from '../../domain/analysis/segmentLosses';
import {
  rankWeaknessesByAgeGroup,
  rankWeaknessesByFinishTime,
} from '../../domain/analysis/weaknesses';
import type { Race } from '../../domain/schemas/race';
import { formatDuration } from '../../domain/time/formatDuration';
import { useProfile } from '../../hooks/useRecords';
import { CohortFootnote } from './CohortFootnote';
import { Footnote } from './Footnote';
import { useCohortBenchmarks } from './useRaceCohort';

const REFERENCES = ['ageGroup', 'finishTime'] as const;

interface LossSectionProps {
  title: string;
  losses: readonly SegmentLoss[];
  scaleSec: number;
}

function LossSection({ title, losses, scaleSec }: LossSectionProps) {
  const { t } = useTranslation();
  if (losses.length === 0) {
    return null;
  }
  const time = formatDuration(sumBy(losses, loss => Math.round(Math.abs(loss.lossSec))));
  return (
    <>
      <SectionHeader title={title} detail={t('raceDetail.weaknesses.total', { time })} />
      <Card>
        <LossList losses={losses} scaleSec={scaleSec} />
      </Card>
    </>
  );
}

export function WeaknessesTab({ race }: { race: Race }) {
  const { t } = useTranslation();
  const { sex } = useProfile();
  const { cohort, segments: benchmarks } = useCohortBenchmarks(race);
  const [reference, setReference] = useState<(typeof REFERENCES)[number]>('ageGroup');
  const ranking =
    reference === 'ageGroup'
      ? rankWeaknessesByAgeGroup(race, benchmarks)
      : rankWeaknessesByFinishTime(race, sex);

  if (ranking.length === 0) {
    return <Notice message={t('raceDetail.weaknesses.nothingToCompare')} />;
  }

  const losses = ranking.filter(isLoss);
  const gains = ranking.filter(isGain).reverse();
  const scaleSec = Math.max(...ranking.map(loss => Math.abs(loss.lossSec)));
  return (
    <>
      {race.complete && (
        <Row wrap gap="sm" role="radiogroup" aria-label={t('raceDetail.weaknesses.referenceLabel')}>
          {REFERENCES.map(value => (
            <Chip
              key={value}
              label={t(`raceDetail.weaknesses.references.${value}`)}
              isSelected={value === reference}
              onPress={() => setReference(value)}
            />
          ))}
        </Row>
      )}
      {reference === 'ageGroup' ? (
        <CohortFootnote cohort={cohort} />
      ) : (
        <Footnote
          sentences={[
            t('raceDetail.weaknesses.finishTimeSource', { time: formatDuration(race.totalSec) }),
          ]}
        />
      )}
      {losses.length === 0 && (
        <Notice
          icon={CircleCheck}
          accent="action"
          message={t(`raceDetail.weaknesses.noLosses.${reference}`)}
        />
      )}
      <LossSection
        title={t('raceDetail.weaknesses.lossesTitle')}
        losses={losses}
        scaleSec={scaleSec}
      />
      <LossSection
        title={t('raceDetail.weaknesses.gainsTitle')}
        losses={gains}
        scaleSec={scaleSec}
      />
    </>
  );
}
