import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createDeviceValue } from '../storage/deviceValue';
import { i18n } from '../locales/i18n';
import type { StoreContext } from './StoreContext';

const preferencesSchema = z.object({ isSpeechMuted: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

/** Choices that belong to this phone and are not synced. */
export function createPreferencesStore({ database, services }: StoreContext) {
  const storedPreferences = createDeviceValue(database, 'preferences', preferencesSchema);
  const state = createStore<Preferences>(() => ({ isSpeechMuted: false }));

  return {
    state,
    async load() {
      state.setState((await storedPreferences.read()) ?? {});
    },
    /** Takes effect at once, even when the write fails. */
    setSpeechMuted(isSpeechMuted: boolean) {
      state.setState({ isSpeechMuted });
      storedPreferences
        .write(state.getState())
        .catch(() => services.toast.show(i18n.t('common.saveFailed')));
    },
  };
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
