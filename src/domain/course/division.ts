export const DIVISIONS = ['open', 'pro', 'doubles', 'relay'] as const;
export type Division = (typeof DIVISIONS)[number];

export const TEAM_TYPES = ['men', 'women', 'mixed'] as const;
export type TeamType = (typeof TEAM_TYPES)[number];

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

/** The sex under which results are ranked: the athlete's in singles, the team's otherwise. */
export const COHORT_SEXES = [...SEXES, 'mixed'] as const;
export type CohortSex = (typeof COHORT_SEXES)[number];

const COHORT_SEX_BY_TEAM_TYPE = { men: 'male', women: 'female', mixed: 'mixed' } as const;
const TEAM_TYPE_BY_SEX = { male: 'men', female: 'women' } as const;

export function isTeamDivision(division: Division): boolean {
  return division === 'doubles' || division === 'relay';
}

interface Category {
  division: Division;
  teamType: TeamType | null;
  sex: Sex;
}

/** Returns null in singles. In a team division, a null `teamType` defaults to the athlete's sex. */
export function resolveTeamType({ division, teamType, sex }: Category): TeamType | null {
  return isTeamDivision(division) ? (teamType ?? TEAM_TYPE_BY_SEX[sex]) : null;
}

export function getCohortSex(category: Category): CohortSex {
  const teamType = resolveTeamType(category);
  return teamType === null ? category.sex : COHORT_SEX_BY_TEAM_TYPE[teamType];
}
