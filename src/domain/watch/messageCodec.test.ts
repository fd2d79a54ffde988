import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRaceDraft } from '../liveRace/raceDraft';
import { activitySchema } from '../timer/activity';
import {
  decodeWatchMessage,
  encodePhoneMessage,
  isWithinMessageLimit,
  MAX_MESSAGE_BYTES,
} from './messageCodec';
import { phoneMessageSchema, type PhoneMessage } from './messages';

// test/swift/MessageTests.swift decodes fixtures/phone and encodes fixtures/watch.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

function listFixtures(sender: 'phone' | 'watch'): string[] {
  return readdirSync(join(FIXTURE_DIRECTORY, sender)).map(fileName => `${sender}/${fileName}`);
}

function readFixture(fixturePath: string): Record<string, unknown> {
  const text = readFileSync(join(FIXTURE_DIRECTORY, fixturePath), 'utf8');
  return JSON.parse(text) as Record<string, unknown>;
}

function createStartMessage(title: string): PhoneMessage {
  const message = phoneMessageSchema.parse(readFixture('phone/start.json'));
  if (message.type !== 'start') {
    throw new Error(`phone/start.json has type ${message.type}`);
  }
  return { ...message, option: { ...message.option, title } };
}

describe('encodePhoneMessage', () => {
  it.each(listFixtures('phone'))('encodes %s as the watch reads it', fixturePath => {
    const fixture = readFixture(fixturePath);

    expect(JSON.parse(encodePhoneMessage(phoneMessageSchema.parse(fixture)))).toEqual(fixture);
  });

  it('refuses a message that fails its schema', () => {
    expect(() => encodePhoneMessage({ version: 1, type: 'clear', sentAtMs: 0.5 })).toThrow(
      'sentAtMs',
    );
  });

  it('refuses a message above the size limit', () => {
    const message = createStartMessage('a'.repeat(MAX_MESSAGE_BYTES));

    expect(() => encodePhoneMessage(message)).toThrow('the limit is 60000');
  });
});

describe('isWithinMessageLimit', () => {
  it('counts UTF-8 bytes, not characters', () => {
    expect(isWithinMessageLimit(createStartMessage('a'.repeat(30_000)))).toBe(true);
    expect(isWithinMessageLimit(createStartMessage('é'.repeat(30_000)))).toBe(false);
  });
});

describe('decodeWatchMessage', () => {
  it.each(listFixtures('watch'))(
    'decodes every field of %s as the watch writes it',
    fixturePath => {
      const fixture = readFixture(fixturePath);

      expect(decodeWatchMessage(JSON.stringify(fixture))).toEqual({
        status: 'ok',
        message: fixture,
      });
    },
  );

  it('reports an unknown version', () => {
    expect(decodeWatchMessage('{"version":2,"type":"laps"}')).toEqual({
      status: 'unknownVersion',
      version: 2,
    });
  });

  it('reports a message with a missing field as invalid', () => {
    expect(decodeWatchMessage('{"version":1,"type":"result"}')).toEqual({ status: 'invalid' });
  });

  it('accepts no arbitrary text and never throws', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), text => {
        expect(decodeWatchMessage(text).status).not.toBe('ok');
      }),
    );
  });
});

describe('a race timed by the Swift core', () => {
  it('becomes a complete race with the total that the watch showed', () => {
    const activity = activitySchema.parse(readFixture('watch/result.json').activity);

    expect(createRaceDraft(activity).race).toMatchObject({ complete: true, totalSec: 5530 });
  });
});
