import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import { SessionCard } from '../../components/training/SessionCard';
import type { TrainingPlan } from '../../domain/schemas/trainingPlan';
import { findWeek, listPlanWeeks } from '../../domain/training/planWeeks';
import { findNextSession } from '../../domain/training/sessionQueries';
import { usePlanState } from '../../hooks/usePlanState';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getWeekLabel } from '../../locales/sessionText';

function PlannedSessionCard({ plan }: { plan: TrainingPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const session = useRecords(state => findNextSession(state.sessions, today));

  if (session === null) {
    return (
      <ActionCard
        icon={Moon}
        title={t('plan.home.restTitle')}
        subtitle={t('plan.home.restHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'PlanTab' })}
      />
    );
  }
  const week = findWeek(listPlanWeeks(plan), session.date);
  return <SessionCard session={session} detail={week ? getWeekLabel(week) : undefined} />;
}

/** The next session, or the step that leads to one. */
export function NextSessionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planState = usePlanState();

  switch (planState.kind) {
    case 'training':
      return <PlannedSessionCard plan={planState.plan} />;
    case 'raceDay':
      // The countdown card above already leads to the race.
      return null;
    case 'awaitingResult':
      return (
        <ActionCard
          icon={Flag}
          accent="action"
          title={t('plan.states.awaitingResult.title')}
          subtitle={t('plan.logResult')}
          onPress={() => navigation.navigate('LogRace')}
        />
      );
    default:
      return (
        <ActionCard
          icon={CalendarDays}
          accent="action"
          title={t('plan.home.noPlanTitle')}
          subtitle={t('plan.home.noPlanHint')}
          onPress={() => navigation.navigate('PlanSetup')}
        />
      );
  }
}
