import { countBy } from 'es-toolkit/array';

import { createAthlete, createPlan, createSessions } from '../../../test/trainingFixtures';
import type { Activity, Session, SessionStep, SessionType } from '../schemas/session';
import { summarizeWeeks } from './planQueries';
import { listPlanWeeks } from './planWeeks';
import { countSimulationRounds, listStations } from './sessionQueries';

function filterByType(sessions: Session[], type: SessionType): Session[] {
  return sessions.filter(session => session.type === type);
}

function listSteps(sessions: Session[], activity: Activity): SessionStep[] {
  return sessions
    .flatMap(session => session.steps.flatMap(block => block.steps))
    .filter(step => step.activity === activity);
}

describe('phases', () => {
  it('splits 20 weeks before the taper into 7 base, 8 build and 5 peak', () => {
    const weeks = listPlanWeeks(createPlan({ dayCount: 146 }));

    expect(countBy(weeks, ({ phase }) => phase)).toEqual({ base: 7, build: 8, peak: 5, taper: 1 });
  });

  it('gives a race exactly 21 days away every phase', () => {
    const weeks = listPlanWeeks(createPlan({ dayCount: 21 }));

    expect(weeks.map(({ phase }) => phase)).toEqual(['base', 'build', 'peak', 'taper']);
  });

  it('gives a race 20 days away less volume than the first week of a full plan', () => {
    const [taperOnlyPlan, fullPlan] = [createPlan({ dayCount: 20 }), createPlan()];
    const [taperWeek] = summarizeWeeks(taperOnlyPlan, createSessions(taperOnlyPlan));
    const [baseWeek] = summarizeWeeks(fullPlan, createSessions(fullPlan));

    expect(taperWeek?.plannedMinutes).toBeLessThan(0.8 * (baseWeek?.plannedMinutes ?? 0));
  });

  it('makes race week the lightest week of a taper-only plan', () => {
    const plan = createPlan({ dayCount: 20, trainingWeekdays: [1, 2, 3, 4, 5, 6] });
    const [, taperWeek, raceWeek] = summarizeWeeks(plan, createSessions(plan));

    expect(raceWeek?.plannedMinutes).toBeLessThan(0.9 * (taperWeek?.plannedMinutes ?? 0));
  });

  it('gives a weekend athlete with a Sunday race one session on the Wednesday before it', () => {
    const sessions = createSessions(createPlan({ trainingWeekdays: [6, 7] }));

    expect(sessions.filter(({ date }) => date >= '2027-03-29')).toMatchObject([
      { date: '2027-03-31', type: 'tempo_intervals' },
    ]);
  });

  it('gives a race tomorrow no session', () => {
    expect(createSessions(createPlan({ dayCount: 1 }))).toEqual([]);
  });
});

describe('steps', () => {
  it.each([
    ['interval_run', 300],
    ['tempo_run', 321],
    ['race_run', 360],
    ['easy_run', 399],
  ] as const)('paces %s at %d s/km for a race pace of 360 s/km', (activity, paceSecPerKm) => {
    const sessions = createSessions(
      createPlan({ athlete: createAthlete({ racePaceSecPerKm: 360 }) }),
    );

    expect(new Set(listSteps(sessions, activity).map(step => step.paceSecPerKm))).toEqual(
      new Set([paceSecPerKm]),
    );
  });

  it('keeps interval pace in race week', () => {
    const raceWeekSessions = createSessions().filter(({ date }) => date >= '2027-03-29');

    expect(listSteps(raceWeekSessions, 'interval_run')).toMatchObject([{ amount: 180 }]);
  });

  it.each([
    ['open', 'female', 102],
    ['open', 'male', 152],
    ['doubles', 'mixed', 152],
    ['pro', 'male', 202],
  ] as const)('loads the sled of a %s %s simulation with %d kg', (division, sex, loadKg) => {
    const sessions = createSessions(createPlan({ athlete: createAthlete({ division, sex }) }));

    expect(listSteps(filterByType(sessions, 'race_sim'), 'sled_push')[0]?.loadKg).toBe(loadKg);
  });

  it('raises strength loads from 70% to 110% of the race load', () => {
    const steps = listSteps(filterByType(createSessions(), 'station_strength'), 'sled_push');

    expect([steps[0]?.loadKg, steps.at(-1)?.loadKg]).toEqual([105, 165]);
  });

  it('changes the lift between the two strength sessions of a week', () => {
    const sessions = createSessions(createPlan({ trainingWeekdays: [1, 2, 3, 4, 6] }));
    const firstSessions = filterByType(sessions, 'station_strength').slice(0, 2);

    expect(firstSessions.map(({ steps }) => steps[1]?.steps[0]?.activity)).toEqual([
      'squat',
      'deadlift',
    ]);
  });

  it('simulates 4 rounds, then 8', () => {
    expect(filterByType(createSessions(), 'race_sim').map(countSimulationRounds)).toEqual([4, 8]);
  });

  it('simulates 2 rounds for a relay athlete', () => {
    const sessions = createSessions(createPlan({ athlete: createAthlete({ division: 'relay' }) }));

    expect(filterByType(sessions, 'race_sim').map(countSimulationRounds)).toEqual([2, 2]);
  });
});

describe('weak stations', () => {
  const plan = createPlan({ dayCount: 167, athlete: createAthlete({ weakestStations: ['row'] }) });

  it('leads compromised runs with the weakest station in alternate weeks', () => {
    const weeks = summarizeWeeks(plan, createSessions(plan));
    const parities = weeks.flatMap(({ index, sessions }) =>
      filterByType(sessions, 'compromised_run').map(
        run => `${index % 2} ${listStations(run)[0] === 'row'}`,
      ),
    );

    expect(new Set(parities)).toEqual(new Set(['0 true', '1 false']));
  });

  it('leads every strength session with a weak station', () => {
    const sessions = filterByType(createSessions(plan), 'station_strength');

    expect(new Set(sessions.map(session => listStations(session)[0]))).toEqual(new Set(['row']));
  });
});

describe('spacing', () => {
  it('replaces the later hard session with an easy run when the only two days are adjacent', () => {
    const sessions = createSessions(createPlan({ trainingWeekdays: [6, 7] }));
    const buildWeekend = sessions.filter(
      ({ date }) => date >= '2027-02-20' && date <= '2027-02-21',
    );

    expect(buildWeekend.map(({ type }) => type)).toEqual(['compromised_run', 'easy_run']);
  });

  it('leaves a day between station strength and a compromised run', () => {
    const sessions = createSessions(createPlan({ trainingWeekdays: [1, 2, 3, 4] }));
    const buildWeek = sessions.filter(({ date }) => date >= '2027-02-15' && date <= '2027-02-17');

    expect(buildWeek.map(({ type }) => type)).toEqual([
      'compromised_run',
      'easy_run',
      'station_strength',
    ]);
  });
});
