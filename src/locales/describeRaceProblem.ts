import { MAX_SEGMENT_SEC } from '../domain/course/limits';
import type { RaceProblem } from '../domain/liveRace/raceProblem';
import { formatDuration } from '../domain/time/formatDuration';
import { i18n } from './i18n';
import { getSegmentLabel } from './labels';

export function describeRaceProblem(problem: RaceProblem): string {
  switch (problem.type) {
    case 'endedEarly':
      return i18n.t('finish.problem.endedEarly');
    case 'total':
      return i18n.t('finish.problem.total', { time: formatDuration(problem.totalSec) });
    case 'segment': {
      const key = problem.durationSec > MAX_SEGMENT_SEC ? 'segmentTooLong' : 'segmentTooShort';
      return i18n.t(`finish.problem.${key}`, {
        segment: getSegmentLabel(problem.segmentIndex),
        time: formatDuration(problem.durationSec),
      });
    }
  }
}
