import { isTeamDivision } from '../domain/course/division';
import { ALL_AGES, type CohortSummary } from '../domain/population/cohorts';
import { i18n } from './i18n';

/** Returns "Men 30–34", "Women 60+", "Men under 40", "Men of all ages" or "All teams". */
export function getCohortLabel({ division, sex, ageGroup, isPooled }: CohortSummary): string {
  if (isPooled) {
    return i18n.t(`predictor.cohort.${isTeamDivision(division) ? 'allTeams' : 'allAthletes'}`);
  }
  const group = i18n.t(`predictor.cohort.sexes.${sex}`);
  if (ageGroup === ALL_AGES) {
    return i18n.t('predictor.cohort.allAges', { group });
  }
  return ageGroup.startsWith('U')
    ? i18n.t('predictor.cohort.underAge', { group, age: ageGroup.slice(1) })
    : i18n.t('predictor.cohort.ageBand', { group, ages: ageGroup.replace('-', '–') });
}
