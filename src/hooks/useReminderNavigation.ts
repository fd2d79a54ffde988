import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseReminderId } from '../domain/reminders/reminderIds';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Opens the screen that a tapped reminder is about, also when the tap launched the app. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { liveTimer } = useStores();

  useEffect(
    () =>
      notifier.onTap(notificationId => {
        const target = parseReminderId(notificationId);
        // Nothing may cover a running timer.
        if (target === null || liveTimer.state.getState().activity !== null) {
          return;
        }
        if (target.kind === 'training') {
          navigation.navigate('SessionDetail', { sessionId: target.sessionId });
        } else {
          navigation.navigate('LogRace');
        }
      }),
    [navigation, notifier, liveTimer],
  );
}
