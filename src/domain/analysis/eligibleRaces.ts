import type { Draft } from '../schemas/common';
import type { Race } from '../schemas/race';

/** A saved race, or one that is not saved yet. */
export type RaceResult = Draft<Race>;

/** Times are compared only within one division and team type. */
export type RaceCategory = Pick<Race, 'division' | 'teamType'>;

export type RaceOrder = Pick<Race, 'id' | 'date' | 'createdAt'>;

/** True when the race counts for personal bests, the trend and the prediction. */
export function isEligibleRace(race: Pick<Race, 'complete' | 'raceType'>): boolean {
  return race.complete && race.raceType === 'competition';
}

export function isSameCategory(first: RaceCategory, second: RaceCategory): boolean {
  return first.division === second.division && first.teamType === second.teamType;
}

/** Keeps the order of `races`. */
export function listEligibleRaces(races: readonly Race[], category: RaceCategory): Race[] {
  return races.filter(race => isEligibleRace(race) && isSameCategory(race, category));
}

/** Orders by race date, then by creation time. */
export function isEarlierRace(race: RaceOrder, otherRace: RaceOrder): boolean {
  return race.date === otherRace.date
    ? race.createdAt < otherRace.createdAt
    : race.date < otherRace.date;
}

/** Returns the eligible races in the category of `race` that precede it. */
export function listEarlierEligibleRaces(races: readonly Race[], race: RaceResult): Race[] {
  return listEligibleRaces(races, race).filter(
    candidate => candidate.id !== race.id && isEarlierRace(candidate, race),
  );
}
