import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', status => {
        if (status === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
