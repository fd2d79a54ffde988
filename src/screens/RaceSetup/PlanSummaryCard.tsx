import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { KindTotals } from '../../components/KindTotals';
import { Text } from '../../components/Text';
import { TimelineBar } from '../../components/TimelineBar';
import { COURSE, ROUND_COUNT, sumByKind } from '../../domain/course/course';
import { getItem } from '../../domain/getItem';
import type { PacingPlanDraft } from '../../domain/schemas/pacingPlan';
import { useProfile } from '../../hooks/useRecords';
import { formatPace } from '../../locales/format';

export function PlanSummaryCard({ plan }: { plan: PacingPlanDraft }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const totalsSec = sumByKind(plan.segmentTargets);
  const parts = COURSE.map(({ index, kind }) => ({
    weight: getItem(plan.segmentTargets, index),
    color: kind,
    isDimmed: !plan.assignedSegments[index],
  }));
  // Each run is 1 km.
  const paceSecPerKm = totalsSec.run / ROUND_COUNT;

  return (
    <Card gap="md">
      <TimelineBar parts={parts} height={14} />
      <KindTotals totalsSec={totalsSec} />
      <Text variant="caption" color="secondaryText">
        {t('raceSetup.averageRunPace', { pace: formatPace(paceSecPerKm, units) })}
      </Text>
    </Card>
  );
}
