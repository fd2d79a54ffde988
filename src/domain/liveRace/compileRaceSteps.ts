import { sumBy } from 'es-toolkit/math';

import { RUN_DISTANCE_M } from '../course/course';
import { getItem } from '../getItem';
import type { Step } from '../timer/program';
import { COURSE_STEPS, STEPS_PER_ROUND, type CourseStep } from './courseSteps';

export type StepTiming = Omit<Step, 'label' | 'detail' | 'cueText'>;

interface RaceStepOptions {
  /** Null compiles a timer without targets. */
  segmentTargets: readonly number[] | null;
  assignedSegments: readonly boolean[];
  roundCount: number;
}

/** Groups consecutive unassigned steps, so that one press takes the handover. */
function groupCourseSteps({ assignedSegments, roundCount }: RaceStepOptions) {
  const groups: { isAssigned: boolean; courseSteps: CourseStep[] }[] = [];
  for (const courseStep of COURSE_STEPS.slice(0, roundCount * STEPS_PER_ROUND)) {
    const isAssigned = getItem(assignedSegments, courseStep.segmentIndex);
    const lastGroup = groups.at(-1);
    if (!isAssigned && lastGroup?.isAssigned === false) {
      lastGroup.courseSteps.push(courseStep);
    } else {
      groups.push({ isAssigned, courseSteps: [courseStep] });
    }
  }
  return groups;
}

/** A crossing's target is half of its transition's. */
function getTargetSec(courseStep: CourseStep, segmentTargets: readonly number[]): number {
  const segmentTargetSec = getItem(segmentTargets, courseStep.segmentIndex);
  return courseStep.kind === 'transition' ? segmentTargetSec / 2 : segmentTargetSec;
}

/** Returns a race's steps without their text, which the caller translates. */
export function compileRaceSteps(options: RaceStepOptions): StepTiming[] {
  const { segmentTargets } = options;
  return groupCourseSteps(options).map(({ isAssigned, courseSteps }) => {
    const firstStep = getItem(courseSteps, 0);
    const kind = isAssigned ? firstStep.kind : 'unassigned';
    const targetSec =
      segmentTargets && sumBy(courseSteps, courseStep => getTargetSec(courseStep, segmentTargets));
    return {
      kind,
      stationCode: kind === 'station' ? firstStep.roundStationCode : null,
      end: { type: 'tap' },
      targetSec,
      targetPaceSecPerKm:
        kind === 'run' && targetSec !== null ? targetSec / (RUN_DISTANCE_M / 1000) : null,
      courseStepIndexes: courseSteps.map(courseStep => courseStep.index),
    };
  });
}
