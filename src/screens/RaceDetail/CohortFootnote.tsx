import { useTranslation } from 'react-i18next';

import type { CohortSummary } from '../../domain/population/cohorts';
import { getCohortLabel } from '../../locales/cohortLabel';
import { Footnote } from './Footnote';

/** Names the results behind a comparison and their number. */
export function CohortFootnote({ cohort }: { cohort: CohortSummary }) {
  const { t } = useTranslation();
  return (
    <Footnote
      sentences={[
        t('raceDetail.cohort.source', {
          resultCount: cohort.resultCount,
          division: t(`common.divisions.${cohort.division}`),
          cohort: getCohortLabel(cohort),
        }),
        cohort.isFallback && t('predictor.chart.cohortFallback'),
      ]}
    />
  );
}
