import { range } from 'es-toolkit/math';

import type { Profile } from '../../domain/schemas/profile';
import type { Activity, Session, SessionStep } from '../../domain/schemas/session';
import type { Program, Step } from '../../domain/timer/program';
import { isStation } from '../../domain/training/sessionQueries';
import type { UnitSystem } from '../../domain/units/units';
import { joinDetails } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { getActivityLabel, getStepAmount, getStepIntensity } from '../../locales/sessionText';
import { createProgram } from '../liveTimer/createProgram';

/** Drift cues help on these runs. On an easy run they would fire at every hill. */
const PACED_ACTIVITIES: Activity[] = ['tempo_run', 'interval_run', 'race_run'];
const RECOVERY_ACTIVITIES: Activity[] = ['rest', 'jog'];

function getKind({ activity, unit }: SessionStep): Step['kind'] {
  if (activity === 'rest') {
    return 'rest';
  }
  if (activity === 'entry_run' || activity === 'exit_run') {
    return 'transition';
  }
  return isStation(activity) || unit === 'reps' ? 'station' : 'run';
}

function getEnd(step: SessionStep): Step['end'] {
  if (step.unit === 'seconds') {
    return { type: 'time', durationSec: step.amount };
  }
  // GPS cannot measure a station, and the point of a transition is to practice the press.
  return getKind(step) === 'run' ? { type: 'distance', distanceM: step.amount } : { type: 'tap' };
}

function getSpokenAmount({ amount, unit }: SessionStep): string {
  return unit === 'seconds' && amount % 60 === 0
    ? i18n.t('plan.speech.minutes', { count: amount / 60 })
    : i18n.t(`plan.speech.${unit}`, { value: amount });
}

/** Numbers a repeated step among all steps of its activity: "Tempo run 2 of 3". */
function getLabel(step: SessionStep, index: number, steps: readonly SessionStep[]): string {
  const activity = getActivityLabel(step.activity);
  const isSameActivity = (other: SessionStep) => other.activity === step.activity;
  const total = steps.filter(isSameActivity).length;
  if (total === 1 || RECOVERY_ACTIVITIES.includes(step.activity)) {
    return activity;
  }
  const number = steps.slice(0, index + 1).filter(isSameActivity).length;
  return i18n.t('plan.numberedStep', { activity, number, total });
}

/** Repeats each block, and drops a recovery that no further work follows. */
function expandSteps(session: Pick<Session, 'steps'>): SessionStep[] {
  const steps = session.steps.flatMap(block => range(block.repeatCount).flatMap(() => block.steps));
  return steps.filter((step, index) => {
    const nextActivity = steps[index + 1]?.activity;
    const isBeforeEasyRunning = nextActivity === 'cool_down' || nextActivity === 'easy_run';
    return !(RECOVERY_ACTIVITIES.includes(step.activity) && isBeforeEasyRunning);
  });
}

function compileSteps(session: Pick<Session, 'steps'>, units: UnitSystem): Step[] {
  return expandSteps(session).map((step, index, steps) => {
    const label = getLabel(step, index, steps);
    return {
      kind: getKind(step),
      label,
      detail: joinDetails(getStepAmount(step), getStepIntensity(step, units)),
      cueText: i18n.t('plan.speech.step', { label, amount: getSpokenAmount(step) }),
      stationCode: isStation(step.activity) ? step.activity : null,
      end: getEnd(step),
      targetSec: step.plannedSec,
      targetPaceSecPerKm: PACED_ACTIVITIES.includes(step.activity) ? step.paceSecPerKm : null,
      courseStepIndexes: [],
    };
  });
}

function createFreeStep(): Step {
  const label = i18n.t('plan.freeWorkout');
  return {
    kind: 'run',
    label,
    detail: '',
    cueText: label,
    stationCode: null,
    end: { type: 'tap' },
    targetSec: null,
    targetPaceSecPerKm: null,
    courseStepIndexes: [],
  };
}

/**
 * Returns the timer program of `session` for the phone or the watch. A null `session` is a free
 * workout: one open-ended run. A race simulation runs on the race timer instead.
 */
export function compileSessionProgram(
  session: Pick<Session, 'steps'> | null,
  profile: Profile,
  nowMs: number,
): Program {
  const steps = session?.steps.length ? compileSteps(session, profile.units) : [createFreeStep()];
  return createProgram('workout', steps, profile, nowMs);
}
