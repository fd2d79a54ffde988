import * as Linking from 'expo-linking';

import type { Links } from '../Links';

export function createLinks(): Links {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
