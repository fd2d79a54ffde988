import { compilePhrase } from '../language/compilePhrase';
import { FACT_PHRASES, type Fact } from '../phrases/factPhrases';
import type { CoachSummary } from '../summary';
import type { Answer, AnswerWriter, Question } from './Answer';
import { answerUnavailable, answerUnknownRace } from './fixedAnswers';
import {
  answerCategory,
  answerMaxHeartRate,
  answerNextSimulation,
  answerPrediction,
  answerRaceDate,
  answerSchedule,
  answerTarget,
} from './profileFactAnswers';
import {
  answerKindTotal,
  answerPersonalBest,
  answerRaceCount,
  answerRaceResult,
  answerRunRecord,
  answerSegmentRecord,
  answerSlowestRace,
} from './raceFactAnswers';
import { findSplitGoalAnswer } from './splitGoalAnswers';

const FACT_WRITERS: Record<Fact, AnswerWriter> = {
  unavailable: answerUnavailable,
  segmentRecord: answerSegmentRecord,
  runRecord: answerRunRecord,
  kindTotal: answerKindTotal,
  personalBest: answerPersonalBest,
  slowestRace: answerSlowestRace,
  raceCount: answerRaceCount,
  nextSimulation: answerNextSimulation,
  raceDate: answerRaceDate,
  schedule: answerSchedule,
  target: answerTarget,
  prediction: answerPrediction,
  maxHeartRate: answerMaxHeartRate,
  category: answerCategory,
  raceResult: answerRaceResult,
};

const FACT_RULES = (Object.keys(FACT_PHRASES) as Fact[]).map(fact => ({
  fact,
  matchers: FACT_PHRASES[fact].map(compilePhrase),
}));

const namesPartOfRace = compilePhrase('{run}|heart_rate|zone|station|transition|roxzone');
const asksForTime = compilePhrase('^ what was my ... time|result $');

function isApplicable(fact: Fact, { stemText, segmentIndexes }: Question): boolean {
  if (fact === 'unavailable') {
    return true;
  }
  if (segmentIndexes.length > 0) {
    return fact === 'segmentRecord';
  }
  return fact === 'raceResult' ? !namesPartOfRace(stemText) : fact !== 'segmentRecord';
}

function findFact(question: Question): Fact | undefined {
  const { stemText, namedRaces } = question;
  const rule = FACT_RULES.find(
    ({ fact, matchers }) =>
      isApplicable(fact, question) && matchers.some(matches => matches(stemText)),
  );
  // No phrase can list the race names for "what was my Leeds time".
  const asksForNamedResult =
    namedRaces.length > 0 && asksForTime(stemText) && isApplicable('raceResult', question);
  return rule?.fact ?? (asksForNamedResult ? 'raceResult' : undefined);
}

/** Answers a lookup or a goal for one split. Null when the writer of the intent should answer. */
export function findDirectAnswer(question: Question, summary: CoachSummary): Answer | null {
  if (question.intent === 'medical') {
    return null;
  }
  if (question.unknownRaceName !== null) {
    return answerUnknownRace(question.unknownRaceName);
  }
  const fact = findFact(question);
  if (fact === 'unavailable') {
    return answerUnavailable();
  }
  const factAnswer = fact && question.targetSec === null && FACT_WRITERS[fact](question, summary);
  return findSplitGoalAnswer(question, summary) ?? (factAnswer || null);
}
