import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { z } from 'zod';

import { COURSE } from '../../src/domain/course/course';
import { COHORT_SEXES, DIVISIONS } from '../../src/domain/course/division';
import type { Category } from '../../src/domain/population/populationModel';

export interface RaceResult extends Category {
  eventIndex: number;
  season: number;
  /** Empty when the result names none. */
  ageGroup: string;
  totalSec: number;
  /** By segment index. Null for a transition of a result that has only their total. */
  durationsSec: (number | null)[];
}

export interface RepeatFinish extends Category {
  athleteId: number;
  /** The first day of the event's month. */
  date: string;
  ageGroup: string;
  totalSec: number;
}

const integerSchema = z.string().regex(/^\d+$/).transform(Number);

const finishColumns = {
  division: z.enum(DIVISIONS),
  sex: z.enum(COHORT_SEXES),
  age_group: z.string(),
  total_sec: integerSchema,
};

const raceResultRowSchema = z
  .object({ ...finishColumns, event_index: integerSchema, season: integerSchema })
  .catchall(z.string().regex(/^\d*$/));

const repeatFinishRowSchema = z.object({
  ...finishColumns,
  athlete_id: integerSchema,
  event_month: z.string().regex(/^\d{4}-\d{2}$/),
});

function readCsvRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = gunzipSync(readFileSync(filePath)).toString('utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${filePath}, line ${index + 2}:\n${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}

export function getCategoryName({ division, sex }: Category): string {
  return `${division} ${sex}`;
}

/** Returns the command's first argument, or exits with a usage message. */
export function getDataDirectory(npmScript: string): string {
  const dataDirectory = process.argv[2];
  if (dataDirectory === undefined) {
    console.error(`Usage: npm run ${npmScript} -- <data directory>`);
    console.error('The directory holds race_results.csv.gz and repeat_finishes.csv.gz.');
    process.exit(2);
  }
  return dataDirectory;
}

export function readRaceResults(dataDirectory: string): RaceResult[] {
  const rows = readCsvRows(path.join(dataDirectory, 'race_results.csv.gz'), raceResultRowSchema);
  return rows.map(row => ({
    eventIndex: row.event_index,
    season: row.season,
    division: row.division,
    sex: row.sex,
    ageGroup: row.age_group,
    totalSec: row.total_sec,
    durationsSec: COURSE.map(({ kind, roundIndex }) => {
      const text = row[`${kind}_${roundIndex + 1}_sec`];
      return text ? Number(text) : null;
    }),
  }));
}

export function readRepeatFinishes(dataDirectory: string): RepeatFinish[] {
  const rows = readCsvRows(
    path.join(dataDirectory, 'repeat_finishes.csv.gz'),
    repeatFinishRowSchema,
  );
  return rows.map(row => ({
    athleteId: row.athlete_id,
    date: `${row.event_month}-01`,
    division: row.division,
    sex: row.sex,
    ageGroup: row.age_group,
    totalSec: row.total_sec,
  }));
}
