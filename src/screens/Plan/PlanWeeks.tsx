import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../components/ActionCard';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PhaseChart } from '../../components/training/PhaseChart';
import { SessionCard } from '../../components/training/SessionCard';
import { getItem } from '../../domain/getItem';
import type { TrainingPlan } from '../../domain/schemas/trainingPlan';
import { summarizeWeeks } from '../../domain/training/planQueries';
import { findWeek } from '../../domain/training/planWeeks';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getDayLabel } from '../../locales/sessionText';
import { FreeWorkoutCard } from './FreeWorkoutCard';
import { PastWorkouts } from './PastWorkouts';
import { PlanProgress } from './PlanProgress';
import { WeekPager } from './WeekPager';
import { WeekStrip } from './WeekStrip';

/** The phase chart and the sessions of one week, the current one until another is chosen. */
export function PlanWeeks({ plan }: { plan: TrainingPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const sessions = useRecords(state => state.sessions);
  const weeks = useMemo(() => summarizeWeeks(plan, sessions), [plan, sessions]);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const currentIndex = findWeek(weeks, today)?.index ?? 0;
  const week = getItem(weeks, Math.min(chosenIndex ?? currentIndex, weeks.length - 1));

  return (
    <>
      <Card gap="md">
        <PhaseChart weeks={weeks} selectedIndex={week.index} onSelect={setChosenIndex} />
        <PlanProgress sessions={weeks.flatMap(summary => summary.sessions)} />
      </Card>
      <WeekPager week={week} onSelect={setChosenIndex} />
      <WeekStrip week={week} raceDate={plan.raceDate} />
      {week.sessions.length === 0 && <Notice icon={Moon} message={t('plan.emptyWeek')} />}
      {week.sessions.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      {week.weeksToRace === 0 && (
        <ActionCard
          icon={Flag}
          accent="time"
          overline={getDayLabel(plan.raceDate, today)}
          title={t('plan.raceDay')}
          subtitle={t('plan.raceDayHint')}
          onPress={() => navigation.navigate('RaceSetup')}
        />
      )}
      <FreeWorkoutCard />
      {week.index === 0 && <PastWorkouts beforeDate={week.startDate} />}
    </>
  );
}
