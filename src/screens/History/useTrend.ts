import { useMemo } from 'react';

import { isSameCategory, type RaceCategory } from '../../domain/analysis/eligibleRaces';
import { findPersonalBest, getSegmentBests } from '../../domain/analysis/personalBests';
import { buildFinishTrend, buildStationTrend, type TrendPoint } from '../../domain/analysis/trend';
import { getStationSegmentIndex, type StationCode } from '../../domain/course/course';
import { getItem } from '../../domain/getItem';
import type { Race } from '../../domain/schemas/race';
import { useProfile } from '../../hooks/useRecords';

export interface Trend {
  points: readonly TrendPoint[];
  bestSec: number | null;
  targetSec: number | null;
}

interface TrendQuery {
  races: readonly Race[];
  visibleRaces: readonly Race[];
  category: RaceCategory;
  /** Null selects the finish time. */
  stationCode: StationCode | null;
}

/** The points come from `visibleRaces` only; the best comes from all `races`, locked ones too. */
export function useTrend({ races, visibleRaces, category, stationCode }: TrendQuery): Trend {
  const profile = useProfile();
  return useMemo(() => {
    if (stationCode === null) {
      return {
        points: buildFinishTrend(visibleRaces, category),
        bestSec: findPersonalBest(races, category)?.totalSec ?? null,
        targetSec: isSameCategory(profile, category) ? profile.targetSec : null,
      };
    }
    return {
      points: buildStationTrend(visibleRaces, category, stationCode),
      bestSec: getItem(getSegmentBests(races, category), getStationSegmentIndex(stationCode)),
      targetSec: null,
    };
  }, [races, visibleRaces, category, stationCode, profile]);
}
