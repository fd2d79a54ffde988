import type { Draft } from '../domain/schemas/common';
import type { Race } from '../domain/schemas/race';
import type { StoreContext } from './StoreContext';

/** Both actions reject when the write fails. */
export function createRacesStore({ repository }: StoreContext) {
  return {
    /** Adds the race, or replaces the one with the same id. */
    saveRace: (race: Draft<Race>) => repository.save('races', [race]),
    deleteRace: (raceId: string) => repository.remove('races', [raceId]),
  };
}
