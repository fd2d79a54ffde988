import SimpleToast from 'react-native-simple-toast';

import type { Toast } from '../Toast';

export function createToast(): Toast {
  return { show: message => SimpleToast.show(message, SimpleToast.LONG) };
}
