import fc from 'fast-check';

import {
  createAthlete,
  createPlan,
  createSessions,
  stampSession,
} from '../../../test/trainingFixtures';
import { getItem } from '../getItem';
import type { Session } from '../schemas/session';
import type { TrainingPlan } from '../schemas/trainingPlan';
import { addCalendarDays, type LocalDate } from '../time/localDate';
import { chooseStartDate } from './buildPlan';
import { reconcileSessions } from './reconcileSessions';
import { isBesideHardSession, listHardSessions } from './sessionQueries';

function rebuildSessions(plan: TrainingPlan | null, sessions: Session[], today: LocalDate) {
  const { saved, removedIds } = reconcileSessions(plan, sessions, today);
  const replacedIds = new Set([...removedIds, ...saved.map(({ id }) => id)]);
  return [...sessions.filter(({ id }) => !replacedIds.has(id)), ...saved.map(stampSession)];
}

const settingsArbitrary = fc.record({
  dayCount: fc.oneof(fc.integer({ min: 1, max: 364 }), fc.integer({ min: 1, max: 63 })),
  trainingWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 6 }),
});

const rebuildArbitrary = fc
  .record({
    first: settingsArbitrary,
    second: settingsArbitrary,
    elapsedDays: fc.nat(60),
    statuses: fc.array(fc.constantFrom('planned', 'planned', 'done', 'skipped'), {
      maxLength: 60,
      size: 'max',
    }),
  })
  .map(({ first, second, elapsedDays, statuses }) => {
    const previousPlan = createPlan(first);
    const today = addCalendarDays(previousPlan.startDate, elapsedDays);
    const before = createSessions(previousPlan).map((session, index) => ({
      ...session,
      status: statuses[index] ?? 'planned',
    }));
    const raceDate = addCalendarDays(today, second.dayCount);
    const startDate = chooseStartDate(previousPlan, raceDate, today);
    const plan = { ...createPlan(second), startDate, raceDate };
    const after = rebuildSessions(plan, before, today);
    const upcoming = after.filter(({ status, date }) => status === 'planned' && date >= today);
    return { plan, today, before, after, upcoming };
  });

const rebuilds = fc.sample(rebuildArbitrary, 100);

describe('any rebuild', () => {
  it('keeps every past, done and skipped session unchanged', () => {
    const lostSessions = rebuilds.flatMap(({ before, after, today }) =>
      before.filter(s => (s.status !== 'planned' || s.date < today) && !after.includes(s)),
    );

    expect(lostSessions).toEqual([]);
  });

  it('leaves no planned session on or after the new race date', () => {
    const lateSessions = rebuilds.flatMap(({ upcoming, plan }) =>
      upcoming.filter(({ date }) => date >= plan.raceDate),
    );

    expect(lateSessions).toEqual([]);
  });

  it('leaves no two sessions on one day', () => {
    const duplicateCounts = rebuilds.map(
      ({ after }) => after.length - new Set(after.map(({ date }) => date)).size,
    );

    expect(new Set(duplicateCounts)).toEqual(new Set([0]));
  });

  it('plans no hard session beside another, kept ones included', () => {
    const adjacentSessions = rebuilds.flatMap(({ upcoming, after }) =>
      listHardSessions(upcoming).filter(({ date }) => isBesideHardSession(date, after)),
    );

    expect(adjacentSessions).toEqual([]);
  });

  it('changes nothing when it runs a second time', () => {
    const changes = rebuilds
      .map(({ plan, after, today }) => reconcileSessions(plan, after, today))
      .flatMap(({ saved, removedIds }) => [...saved, ...removedIds]);

    expect(changes).toEqual([]);
  });
});

describe('reconcileSessions', () => {
  const today = '2027-01-11';
  const sessions = createSessions();
  const movedSessions = [{ ...getItem(sessions, 0), date: '2027-01-12' }, ...sessions.slice(1)];

  it('leaves a moved session on its new day', () => {
    expect(reconcileSessions(createPlan(), movedSessions, today)).toEqual({
      saved: [],
      removedIds: [],
    });
  });

  it('updates the pace of a moved session without moving it back', () => {
    const fitterPlan = createPlan({ athlete: createAthlete({ racePaceSecPerKm: 300 }) });

    const session = rebuildSessions(fitterPlan, movedSessions, today).find(
      s => s.date <= '2027-01-12',
    );

    expect([session?.date, session?.steps[1]?.steps[0]?.paceSecPerKm]).toEqual(['2027-01-12', 268]);
  });

  it('removes the upcoming sessions when there is no plan', () => {
    expect(rebuildSessions(null, sessions, '2027-01-14')).toEqual(sessions.slice(0, 2));
  });

  it('plans a session on a day that holds a free workout', () => {
    const freeWorkout: Session = {
      ...getItem(sessions, 0),
      id: 'free',
      planId: null,
      status: 'done',
    };

    expect(rebuildSessions(createPlan(), [freeWorkout], today)).toEqual([freeWorkout, ...sessions]);
  });
});

describe('chooseStartDate', () => {
  const plan = createPlan();

  it.each([
    ['keeps the start when the race moves later', '2027-04-18', '2027-02-01', '2027-01-11'],
    ['keeps the start when only the weekdays change', '2027-04-04', '2027-03-30', '2027-01-11'],
    [
      'restarts when the race moves to under 21 days away',
      '2027-02-21',
      '2027-02-01',
      '2027-02-01',
    ],
    ['restarts after the previous race', '2027-08-01', '2027-04-05', '2027-04-05'],
    ['starts at most 52 weeks before the race', '2028-06-04', '2027-02-01', '2027-06-06'],
  ])('%s', (_title, raceDate, today, expectedDate) => {
    expect(chooseStartDate(plan, raceDate, today)).toBe(expectedDate);
  });
});
