import { maxBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { getItem } from '../../getItem';
import { INTENTS, type Intent } from '../intents';
import exampleQuestions from '../phrases/exampleQuestions.json';
import { extractFeatures } from './extractFeatures';
import { isMedical } from './medicalWording';
import { parseQuestion } from './parseQuestion';
import { scorePhrases } from './scorePhrases';
import { trainSoftmaxModel } from './trainSoftmaxModel';

/** Trains on the example questions, and returns a classifier over the result of `toStemText`. */
function trainClassifier(): (stemText: string) => Intent {
  const examples = INTENTS.flatMap((intent, labelIndex) =>
    exampleQuestions[intent].map(question => ({
      labelIndex,
      features: extractFeatures(parseQuestion(question).stemText),
    })),
  );
  const predictProbabilities = trainSoftmaxModel(examples, INTENTS.length);

  return stemText => {
    const probabilities = predictProbabilities(extractFeatures(stemText));
    const getProbability = (intent: Intent) => getItem(probabilities, INTENTS.indexOf(intent));
    if (isMedical(stemText, getProbability('medical'))) {
      return 'medical';
    }
    const getScore = (intent: Intent) =>
      Math.log(getProbability(intent)) + scorePhrases(intent, stemText);
    return maxBy(INTENTS, getScore) ?? 'unknown';
  };
}

/** Trained on first use, to keep it out of the cold start of the other functions. */
const getClassifier = once(trainClassifier);

export function findIntent(stemText: string): Intent {
  return getClassifier()(stemText);
}
