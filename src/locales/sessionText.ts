import { sumBy } from 'es-toolkit/math';

import { getItem } from '../domain/getItem';
import type { Activity, Session, SessionStep } from '../domain/schemas/session';
import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import { DAYS_IN_WEEK, type PlanWeek } from '../domain/training/planWeeks';
import {
  countSimulationRounds,
  getPlannedMinutes,
  isLongRun,
  isStation,
  listStations,
} from '../domain/training/sessionQueries';
import type { UnitSystem } from '../domain/units/units';
import { formatDate, formatDistance, formatLoad, formatPace, joinDetails } from './format';
import { i18n } from './i18n';
import { getAmountLabel, getStationLabel } from './labels';

type SessionContent = Pick<Session, 'planId' | 'type' | 'steps' | 'status' | 'result'>;

export function formatMinutes(minutes: number): string {
  return i18n.t('plan.minutes', { value: Math.round(minutes) });
}

/** Returns "Tempo run" or "Sled push". */
export function getActivityLabel(activity: Activity): string {
  return isStation(activity) ? getStationLabel(activity) : i18n.t(`plan.activities.${activity}`);
}

/** Returns "10 min", "90 s", "800 m" or "20 reps". */
export function getStepAmount({ amount, unit }: SessionStep): string {
  if (unit !== 'seconds') {
    return getAmountLabel({ value: amount, unit });
  }
  return amount % 60 === 0 ? formatMinutes(amount / 60) : i18n.t('plan.seconds', { value: amount });
}

/** Returns the pace or load of `step`, such as "5:05 /km" or "2 × 24 kg", or null without one. */
export function getStepIntensity(step: SessionStep, units: UnitSystem): string | null {
  if (step.paceSecPerKm !== null) {
    return formatPace(step.paceSecPerKm, units);
  }
  if (step.loadKg !== null) {
    const load = formatLoad(step.loadKg, units);
    return step.activity === 'farmers_carry' ? i18n.t('plan.loadPerHand', { load }) : load;
  }
  return step.activity === 'squat' || step.activity === 'deadlift' ? i18n.t('plan.liftLoad') : null;
}

/** Returns "Compromised run". */
export function getSessionTitle(session: SessionContent): string {
  if (session.planId === null) {
    return i18n.t('plan.freeWorkout');
  }
  return isLongRun(session) ? i18n.t('plan.longRun') : i18n.t(`plan.sessionTypes.${session.type}`);
}

/** Returns "4 × 800 m + sled push", or null for a session without a main set. */
export function getMainSetSummary(session: SessionContent, units: UnitSystem): string | null {
  const [, mainBlock] = session.steps;
  if (!mainBlock) {
    return null;
  }
  const step = getItem(mainBlock.steps, 0);
  const stations = listStations(session).map(getStationLabel);
  const roundBlocks = session.steps.filter(({ steps }) => steps[0]?.activity === step.activity);
  const count = sumBy(roundBlocks, ({ repeatCount }) => repeatCount);
  return i18n.t(`plan.summaries.${session.type}`, {
    count: session.type === 'race_sim' ? countSimulationRounds(session) : count,
    amount: getStepAmount(step),
    pace: getStepIntensity(step, units) ?? '',
    station: stations[0] ?? '',
    // Two names would not fit on one line of a card.
    stations: i18n.t('plan.summaries.stations', {
      count: stations.length,
      station: stations[0]?.toLowerCase() ?? '',
    }),
  });
}

/** Returns "4 × 800 m + sled push · 55 min". */
export function getSessionSummary(session: SessionContent, units: UnitSystem): string {
  return joinDetails(getMainSetSummary(session, units), formatMinutes(getPlannedMinutes(session)));
}

/** Returns "5.20 km · 31 min" for a done session that was timed, else null. */
export function getResultSummary({ status, result }: SessionContent, units: UnitSystem) {
  // A reopened session keeps its result, so that marking it done again restores it.
  if (status !== 'done' || !result) {
    return null;
  }
  return joinDetails(
    result.distanceM ? formatDistance(result.distanceM, units) : null,
    formatMinutes(Math.max(1, result.durationSec / 60)),
  );
}

/** Returns "Today", "Tomorrow", the weekday of a later day within a week, or "Mon 18 Jan". */
export function getDayLabel(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0 || dayCount === 1) {
    return i18n.t(dayCount === 0 ? 'plan.today' : 'plan.tomorrow');
  }
  if (dayCount > 0 && dayCount < DAYS_IN_WEEK) {
    return formatDate(date, 'weekday');
  }
  return `${formatDate(date, 'shortWeekday')} ${formatDate(date, 'dayAndMonth')}`;
}

/** Returns "Build week 1". */
export function getWeekLabel({ phase, indexInPhase, weeksToRace }: PlanWeek): string {
  return weeksToRace === 0
    ? i18n.t('plan.raceWeek')
    : i18n.t('plan.phaseWeek', { phase: i18n.t(`plan.phases.${phase}`), number: indexInPhase + 1 });
}
