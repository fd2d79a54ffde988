import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Medal from 'lucide-react-native/icons/medal';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PlanState } from '../../domain/training/getPlanState';
import { formatDate } from '../../locales/format';

const ICONS = {
  noRaceDate: CalendarPlus,
  noPlan: CalendarDays,
  raceDay: Flag,
  awaitingResult: Medal,
  finished: Medal,
};

/** What the Plan tab shows, and offers, while there is no plan to follow. */
export function PlanPrompt({ planState }: { planState: Exclude<PlanState, { kind: 'training' }> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = planState;
  const date = 'raceDate' in planState ? formatDate(planState.raceDate, 'shortWeekdayAndDate') : '';

  function listActions(): { label: string; onPress: () => void }[] {
    const openSetup = () => navigation.navigate('PlanSetup');
    const setNextRace = { label: t('plan.setNextRace'), onPress: openSetup };
    const logResult = { label: t('plan.logResult'), onPress: () => navigation.navigate('LogRace') };
    switch (planState.kind) {
      case 'raceDay':
        return [
          { label: t('plan.setUpRace'), onPress: () => navigation.navigate('RaceSetup') },
          logResult,
        ];
      case 'awaitingResult':
        return [logResult, setNextRace];
      case 'finished': {
        const openRace = () => navigation.navigate('RaceDetail', { raceId: planState.race.id });
        return [setNextRace, { label: t('plan.viewResult'), onPress: openRace }];
      }
      default:
        return [{ label: t('plan.build'), onPress: openSetup }];
    }
  }

  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`plan.states.${kind}.title`)}
      message={t(`plan.states.${kind}.message`, { date })}
    >
      {listActions().map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    </EmptyState>
  );
}
