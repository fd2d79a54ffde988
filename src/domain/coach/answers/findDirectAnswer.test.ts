import { buildProfile, buildRace } from '../../../../dev/samples/sampleRecords';
import { createCoachRequest } from '../../../../test/coachFixtures';
import { answerQuestion } from '../answerQuestion';

const ATHLETE = {
  profile: buildProfile({ raceDate: '2027-03-06', targetSec: 5280, maxHeartRateBpm: 191 }),
  races: [
    buildRace(),
    buildRace({ name: 'Leeds', date: '2026-06-20', totalSec: 5400 }),
    buildRace({ name: 'Glasgow', date: '2026-03-07', totalSec: 5844 }),
  ],
};

/** Replaces non-breaking spaces, so that the expected texts can be typed. */
function askCoach(
  question: string,
  athleteData: Parameters<typeof createCoachRequest>[1] = ATHLETE,
) {
  return answerQuestion(createCoachRequest(question, athleteData)).text.replaceAll('\u00a0', ' ');
}

describe('a question with a segment and a time', () => {
  it.each([
    ['can I get my sled push under 2:30', '2:30 on the sled push is a stretch for now'],
    ['is 2:00 realistic for farmers carry', '2:00 on the farmers carry is within reach'],
    ['can I get wall balls under 6 minutes', 'It’s 1:34 faster than your best, 7:34 at Leeds'],
    ['can I row under 5:00', '5:00 on the row is a time you’ve already beaten'],
    ['is 4:30 a good row time', '4:30 on the row is 0:15 faster than your age group'],
    ['can I take 30 seconds off my sled pull', '4:56 on the sled pull'],
    ['can I get the sleds under 7 minutes', '7:00 on the sled push and the sled pull together'],
    ['can I get ski and row under 4:30', '4:30 on the row'],
    ['can I hold 2:05 per 500 on the row', '4:10 on the row'],
    ['can I hold 5:00/km', '5:00 /km on the runs'],
    ['can I run 8:00 per mile', '4:58 /km on the runs'],
  ])('answers "%s" with "%s"', (question, expectedText) => {
    expect(askCoach(question)).toContain(expectedText);
  });

  it.each([
    ['what row split do I need for 1:25', 'For 1:25:00, aim for'],
    ['can I go sub 1:30 if I fix my wall balls', '1:30:00 is realistic'],
    ['can I take 5 minutes off my PB', '1:25:00 is realistic'],
  ])('reads a finish time in "%s"', (question, expectedText) => {
    expect(askCoach(question)).toContain(expectedText);
  });

  it('asks for clarification when the time cannot be a split of the segment', () => {
    expect(askCoach('can I do wall balls in 1:30')).toContain('not sure what that time is for');
  });

  it('gives only the benchmark to an athlete without splits', () => {
    expect(askCoach('can I row under 4:30', { races: [] })).toMatch(
      /^I have no split of yours.*typically take 4:45/,
    );
  });

  it('keeps the segment for a follow-up that names only a time', () => {
    const { text } = answerQuestion({
      ...createCoachRequest('what about 2:45?', ATHLETE),
      recentMessages: [{ role: 'user', text: 'can I get my sled push under 2:30' }],
    });

    expect(text).toMatch(/^2:45 on the sled push/);
  });

  it('refers a complaint to a professional', () => {
    expect(askCoach('can I row under 4:30 with back pain')).toContain('physical therapist');
  });
});

describe('a factual question', () => {
  it.each([
    ['what is my PB', 'personal best is 1:30:00 at Leeds on 20 Jun 2026'],
    ['what’s my personal best?', 'personal best is 1:30:00'],
    ['what’s my worst race', 'Your slowest is 1:37:24 at Glasgow'],
    ['when is my race', 'Your race is in 54 days. The date is 6 Mar 2027'],
    ['what was my last race time', 'You finished in 1:32:10 at Autumn Open'],
    ['what was my Glasgow time', 'You finished in 1:37:24 at Glasgow'],
    ['how many races have I done', 'You have 3 finished races'],
    ['what is my next session', 'You have no sessions planned'],
    ['what is my target', 'Your target is 1:28:00'],
    ['what is my max heart rate', 'With a maximum of 191 bpm'],
    ['what is my best row', 'Your best on the row is 4:54 at Leeds'],
    ['what was my fastest run', 'your fastest was run 1, in 4:56'],
    ['what was my average run pace', 'You averaged 5:39 /km'],
    ['what was my time in the roxzone', 'You spent 7:39 in transitions'],
    ['how was my row in Berlin', 'I don’t see “Berlin”'],
    ['what’s my 5k PB', 'I can’t answer that'],
  ])('answers "%s" with "%s"', (question, expectedText) => {
    expect(askCoach(question)).toContain(expectedText);
  });

  it.each([
    ['what is my PB', 'no personal best yet'],
    ['when is my race', 'no upcoming race date'],
    ['what is my target', 'haven’t set a target'],
  ])('says that the value is missing for "%s"', (question, expectedText) => {
    const profile = buildProfile({ raceDate: null, targetSec: null });

    expect(askCoach(question, { profile, races: [] })).toContain(expectedText);
  });

  it('says "recent best" when the summary omits races', () => {
    const races = Array.from({ length: 20 }, (_, index) =>
      buildRace({ date: `${2026 - index}-03-07` }),
    );

    expect(askCoach('what is my best row', { races })).toContain('Your recent best on the row');
  });
});
