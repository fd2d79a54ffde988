import type { Division } from '../course/division';
import { getCategoryStatistics } from './bundledModel';
import type { Category, Cohort, ModelQuery } from './populationModel';

export const ALL_AGES = 'all';

export interface CohortQuery extends ModelQuery {
  ageYears: number;
}

/** What a screen says about the results behind a figure. */
export interface CohortSummary extends Category {
  ageGroup: string;
  resultCount: number;
  /** True when the athlete's own age group has too few results and a wider one is used. */
  isFallback: boolean;
  /** True when the results are those of the whole division, whatever the sex. */
  isPooled: boolean;
}

function formatAgeBand(ageYears: number, widthYears: number): string {
  const firstAgeYears = ageYears - (ageYears % widthYears);
  return `${firstAgeYears}-${firstAgeYears + widthYears - 1}`;
}

/** Returns the age group under which official results rank `ageYears` in `division`. */
function getAgeGroup(division: Division, ageYears: number): string {
  switch (division) {
    case 'relay':
      return ageYears < 40 ? 'U40' : '40+';
    case 'doubles':
      return ageYears < 30 ? '16-29' : formatAgeBand(Math.floor(ageYears), 10);
    case 'open':
    case 'pro':
      return ageYears < 25 ? '16-24' : formatAgeBand(Math.floor(ageYears), 5);
  }
}

/** Returns the candidate of the athlete's age group, else the open-ended group, else all ages. */
export function selectCohort<Candidate extends { ageGroup: string }>(
  candidates: readonly Candidate[],
  { division, ageYears }: CohortQuery,
): Candidate | undefined {
  const ownAgeGroup = getAgeGroup(division, ageYears);
  return (
    candidates.find(({ ageGroup }) => ageGroup === ownAgeGroup) ??
    candidates.find(({ ageGroup }) => ageGroup.endsWith('+') && parseInt(ageGroup) <= ageYears) ??
    candidates.find(({ ageGroup }) => ageGroup === ALL_AGES)
  );
}

/** Returns the narrowest cohort that holds the athlete. */
export function getCohort(query: CohortQuery): Cohort {
  const cohort = selectCohort(getCategoryStatistics(query).cohorts, query);
  if (!cohort) {
    throw new Error(
      `The population model has no "${ALL_AGES}" cohort for ${query.division}/${query.sex}`,
    );
  }
  return cohort;
}

export function summarizeCohort(
  { ageGroup, resultCount }: { ageGroup: string; resultCount: number },
  { division, sex, ageYears }: CohortQuery,
): CohortSummary {
  return {
    division,
    sex,
    ageGroup,
    resultCount,
    isFallback: ageGroup !== getAgeGroup(division, ageYears),
    isPooled: getCategoryStatistics({ division, sex }).isPooled,
  };
}
