import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { createAthlete, createPlan, createSessions } from '../../../test/trainingFixtures';
import { STATION_CODES } from '../course/course';
import { sessionSchema, type Session } from '../schemas/session';
import { addCalendarDays, countDaysBetween, getIsoWeekday } from '../time/localDate';
import { summarizeWeeks, type WeekSummary } from './planQueries';
import { isHardSession, isLongRun } from './sessionQueries';
import { getBlocksDurationSec } from './steps';

const SAMPLE_COUNT = 250;

const planArbitrary = fc
  .record({
    startDate: fc.nat(364).map(offset => addCalendarDays('2027-01-01', offset)),
    dayCount: fc.oneof(fc.integer({ min: 1, max: 364 }), fc.integer({ min: 1, max: 91 })),
    trainingWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 6 }),
    athlete: fc
      .record({
        racePaceSecPerKm: fc.integer({ min: 210, max: 600 }),
        weakestStations: fc.shuffledSubarray([...STATION_CODES]),
      })
      .map(createAthlete),
  })
  .map(createPlan);

// Every rule is checked on one shared sample, which keeps the suite fast.
const samples = fc.sample(planArbitrary, SAMPLE_COUNT).map(plan => {
  const sessions = createSessions(plan);
  const dayCount = countDaysBetween(plan.startDate, plan.raceDate);
  return { plan, sessions, dayCount, weeks: summarizeWeeks(plan, sessions) };
});
type Sample = (typeof samples)[number];

const fullSamples = samples.filter(({ dayCount }) => dayCount >= 21);

function listViolations(checkedSamples: Sample[], isRuleSatisfied: (sample: Sample) => boolean) {
  return checkedSamples
    .filter(sample => !isRuleSatisfied(sample))
    .slice(0, 3)
    .map(({ plan }) => plan);
}

function getVolumeSec(week: WeekSummary): number {
  return sumBy(week.sessions, ({ steps }) => getBlocksDurationSec(steps));
}

function listSimulations(sessions: Session[]): Session[] {
  return sessions.filter(({ type }) => type === 'race_sim');
}

/** Pairs each week with its volume relative to the last whole week without deload or simulation. */
function listVolumeRatios({ plan, weeks }: Sample) {
  const ordinaryWeeks = weeks.filter(
    week =>
      !week.isDeload && week.startDate >= plan.startDate && !listSimulations(week.sessions).length,
  );
  return weeks.flatMap(week => {
    const reference = ordinaryWeeks.filter(({ index }) => index < week.index).at(-1);
    return reference ? [{ week, ratio: getVolumeSec(week) / getVolumeSec(reference) }] : [];
  });
}

describe('plans for races 1 day to 52 weeks away, on 2 to 6 days a week', () => {
  it('hold only sessions that pass the schema', () => {
    const isRuleSatisfied = ({ sessions }: Sample) =>
      sessions.every(s => sessionSchema.safeParse(s).success);
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('hold no session before the start, on the day before the race or later', () => {
    const isRuleSatisfied = ({ plan, sessions }: Sample) =>
      sessions.every(
        ({ date }) => date >= plan.startDate && date < addCalendarDays(plan.raceDate, -1),
      );
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('hold no two sessions on one day', () => {
    const isRuleSatisfied = ({ sessions }: Sample) =>
      new Set(sessions.map(({ date }) => date)).size === sessions.length;
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('use only the chosen weekdays, except in a race week that keeps under half of them', () => {
    const isRuleSatisfied = ({ plan, sessions }: Sample) => {
      const isChosen = (date: string) => plan.trainingWeekdays.includes(getIsoWeekday(date));
      const lostCount = [addCalendarDays(plan.raceDate, -1), plan.raceDate].filter(isChosen).length;
      const otherDates = sessions.map(({ date }) => date).filter(date => !isChosen(date));
      return (
        otherDates.length <= (lostCount > plan.daysPerWeek / 2 ? 1 : 0) &&
        otherDates.every(date => countDaysBetween(date, plan.raceDate) < 7)
      );
    };
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('use every chosen weekday between the first week and race week', () => {
    const isRuleSatisfied = ({ plan, weeks }: Sample) =>
      weeks.slice(1, -1).every(({ sessions }) => sessions.length === plan.daysPerWeek);
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('run base, build, peak and one taper week when the race is 21 days away or more', () => {
    const isRuleSatisfied = ({ weeks }: Sample) =>
      /^(base )+(build )+(peak )+taper$/.test(weeks.map(({ phase }) => phase).join(' '));
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('are taper only when the race is under 21 days away', () => {
    const isRuleSatisfied = ({ dayCount, weeks }: Sample) =>
      dayCount >= 21 || weeks.every(({ phase }) => phase === 'taper');
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('hold at most two hard sessions a week', () => {
    const isRuleSatisfied = ({ weeks }: Sample) =>
      weeks.every(({ sessions }) => sessions.filter(({ type }) => isHardSession(type)).length <= 2);
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('hold no hard sessions on consecutive days', () => {
    const isRuleSatisfied = ({ sessions }: Sample) => {
      const dates = sessions.filter(({ type }) => isHardSession(type)).map(({ date }) => date);
      return dates.every(date => !dates.includes(addCalendarDays(date, 1)));
    };
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('grow by at most 10% a week outside simulation weeks', () => {
    const isRuleSatisfied = (sample: Sample) =>
      listVolumeRatios(sample).every(
        ({ week, ratio }) => listSimulations(week.sessions).length > 0 || ratio <= 1.1 + 1e-9,
      );
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('hold a deload or the taper in every four weeks after the second', () => {
    const isRuleSatisfied = ({ weeks }: Sample) =>
      !/L{4}/.test(
        weeks
          .slice(2, -1)
          .map(({ isDeload }) => (isDeload ? 'D' : 'L'))
          .join(''),
      );
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('drop to between 60% and 70% in a deload', () => {
    const isRuleSatisfied = (sample: Sample) =>
      listVolumeRatios(sample).every(
        ({ week, ratio }) => !week.isDeload || (ratio >= 0.6 && ratio <= 0.7 + 1e-9),
      );
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('cut at least 41% in the taper', () => {
    const isRuleSatisfied = (sample: Sample) =>
      (listVolumeRatios(sample).at(-1)?.ratio ?? 1) <= 0.59;
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('cut at most 60% in the taper', () => {
    const isRuleSatisfied = (sample: Sample) =>
      (listVolumeRatios(sample).at(-1)?.ratio ?? 0) >= 0.4;
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('end their simulations with one 11 to 17 days before the race', () => {
    const isRuleSatisfied = ({ plan, sessions }: Sample) => {
      const date = listSimulations(sessions).at(-1)?.date ?? plan.raceDate;
      return Math.abs(countDaysBetween(date, plan.raceDate) - 14) <= 3;
    };
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('follow each simulation with two easy days', () => {
    const isRuleSatisfied = ({ sessions }: Sample) =>
      listSimulations(sessions).every(simulation =>
        sessions
          .filter(
            ({ date }) => date > simulation.date && date <= addCalendarDays(simulation.date, 2),
          )
          .every(({ type }) => type === 'easy_run' || type === 'transition_practice'),
      );
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('hold no strength session or long run on the day before a simulation', () => {
    const isRuleSatisfied = ({ sessions }: Sample) => {
      const previousDates = listSimulations(sessions).map(({ date }) => addCalendarDays(date, -1));
      return sessions
        .filter(({ date }) => previousDates.includes(date))
        .every(session => session.type !== 'station_strength' && !isLongRun(session));
    };
    expect(listViolations(fullSamples, isRuleSatisfied)).toEqual([]);
  });

  it('hold two simulations and the other four key types when they last 8 weeks or more', () => {
    const isRuleSatisfied = ({ dayCount, sessions }: Sample) => {
      const types = new Set(sessions.map(({ type }) => type).filter(type => type !== 'easy_run'));
      return dayCount < 55 || (types.size === 5 && listSimulations(sessions).length === 2);
    };
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });

  it('give every session a warm-up of 10 to 15 minutes and a cool-down', () => {
    const isRuleSatisfied = ({ sessions }: Sample) =>
      sessions.every(({ steps: blocks }) => {
        const steps = blocks.flatMap(block => block.steps);
        const isWarmUp = steps[0]?.activity === 'warm_up' && [600, 900].includes(steps[0].amount);
        return isWarmUp && steps.at(-1)?.activity === 'cool_down';
      });
    expect(listViolations(samples, isRuleSatisfied)).toEqual([]);
  });
});
