import { compact, uniq } from 'es-toolkit/array';
import { round, sum } from 'es-toolkit/math';

import {
  getComparableDurations,
  getMeasuredDurations,
  LAST_TRANSITION_INDEX,
} from '../analysis/comparableDurations';
import { isEligibleRace, isSameCategory, type RaceCategory } from '../analysis/eligibleRaces';
import { findPersonalBest } from '../analysis/personalBests';
import { getRaceRunFatigue } from '../analysis/runFatigue';
import { COURSE, listSegmentIndexes } from '../course/course';
import { resolveTeamType } from '../course/division';
import { getDefaultMaxHeartRateBpm } from '../heartRate/zones';
import { findCohortBenchmarks } from '../population/benchmarks';
import type { CohortQuery } from '../population/cohorts';
import { getFinishDistribution, getFinishPercentile } from '../population/finishTimes';
import { getTypicalDurations, getTypicalRunFatigue } from '../population/segmentShares';
import { getProfileCohortQuery, predictForProfile } from '../prediction/predictForProfile';
import type { Benchmark } from '../schemas/benchmark';
import type { PacingPlan } from '../schemas/pacingPlan';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import type { Session } from '../schemas/session';
import type { LocalDate } from '../time/localDate';
import { getPlannedMinutes, listStations, listUpcomingSessions } from '../training/sessionQueries';
import {
  MAX_RECENT_RACE_COUNT,
  MAX_UPCOMING_SESSION_COUNT,
  type CoachSummary,
  type RaceSummary,
} from './summary';

interface AthleteData {
  profile: Profile;
  /** Newest first. */
  races: readonly Race[];
  sessions: readonly Session[];
  pacingPlan: PacingPlan | null;
  benchmarks: readonly Benchmark[];
  today: LocalDate;
}

function getProfileCategory(profile: Profile): RaceCategory {
  return { division: profile.division, teamType: resolveTeamType(profile) };
}

/**
 * Returns the complete races that the coach answers from: those of the profile's division or,
 * without any, those of the division raced last. Times of two divisions do not compare.
 */
export function listCoachedRaces(profile: Profile, races: readonly Race[]): Race[] {
  const completeRaces = races.filter(race => race.complete);
  const profileCategory = getProfileCategory(profile);
  const latestRace =
    completeRaces.find(race => isSameCategory(race, profileCategory)) ?? completeRaces[0];
  return latestRace ? completeRaces.filter(race => isSameCategory(race, latestRace)) : [];
}

/** A combined total that was spread over the transitions is still a measured total. */
function getTransitionTotalSec(race: Race): number | null {
  const durationsSec = getComparableDurations(race);
  const transitionsSec = listSegmentIndexes('transition')
    .filter(index => index !== LAST_TRANSITION_INDEX)
    .map(index => durationsSec[index] ?? null);
  return transitionsSec.includes(null) ? null : Math.round(sum(compact(transitionsSec))) || null;
}

function summarizeRace(race: Race, cohortQuery: CohortQuery, isPersonalBest: boolean): RaceSummary {
  const query = { ...cohortQuery, totalSec: race.totalSec };
  const runFatigue = getRaceRunFatigue(race);
  return {
    name: race.name,
    date: race.date,
    isSimulation: race.raceType === 'simulation',
    isPersonalBest,
    totalSec: race.totalSec,
    durationsSec: getMeasuredDurations(race).map(value => value && Math.round(value)),
    typicalSec: getTypicalDurations(query).map(Math.round),
    transitionTotalSec: getTransitionTotalSec(race),
    heartRatesBpm: COURSE.map(({ index }) => {
      const segment = race.segments[index];
      return segment?.assigned ? segment.avgHr : null;
    }),
    runFatigue: runFatigue && round(runFatigue, 3),
    typicalRunFatigue: round(getTypicalRunFatigue(query), 3),
    fasterThanPercent: getFinishPercentile(query).fasterThanPercent,
  };
}

function summarizeGoal({ profile, races, pacingPlan, today }: AthleteData): CoachSummary['goal'] {
  const { division, sex } = getProfileCohortQuery(profile, today);
  const { p10Sec, p50Sec, p90Sec, raceCount } = predictForProfile({ profile, races, today });
  return {
    division,
    sex,
    raceDate: profile.raceDate,
    targetSec: profile.targetSec,
    prediction: { p10Sec, p50Sec, p90Sec, raceCount },
    pacingPlan:
      pacingPlan && isSameCategory(pacingPlan, getProfileCategory(profile))
        ? { targetSec: pacingPlan.targetSec, targetsSec: pacingPlan.segmentTargets.map(Math.round) }
        : null,
  };
}

function summarizeCohort(query: CohortQuery, rows: readonly Benchmark[]): CoachSummary['cohort'] {
  const { cohort, segments } = findCohortBenchmarks(query, rows);
  return {
    division: query.division,
    sex: query.sex,
    ageGroup: cohort.ageGroup,
    resultCount: cohort.resultCount,
    medianFinishSec: Math.round(getFinishDistribution(query).p50Sec),
    mediansSec: segments.map(row => Math.round(row.medianSec)),
  };
}

/** The size of the result does not grow with the number of races or sessions. */
export function buildSummary(athleteData: AthleteData): CoachSummary {
  const { profile, sessions, benchmarks, today } = athleteData;
  const races = listCoachedRaces(profile, athleteData.races);
  const category = races[0] ?? getProfileCategory(profile);
  const cohortQuery = getProfileCohortQuery(profile, today, category);
  const competitions = races.filter(isEligibleRace);
  const personalBest = findPersonalBest(races, category);
  const selectedRaces = uniq(
    compact([...races.slice(0, MAX_RECENT_RACE_COUNT), personalBest, competitions.at(-1)]),
  );

  return {
    today,
    units: profile.units,
    maxHeartRateBpm: profile.maxHeartRateBpm ?? getDefaultMaxHeartRateBpm(cohortQuery.ageYears),
    goal: summarizeGoal(athleteData),
    cohort: summarizeCohort(cohortQuery, benchmarks),
    competitionCount: competitions.length,
    races: selectedRaces.map(race => summarizeRace(race, cohortQuery, race === personalBest)),
    upcomingSessions: listUpcomingSessions(sessions, today)
      .slice(0, MAX_UPCOMING_SESSION_COUNT)
      .map(session => ({
        date: session.date,
        type: session.type,
        plannedMinutes: getPlannedMinutes(session),
        stationCodes: listStations(session),
      })),
  };
}
