import { useNavigation } from '@react-navigation/native';

import type { Session } from '../domain/schemas/session';
import { getResumeRoute } from '../stores/liveTimer/getResumeRoute';
import { compileSessionProgram } from '../stores/training/compileSessionProgram';
import { createSimulationOptions } from '../stores/training/createSimulationOptions';
import { useProfile, useRecords } from './useRecords';
import { useServices } from './useServices';
import { useStores } from './useStores';

/**
 * Returns a function that starts `session` on the phone; null is a free workout. While the timer
 * holds another activity, it opens that one instead.
 */
export function useStartSession() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { liveTimer } = useStores();
  const profile = useProfile();
  const races = useRecords(state => state.races);

  return (session: Session | null): void => {
    const resumeRoute = getResumeRoute(liveTimer.state.getState(), { drafts: [] });
    if (resumeRoute !== null) {
      navigation.navigate(resumeRoute);
    } else if (session?.type === 'race_sim') {
      liveTimer.startRace(createSimulationOptions(session, { profile, races, nowMs: clock.now() }));
      navigation.navigate('LiveRace');
    } else {
      const program = compileSessionProgram(session, profile, clock.now());
      liveTimer.prepareActivity({ program, race: null, sessionId: session?.id ?? null });
      navigation.navigate('LiveWorkout');
    }
  };
}
