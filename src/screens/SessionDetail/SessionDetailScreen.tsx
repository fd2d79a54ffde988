import { StackActions } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { StartOnWatchButton } from '../../components/watch/StartOnWatchButton';
import { useRecords } from '../../hooks/useRecords';
import { useStartSession } from '../../hooks/useStartSession';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteWorkoutButton } from './DeleteWorkoutButton';
import { ResultCard } from './ResultCard';
import { SessionActions } from './SessionActions';
import { SessionHeader } from './SessionHeader';
import { StepList } from './StepList';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const storedSession = useRecords(state =>
    state.sessions.find(({ id }) => id === route.params.sessionId),
  );
  // A deleted free workout stays visible while the screen closes.
  const [freeWorkout] = useState(storedSession?.planId === null ? storedSession : undefined);
  const session = storedSession ?? freeWorkout;

  if (!session) {
    return (
      <Screen header={<NavigationBar />}>
        <EmptyState
          icon={CalendarX}
          color="secondaryText"
          title={t('plan.detail.missingTitle')}
          message={t('plan.detail.missingMessage')}
        >
          <Button
            label={t('plan.detail.openPlan')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'PlanTab' }))}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = session.status === 'planned' && (
    <Row gap="gap" align="stretch">
      <StartOnWatchButton session={session} />
      <Button fill label={t('plan.detail.startOnPhone')} onPress={() => startSession(session)} />
    </Row>
  );
  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <SessionHeader session={session} />
      <ResultCard session={session} />
      {session.planId === null ? (
        <DeleteWorkoutButton sessionId={session.id} onDeleted={() => navigation.goBack()} />
      ) : (
        <>
          <SessionActions session={session} />
          <StepList session={session} />
        </>
      )}
    </Screen>
  );
}
