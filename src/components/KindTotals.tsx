import { useTranslation } from 'react-i18next';

import type { SegmentKind } from '../domain/course/course';
import { formatDuration } from '../domain/time/formatDuration';
import { Metric } from './Metric';
import { Row } from './Stack';

const LISTED_KINDS = ['run', 'station', 'transition'] as const;

/** The time spent on runs, stations and transitions. It is also the legend of a timeline bar. */
export function KindTotals({ totalsSec }: { totalsSec: Record<SegmentKind, number> }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" justify="space-between">
      {LISTED_KINDS.map(kind => (
        <Metric
          key={kind}
          label={t(`common.segmentKindTotals.${kind}`)}
          value={totalsSec[kind] > 0 ? formatDuration(totalsSec[kind]) : t('common.noValue')}
          color={kind}
          variant="section"
        />
      ))}
    </Row>
  );
}
