import { compact } from 'es-toolkit/array';

import { answerRaceDay, answerTechnique, answerTrainingAdvice } from './answers/adviceAnswers';
import type { AnswerWriter } from './answers/Answer';
import { answerBenchmark } from './answers/benchmarkAnswers';
import { findDirectAnswer } from './answers/findDirectAnswer';
import { answerMedical, answerUnknown } from './answers/fixedAnswers';
import { answerHeartRate, answerRunFatigue, answerTransitions } from './answers/effortAnswers';
import { answerRaceComparison, answerTrend } from './answers/progressAnswers';
import { answerStrongestSegments, answerWeakestSegments } from './answers/rankingAnswers';
import { answerSegmentAnalysis } from './answers/segmentAnswers';
import { answerPacing, answerTargetFeasibility } from './answers/targetAnswers';
import { classifyQuestion, type Classification } from './classifyQuestion';
import { findBoldPhrases } from './boldPhrases';
import type { Intent } from './intents';
import { findNamedRaces, findUnknownRaceName } from './language/findNamedRaces';
import { parseQuestion } from './language/parseQuestion';
import type { CoachAnswer, CoachRequest } from './protocol';

const ANSWER_WRITERS: Record<Intent, AnswerWriter> = {
  weakest_segments: answerWeakestSegments,
  strongest_segments: answerStrongestSegments,
  target_feasibility: answerTargetFeasibility,
  pacing: answerPacing,
  race_comparison: answerRaceComparison,
  segment_analysis: answerSegmentAnalysis,
  run_fatigue: answerRunFatigue,
  heart_rate: answerHeartRate,
  transitions: answerTransitions,
  trend: answerTrend,
  benchmark: answerBenchmark,
  training_advice: answerTrainingAdvice,
  technique: answerTechnique,
  race_day: answerRaceDay,
  medical: answerMedical,
  unknown: answerUnknown,
};

/** Replays the conversation, so that the server needs no state to resolve a follow-up. */
export function classifyRequest({ question, recentMessages }: CoachRequest): Classification {
  let previous: Classification | undefined;
  for (const { role, text } of recentMessages) {
    if (role === 'user') {
      previous = classifyQuestion(text, previous);
    } else if (previous?.segmentIndexes.length === 0 || previous?.intent === 'weakest_segments') {
      // After "Start with wall balls", "how do I train that?" means wall balls.
      previous = { ...previous, segmentIndexes: parseQuestion(text).segmentIndexes.slice(0, 1) };
    }
  }
  return classifyQuestion(question, previous);
}

/** The built-in engine. It is deterministic, and computes every figure from the request. */
export function answerQuestion(request: CoachRequest): CoachAnswer {
  const { summary } = request;
  const classification = classifyRequest(request);
  const namedRaces = findNamedRaces(request.question, summary.races);
  const recentText = request.recentMessages.map(({ text }) => text).join('\n');
  const unknownRaceName = findUnknownRaceName(request.question, summary.races);
  const question = { ...classification, namedRaces, unknownRaceName, recentText };
  const {
    finding,
    list = [],
    nextStep,
    keyPhrase,
    bars = [],
    race,
  } = findDirectAnswer(question, summary) ?? ANSWER_WRITERS[question.intent](question, summary);
  const text = compact([compact(finding).join(' '), list.join('\n'), nextStep]).join('\n\n');
  return {
    text,
    details: {
      boldPhrases: findBoldPhrases(text, keyPhrase),
      bars: [...bars],
      source: race ? { name: race.name, date: race.date } : null,
      author: 'engine',
    },
  };
}
