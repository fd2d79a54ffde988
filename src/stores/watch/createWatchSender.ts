import { createStore } from 'zustand/vanilla';

import type { Session } from '../../domain/schemas/session';
import { MESSAGE_VERSION, type PhoneMessage } from '../../domain/watch/messages';
import type { Services } from '../../services/Services';
import { createContextMessage } from './createContextMessage';
import { createSessionOption, type WatchSources } from './createStartOptions';

type DeliveryStatus = 'waiting' | 'received' | 'failed';

/** The last message of each type that the watch confirms. */
type Deliveries = Record<'context' | 'start', { id: string; status: DeliveryStatus } | null>;

/** Sends `context` and `start` messages, and tracks their receipts. */
export function createWatchSender({ watchLink, clock, createId }: Services) {
  const state = createStore<Deliveries>(() => ({ context: null, start: null }));
  let lastSentAtMs = 0;

  /** Strictly increasing, because the watch ignores a message that is not newer than its last. */
  function createSentAtMs(): number {
    lastSentAtMs = Math.max(Math.round(clock.now()), lastSentAtMs + 1);
    return lastSentAtMs;
  }

  function setStatus(messageId: string, status: DeliveryStatus) {
    for (const type of ['context', 'start'] as const) {
      if (state.getState()[type]?.id === messageId) {
        state.setState({ [type]: { id: messageId, status } });
      }
    }
  }

  async function sendMessage(message: Extract<PhoneMessage, { type: keyof Deliveries }>) {
    state.setState({ [message.type]: { id: message.id, status: 'waiting' } });
    try {
      await watchLink.send(message);
    } catch {
      setStatus(message.id, 'failed');
    }
  }

  return {
    state,
    createSentAtMs,
    confirmReceipt: (messageId: string) => setStatus(messageId, 'received'),
    /** Makes the next `sendContext` send, for a watch that may have been replaced or reinstalled. */
    resetContext: () => state.setState({ context: null }),

    /** Sends nothing when the same context is already queued or received. */
    async sendContext(sources: WatchSources) {
      const message = createContextMessage(sources, createSentAtMs());
      const { context } = state.getState();
      if (context?.id !== message.id || context.status === 'failed') {
        await sendMessage(message);
      }
    },

    sendStart: (session: Session, sources: WatchSources) =>
      sendMessage({
        version: MESSAGE_VERSION,
        type: 'start',
        id: createId(),
        sentAtMs: createSentAtMs(),
        option: createSessionOption(session, sources),
      }),
  };
}
