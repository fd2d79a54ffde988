import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { createCoachRequest } from '../../../test/coachFixtures';
import type { Session } from '../schemas/session';
import { answerQuestion } from './answerQuestion';
import type { CoachRequest } from './protocol';

const SLED_PULL = 8;

const WALL_BALL_SESSION: Session = {
  id: 'session-2027-01-13',
  updatedAt: 1,
  deletedAt: null,
  planId: 'plan',
  date: '2027-01-13',
  type: 'station_strength',
  status: 'planned',
  heartRateAvg: null,
  steps: [
    {
      repeatCount: 5,
      steps: [
        {
          activity: 'wall_balls',
          amount: 20,
          unit: 'reps',
          plannedSec: 60,
          paceSecPerKm: null,
          loadKg: 6,
        },
      ],
    },
  ],
};

const SEASON = [
  buildRace(),
  buildRace({ name: 'Leeds', date: '2026-06-20', totalSec: 5700 }),
  buildRace({ name: 'Glasgow', date: '2026-03-07', totalSec: 5844 }),
];

function askCoach(...parameters: Parameters<typeof createCoachRequest>) {
  return answerQuestion(createCoachRequest(...parameters));
}

/** Asks `questions` in one conversation, and returns the text of the last answer. */
function askInSequence(
  questions: string[],
  athleteData?: Parameters<typeof createCoachRequest>[1],
) {
  const recentMessages: CoachRequest['recentMessages'] = [];
  for (const question of questions) {
    const { text } = answerQuestion({
      ...createCoachRequest(question, athleteData),
      recentMessages,
    });
    recentMessages.push({ role: 'user', text: question }, { role: 'coach', text });
  }
  return recentMessages.at(-1)?.text;
}

describe('answerQuestion', () => {
  it('names a different weakness for two athletes with different splits', () => {
    const slowPullRace = buildRace({
      segmentOverrides: { [SLED_PULL]: { durationSec: 426 }, 23: { durationSec: 365 } },
    });

    expect(askCoach('What’s my weakest station?').text).toMatch(
      /^Start with wall balls\. You took 7:45/,
    );
    expect(askCoach('What’s my weakest station?', { races: [slowPullRace] }).text).toMatch(
      /^Start with the sled pull\. You took 7:06/,
    );
  });

  it('never leads with a run whose length varies by venue', () => {
    const races = [buildRace({ segmentOverrides: { 21: { durationSec: 600 } } })];

    expect(askCoach('Where do I lose time?', { races }).text).toMatch(
      /^Start with wall balls.*Run 8 looks slow too, but its length varies by venue/,
    );
  });

  it('points to the planned session that trains the weakness', () => {
    const { text } = askCoach('Where do I lose time?', { sessions: [WALL_BALL_SESSION] });

    expect(text).toContain('Your station strength session on Wednesday trains this');
  });

  it('adds no training in race week', () => {
    const { text } = askCoach('Where do I lose time?', {
      profile: buildProfile({ raceDate: '2027-01-16' }),
    });

    expect(text).toContain('It’s race week, so add no extra work');
  });

  it.each([
    ['Can I go sub 70?', '1:10:00 is ambitious'],
    ['Is 1:32 realistic?', '1:32:00 is realistic'],
    ['Could I do 1:55?', '1:55:00 is comfortable'],
  ])('gives the predictor’s verdict on "%s"', (question, verdict) => {
    expect(askCoach(question).text).toContain(verdict);
  });

  it('compares the two races that the question names', () => {
    expect(askCoach('glasgow vs leeds', { races: SEASON }).text).toContain(
      'Your 1:35:00 at Leeds was 2:24 faster than your 1:37:24 at Glasgow',
    );
  });

  it('reports the trend from the first race to the latest', () => {
    expect(askCoach('Am I improving?', { races: SEASON }).text).toContain(
      'Over 3 races you’re getting faster: from 1:37:24 at Glasgow to 1:32:10 at Autumn Open',
    );
  });

  it('tells an athlete whose late runs collapse that they fade', () => {
    const races = [
      buildRace({ segmentOverrides: { 15: { durationSec: 450 }, 18: { durationSec: 480 } } }),
    ];

    expect(askCoach('Do I fade?', { races }).text).toMatch(
      /^You fade more than most.*lost most on run 7/,
    );
  });

  it.each([
    ['How should I pace it?', /\d:\d\d\s\/mi/],
    ['How do I train the sled push?', /335\slb/],
  ])('answers "%s" in miles and pounds', (question, expectedText) => {
    expect(askCoach(question, { profile: buildProfile({ units: 'mi_lb' }) }).text).toMatch(
      expectedText,
    );
  });

  it('takes the subject of "how do I train that?" from its previous answer', () => {
    const races = [buildRace({ segmentOverrides: { 14: { durationSec: 250 } } })];

    expect(askInSequence(['What am I best at?', 'How do I train that?'], { races })).toContain(
      'on the rower',
    );
  });

  it('names the next weakness for "what else?"', () => {
    expect(askInSequence(['Where do I lose time?', 'What else?'])).toMatch(/^Then look at burpees/);
  });

  it('gives all splits for a target that the previous question named', () => {
    expect(askInSequence(['Is 1:30 realistic?', 'Give me the splits for that'])).toMatch(
      /^For 1:30:00, start your runs/,
    );
  });

  it('does not repeat the drill of the previous answer', () => {
    expect(askInSequence(['Where do I lose time?', 'How were my wall balls?'])).not.toContain(
      'Once a week',
    );
  });

  it.each([
    ['Is my running improving?', /^On the runs you’re getting faster: from \d:\d\d\s\/km/],
    ['How do my runs compare to my age group?', /^Your runs averaged \d:\d\d\s\/km/],
    ['Is it my running or my stations?', /^Your runs were .* and your stations/],
    ['Can I PB?', /^1:32:10 is /],
    ['What zone should I race in?', /^Race in zone 4/],
    ['How do I train transitions?', /^Quick transitions/],
    ['How should we split the reps in doubles?', /^In doubles, swap/],
    ['Hi', /^Hi!/],
    ['Thanks coach', /^Any time/],
    ['I had chest pain on the sled', /^That can be serious.*call emergency services/],
    ['I feel hopeless', /crisis line/],
  ])('answers "%s" with text that matches %s', (question, expectedText) => {
    expect(askCoach(question, { races: SEASON }).text).toMatch(expectedText);
  });

  it.each([
    ['there is no race', 'Where do I lose time?', [], 'you haven’t saved one yet'],
    ['a race has no splits', 'How was my row?', [buildRace({ segments: [] })], 'not the splits'],
    [
      'a teammate raced the station',
      'How was my row?',
      [
        buildRace({
          division: 'relay',
          teamType: 'men',
          segmentOverrides: { 14: { assigned: false } },
        }),
      ],
      'only have the rounds that you raced',
    ],
    ['there is one race', 'Am I improving?', [buildRace()], 'so far I have one'],
    [
      'no heart rate was recorded',
      'Was my HR too high?',
      [buildRace()],
      'None of your races has heart rate',
    ],
    ['the question is beyond it', 'Who won the election?', [buildRace()], 'beyond me'],
  ])('says so when %s', (_description, question, races, expectedText) => {
    expect(askCoach(question, { races }).text).toContain(expectedText);
  });

  it('sends a complaint to a professional and gives no training advice', () => {
    const { text } = askCoach('My shoulder hurts on wall balls, how should I train them?');

    expect(text).toContain('doctor or physical therapist');
    expect(text).not.toContain('wall balls');
  });
});
