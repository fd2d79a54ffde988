import { z } from 'zod';

import { DIVISIONS, SEXES, TEAM_TYPES } from '../course/division';
import { finishTimeSchema, localDateSchema } from '../schemas/common';
import type { Profile } from '../schemas/profile';
import { formatDuration } from '../time/formatDuration';
import { parseLocalDate, type LocalDate } from '../time/localDate';
import { parseFinishTime } from '../time/parseDuration';

/** Races admit athletes from age 16. */
const AGE_RANGE_YEARS = { min: 16, max: 100 };

export const MAX_HEART_RATE_RANGE = { minBpm: 120, maxBpm: 230 };

export function getBirthYearRange(today: LocalDate) {
  const year = parseLocalDate(today).getFullYear();
  return { minBirthYear: year - AGE_RANGE_YEARS.max, maxBirthYear: year - AGE_RANGE_YEARS.min };
}

/** Reads an empty field as null, and other text through `parse` and then `schema`. */
function createOptionalField(parse: (text: string) => number | null, schema: z.ZodNumber) {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : (parse(text) ?? NaN)))
    .pipe(schema.nullable());
}

/**
 * Turns the typed fields into profile fields. Each field has one rule, so the screen picks the
 * message by field name. `storedRaceDate` stays valid after it has passed.
 */
export function createProfileFormSchema(today: LocalDate, storedRaceDate: LocalDate | null) {
  const { minBirthYear, maxBirthYear } = getBirthYearRange(today);
  const { minBpm, maxBpm } = MAX_HEART_RATE_RANGE;
  return z.object({
    sex: z.enum(SEXES).nullable().pipe(z.enum(SEXES)),
    birthYear: z.string().transform(Number).pipe(z.int().min(minBirthYear).max(maxBirthYear)),
    division: z.enum(DIVISIONS),
    teamType: z.enum(TEAM_TYPES).nullable(),
    raceDate: localDateSchema.refine(date => date >= today || date === storedRaceDate).nullable(),
    targetSec: createOptionalField(parseFinishTime, finishTimeSchema),
    maxHeartRateBpm: createOptionalField(Number, z.int().min(minBpm).max(maxBpm)),
  });
}

type ProfileFormSchema = ReturnType<typeof createProfileFormSchema>;
export type ProfileFormValues = z.input<ProfileFormSchema>;
export type ProfileFormResult = z.output<ProfileFormSchema>;

export function getProfileFormValues(profile: Profile | null): ProfileFormValues {
  return {
    sex: profile?.sex ?? null,
    birthYear: String(profile?.birthYear ?? ''),
    division: profile?.division ?? 'open',
    teamType: profile?.teamType ?? null,
    raceDate: profile?.raceDate ?? null,
    targetSec: profile?.targetSec ? formatDuration(profile.targetSec) : '',
    maxHeartRateBpm: String(profile?.maxHeartRateBpm ?? ''),
  };
}
