import { getItem } from '../getItem';
import type { SessionType } from '../schemas/session';
import type { Phase, PlanWeek } from './planWeeks';

/** A session type, with easy runs and simulations split by length. */
export type WorkoutKind =
  Exclude<SessionType, 'race_sim'> | 'long_run' | 'half_simulation' | 'full_simulation';

const COMPROMISED = 'compromised_run';
const STRENGTH = 'station_strength';
const TEMPO = 'tempo_intervals';
const TRANSITION = 'transition_practice';
const EASY = 'easy_run';
const LONG = 'long_run';

/** A pair alternates: the first kind in even weeks, the second in odd weeks. */
type TemplateEntry = WorkoutKind | [WorkoutKind, WorkoutKind];

/** A week of n days takes the first n entries. With 4 or more days nothing alternates. */
const TEMPLATES: Record<Phase, { fewDays: TemplateEntry[][]; manyDays: TemplateEntry[] }> = {
  base: {
    fewDays: [
      [STRENGTH, [EASY, TEMPO]],
      [STRENGTH, TEMPO, EASY],
    ],
    manyDays: [TEMPO, STRENGTH, LONG, EASY, STRENGTH, EASY],
  },
  build: {
    fewDays: [
      [COMPROMISED, [STRENGTH, TEMPO]],
      [COMPROMISED, STRENGTH, [TEMPO, EASY]],
    ],
    manyDays: [COMPROMISED, TEMPO, STRENGTH, LONG, TRANSITION, EASY],
  },
  peak: {
    fewDays: [
      [COMPROMISED, [STRENGTH, TRANSITION]],
      [COMPROMISED, STRENGTH, TRANSITION],
    ],
    manyDays: [COMPROMISED, TEMPO, STRENGTH, TRANSITION, LONG, EASY],
  },
  taper: {
    fewDays: [
      [COMPROMISED, TEMPO],
      [COMPROMISED, TEMPO, TRANSITION],
    ],
    manyDays: [COMPROMISED, TEMPO, TRANSITION, EASY, EASY, EASY],
  },
};

const RACE_WEEK_TEMPLATE: WorkoutKind[] = [TEMPO, TRANSITION, EASY, EASY, EASY];

/** Returns `dayCount` kinds. Outside race week, `dayCount` is 2 to 6. */
export function listWeekKinds(week: PlanWeek, dayCount: number): WorkoutKind[] {
  if (week.weeksToRace === 0) {
    return RACE_WEEK_TEMPLATE.slice(0, dayCount);
  }
  const { fewDays, manyDays } = TEMPLATES[week.phase];
  const entries = fewDays.find(({ length }) => length === dayCount) ?? manyDays.slice(0, dayCount);
  return entries.map(entry => (Array.isArray(entry) ? getItem(entry, week.index % 2) : entry));
}

export function getSessionType(kind: WorkoutKind): SessionType {
  if (kind === 'half_simulation' || kind === 'full_simulation') {
    return 'race_sim';
  }
  return kind === 'long_run' ? 'easy_run' : kind;
}
