import { uniq } from 'es-toolkit/array';

import { STATION_CODES, type StationCode } from '../course/course';
import type { Draft } from '../schemas/common';
import type { Activity, Session, SessionType } from '../schemas/session';
import { addCalendarDays, type LocalDate } from '../time/localDate';
import { MIN_PACE_DISTANCE_M } from '../workout/stepResults';
import { getBlocksDurationSec } from './steps';

const MIN_LONG_RUN_MINUTES = 50;

type SessionSteps = Pick<Session, 'steps'>;

export function isHardSession(type: SessionType): boolean {
  return type === 'compromised_run' || type === 'tempo_intervals' || type === 'race_sim';
}

export function isStation(activity: Activity): activity is StationCode {
  return STATION_CODES.some(stationCode => stationCode === activity);
}

/** Returns the planned sessions from `today` on. `sessions` must be earliest first. */
export function listUpcomingSessions(sessions: readonly Session[], today: LocalDate): Session[] {
  return sessions.filter(({ status, date }) => status === 'planned' && date >= today);
}

export function findNextSession(sessions: readonly Session[], today: LocalDate): Session | null {
  return listUpcomingSessions(sessions, today)[0] ?? null;
}

export function getPlannedMinutes({ steps }: SessionSteps): number {
  return Math.round(getBlocksDurationSec(steps) / 60);
}

/** Returns the stations that a session trains, its focus first. */
export function listStations({ steps }: SessionSteps): StationCode[] {
  return uniq(steps.flatMap(block => block.steps.map(step => step.activity)).filter(isStation));
}

/** A simulation covers the first rounds of the course, each with its own station. */
export function countSimulationRounds(session: SessionSteps): number {
  return listStations(session).length;
}

/** Returns the hard sessions that were done or are still planned. */
export function listHardSessions(sessions: readonly Draft<Session>[]): Draft<Session>[] {
  return sessions.filter(({ type, status }) => isHardSession(type) && status !== 'skipped');
}

/** Returns whether one of `sessions` is hard and falls on the day before or after `date`. */
export function isBesideHardSession(date: LocalDate, sessions: readonly Draft<Session>[]): boolean {
  const neighborDates = [addCalendarDays(date, -1), addCalendarDays(date, 1)];
  return listHardSessions(sessions).some(session => neighborDates.includes(session.date));
}

export function isLongRun(session: Pick<Session, 'type' | 'steps'>): boolean {
  return session.type === 'easy_run' && getPlannedMinutes(session) >= MIN_LONG_RUN_MINUTES;
}

/** Returns the mean pace of a timed easy run or free workout. Other sessions include stops. */
export function getRunPaceSecPerKm({ type, result }: Session): number | null {
  if (type !== 'easy_run' || !result?.distanceM || result.distanceM < MIN_PACE_DISTANCE_M) {
    return null;
  }
  return (1000 * result.durationSec) / result.distanceM;
}

/** A missed session is still planned, on a day that has passed. */
export function getDisplayStatus({ status, date }: Session, today: LocalDate) {
  return status === 'planned' && date < today ? 'missed' : status;
}
