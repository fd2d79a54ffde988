import { compact, maxBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';

import { COURSE, getCourseSegment, getSegmentIndex, listSegmentIndexes } from '../../course/course';
import { getItem } from '../../getItem';
import { getHeartRateZone, getZoneFloorsBpm, ZONE_COUNT } from '../../heartRate/zones';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary, RaceSummary } from '../summary';
import type { AnswerWriter } from './Answer';
import { describeNextSession, suggestTraining } from './nextSteps';
import {
  answerWithoutSplits,
  compareSplits,
  createBars,
  fadesMoreThanMost,
  findRace,
  FIRST_RUN_INDEX,
  getMeanRunSec,
  getTypicalTransitionTotalSec,
  isNotableLoss,
  isStation,
  rankSegments,
} from './raceFacts';
import { describeDelta, formatRunPace, getPeersName, getSegmentName } from './wording';

const SECOND_HALF_INDEX = getSegmentIndex(4, 'run');

const asksForZones = compilePhrase('what|which ... should_i|should_my|are_my_zones');

function describeRunFatigue(runFatigue: number): string {
  const percent = Math.round((runFatigue - 1) * 100);
  return percent === 0 ? 'no slower' : `${Math.abs(percent)}% ${percent > 0 ? 'slower' : 'faster'}`;
}

export const answerRunFatigue: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary, ({ runFatigue }) => runFatigue !== null);
  if (!race?.runFatigue) {
    return answerWithoutSplits(summary);
  }
  const isFading = fadesMoreThanMost(race);
  const runLosses = rankSegments(race).filter(loss => !isStation(loss) && isNotableLoss(loss));
  const [topLoss] = runLosses;
  const meanPace = formatRunPace(getMeanRunSec(race.durationsSec), summary.units);
  return {
    finding: [
      isFading ? 'You fade more than most.' : 'Your runs hold up well.',
      `Your last four runs were ${describeRunFatigue(race.runFatigue)} than your first four. For ${getPeersName(summary)} they’re ${describeRunFatigue(race.typicalRunFatigue)}.`,
      topLoss &&
        `You lost most on ${getSegmentName(topLoss.segmentIndex)}, straight after ${getSegmentName(topLoss.segmentIndex - 1)}: ${formatDuration(topLoss.durationSec)} against their ${formatDuration(topLoss.referenceSec)}.`,
    ],
    keyPhrase: isFading ? 'fade more than most' : 'hold up well',
    bars: createBars(runLosses),
    nextStep: isFading
      ? `Next race, run the first four no faster than your average of ${meanPace}.`
      : `Fade isn’t your limit, so work on speed: you average ${meanPace}. ${suggestTraining(FIRST_RUN_INDEX, question, summary)}`,
    race,
  };
};

/** Null without a reading. */
function getMeanHeartRateBpm(race: RaceSummary, segmentIndexes: readonly number[]): number | null {
  const readingsBpm = compact(segmentIndexes.map(index => race.heartRatesBpm[index]));
  return readingsBpm.length > 0 ? Math.round(mean(readingsBpm)) : null;
}

export function describeZones({ maxHeartRateBpm }: CoachSummary): string {
  const [, , hardBpm, maximalBpm] = getZoneFloorsBpm(maxHeartRateBpm);
  return `With a maximum of ${maxHeartRateBpm} bpm, zone 4 starts at ${hardBpm} bpm and zone 5 at ${maximalBpm} bpm.`;
}

export const answerHeartRate: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary, ({ heartRatesBpm }) => heartRatesBpm.some(Boolean));
  const peak = maxBy(COURSE, ({ index }) => race?.heartRatesBpm[index] ?? 0);
  if (asksForZones(question.stemText)) {
    return {
      finding: ['Race in zone 4, and save zone 5 for the last two rounds.', describeZones(summary)],
      keyPhrase: 'zone 4',
      nextStep: 'Check your maximum heart rate in your profile, because the zones come from it.',
    };
  }
  if (!race || !peak) {
    return {
      finding: [
        'None of your races has heart rate recorded, so I can’t say how hard you worked.',
        describeZones(summary),
        'Most of the race belongs in zone 4.',
      ],
      nextStep: 'Wear your watch or pair a chest strap in Settings, then time a race simulation.',
    };
  }
  const floorsBpm = getZoneFloorsBpm(summary.maxHeartRateBpm);
  const describeRate = (bpm: number) => `${bpm} bpm (zone ${getHeartRateZone(bpm, floorsBpm)})`;
  const runIndexes = listSegmentIndexes('run');
  const earlyBpm = getMeanHeartRateBpm(race, runIndexes.slice(0, 4));
  const lateBpm = getMeanHeartRateBpm(race, runIndexes.slice(4));
  const peakBpm = race.heartRatesBpm[peak.index] ?? 0;
  const maximalFloorBpm = getItem(floorsBpm, ZONE_COUNT - 2);
  const firstMaximalIndex = COURSE.findIndex(
    ({ kind, index }) =>
      kind !== 'transition' && (race.heartRatesBpm[index] ?? 0) >= maximalFloorBpm,
  );
  const isEarly = firstMaximalIndex >= 0 && firstMaximalIndex < SECOND_HALF_INDEX;

  return {
    finding: [
      ...question.segmentIndexes.map(index => {
        const bpm = race.heartRatesBpm[index];
        return bpm
          ? `On ${getSegmentName(index)} you averaged ${describeRate(bpm)}.`
          : `I have no heart rate for ${getSegmentName(index)}.`;
      }),
      `Your heart rate was highest on ${getSegmentName(peak.index)}, at ${describeRate(peakBpm)}.`,
      earlyBpm && lateBpm
        ? `It averaged ${describeRate(earlyBpm)} on the first four runs and ${describeRate(lateBpm)} on the last four.`
        : null,
      isEarly && `You were in zone 5 by ${getSegmentName(firstMaximalIndex)}, which is early.`,
    ],
    nextStep: isEarly
      ? `Next race, stay under ${maximalFloorBpm} bpm on the runs until after the row. If that feels far too easy, check your maximum heart rate in your profile.`
      : `You kept the first half under control. Stay under ${maximalFloorBpm} bpm until the row again, then let it climb.`,
    race,
  };
};

export const answerTransitions: AnswerWriter = (question, summary) => {
  const race = findRace(question, summary, ({ transitionTotalSec }) => transitionTotalSec !== null);
  const habit = 'jog in and out of every station, and drink on the move';
  if (!race?.transitionTotalSec) {
    return {
      finding: [
        `I have no transition times from your races. They’re the easiest time to win back: ${habit}.`,
      ],
      nextStep:
        'Time your next race or simulation here, or add the transition total from your official result to a saved race.',
    };
  }
  const lossSec = race.transitionTotalSec - getTypicalTransitionTotalSec(race);
  const losses = compareSplits(race, race.typicalSec).filter(
    loss => getCourseSegment(loss.segmentIndex).kind === 'transition' && isNotableLoss(loss),
  );
  const [topLoss] = losses;
  const session = describeNextSession('transition_practice', summary);
  const practice = session
    ? `${session} is the place to rehearse it: ${habit}.`
    : `Learn the venue map before the start. Then ${habit}.`;
  return {
    finding: [
      `You spent ${formatDuration(race.transitionTotalSec)} in transitions, ${describeDelta(lossSec)} ${getPeersName(summary)}.`,
      topLoss &&
        `The costliest was in and out of ${getSegmentName(topLoss.segmentIndex + 1)}, at ${formatDuration(topLoss.durationSec)}.`,
      'The size of the transition zone varies by venue.',
    ],
    keyPhrase: 'transitions',
    bars: createBars(losses),
    nextStep: lossSec > 0 ? practice : `There’s little to gain here. Keep the habit: ${habit}.`,
    race,
  };
};
