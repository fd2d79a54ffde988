import { minBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import { convertPace, getDistanceUnit } from '../../units/units';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary } from '../summary';
import type { Answer, Question } from './Answer';
import {
  createSegmentMeasure,
  listMeasurements,
  listMeasures,
  qualifySuperlative,
  type Measure,
} from './measures';
import { suggestTraining } from './nextSteps';
import { answerWithoutSplits, FIRST_RUN_INDEX } from './raceFacts';
import { describeDelta, describeOccasion, getCohortName } from './wording';

/** A goal of at least this share of the best split is "within reach". Not backtested. */
const MIN_REACHABLE_SHARE = 0.95;
/** A time outside these multiples of the median is not a split of that segment. */
const PLAUSIBLE_MEDIAN_RATIO = { min: 0.4, max: 3 };
/** From this share of their summed medians, a time for several segments is their total. */
const MIN_COMBINED_SHARE = 0.75;

const namesTrainingDuration = compilePhrase(
  'rest|recovery|warm|warmup|workout|session|intervals|sets|emom|amrap|every|before|penalty|lose|lost|slower|behind',
);
const namesStartPace = compilePhrase('start & {run}|pace');
const namesTwoTimes = compilePhrase('AMOUNT ... AMOUNT');
const asksForComparison = compilePhrase('was|did|took|good|ok|okay|decent|bad|slow|normal|lot');
const namesErgPace = compilePhrase('500|500m');
const namesMiles = compilePhrase('mile|mi');
const namesKilometers = compilePhrase('km|kms|k|1k|1km|kilometer|kilometre');
const namesPace = compilePhrase('pace');

const CLARIFICATION: Answer = {
  finding: ['I’m not sure what that time is for.'],
  nextStep:
    'Give a finish time in full, like “Is 1:30:00 realistic?”, or name one station, like “Can I row under 4:30?”',
};

/** Converts a pace per 500 m or per mile to seconds per kilometer, the length of a run or an erg. */
function convertToSplitSec(
  timeSec: number,
  measure: Measure,
  question: Question,
  isMiles: boolean,
) {
  const { stemText } = question;
  if (namesErgPace(stemText)) {
    return timeSec * 2;
  }
  const isRunPace = measure.adviceIndex === FIRST_RUN_INDEX && namesPace(stemText);
  const isPerMile = namesMiles(stemText) || (isMiles && isRunPace && !namesKilometers(stemText));
  return isPerMile ? timeSec / convertPace(1, 'mi_kg') : timeSec;
}

function describeVerdict(goalSec: number, bestSec: number): string {
  if (goalSec > bestSec) {
    return 'a time you’ve already beaten';
  }
  return goalSec >= bestSec * MIN_REACHABLE_SHARE ? 'within reach' : 'a stretch for now';
}

function describeGoal(
  { measure, goalSec }: { measure: Measure; goalSec: number },
  question: Question,
  summary: CoachSummary,
): string {
  const { name, format, medianSec } = measure;
  const measurements = listMeasurements(measure, summary.races);
  const [latest] = measurements;
  const best = minBy(measurements, ({ durationSec }) => durationSec);
  const goal = `${format(goalSec)} on ${name}`;
  const benchmark = `${getCohortName(summary)} typically take ${format(medianSec)}.`;
  if (!latest || !best) {
    return `I have no split of yours to set beside ${goal}. ${benchmark}`;
  }
  const bestName = qualifySuperlative('best', summary);
  return [
    asksForComparison(question.stemText)
      ? `${goal} is ${describeDelta(goalSec - medianSec, format)} your age group.`
      : `${goal} is ${describeVerdict(goalSec, best.durationSec)}.`,
    `It’s ${describeDelta(goalSec - best.durationSec, format)} your ${bestName}, ${format(best.durationSec)} ${describeOccasion(best.race)}.`,
    ...(latest === best ? [] : [`Your latest was ${format(latest.durationSec)}.`]),
    benchmark,
  ].join(' ');
}

function selectMeasures(question: Question, summary: CoachSummary): Measure[] {
  const measures = listMeasures(question, summary);
  const totalMedianSec = sum(measures.map(({ medianSec }) => medianSec));
  const isTotal = (question.splitSec ?? 0) >= totalMedianSec * MIN_COMBINED_SHARE;
  return measures.length > 1 && (isTotal || question.gainSec !== null)
    ? [createSegmentMeasure(question.segmentIndexes, summary)]
    : measures;
}

/** Returns the named split, or the latest split less the requested time reduction. */
function findGoalSec(measure: Measure, question: Question, summary: CoachSummary): number | null {
  const { splitSec, gainSec } = question;
  const isMiles = getDistanceUnit(summary.units) === 'mi';
  const timeSec = convertToSplitSec(splitSec ?? gainSec ?? 0, measure, question, isMiles);
  if (splitSec !== null) {
    return timeSec;
  }
  const [latest] = listMeasurements(measure, summary.races);
  return latest ? latest.durationSec - timeSec : null;
}

function isPlausible(goalSec: number, { medianSec }: Measure): boolean {
  const ratio = goalSec / medianSec;
  return ratio >= PLAUSIBLE_MEDIAN_RATIO.min && ratio <= PLAUSIBLE_MEDIAN_RATIO.max;
}

/** True when the time is a rest, a starting pace or one of several splits, and so not a goal. */
function isOtherTopic({ intent, stemText, segmentIndexes }: Question): boolean {
  return (
    intent === 'race_day' ||
    intent === 'heart_rate' ||
    namesTrainingDuration(stemText) ||
    namesStartPace(stemText) ||
    (segmentIndexes.length > 1 && namesTwoTimes(stemText))
  );
}

/** Answers "can I row under 4:30?" and "can I hold 5:00/km?". Null for any other question. */
export function findSplitGoalAnswer(question: Question, summary: CoachSummary): Answer | null {
  const { intent, stemText, splitSec, gainSec, targetSec, segmentIndexes } = question;
  const namesSplit = splitSec !== null && targetSec === null;
  const namesReduction = gainSec !== null && segmentIndexes.length > 0;
  if ((!namesSplit && !namesReduction) || isOtherTopic(question)) {
    return null;
  }
  const measures = selectMeasures(question, summary);
  const [firstMeasure] = measures;
  if (!firstMeasure) {
    return intent === 'target_feasibility' || intent === 'benchmark' ? CLARIFICATION : null;
  }
  const finding: string[] = [];
  for (const measure of measures) {
    const goalSec = findGoalSec(measure, question, summary);
    if (goalSec === null) {
      return answerWithoutSplits(summary);
    }
    if (!isPlausible(goalSec, measure)) {
      return CLARIFICATION;
    }
    finding.push(describeGoal({ measure, goalSec }, question, summary));
  }
  return {
    finding: [namesErgPace(stemText) && 'Here’s that pace over the full 1,000 m.', ...finding],
    nextStep:
      firstMeasure.adviceIndex === null
        ? 'Jog in and out of every station, and drink on the move.'
        : suggestTraining(firstMeasure.adviceIndex, question, summary),
  };
}
