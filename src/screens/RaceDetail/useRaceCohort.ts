import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getCohortSex } from '../../domain/course/division';
import { findCohortBenchmarks, type CohortBenchmarks } from '../../domain/population/benchmarks';
import type { CohortQuery } from '../../domain/population/cohorts';
import type { Race } from '../../domain/schemas/race';
import { getAgeYears } from '../../domain/time/localDate';
import { useProfile } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';

/** Uses the athlete's age in the year of the race, so an old race keeps its age group. */
export function useCohortQuery({ division, teamType, date }: Race): CohortQuery {
  const { sex, birthYear } = useProfile();
  return useMemo(
    () => ({
      division,
      sex: getCohortSex({ division, teamType, sex }),
      ageYears: getAgeYears(birthYear, date),
    }),
    [division, teamType, date, sex, birthYear],
  );
}

export function useCohortBenchmarks(race: Race): CohortBenchmarks {
  const query = useCohortQuery(race);
  const rows = useStore(useStores().benchmarks.state, state => state.rows);
  return useMemo(() => findCohortBenchmarks(query, rows), [query, rows]);
}
