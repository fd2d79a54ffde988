import { compact } from 'es-toolkit/array';
import { mean, sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { createCoachRequest } from '../../../test/coachFixtures';
import { mergeLastTransition } from '../analysis/comparableDurations';
import { COURSE, listSegmentIndexes, SEGMENT_COUNT, SEGMENT_KINDS } from '../course/course';
import { getZoneFloorsBpm } from '../heartRate/zones';
import { buildSegmentTargets } from '../pacing/buildSegmentTargets';
import { formatDuration } from '../time/formatDuration';
import { addCalendarDays } from '../time/localDate';
import { convertPace } from '../units/units';
import { answerQuestion } from './answerQuestion';
import exampleQuestions from './phrases/exampleQuestions.json';
import { coachAnswerSchema, type CoachRequest } from './protocol';
import type { RaceSummary } from './summary';

type Splits = readonly (number | null)[];

const NAMED_TARGET_SEC = 5100;
const NAMED_SPLIT_SEC = 150;
const SLED_PUSH = 5;
const TRACED_QUESTIONS = [
  'Where do I lose the most time?',
  'What am I best at?',
  'Is 1:25 realistic?',
  'What time can I expect?',
  'What splits do I need for 1:25?',
  'What row split do I need for 1:25?',
  'Compare my last two races',
  'How were my wall balls?',
  'How is my running?',
  'Do I fade on the runs?',
  'Was my heart rate too high?',
  'How are my transitions?',
  'Am I improving?',
  'Is my row getting better?',
  'Is my running improving?',
  'How do my runs compare to my age group?',
  'Is it my running or my stations?',
  'How do I compare to my age group?',
  'How do my lunges compare to my age group?',
  'How do I improve my running?',
  'Sled pull technique?',
  'Can I get my sled push under 2:30?',
  'What is my PB?',
  'What is my best row?',
  'What was my last race time?',
  'What should I eat before the race?',
];

const raceArbitrary = fc.record({
  totalSec: fc.integer({ min: 3600, max: 9000 }),
  hasSplits: fc.constantFrom(true, true, true, false),
  raceType: fc.constantFrom('competition', 'competition', 'simulation'),
  segmentOverrides: fc.array(
    fc.record(
      { durationSec: fc.integer({ min: 60, max: 600 }), avgHr: fc.integer({ min: 120, max: 195 }) },
      { requiredKeys: [] },
    ),
    { minLength: SEGMENT_COUNT, maxLength: SEGMENT_COUNT },
  ),
});

const athleteArbitrary = fc
  .record({
    races: fc.array(raceArbitrary, { maxLength: 3 }),
    units: fc.constantFrom('km_kg', 'mi_lb'),
    division: fc.constantFrom('open', 'pro'),
    raceDate: fc.constantFrom(null, '2026-12-01', '2027-01-11', '2027-03-06'),
  })
  .map(({ races, ...profile }) => ({
    profile: buildProfile(profile),
    races: races.map(({ hasSplits, ...race }, index) =>
      buildRace({
        ...race,
        ...(hasSplits ? {} : { segments: [] }),
        date: addCalendarDays('2026-11-14', -60 * index),
      }),
    ),
  }));

function selectValues(splits: Splits, indexes: readonly number[]): number[] {
  return compact(indexes.map(index => splits[index]));
}

/** Returns each segment's difference, the sum by kind, and the sums of the 2 and 3 largest losses. */
function listDifferences(splits: Splits, references: Splits): number[] {
  const differences = splits.map((value, index) =>
    value && references[index] ? value - references[index] : null,
  );
  const rankedIndexes = COURSE.filter(
    ({ kind, index }) => kind !== 'transition' && index !== 0 && index !== 21,
  ).map(({ index }) => index);
  const [first = 0, second = 0, third = 0] = selectValues(differences, rankedIndexes).sort(
    (a, b) => b - a,
  );
  return [
    ...compact(differences),
    ...SEGMENT_KINDS.map(kind => sum(selectValues(differences, listSegmentIndexes(kind)))),
    first + second,
    first + second + third,
  ];
}

function listRaceFigures({ heartRatesBpm, ...race }: RaceSummary): string[] {
  const runIndexes = listSegmentIndexes('run');
  const meansBpm = [runIndexes.slice(0, 4), runIndexes.slice(4)].map(indexes =>
    Math.round(mean(selectValues(heartRatesBpm, indexes))),
  );
  const fadePercents = compact([race.runFatigue, race.typicalRunFatigue]).map(ratio =>
    Math.abs(Math.round((ratio - 1) * 100)),
  );
  return [
    ...[...heartRatesBpm, ...meansBpm].map(bpm => `${bpm} bpm`),
    ...[race.fasterThanPercent, ...fadePercents].map(percent => `${percent}%`),
  ];
}

/** Derives the permitted figures from the summary, without the engine's own helpers. */
function listTraceableFigures({ summary }: CoachRequest): Set<string> {
  const { goal, cohort, races, units, maxHeartRateBpm } = summary;
  const { p10Sec, p50Sec, p90Sec } = goal.prediction;
  const plans = [NAMED_TARGET_SEC, p50Sec].map(targetSec =>
    buildSegmentTargets({ ...goal, targetSec }),
  );
  const tables = [
    cohort.mediansSec,
    ...plans,
    ...races.flatMap(race => [race.durationsSec, race.typicalSec]),
  ];
  const pacesSec = tables.flatMap(splits => {
    const runsSec = selectValues(splits, listSegmentIndexes('run'));
    return [...runsSec, Math.round(mean(runsSec))].map(paceSec => convertPace(paceSec, units));
  });
  const timesSec = [
    ...[NAMED_TARGET_SEC, p10Sec, p50Sec, p90Sec, cohort.medianFinishSec],
    ...tables.flatMap(splits => [
      ...compact(splits),
      sum(selectValues(splits, listSegmentIndexes('transition'))),
    ]),
    ...pacesSec,
    NAMED_SPLIT_SEC,
    ...races.map(race => NAMED_SPLIT_SEC - (race.durationsSec[SLED_PUSH] ?? 0)),
    ...races.flatMap(race => [
      race.totalSec,
      ...races.map(other => race.totalSec - other.totalSec),
      ...[
        race.typicalSec,
        cohort.mediansSec,
        ...plans,
        ...plans.map(plan => mergeLastTransition(plan)),
        ...races.map(other => other.durationsSec),
      ].flatMap(references => listDifferences(race.durationsSec, references)),
    ]),
  ];
  return new Set([
    ...timesSec.map(formatDuration),
    ...[maxHeartRateBpm, ...getZoneFloorsBpm(maxHeartRateBpm)].map(bpm => `${bpm} bpm`),
    ...races.flatMap(listRaceFigures),
  ]);
}

function listUntraceableFigures(answeredRequest: CoachRequest, tracedRequest = answeredRequest) {
  const { text, details } = answerQuestion(answeredRequest);
  const figures = [
    ...(text.match(/\d+(:\d\d)+|\d+ bpm|\d+%/g) ?? []),
    ...details.bars.map(({ deltaSec }) => formatDuration(deltaSec)),
  ];
  const traceableFigures = listTraceableFigures(tracedRequest);
  return figures.filter(figure => !traceableFigures.has(figure));
}

describe('the figures in an answer', () => {
  it.each(TRACED_QUESTIONS)('are all traceable to the summary for "%s"', question => {
    fc.assert(
      fc.property(athleteArbitrary, athlete => {
        expect(listUntraceableFigures(createCoachRequest(question, athlete))).toEqual([]);
      }),
      { numRuns: 25 },
    );
  });

  it('are not traceable to another athlete’s summary', () => {
    const otherRequest = createCoachRequest('', { races: [buildRace({ totalSec: 4300 })] });

    expect(
      listUntraceableFigures(createCoachRequest('How were my wall balls?'), otherRequest),
    ).toContain('7:45');
  });

  it('are never missing, whatever the athlete’s data and the question', () => {
    const questionArbitrary = fc.constantFrom(...Object.values(exampleQuestions).flat());
    fc.assert(
      fc.property(athleteArbitrary, questionArbitrary, (athlete, question) => {
        const { text } = coachAnswerSchema.parse(
          answerQuestion(createCoachRequest(question, athlete)),
        );

        expect(text).not.toMatch(/NaN|undefined|null|[{}]/);
      }),
      { numRuns: 300 },
    );
  });
});
