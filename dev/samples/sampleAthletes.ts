import { COURSE } from '../../src/domain/course/course';
import type { SegmentMeasurements } from '../../src/domain/course/createSegments';
import type { Race } from '../../src/domain/schemas/race';
import { addCalendarDays, type LocalDate } from '../../src/domain/time/localDate';
import { buildRace, buildRaces } from './sampleRecords';
import type { Athlete } from './seedAthlete';

const RELAY_ROUND_INDEXES = [2, 3];

const HEART_RATES: SegmentMeasurements[] = COURSE.map(({ roundIndex, kind }) => ({
  avgHr: 156 + 3 * roundIndex + (kind === 'station' ? 4 : 0),
}));

const RELAY_ASSIGNMENT: SegmentMeasurements[] = COURSE.map(({ roundIndex }) =>
  RELAY_ROUND_INDEXES.includes(roundIndex) ? {} : { assigned: false, durationSec: null },
);

function buildSeason(today: LocalDate, overrides: Parameters<typeof buildRace>[0] = {}): Race[] {
  const buildPastRace = (daysAgo: number, name: string, totalSec: number) => ({
    date: addCalendarDays(today, -daysAgo),
    name,
    totalSec,
    ...overrides,
  });
  return [
    buildRace({ segmentOverrides: HEART_RATES, ...buildPastRace(58, 'Autumn Open', 5530) }),
    buildRace(buildPastRace(205, 'Summer Series', 5700)),
    buildRace(buildPastRace(310, 'Spring Classic', 5844)),
    buildRace(buildPastRace(420, 'First race', 6190)),
  ];
}

function buildRacer(today: LocalDate): Athlete {
  return {
    profile: { raceDate: addCalendarDays(today, 54), targetSec: 5400 },
    races: buildSeason(today),
    hasPlan: true,
  };
}

/** Made-up athletes for the dev panel and the browser tests. Null is a fresh install. */
export const SAMPLE_ATHLETES = {
  freshInstall: () => null,
  newcomer: () => ({}),
  free: buildRacer,
  subscriber: today => ({ ...buildRacer(today), isSubscriber: true }),
  doubles: today => ({
    profile: { sex: 'female', division: 'doubles', teamType: 'mixed', units: 'mi_lb' },
    races: buildSeason(today, { division: 'doubles', teamType: 'mixed' }),
    isSubscriber: true,
  }),
  relay: today => ({
    profile: { division: 'relay', teamType: 'men' },
    races: buildSeason(today, {
      division: 'relay',
      teamType: 'men',
      segmentOverrides: RELAY_ASSIGNMENT,
    }),
    isSubscriber: true,
  }),
  longNames: today => ({
    ...buildRacer(today),
    races: buildSeason(today, {
      name: 'Internationale Süddeutsche Hallenmeisterschaften München, Finale am Sonntag',
    }),
    isSubscriber: true,
  }),
  hundredRaces: today => ({ ...buildRacer(today), races: buildRaces(100), isSubscriber: true }),
} satisfies Record<string, (today: LocalDate) => Athlete | null>;

export type SampleAthleteName = keyof typeof SAMPLE_ATHLETES;
