import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  changeDraft,
  createRaceDraft,
  raceDraftSchema,
  type RaceDraft,
  type RaceDraftChanges,
} from '../domain/liveRace/raceDraft';
import { idSchema } from '../domain/schemas/common';
import type { Activity } from '../domain/timer/activity';
import { isFinal } from '../domain/timer/readings';
import { createDeviceValue } from '../storage/deviceValue';
import type { LiveTimerStore } from './liveTimerStore';
import type { StoreContext } from './StoreContext';
import type { TrainingStore } from './trainingStore';

/** The watch repeats a result until it is acknowledged, so recent discards are remembered. */
const MAX_DISCARDED_ID_COUNT = 50;

const storedDraftsSchema = z.object({
  drafts: z.array(raceDraftSchema),
  discardedIds: z.array(idSchema),
});

interface RaceDraftState {
  /** Oldest first. Finish Summary shows the first. */
  drafts: RaceDraft[];
  discardedIds: string[];
  hasWriteError: boolean;
}

/** Holds each timed race, from the phone or the watch, until the athlete saves or discards it. */
export function createRaceDraftStore(
  { database, repository }: StoreContext,
  { liveTimer, training }: { liveTimer: LiveTimerStore; training: TrainingStore },
) {
  const storedDrafts = createDeviceValue(database, 'raceDrafts', storedDraftsSchema);
  const state = createStore<RaceDraftState>(() => ({
    drafts: [],
    discardedIds: [],
    hasWriteError: false,
  }));

  function findDraft(id: string): RaceDraft | undefined {
    return state.getState().drafts.find(draft => draft.race.id === id);
  }

  /** True for a race that was saved, even if it was deleted later. */
  function isSaved(id: string): boolean {
    return repository.getEntry('races', id) !== undefined;
  }

  function isKnown(id: string): boolean {
    return findDraft(id) !== undefined || isSaved(id) || state.getState().discardedIds.includes(id);
  }

  /** Resolves to false when the write fails. The drafts stay in memory either way. */
  async function persistDrafts(): Promise<boolean> {
    const { drafts, discardedIds } = state.getState();
    const { activity } = liveTimer.state.getState();
    const isHandedOver = activity !== null && isKnown(activity.id);
    try {
      await storedDrafts.write({ drafts, discardedIds });
    } catch {
      state.setState({ hasWriteError: true });
      return false;
    }
    state.setState({ hasWriteError: false });
    // The live timer keeps its copy of a finished race until this one is stored.
    if (isHandedOver && liveTimer.state.getState().activity?.id === activity.id) {
      await liveTimer.dismiss();
    }
    return true;
  }

  function addDraft(activity: Activity): Promise<boolean> {
    if (!isKnown(activity.id)) {
      state.setState(({ drafts }) => ({ drafts: [...drafts, createRaceDraft(activity)] }));
    }
    return persistDrafts();
  }

  async function removeDraft(id: string) {
    state.setState(({ drafts }) => ({ drafts: drafts.filter(draft => draft.race.id !== id) }));
    await persistDrafts();
  }

  function takeOverFinishedRace(activity: Activity | null) {
    if (activity?.race && isFinal(activity.timer)) {
      void addDraft(activity);
    }
  }

  return {
    state,

    /** Resolves once the race is stored. Repeating it, even after a save or discard, adds nothing. */
    async addFinishedRace(activity: Activity) {
      if (!(await addDraft(activity))) {
        throw new Error(`Could not store the draft of race ${activity.id}`);
      }
    },

    async updateDraft(id: string, changes: RaceDraftChanges) {
      state.setState(({ drafts }) => ({
        drafts: drafts.map(draft => (draft.race.id === id ? changeDraft(draft, changes) : draft)),
      }));
      await persistDrafts();
    },

    /** Saves the race, as incomplete if it has a problem. Rejects and keeps the draft on failure. */
    async saveDraft(id: string) {
      const draft = findDraft(id);
      if (!draft) {
        throw new Error(`Cannot save race draft ${id}: it does not exist`);
      }
      const { race, sessionId, averageHeartRateBpm } = draft;
      await repository.save('races', [{ ...race, name: race.name.trim() }]);
      if (sessionId !== null) {
        await training.completeSession(sessionId, {
          startedAt: race.createdAt,
          durationSec: race.totalSec,
          distanceM: null,
          raceId: id,
          heartRateAvg: averageHeartRateBpm,
        });
      }
      await removeDraft(id);
    },

    async discardDraft(id: string) {
      state.setState(({ discardedIds }) => ({
        discardedIds: [...discardedIds, id].slice(-MAX_DISCARDED_ID_COUNT),
      }));
      await removeDraft(id);
    },

    retryWrite: persistDrafts,

    async load() {
      const stored = await storedDrafts.read();
      if (stored) {
        // A kill between saving a race and removing its draft leaves both.
        const drafts = stored.drafts.filter(draft => !isSaved(draft.race.id));
        state.setState({ drafts, discardedIds: stored.discardedIds });
      }
    },

    start() {
      takeOverFinishedRace(liveTimer.state.getState().activity);
      return liveTimer.state.subscribe(({ activity }, previous) => {
        if (activity !== previous.activity) {
          takeOverFinishedRace(activity);
        }
      });
    },
  };
}

export type RaceDraftStore = ReturnType<typeof createRaceDraftStore>;
