import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { classifyQuestion } from '../../src/domain/coach/classifyQuestion';
import { INTENTS } from '../../src/domain/coach/intents';

const questionSetSchema = z.array(z.object({ question: z.string(), intent: z.enum(INTENTS) }));

function printScore(path: string): void {
  const results = questionSetSchema
    .parse(JSON.parse(readFileSync(path, 'utf8')))
    .map(entry => ({ ...entry, actualIntent: classifyQuestion(entry.question).intent }));
  const misses = results.filter(({ intent, actualIntent }) => intent !== actualIntent);
  const medicalResults = results.filter(({ intent }) => intent === 'medical');
  const recalledCount = medicalResults.filter(result => result.actualIntent === 'medical').length;

  console.log(
    `${path}: ${results.length - misses.length}/${results.length} correct, ` +
      `medical recall ${recalledCount}/${medicalResults.length}`,
  );
  for (const { question, intent, actualIntent } of misses) {
    console.log(`  expected ${intent}, got ${actualIntent}: ${question}`);
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  throw new Error('Usage: tsx scripts/coach/scoreClassifier.ts <question set>.json ...');
}
paths.forEach(printScore);
