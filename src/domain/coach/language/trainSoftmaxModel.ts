import { sum } from 'es-toolkit/math';

import { getItem } from '../../getItem';

/** The value of each feature that a text has, by feature name. */
export type Features = ReadonlyMap<string, number>;

interface Example {
  features: Features;
  labelIndex: number;
}

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.3;
/** Shrinks each weight that an update touches, so that no single word decides. */
const WEIGHT_DECAY = 0.02;
/** A prime above any example count: stepping by it visits every example once, in mixed order. */
const SHUFFLE_STRIDE = 104_729;

function applySoftmax(scores: readonly number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map(score => Math.exp(score - maxScore));
  const total = sum(exponentials);
  return exponentials.map(value => value / total);
}

/**
 * Fits a multinomial logistic regression by stochastic gradient descent, deterministically.
 * Returns a function that gives the probability of each label index.
 */
export function trainSoftmaxModel(
  examples: readonly Example[],
  labelCount: number,
): (features: Features) => number[] {
  const weightsByFeature = new Map<string, number[]>();
  const createZeros = () => new Array<number>(labelCount).fill(0);

  function predictProbabilities(features: Features): number[] {
    const scores = createZeros();
    for (const [name, value] of features) {
      weightsByFeature.get(name)?.forEach((weight, index) => {
        scores[index] = getItem(scores, index) + weight * value;
      });
    }
    return applySoftmax(scores);
  }

  function updateWeights({ features, labelIndex }: Example, rate: number): void {
    const errors = predictProbabilities(features).map(
      (probability, index) => Number(index === labelIndex) - probability,
    );
    for (const [name, value] of features) {
      const weights = weightsByFeature.get(name) ?? createZeros();
      weights.forEach((weight, index) => {
        weights[index] = weight + rate * value * (getItem(errors, index) - WEIGHT_DECAY * weight);
      });
      weightsByFeature.set(name, weights);
    }
  }

  const stepCount = EPOCH_COUNT * examples.length;
  for (let step = 0; step < stepCount; step++) {
    const example = getItem(examples, (step * SHUFFLE_STRIDE) % examples.length);
    updateWeights(example, LEARNING_RATE * (1 - step / stepCount));
  }
  return predictProbabilities;
}
