import { maxBy, minBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';

import { listSegmentIndexes } from '../../course/course';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import type { RaceSummary } from '../summary';
import type { AnswerWriter } from './Answer';
import { listMeasurements, listMeasures, qualifySuperlative } from './measures';
import { suggestWeakestStation } from './nextSteps';
import { answerWithoutSplits, asksAboutStations, findRace, getMeanRunSec } from './raceFacts';
import {
  describeOccasion,
  DIVISION_NAMES,
  formatCount,
  formatDate,
  formatRunPace,
  getSegmentName,
} from './wording';

const asksForSlowest = compilePhrase('slowest|worst');

/** Returns "1:30:00 at Leeds on 20 Jun 2026". */
function describeResult(race: RaceSummary): string {
  const date = race.name.trim() ? ` on ${formatDate(race.date)}` : '';
  const simulation = race.isSimulation ? ' (a simulation)' : '';
  return `${formatDuration(race.totalSec)} ${describeOccasion(race)}${date}${simulation}`;
}

export const answerPersonalBest: AnswerWriter = (question, summary) => {
  const race = summary.races.find(({ isPersonalBest }) => isPersonalBest);
  return race
    ? {
        finding: [
          `Your ${DIVISION_NAMES[summary.cohort.division]} personal best is ${describeResult(race)}.`,
        ],
        nextStep: suggestWeakestStation(question, summary),
        race,
      }
    : {
        finding: ['You have no personal best yet. It takes a finished race, not a simulation.'],
        nextStep: 'Log a past race from Home (you can paste the official result).',
      };
};

export const answerSlowestRace: AnswerWriter = (question, summary) => {
  const competitions = summary.races.filter(({ isSimulation }) => !isSimulation);
  const race = maxBy(competitions, ({ totalSec }) => totalSec);
  return race
    ? {
        finding: [`Your ${qualifySuperlative('slowest', summary)} is ${describeResult(race)}.`],
        nextStep: suggestWeakestStation(question, summary),
        race,
      }
    : answerWithoutSplits({ ...summary, races: [] });
};

export const answerRaceResult: AnswerWriter = (question, summary) => {
  const races = question.namedRaces.length > 0 ? question.namedRaces : summary.races.slice(0, 1);
  const [race] = races;
  return race
    ? {
        finding: races.map(item => `You finished in ${describeResult(item)}.`),
        nextStep: suggestWeakestStation(question, summary),
        race,
      }
    : answerWithoutSplits(summary);
};

export const answerRaceCount: AnswerWriter = (_question, { competitionCount, races }) => {
  const latestRace = races.find(({ isSimulation }) => !isSimulation);
  return {
    finding: [
      `You have ${formatCount(competitionCount, 'finished race')} in this division, not counting simulations.`,
      latestRace && `The latest was ${describeResult(latestRace)}.`,
    ],
    nextStep: 'History lists every race you’ve saved, and you can log more from Home.',
  };
};

/** The fastest or slowest split of each named segment, across races. */
export const answerSegmentRecord: AnswerWriter = (question, summary) => {
  const isSlowest = asksForSlowest(question.stemText);
  const selectRecord = isSlowest ? maxBy : minBy;
  const superlative = qualifySuperlative(isSlowest ? 'slowest' : 'best', summary);
  return {
    finding: listMeasures(question, summary).map(measure => {
      const measurements = listMeasurements(measure, summary.races);
      const record = selectRecord(measurements, ({ durationSec }) => durationSec);
      return record
        ? `Your ${superlative} on ${measure.name} is ${measure.format(record.durationSec)} ${describeOccasion(record.race)}.`
        : `I have no split of yours for ${measure.name}.`;
    }),
    nextStep: suggestWeakestStation(question, summary),
  };
};

/** The fastest or slowest of the eight runs of one race. */
export const answerRunRecord: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary);
  const isSlowest = asksForSlowest(question.stemText);
  const runs = listSegmentIndexes('run').flatMap(index => {
    const durationSec = race?.durationsSec[index];
    return durationSec ? { index, durationSec } : [];
  });
  const run = (isSlowest ? maxBy : minBy)(runs, ({ durationSec }) => durationSec);
  if (!race || !run) {
    return answerWithoutSplits(summary);
  }
  return {
    finding: [
      `${upperFirst(describeOccasion(race))} your ${isSlowest ? 'slowest' : 'fastest'} was ${getSegmentName(run.index)}, in ${formatDuration(run.durationSec)}.`,
      'The first and last runs vary in length by venue.',
    ],
    nextStep: 'Ask “Do I fade on the runs?” to see how your pace holds up.',
    race,
  };
};

/** The total time of the stations, or the total time and mean pace of the runs. */
export const answerKindTotal: AnswerWriter = (question, summary) => {
  const kind = asksAboutStations(question.stemText) ? 'station' : 'run';
  const indexes = listSegmentIndexes(kind);
  const race = findRace(question, summary, ({ durationsSec }) =>
    indexes.every(index => durationsSec[index]),
  );
  if (!race) {
    return answerWithoutSplits(summary);
  }
  const totalSec = sum(indexes.map(index => race.durationsSec[index] ?? 0));
  return {
    finding: [
      `${upperFirst(describeOccasion(race))} your ${kind}s took ${formatDuration(totalSec)} in all.`,
      kind === 'run' &&
        `You averaged ${formatRunPace(getMeanRunSec(race.durationsSec), summary.units)}.`,
    ],
    nextStep: suggestWeakestStation(question, summary),
    race,
  };
};
