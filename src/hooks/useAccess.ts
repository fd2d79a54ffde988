import { useStore } from 'zustand';

import type { Access } from '../domain/tiers/access';
import { useStores } from './useStores';

export function useAccess(): Access {
  return useStore(useStores().subscription.state, state => state.access);
}
