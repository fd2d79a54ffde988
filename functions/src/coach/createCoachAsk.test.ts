import type { CallableRequest } from 'firebase-functions/https';

import { createCoachRequest } from '../../../test/coachFixtures';
import { createCoachAsk } from './createCoachAsk';

function createCallable() {
  const guard = { requireSubscriber: jest.fn(), consumeDailyQuota: jest.fn() };
  const coachAsk = createCoachAsk({ guard });
  return { guard, call: (data: unknown) => coachAsk.run({ data } as CallableRequest<unknown>) };
}

const REQUEST = createCoachRequest();

describe('coachAsk', () => {
  it('answers with the built-in engine when no model server is configured', async () => {
    const answer = await createCallable().call(REQUEST);

    expect(answer.details.author).toBe('engine');
  });

  it('accepts a question of 1,000 characters', async () => {
    const answer = await createCallable().call({ ...REQUEST, question: 'a'.repeat(1000) });

    expect(answer.text).toContain('beyond me');
  });

  it.each([
    ['no payload', null],
    ['a blank question', { ...REQUEST, question: '  ' }],
    ['a question of 1,001 characters', { ...REQUEST, question: 'a'.repeat(1001) }],
    ['a malformed summary', { ...REQUEST, summary: { races: 'many' } }],
    [
      'a summary over 32 KB',
      { ...REQUEST, summary: { ...REQUEST.summary, extra: 'é'.repeat(16_384) } },
    ],
  ])('refuses %s without using the quota', async (_description, data) => {
    const { guard, call } = createCallable();

    await expect(call(data)).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(guard.consumeDailyQuota).not.toHaveBeenCalled();
  });
});
