import { createStore } from 'zustand/vanilla';

import {
  decodeExportFile,
  encodeExportFile,
  MAX_RESTORE_BYTES,
  type DecodeFailure,
} from '../domain/export/exportFile';
import { encodeRacesCsv } from '../domain/export/racesCsv';
import { toLocalDate } from '../domain/time/localDate';
import { i18n } from '../locales/i18n';
import { restoreRecords } from '../storage/restoreRecords';
import { predictForAccess } from './predictForAccess';
import type { StoreContext } from './StoreContext';
import type { SubscriptionStore } from './subscriptionStore';

export type RestoreFailure = DecodeFailure | 'tooLarge' | 'unreadable' | 'writeFailed';

/** Exports and restores every record, whatever the tier, and reports unreadable stored values. */
export function createDataExportStore(
  { services, database, repository, records }: StoreContext,
  { subscription }: { subscription: SubscriptionStore },
) {
  const { clock, files, toast } = services;
  const state = createStore(() => ({
    unreadableCount: 0,
    /** True when the last JSON export exceeded `MAX_RESTORE_BYTES`. */
    isExportTooLarge: false,
  }));

  function createPrediction() {
    const { profile, races } = records.state.getState();
    const { access } = subscription.state.getState();
    return (
      profile && {
        id: services.createId(),
        createdAt: clock.now(),
        ...predictForAccess({ profile, races, access, nowMs: clock.now() }),
      }
    );
  }

  async function exportJson() {
    const { profile, pacingPlan, ...lists } = records.state.getState();
    const text = encodeExportFile({
      exportedAt: clock.now(),
      records: {
        profiles: profile ? [profile] : [],
        pacingPlans: pacingPlan ? [pacingPlan] : [],
        ...lists,
      },
      prediction: createPrediction(),
      unreadable: Object.fromEntries(await database.readQuarantine()),
    });
    state.setState({ isExportTooLarge: new TextEncoder().encode(text).length > MAX_RESTORE_BYTES });
    const name = `splitline-${toLocalDate(clock.now())}.json`;
    await files.shareText({ name, mimeType: 'application/json', text });
  }

  async function exportCsv() {
    const text = encodeRacesCsv(records.state.getState().races);
    const name = `splitline-races-${toLocalDate(clock.now())}.csv`;
    await files.shareText({ name, mimeType: 'text/csv', text });
  }

  async function restoreFromText(text: string): Promise<RestoreFailure | null> {
    const result = decodeExportFile(text);
    if (!result.ok) {
      return result.reason;
    }
    try {
      const entries = await restoreRecords(repository, result.records);
      const count = entries.filter(entry => entry.collection === 'races').length;
      toast.show(
        entries.length === 0
          ? i18n.t('settings.data.alreadyRestored')
          : i18n.t('settings.data.restored', { count }),
      );
      return null;
    } catch {
      return 'writeFailed';
    }
  }

  /** Returns null when the file was restored or the athlete cancelled. */
  async function restoreFromFile(): Promise<RestoreFailure | null> {
    try {
      const file = await files.pickFile();
      if (file === null) {
        return null;
      }
      return file.sizeBytes > MAX_RESTORE_BYTES
        ? 'tooLarge'
        : restoreFromText(await file.readText());
    } catch {
      return 'unreadable';
    }
  }

  return {
    state,
    exportJson,
    exportCsv,
    restoreFromFile,
    /** This store loads last, so the count covers every other store's values. */
    async load() {
      const unreadableCount = database.getUnreadableCount();
      state.setState({ unreadableCount });
      if (unreadableCount > 0) {
        toast.show(i18n.t('recovery.unreadableFound'));
      }
    },
    clear: () => files.removeSharedFiles(),
  };
}
