import SimpleToast from 'react-native-simple-toast';

import { colors } from '../../theme';
import type { Toast } from '../Toast';

/** The default background on iOS is black, like the canvas. Android draws the system's toast. */
const IOS_STYLE = { backgroundColor: colors.divider, textColor: colors.text };

export function createToast(): Toast {
  return { show: message => SimpleToast.show(message, SimpleToast.LONG, IOS_STYLE) };
}
