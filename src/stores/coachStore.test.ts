import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildRace } from '../../dev/samples/sampleRecords';
import { flushPromises } from '../../test/flushPromises';
import { respondAsCoach } from '../../test/coachFixtures';
import { startDevice } from '../../test/startDevice';
import { BackendError, type BackendErrorCode } from '../services/BackendError';
import { getDeviceValueKey, getRecordKey } from '../storage/storageKeys';

async function startCoach() {
  const device = await startDevice({ races: [buildRace()], isSubscriber: true });
  const { backend } = device.services;
  backend.setFunction('coachAsk', respondAsCoach);
  await device.stores.coach.setConsent(true);
  const listMessages = () => device.stores.records.state.getState().coachMessages;

  return {
    device,
    listMessages,
    listStatuses: () => listMessages().map(({ role, status }) => `${role} ${status}`),
    async ask(question = 'How were my wall balls?') {
      await device.stores.coach.ask(question);
      await flushPromises();
    },
    async retryFirstQuestion() {
      await Promise.all(listMessages().slice(0, 1).map(device.stores.coach.retry));
      await flushPromises();
    },
    failWith(code: BackendErrorCode) {
      backend.setFunction('coachAsk', () => {
        throw new BackendError(code, 'Simulated failure');
      });
    },
    /** Holds the server's answer back until the returned function is called. */
    delayAnswer() {
      let release = () => {};
      const released = new Promise<void>(resolve => (release = resolve));
      backend.setFunction('coachAsk', request => released.then(() => respondAsCoach(request)));
      return async () => {
        release();
        await flushPromises();
      };
    },
  };
}

describe('coachStore', () => {
  it('stores the question as sending until the answer arrives', async () => {
    const { ask, delayAnswer, listStatuses } = await startCoach();
    const releaseAnswer = delayAnswer();

    await ask();
    expect(listStatuses()).toEqual(['user sending']);

    await releaseAnswer();
    expect(listStatuses()).toEqual(['user sent', 'coach sent']);
  });

  it('sends nothing without consent', async () => {
    const { device, ask } = await startCoach();
    await device.stores.coach.setConsent(false);

    await expect(ask()).rejects.toThrow('without consent');
    expect(device.services.backend.requests).not.toContain('coachAsk');
  });

  it.each([
    ['deadline-exceeded', 'noAnswer'],
    ['internal', 'noAnswer'],
    ['resource-exhausted', 'dailyLimit'],
    ['permission-denied', 'subscription'],
  ] as const)('marks the question failed after %s, with reason %s', async (code, reason) => {
    const { device, ask, failWith, listStatuses } = await startCoach();
    failWith(code);

    await ask();

    expect(listStatuses()).toEqual(['user failed']);
    expect(device.stores.coach.state.getState().lastFailure?.reason).toBe(reason);
  });

  it('marks the question failed when the response is malformed', async () => {
    const { device, ask, listStatuses } = await startCoach();
    device.services.backend.setFunction('coachAsk', () => ({ text: 42 }));

    await ask();

    expect(listStatuses()).toEqual(['user failed']);
  });

  it('adds no duplicate message on a retry', async () => {
    const { device, ask, failWith, retryFirstQuestion, listStatuses } = await startCoach();
    failWith('internal');
    await ask();
    device.services.backend.setFunction('coachAsk', respondAsCoach);

    await retryFirstQuestion();
    await retryFirstQuestion();

    expect(listStatuses()).toEqual(['user sent', 'coach sent']);
  });

  it('puts a retried answer directly after its question', async () => {
    const { device, ask, failWith, retryFirstQuestion, listMessages } = await startCoach();
    failWith('internal');
    await ask('How was my row?');
    device.services.backend.setFunction('coachAsk', respondAsCoach);
    await ask('How were my lunges?');

    await retryFirstQuestion();

    expect(listMessages().map(({ text }) => /row|lunges/.exec(text)?.[0])).toEqual([
      'row',
      'row',
      'lunges',
      'lunges',
    ]);
  });

  it('sends the recent messages, so that a follow-up is understood', async () => {
    const { ask, listMessages } = await startCoach();
    await ask('Any technique tips for wall balls?');

    await ask('and the row?');

    expect(listMessages().at(-1)?.text).toContain('Push with the legs');
  });

  it('retries a question that a restart interrupted', async () => {
    const { device, ask, delayAnswer, retryFirstQuestion, listStatuses } = await startCoach();
    delayAnswer();
    await ask();
    await device.restart();
    device.services.backend.setFunction('coachAsk', respondAsCoach);

    await retryFirstQuestion();

    expect(listStatuses()).toEqual(['user sent', 'coach sent']);
  });

  it('drops an answer that arrives after the conversation was cleared', async () => {
    const { device, ask, delayAnswer, listMessages } = await startCoach();
    const releaseAnswer = delayAnswer();
    await ask();

    await device.stores.coach.clearConversation();
    await releaseAnswer();

    expect(listMessages()).toEqual([]);
  });

  it('writes nothing when an answer arrives after all data was deleted', async () => {
    const { device, ask, delayAnswer } = await startCoach();
    const releaseAnswer = delayAnswer();
    await ask();

    await device.stores.account.deleteAllData();
    await releaseAnswer();

    expect([...device.services.keyValueStore.values.keys()].join()).not.toContain('coachMessages');
  });

  it('opens a consent and an answer stored in format 1', async () => {
    const services = createFakeServices();
    await services.keyValueStore.write([
      [getDeviceValueKey('coachConsent'), '{"version":1,"value":true}'],
      [
        getRecordKey('coachMessages', 'answer-1'),
        '{"version":1,"isPending":false,"record":{"id":"answer-1","updatedAt":2,"deletedAt":null,"role":"coach","text":"Start with wall balls.","createdAt":1,"status":"sent","details":{"boldPhrases":["wall balls"],"bars":[{"segmentIndex":23,"deltaSec":45}],"source":{"name":"Autumn Open","date":"2026-11-14"},"author":"engine"}}}',
      ],
    ]);

    const { stores } = await startDevice({}, services);

    expect(stores.coach.state.getState().hasConsent).toBe(true);
    expect(stores.records.state.getState().coachMessages).toMatchObject([
      { text: 'Start with wall balls.', details: { bars: [{ segmentIndex: 23, deltaSec: 45 }] } },
    ]);
  });
});
