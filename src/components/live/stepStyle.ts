import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';

import type { Step } from '../../domain/timer/program';
import type { ColorName } from '../../theme';
import type { Icon } from '../Icon';
import { PICTOGRAMS } from '../pictograms';

const MAX_SHORT_LABEL_LENGTH = 12;

const STYLES: Record<Step['kind'], { color: ColorName; icon: Icon }> = {
  run: { color: 'run', icon: PICTOGRAMS.run },
  transition: { color: 'transition', icon: PICTOGRAMS.transition },
  station: { color: 'station', icon: Dumbbell },
  rest: { color: 'transition', icon: Hourglass },
  unassigned: { color: 'secondaryText', icon: Users },
};

/** True for a label such as "Burpee broad jump", which needs a smaller size to stay on one line. */
export function hasLongLabel(step: Step): boolean {
  return step.label.length > MAX_SHORT_LABEL_LENGTH;
}

export function getStepStyle({ kind, stationCode }: Step): { color: ColorName; icon: Icon } {
  return stationCode === null ? STYLES[kind] : { ...STYLES[kind], icon: PICTOGRAMS[stationCode] };
}
