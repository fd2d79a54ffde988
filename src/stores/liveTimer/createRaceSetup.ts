import { COURSE, ROUND_COUNT } from '../../domain/course/course';
import { STATION_AMOUNTS } from '../../domain/course/stationStandards';
import { getItem } from '../../domain/getItem';
import { compileRaceSteps, type StepTiming } from '../../domain/liveRace/compileRaceSteps';
import { COURSE_STEPS } from '../../domain/liveRace/courseSteps';
import type { PacingPlan } from '../../domain/schemas/pacingPlan';
import type { Profile } from '../../domain/schemas/profile';
import type { RaceType } from '../../domain/schemas/race';
import type { ActivitySetup, RaceContext } from '../../domain/timer/activity';
import type { Step } from '../../domain/timer/program';
import { i18n } from '../../locales/i18n';
import { getAmountLabel, getStationLabel } from '../../locales/labels';
import { createProgram } from './createProgram';

export interface RaceOptions {
  /** Need not be the stored plan. */
  pacingPlan: Pick<
    PacingPlan,
    'division' | 'teamType' | 'targetSec' | 'segmentTargets' | 'assignedSegments'
  >;
  raceType: RaceType;
  sessionId?: string;
  /** Fewer than 8 for a partial simulation. */
  roundCount?: number;
  /** False leaves out every target, as on a free athlete's watch. */
  hasTargets?: boolean;
}

function getLabelAndDetail(step: StepTiming, roundCount: number) {
  const { roundIndex, roundStationCode } = getItem(
    COURSE_STEPS,
    getItem(step.courseStepIndexes, 0),
  );
  switch (step.kind) {
    case 'run':
      return {
        label: i18n.t('liveRace.steps.run', { round: roundIndex + 1, roundCount }),
        detail: i18n.t('liveRace.steps.runDistance'),
      };
    case 'station':
      return {
        label: getStationLabel(roundStationCode),
        detail: getAmountLabel(STATION_AMOUNTS[roundStationCode]),
      };
    case 'unassigned':
      return { label: i18n.t('liveRace.steps.unassigned'), detail: '' };
    default:
      return { label: i18n.t('liveRace.steps.transition'), detail: '' };
  }
}

function getCueText(step: Omit<Step, 'cueText'>, nextLabel: string | undefined): string {
  switch (step.kind) {
    case 'transition':
      return i18n.t('liveRace.speech.next', {
        step: nextLabel?.toLowerCase() ?? i18n.t('liveRace.steps.finishLine'),
      });
    case 'unassigned':
      return i18n.t('liveRace.speech.unassigned');
    default:
      return i18n.t('liveRace.speech.step', { step: step.label });
  }
}

function createRaceSteps(
  { segmentTargets }: RaceContext,
  assignedSegments: readonly boolean[],
  roundCount: number,
): Step[] {
  return compileRaceSteps({ segmentTargets, assignedSegments, roundCount })
    .map(step => ({ ...step, ...getLabelAndDetail(step, roundCount) }))
    .map((step, index, steps) => ({ ...step, cueText: getCueText(step, steps[index + 1]?.label) }));
}

export function createRaceSetup(
  { pacingPlan, raceType, sessionId, roundCount = ROUND_COUNT, hasTargets = true }: RaceOptions,
  profile: Profile | null,
  nowMs: number,
): ActivitySetup {
  const race: RaceContext = {
    division: pacingPlan.division,
    teamType: pacingPlan.teamType,
    raceType,
    targetSec: hasTargets && roundCount === ROUND_COUNT ? pacingPlan.targetSec : null,
    segmentTargets: hasTargets ? pacingPlan.segmentTargets : null,
  };
  const steps = createRaceSteps(race, pacingPlan.assignedSegments, roundCount);
  return {
    program: createProgram('race', steps, profile, nowMs),
    race,
    sessionId: sessionId ?? null,
  };
}

/** An Open race without targets, for a watch that has never synced. */
export function createDefaultRaceSetup(): ActivitySetup {
  const race: RaceContext = {
    division: 'open',
    teamType: null,
    raceType: 'competition',
    targetSec: null,
    segmentTargets: null,
  };
  const assignedSegments = COURSE.map(() => true);
  const steps = createRaceSteps(race, assignedSegments, ROUND_COUNT);
  return { program: createProgram('race', steps, null, 0), race, sessionId: null };
}
