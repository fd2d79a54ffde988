import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { TrainingPlan } from '../../domain/schemas/trainingPlan';
import { countDaysBetween, type LocalDate } from '../../domain/time/localDate';
import { findWeek, listPlanWeeks } from '../../domain/training/planWeeks';
import { usePlanState } from '../../hooks/usePlanState';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatDate, joinDetails } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { FreeWorkoutCard } from './FreeWorkoutCard';
import { PastWorkouts } from './PastWorkouts';
import { PlanPrompt } from './PlanPrompt';
import { PlanWeeks } from './PlanWeeks';

function getSubtitle(plan: TrainingPlan, today: LocalDate): string {
  const week = findWeek(listPlanWeeks(plan), today);
  return joinDetails(
    week
      ? i18n.t('plan.weekPosition', { number: week.index + 1, total: plan.weeks })
      : i18n.t('plan.startsOn', { date: formatDate(plan.startDate, 'dayAndMonth') }),
    i18n.t('plan.daysToGo', { count: countDaysBetween(today, plan.raceDate) }),
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { training } = useStores();
  const hasRebuildError = useStore(training.state, state => state.hasRebuildError);
  const planState = usePlanState();
  const today = useToday();

  return (
    <Screen>
      <LargeTitle
        title={t('plan.title')}
        subtitle={planState.kind === 'training' ? getSubtitle(planState.plan, today) : undefined}
        action={
          <IconButton
            icon={CalendarDays}
            label={t('plan.edit')}
            onPress={() => navigation.navigate('PlanSetup')}
          />
        }
      />
      {hasRebuildError && (
        <Notice
          accent="alert"
          message={t('plan.rebuildFailed')}
          action={{ label: t('common.retry'), onPress: () => void training.rebuildPlan() }}
        />
      )}
      {planState.kind === 'training' ? (
        // The key returns the view to the current week when the weeks change.
        <PlanWeeks key={planState.plan.raceDate} plan={planState.plan} />
      ) : (
        <>
          <PlanPrompt planState={planState} />
          <FreeWorkoutCard />
          <PastWorkouts />
        </>
      )}
    </Screen>
  );
}
