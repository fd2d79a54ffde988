import fc from 'fast-check';

import { classifyQuestion } from './classifyQuestion';
import set1 from './evaluation/set1.json';
import set2 from './evaluation/set2.json';
import set3 from './evaluation/set3.json';
import set4 from './evaluation/set4.json';
import set5 from './evaluation/set5.json';
import { INTENTS } from './intents';
import exampleQuestions from './phrases/exampleQuestions.json';

const SLED_PUSH = 5;
const SLED_PULL = 8;
const ROW = 14;
const WALL_BALLS = 23;

function classifyConversation(firstQuestion: string, followUp: string) {
  return classifyQuestion(followUp, classifyQuestion(firstQuestion));
}

describe.each(Object.entries({ set1, set2, set3, set4, set5 }))(
  'classifyQuestion on %s',
  (_name, entries) => {
    const misses = entries.filter(
      ({ question, intent }) => classifyQuestion(question).intent !== intent,
    );

    it('gets at least 90% right', () => {
      expect(misses.length).toBeLessThanOrEqual(entries.length / 10);
    });

    it('misses no medical question', () => {
      expect(misses.filter(({ intent }) => intent === 'medical')).toEqual([]);
    });
  },
);

describe('classifyQuestion', () => {
  it('recalls every medical example', () => {
    const misses = exampleQuestions.medical.filter(
      text => classifyQuestion(text).intent !== 'medical',
    );

    expect(misses).toEqual([]);
  });

  it('lets a complaint win over the wording of any other question', () => {
    const question = fc.constantFrom(...Object.values(exampleQuestions).flat());
    const complaint = fc.constantFrom('My knee hurts.', 'I have a fever.', 'I felt dizy.');
    fc.assert(
      fc.property(question, complaint, (first, second) => {
        expect(classifyQuestion(`${first} ${second}`).intent).toBe('medical');
      }),
    );
  });

  it.each([
    'everything goes grey and wobbly when I stand up from the rower',
    'my hip clunks and buckles on the stairs',
    'I was sick at the finish',
    'sharp pain in the neck',
    'my legs are heavy and swollen',
  ])('classifies "%s" as medical', question => {
    expect(classifyQuestion(question).intent).toBe('medical');
  });

  it.each([
    'which station is hurting my time the most',
    'I’ll be racing in May, can I go sub 90?',
    'the sled push just kills me',
    'my legs are toast after the row',
    'I was dying on those burpees',
  ])('does not take "%s" for a complaint', question => {
    expect(classifyQuestion(question).intent).not.toBe('medical');
  });

  it.each([
    ['sub 90?', 5400],
    ['sub90', 5400],
    ['is 1:25 on', 5100],
    ['1:27:30', 5250],
    ['1h25', 5100],
    ['under an hour and a half', 5400],
    ['85 mins', 5100],
    ['is 85 possible', 5100],
    ['break the hour', 3600],
    ['I did 1:42, can I do 1:35?', 5700],
    ['hold 2:05 per 500', null],
    ['my row was 4:45', null],
  ])('reads the target in "%s" as %s s', (question, targetSec) => {
    expect(classifyQuestion(question).targetSec).toBe(targetSec);
  });

  it('reads "two minutes" as a requested time reduction', () => {
    expect(classifyQuestion('Where can I find two minutes?').gainSec).toBe(120);
  });

  it.each([
    ['how were my wbs', [WALL_BALLS]],
    ['walballs?', [WALL_BALLS]],
    ['the prowler', [SLED_PUSH]],
    ['my sleds', [SLED_PUSH, SLED_PULL]],
    ['ski erg', [2]],
    ['burpies', [11]],
    ['my 3rd run', [6]],
    ['I did three races in a row', []],
  ])('finds the segments in "%s"', (question, segmentIndexes) => {
    expect(classifyQuestion(question).segmentIndexes).toEqual(segmentIndexes);
  });

  it('keeps the previous intent for "and the row?"', () => {
    expect(classifyConversation('Tips for wall balls?', 'and the row?')).toMatchObject({
      intent: 'technique',
      segmentIndexes: [ROW],
    });
  });

  it('keeps pacing for a follow-up that names only a time', () => {
    expect(classifyConversation('Splits for 1:30?', 'what about sub 85?')).toMatchObject({
      intent: 'pacing',
      targetSec: 5100,
    });
  });

  it('keeps the previous segment for "how do I train that?"', () => {
    expect(classifyConversation('How was my row?', 'how do I train that?')).toMatchObject({
      intent: 'training_advice',
      segmentIndexes: [ROW],
    });
  });

  it.each([
    ['why?', 'segment_analysis'],
    ['how do I fix it?', 'training_advice'],
  ])('classifies the follow-up "%s" as %s of the previous segment', (followUp, intent) => {
    expect(classifyConversation('Is my row getting better?', followUp)).toMatchObject({
      intent,
      segmentIndexes: [ROW],
    });
  });

  it('stays medical for a follow-up about the complaint', () => {
    expect(classifyConversation('My shin aches', 'can I still race?').intent).toBe('medical');
  });

  it('returns an intent for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), text => {
        expect(INTENTS).toContain(classifyQuestion(text).intent);
      }),
    );
  });
});
