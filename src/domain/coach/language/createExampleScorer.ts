import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { compileSequence } from './compilePhrase';

type Vector = Map<string, number>;

const ANY_STATION = new RegExp(compileSequence('{station}').source, 'g');

/** Returns the distinct stems and pairs of adjacent stems. All stations count as one word. */
function listTerms(stemText: string): string[] {
  const stems = stemText
    .replace(ANY_STATION, ' STATION')
    .replace(/ \d+(?= )/g, ' NUMBER')
    .trim()
    .split(' ');
  return uniq([...stems, ...stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`)]);
}

function normalizeVector(vector: Vector): Vector {
  const length = Math.hypot(...vector.values());
  return new Map([...vector].map(([term, weight]) => [term, weight / length]));
}

/**
 * Returns a nearest-centroid scorer: the cosine similarity, from 0 to 1, between the TF-IDF vector
 * of a question and the mean vector of each label's examples. Texts are results of `toStemText`.
 */
export function createExampleScorer<Label extends string>(
  examples: readonly { label: Label; stemText: string }[],
): (stemText: string) => Map<Label, number> {
  const exampleCounts = new Map<string, number>();
  for (const term of examples.flatMap(({ stemText }) => listTerms(stemText))) {
    exampleCounts.set(term, (exampleCounts.get(term) ?? 0) + 1);
  }

  function createVector(stemText: string): Vector {
    return normalizeVector(
      new Map(
        listTerms(stemText).map(term => [
          term,
          Math.log(examples.length / (1 + (exampleCounts.get(term) ?? 0))),
        ]),
      ),
    );
  }

  const sums = new Map<Label, Vector>();
  for (const { label, stemText } of examples) {
    const vectorSum = sums.get(label) ?? new Map<string, number>();
    createVector(stemText).forEach((weight, term) => {
      vectorSum.set(term, (vectorSum.get(term) ?? 0) + weight);
    });
    sums.set(label, vectorSum);
  }
  const centroids = [...sums].map(([label, vectorSum]) => ({
    label,
    centroid: normalizeVector(vectorSum),
  }));

  return stemText => {
    const terms = [...createVector(stemText)];
    return new Map(
      centroids.map(({ label, centroid }) => [
        label,
        sumBy(terms, ([term, weight]) => weight * (centroid.get(term) ?? 0)),
      ]),
    );
  };
}
