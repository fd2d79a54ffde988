import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';

import type { Session, SessionType } from '../../domain/schemas/session';
import { listStations } from '../../domain/training/sessionQueries';
import type { Accent } from '../../theme';
import type { Icon } from '../Icon';
import { PICTOGRAMS } from '../pictograms';

export const SESSION_ACCENTS: Record<SessionType, Accent> = {
  compromised_run: 'action',
  station_strength: 'station',
  tempo_intervals: 'run',
  transition_practice: 'transition',
  race_sim: 'time',
  easy_run: 'run',
};

export function getSessionIcon(session: Session): Icon {
  if (session.planId === null) {
    return Timer;
  }
  switch (session.type) {
    case 'station_strength': {
      const [focus] = listStations(session);
      return focus ? PICTOGRAMS[focus] : Dumbbell;
    }
    case 'transition_practice':
      return PICTOGRAMS.transition;
    case 'race_sim':
      return Flag;
    default:
      return PICTOGRAMS.run;
  }
}
