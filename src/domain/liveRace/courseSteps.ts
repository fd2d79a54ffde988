import {
  getSegmentIndex,
  STATION_CODES,
  type SegmentKind,
  type StationCode,
} from '../course/course';

const STEP_ROLES = ['run', 'entry', 'station', 'exit'] as const;
export type StepRole = (typeof STEP_ROLES)[number];

export const STEPS_PER_ROUND = STEP_ROLES.length;

export interface CourseStep {
  index: number;
  roundIndex: number;
  role: StepRole;
  kind: SegmentKind;
  /** The entry and the exit of a round share its transition segment. */
  segmentIndex: number;
  /** The station of the round, whatever the role. */
  roundStationCode: StationCode;
}

/** The 32 steps in the order in which they are raced: (run, entry, station, exit) × 8. */
export const COURSE_STEPS: readonly CourseStep[] = STATION_CODES.flatMap(
  (roundStationCode, roundIndex) =>
    STEP_ROLES.map((role, roleIndex) => {
      const kind = role === 'entry' || role === 'exit' ? 'transition' : role;
      return {
        index: roundIndex * STEPS_PER_ROUND + roleIndex,
        roundIndex,
        role,
        kind,
        segmentIndex: getSegmentIndex(roundIndex, kind),
        roundStationCode,
      };
    }),
);
