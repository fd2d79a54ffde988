import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { compareWithBenchmarks } from '../../domain/analysis/segmentBenchmarks';
import { getCourseSegment } from '../../domain/course/course';
import type { Race } from '../../domain/schemas/race';
import { BenchmarkRow } from './BenchmarkRow';
import { CohortFootnote } from './CohortFootnote';
import { Footnote } from './Footnote';
import { PercentileCard } from './PercentileCard';
import { RunFatigueCard } from './RunFatigueCard';
import { useCohortBenchmarks } from './useRaceCohort';

const SECTION_KINDS = ['station', 'run', 'transition'] as const;

function ScaleHeader({ isFallback }: { isFallback: boolean }) {
  const { t } = useTranslation();
  const labels = ['faster', isFallback ? 'widerGroup' : 'ageGroup', 'slower'] as const;
  return (
    <Row aria-hidden justify="space-between">
      {labels.map(label => (
        <Text key={label} variant="label" color="secondaryText" maxFontSizeMultiplier={1}>
          {t(`raceDetail.benchmarks.${label}`)}
        </Text>
      ))}
    </Row>
  );
}

export function BenchmarksTab({ race }: { race: Race }) {
  const { t } = useTranslation();
  const benchmarks = useCohortBenchmarks(race);
  const comparisons = compareWithBenchmarks(race, benchmarks.segments);
  const sections = SECTION_KINDS.map(kind => ({
    kind,
    rows: comparisons.filter(row => getCourseSegment(row.benchmark.segmentIndex).kind === kind),
  })).filter(section => section.rows.length > 0);

  return (
    <>
      <PercentileCard race={race} />
      {sections.map(({ kind, rows }) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`common.segmentKindTotals.${kind}`)} />
          {kind === 'run' && <RunFatigueCard race={race} benchmarks={benchmarks} />}
          <Card gap="margin">
            <ScaleHeader isFallback={benchmarks.cohort.isFallback} />
            {rows.map(row => (
              <BenchmarkRow key={row.benchmark.segmentIndex} comparison={row} />
            ))}
          </Card>
        </Fragment>
      ))}
      {sections.length === 0 ? (
        <Notice message={t('raceDetail.weaknesses.nothingToCompare')} />
      ) : (
        <Footnote sentences={[t('raceDetail.benchmarks.bandNote')]} />
      )}
      <CohortFootnote cohort={benchmarks.cohort} />
    </>
  );
}
