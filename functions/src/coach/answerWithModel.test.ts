import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { warn } from 'firebase-functions/logger';

import { answerQuestion } from '../../../src/domain/coach/answerQuestion';
import { createCoachRequest } from '../../../test/coachFixtures';
import { answerWithModel } from './answerWithModel';

jest.mock('firebase-functions/logger');

const REQUEST = createCoachRequest('How were my wall balls?');

let server: Server;

/** Starts an OpenAI-compatible server on the loopback interface. */
async function startModelServer(respond: (response: ServerResponse) => void, timeoutMs = 30_000) {
  const requests: { url?: string; authorization?: string; body: string }[] = [];
  server = createServer((request, response) => {
    void readText(request).then(body => {
      requests.push({ url: request.url, authorization: request.headers.authorization, body });
      respond(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return { requests, settings: { baseUrl, modelId: 'test-model', apiKey: 'test-key', timeoutMs } };
}

function replyWith(content: string, finishReason = 'stop') {
  return (response: ServerResponse) => {
    const choice = { message: { role: 'assistant', content }, finish_reason: finishReason };
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [choice] }));
  };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('answerWithModel', () => {
  it('returns a reply whose times are all in the facts, marked as the model’s', async () => {
    const { settings } = await startModelServer(replyWith('They took **7:45** of your 1:32:10.'));

    expect(await answerWithModel(REQUEST, settings)).toMatchObject({
      text: 'They took 7:45 of your 1:32:10.',
      details: { author: 'model', boldPhrases: ['7:45', '1:32:10'] },
    });
  });

  it('sends the key, the facts, the recent messages and the question', async () => {
    const { settings, requests } = await startModelServer(replyWith('Keep going.'));
    const recentMessages = [
      { role: 'user', text: 'Hello' },
      { role: 'coach', text: 'Ask away' },
    ] as const;

    await answerWithModel({ ...REQUEST, recentMessages: [...recentMessages] }, settings);

    expect(requests).toMatchObject([
      { url: '/v1/chat/completions', authorization: 'Bearer test-key' },
    ]);
    expect(JSON.parse(requests[0]?.body ?? '')).toMatchObject({
      model: 'test-model',
      messages: [
        { role: 'system', content: expect.stringContaining('wall balls: 7:45') },
        { role: 'user', content: 'Hello' },
        { role: 'assistant', content: 'Ask away' },
        { role: 'user', content: 'How were my wall balls?' },
      ],
    });
  });

  it.each([
    ['quotes a clock time that is not in the facts', replyWith('They took 9:13.')],
    ['spells out a time that is not in the facts', replyWith('You can save seventeen minutes.')],
    ['sends an empty reply', replyWith(' ')],
    ['cuts its reply short', replyWith('They took 7:45 and', 'length')],
    ['sends a body that is not JSON', (response: ServerResponse) => response.end('<html>')],
    ['fails', (response: ServerResponse) => response.writeHead(500).end()],
  ])('returns the engine’s answer when the server %s', async (_description, respond) => {
    const { settings } = await startModelServer(respond);

    expect(await answerWithModel(REQUEST, settings)).toEqual(answerQuestion(REQUEST));
  });

  it('returns the engine’s answer when the server times out', async () => {
    const { settings } = await startModelServer(() => undefined, 50);

    expect(await answerWithModel(REQUEST, settings)).toEqual(answerQuestion(REQUEST));
  });

  it('logs a failure without the question or the summary', async () => {
    const { settings } = await startModelServer(response => response.writeHead(500).end());

    await answerWithModel(REQUEST, settings);

    expect(warn).toHaveBeenLastCalledWith('The model server failed', {
      errorName: 'AI_APICallError',
    });
  });

  it('never sends a medical question to the model', async () => {
    const { settings, requests } = await startModelServer(replyWith('Train through it.'));

    const answer = await answerWithModel(createCoachRequest('My knee hurts'), settings);

    expect(answer.text).toContain('doctor or physical therapist');
    expect(requests).toEqual([]);
  });
});
