import { formatDuration } from '../../time/formatDuration';
import type { AnswerWriter } from './Answer';
import { describeCountdown, describeSchedule } from './adviceAnswers';
import { describeZones } from './effortAnswers';
import { describeNextSession } from './nextSteps';
import { describePrediction } from './targetAnswers';
import { DIVISION_NAMES, formatDate, getCohortName } from './wording';

const PLAN_STEP = 'Open the Plan tab to see every session.';

export const answerRaceDate: AnswerWriter = (_question, summary) => {
  const { raceDate } = summary.goal;
  const countdown = describeCountdown(summary);
  return raceDate && countdown
    ? { finding: [countdown, `The date is ${formatDate(raceDate)}.`], nextStep: PLAN_STEP }
    : {
        finding: ['You have no upcoming race date set.'],
        nextStep: 'Add it to your profile in Settings.',
      };
};

export const answerSchedule: AnswerWriter = (_question, summary) => ({
  finding: [describeSchedule(summary)],
  nextStep: PLAN_STEP,
});

export const answerNextSimulation: AnswerWriter = (_question, summary) => {
  const session = describeNextSession('race_sim', summary);
  return {
    finding: [
      session ? `${session} is the next one.` : 'I see no simulation among your next sessions.',
    ],
    nextStep: PLAN_STEP,
  };
};

export const answerTarget: AnswerWriter = (_question, summary) => {
  const { targetSec } = summary.goal;
  return {
    finding: [
      targetSec === null
        ? 'You haven’t set a target yet.'
        : `Your target is ${formatDuration(targetSec)}.`,
      describePrediction(summary),
    ],
    nextStep: 'Open Race Setup to get a split for every run and station.',
  };
};

export const answerPrediction: AnswerWriter = (_question, summary) => ({
  finding: [describePrediction(summary)],
  nextStep: 'Name a time, and I’ll tell you how realistic it is.',
});

export const answerMaxHeartRate: AnswerWriter = (_question, summary) => ({
  finding: [
    describeZones(summary),
    'Unless you entered that maximum, it’s estimated from your age.',
  ],
  nextStep: 'If you’ve measured your own, enter it in your profile.',
});

export const answerCategory: AnswerWriter = (_question, summary) => ({
  finding: [
    `Your division is ${DIVISION_NAMES[summary.goal.division]}.`,
    `I compare your races with ${getCohortName(summary)}.`,
  ],
  nextStep: 'You can change your profile in Settings.',
});
