import { createStore } from 'zustand/vanilla';

import { deriveId } from '../../src/domain/ids/deriveId';
import { encodePhoneMessage } from '../../src/domain/watch/messageCodec';
import {
  phoneMessageSchema,
  type PhoneMessage,
  type WatchMessage,
} from '../../src/domain/watch/messages';
import type { Services } from '../../src/services/Services';
import type { InboxItem, WatchLink, WatchStatus } from '../../src/services/WatchLink';
import { createPersistedState } from '../watch/createPersistedState';
import { createWatchSimulator } from '../watch/createWatchSimulator';
import { createEmitter } from './emitter';

interface Queues {
  /** The messages that wait for the watch to come into range. */
  queuedMessages: PhoneMessage[];
  inbox: InboxItem[];
}

const EMPTY_QUEUES: Queues = { queuedMessages: [], inbox: [] };

/** Returns a link to a simulated watch. An iPhone starts with status `notPaired`. */
export function createFakeWatchLink({
  clock,
  platform,
  keyValueStore,
}: Pick<Services, 'clock' | 'platform' | 'keyValueStore'>) {
  const connection = createStore<{ status: WatchStatus; isInRange: boolean }>(() => ({
    status: platform === 'ios' ? 'notPaired' : 'unsupported',
    isInRange: true,
  }));
  const queues = createPersistedState(keyValueStore, 'dev/watchLink', EMPTY_QUEUES);
  const statusChanges = createEmitter<[WatchStatus]>();
  const inboxChanges = createEmitter();
  const mirrors = createEmitter<[string]>();
  const watch = createWatchSimulator({ clock, keyValueStore, sendToPhone });

  function isReachable(): boolean {
    const { status, isInRange } = connection.getState();
    return status === 'ready' && isInRange;
  }

  function addToInbox(text: string) {
    const item = { id: deriveId(String(Math.random())), text };
    queues.save({ inbox: [...queues.state.getState().inbox, item] });
    inboxChanges.emit();
  }

  function sendToPhone(message: WatchMessage) {
    if (isReachable()) {
      const deliver = message.type === 'mirror' ? mirrors.emit : addToInbox;
      deliver(JSON.stringify(message));
    }
  }

  function flushQueue() {
    const { queuedMessages } = queues.state.getState();
    if (isReachable() && queuedMessages.length > 0) {
      queues.save({ queuedMessages: [] });
      queuedMessages.forEach(watch.receiveMessage);
    }
  }

  connection.subscribe(({ status }, previous) => {
    if (status !== previous.status) {
      statusChanges.emit(status);
    }
    flushQueue();
    watch.resendResults();
  });

  const link: WatchLink = {
    getStatus: async () => connection.getState().status,
    onStatusChange: statusChanges.subscribe,
    async send(message) {
      const { status } = connection.getState();
      if (status !== 'ready') {
        throw new Error(`Cannot send a ${message.type} message in status ${status}`);
      }
      const decodedMessage = phoneMessageSchema.parse(JSON.parse(encodePhoneMessage(message)));
      // The system keeps only the latest context.
      const earlierMessages = queues.state
        .getState()
        .queuedMessages.filter(({ type }) => type !== 'context' || message.type !== 'context');
      queues.save({ queuedMessages: [...earlierMessages, decodedMessage] });
      flushQueue();
    },
    async listInbox() {
      await queues.loaded;
      return queues.state.getState().inbox;
    },
    async removeFromInbox(id) {
      queues.save({ inbox: queues.state.getState().inbox.filter(item => item.id !== id) });
    },
    onInboxChange: inboxChanges.subscribe,
    onMirror: mirrors.subscribe,
  };

  return {
    ...link,
    watch,
    connection,
    setStatus: (status: WatchStatus) => connection.setState({ status }),
    setInRange: (isInRange: boolean) => connection.setState({ isInRange }),
    /** Delivers any text, whatever the connection, as a late or foreign message would arrive. */
    addToInbox,
    /** Erases the watch and both queues. */
    reset() {
      queues.save(EMPTY_QUEUES);
      watch.reset();
    },
  };
}

export type FakeWatchLink = ReturnType<typeof createFakeWatchLink>;
