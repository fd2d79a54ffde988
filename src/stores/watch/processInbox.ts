import { decodeWatchMessage } from '../../domain/watch/messageCodec';
import type { WatchMessage } from '../../domain/watch/messages';
import type { WatchLink } from '../../services/WatchLink';

/** In the order in which they are reported. */
const INBOX_PROBLEMS = ['storeFailed', 'unknownVersion', 'invalid'] as const;
export type InboxProblem = (typeof INBOX_PROBLEMS)[number];

/**
 * Removes each inbox item once `handleMessage` has resolved for it. An item that is unreadable or
 * whose handler rejects stays, and does not block the others. Returns the most urgent problem.
 */
export async function processInbox(
  watchLink: WatchLink,
  handleMessage: (message: WatchMessage) => Promise<void>,
): Promise<InboxProblem | null> {
  const problems = new Set<InboxProblem>();
  for (const { id, text } of await watchLink.listInbox()) {
    const decoded = decodeWatchMessage(text);
    if (decoded.status !== 'ok') {
      problems.add(decoded.status);
      continue;
    }
    try {
      await handleMessage(decoded.message);
      await watchLink.removeFromInbox(id);
    } catch {
      problems.add('storeFailed');
    }
  }
  return INBOX_PROBLEMS.find(problem => problems.has(problem)) ?? null;
}
