import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { getCohortSex } from '../domain/course/division';
import { benchmarkSchema, type Benchmark } from '../domain/schemas/benchmark';
import { timestampSchema } from '../domain/schemas/common';
import { benchmarksResponseSchema } from '../domain/tiers/protocol';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDeviceValue } from '../storage/deviceValue';
import type { StoreContext } from './StoreContext';
import type { SubscriptionStore } from './subscriptionStore';

export const BENCHMARKS_MAX_AGE_MS = millisecondsInWeek;

const cacheSchema = z.object({ rows: z.array(benchmarkSchema), fetchedAt: timestampSchema });

interface BenchmarksState {
  /** The server's rows for one division and sex. The bundled table answers for every other. */
  rows: readonly Benchmark[];
  fetchedAt: number;
}

/** Caches the server's benchmarks for the division and sex of a subscriber's profile. */
export function createBenchmarksStore(
  { services, database, records }: StoreContext,
  { subscription }: { subscription: SubscriptionStore },
) {
  const { appLifecycle, clock, network } = services;
  const cache = createDeviceValue(database, 'benchmarks', cacheSchema);
  const state = createStore<BenchmarksState>(() => ({ rows: [], fetchedAt: 0 }));
  let isRefreshing = false;

  /** Returns null when there is nothing to fetch. */
  function getPendingRequest() {
    const { profile } = records.state.getState();
    if (profile === null || !subscription.state.getState().access.benchmarks) {
      return null;
    }
    const { division } = profile;
    const sex = getCohortSex(profile);
    const { rows, fetchedAt } = state.getState();
    const isCurrent =
      clock.now() - fetchedAt < BENCHMARKS_MAX_AGE_MS &&
      rows.some(row => row.division === division && row.sex === sex);
    return isCurrent ? null : { division, sex };
  }

  async function refreshIfStale() {
    const request = getPendingRequest();
    if (request === null || isRefreshing || !network.isOnline()) {
      return;
    }
    isRefreshing = true;
    try {
      const response = await subscription.callPaidFunction('benchmarks', request);
      const { rows } = benchmarksResponseSchema.parse(response);
      const value = { rows, fetchedAt: clock.now() };
      state.setState(value);
      await cache.write(value);
    } catch {
      // The previous cache, or the bundled table, stays in use until the next attempt.
    } finally {
      isRefreshing = false;
    }
  }

  return {
    state,
    async load() {
      state.setState((await cache.read()) ?? {});
    },
    start(): Unsubscribe {
      const subscriptions = [
        appLifecycle.onForeground(() => void refreshIfStale()),
        network.subscribe(() => void refreshIfStale()),
        subscription.state.subscribe((current, previous) => {
          if (current.access !== previous.access) {
            void refreshIfStale();
          }
        }),
        records.state.subscribe((current, previous) => {
          if (current.profile !== previous.profile) {
            void refreshIfStale();
          }
        }),
      ];
      void refreshIfStale();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

export type BenchmarksStore = ReturnType<typeof createBenchmarksStore>;
