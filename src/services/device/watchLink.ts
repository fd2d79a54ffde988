import { noop } from 'es-toolkit/function';

import { getWatchLinkModule, type WatchLinkModule } from '../../../modules/watch-link';
import { encodePhoneMessage } from '../../domain/watch/messageCodec';
import type { PhoneMessage } from '../../domain/watch/messages';
import type { WatchLink } from '../WatchLink';

const UNSUPPORTED_WATCH_LINK: WatchLink = {
  getStatus: () => Promise.resolve('unsupported'),
  onStatusChange: () => noop,
  send: () => Promise.reject(new Error('WatchLink.send is unsupported on this platform')),
  listInbox: () => Promise.resolve([]),
  removeFromInbox: () => Promise.resolve(),
  onInboxChange: () => noop,
  onMirror: () => noop,
};

async function sendMessage(nativeModule: WatchLinkModule, message: PhoneMessage): Promise<void> {
  const text = encodePhoneMessage(message);
  switch (message.type) {
    case 'context':
      return nativeModule.updateContext(text);
    case 'resultStored':
      return nativeModule.enqueueMessage(text);
    case 'start':
      await nativeModule.enqueueMessage(text);
      // When the app does not open, the session waits in the watch's start list.
      void nativeModule.openWatchApp();
      return;
    case 'clear':
      // The system keeps a copy of the last context, and a later context would replace `clear`.
      await nativeModule.updateContext(text);
      return nativeModule.enqueueMessage(text);
  }
}

export function createWatchLink(): WatchLink {
  const nativeModule = getWatchLinkModule();
  if (nativeModule === null) {
    return UNSUPPORTED_WATCH_LINK;
  }
  return {
    getStatus: () => nativeModule.getStatus(),
    onStatusChange(listener) {
      const subscription = nativeModule.addListener('onStatusChange', ({ status }) =>
        listener(status),
      );
      return () => subscription.remove();
    },
    send: message => sendMessage(nativeModule, message),
    listInbox: () => nativeModule.listInbox(),
    removeFromInbox: id => nativeModule.removeFromInbox(id),
    onInboxChange(listener) {
      const subscription = nativeModule.addListener('onInboxChange', listener);
      return () => subscription.remove();
    },
    onMirror(listener) {
      const subscription = nativeModule.addListener('onMirror', ({ text }) => listener(text));
      return () => subscription.remove();
    },
  };
}
