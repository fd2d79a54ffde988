import { z } from 'zod';

import {
  MESSAGE_VERSION,
  phoneMessageSchema,
  watchMessageSchema,
  type PhoneMessage,
  type WatchMessage,
} from './messages';

/** WatchConnectivity refuses a live message of about 65 KB. */
export const MAX_MESSAGE_BYTES = 60_000;

const envelopeSchema = z.object({ version: z.int() });

export type DecodeResult =
  | { status: 'ok'; message: WatchMessage }
  | { status: 'unknownVersion'; version: number }
  | { status: 'invalid' };

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isWithinMessageLimit(message: PhoneMessage): boolean {
  return countBytes(JSON.stringify(message)) <= MAX_MESSAGE_BYTES;
}

/** Throws when `message` fails its schema or exceeds `MAX_MESSAGE_BYTES`. */
export function encodePhoneMessage(message: PhoneMessage): string {
  const text = JSON.stringify(phoneMessageSchema.parse(message));
  const byteCount = countBytes(text);
  if (byteCount > MAX_MESSAGE_BYTES) {
    throw new RangeError(
      `The ${message.type} message has ${byteCount} bytes; the limit is ${MAX_MESSAGE_BYTES}`,
    );
  }
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Never throws. The caller keeps a message that is not `ok`: a later release may read it. */
export function decodeWatchMessage(text: string): DecodeResult {
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json);
  if (envelope.success && envelope.data.version !== MESSAGE_VERSION) {
    return { status: 'unknownVersion', version: envelope.data.version };
  }
  const parsed = watchMessageSchema.safeParse(json);
  return parsed.success ? { status: 'ok', message: parsed.data } : { status: 'invalid' };
}
