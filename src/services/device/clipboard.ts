import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../Clipboard';

export function createClipboard(): Clipboard {
  return { readText: () => getStringAsync() };
}
