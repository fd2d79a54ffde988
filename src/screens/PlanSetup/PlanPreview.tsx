import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { PhaseChart } from '../../components/training/PhaseChart';
import { parseLocalDate } from '../../domain/time/localDate';
import { buildPlan, type PlanSettings } from '../../domain/training/buildPlan';
import { generateSessions } from '../../domain/training/generateSessions';
import { findStoredPlan, summarizeWeeks } from '../../domain/training/planQueries';
import { findExtraTaperDate } from '../../domain/training/trainingDays';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/format';

/** The plan that saving the settings would give. */
export function PlanPreview({ raceDate, trainingWeekdays }: PlanSettings) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const races = useRecords(state => state.races);
  const previousPlan = useRecords(state => findStoredPlan(state.trainingPlans));

  const { startDate, weeks } = useMemo(() => {
    const now = parseLocalDate(today).getTime();
    const plan = buildPlan({
      raceDate,
      trainingWeekdays,
      profile,
      races,
      previousPlan,
      now,
      racesUpdatedAt: 0,
    });
    return { startDate: plan.startDate, weeks: summarizeWeeks(plan, generateSessions(plan)) };
  }, [raceDate, trainingWeekdays, profile, races, previousPlan, today]);

  const extraDate = findExtraTaperDate({ raceDate, trainingWeekdays });
  const notes = [
    weeks[0]?.phase === 'taper' && t('plan.setup.taperOnly'),
    startDate > today && t('plan.setup.lateStart', { date: formatDate(startDate, 'date') }),
    extraDate !== null &&
      extraDate >= today &&
      t('plan.setup.extraDay', { weekday: formatDate(extraDate, 'weekday') }),
    previousPlan !== null && previousPlan.raceDate > today && t('plan.setup.rebuildHint'),
  ].filter(Boolean);

  return (
    <>
      <SectionHeader
        title={t('plan.setup.preview')}
        detail={t('plan.setup.weekCount', { count: weeks.length })}
      />
      <Card gap="md">
        <PhaseChart weeks={weeks} />
        {notes.length > 0 && (
          <Text variant="caption" color="secondaryText">
            {notes.join(' ')}
          </Text>
        )}
      </Card>
    </>
  );
}
