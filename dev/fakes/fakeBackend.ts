import { attempt } from 'es-toolkit/util';

import type { Backend } from '../../src/services/Backend';
import { BackendError } from '../../src/services/BackendError';
import type { Network } from '../../src/services/Network';
import { createFakeServer, type FakeServer } from './fakeServer';

type FunctionHandler = (request: unknown, uid: string | null) => unknown;

export interface FakeBackend extends Backend {
  server: FakeServer;
  /** The method or function name of every request, in order. */
  requests: string[];
  setFunction(name: string, handler: FunctionHandler): void;
}

interface FakeBackendOptions {
  network: Network;
  /** Backends with the same server are devices of the same project. */
  server?: FakeServer;
  functions?: Record<string, FunctionHandler>;
}

export function createFakeBackend(options: FakeBackendOptions): FakeBackend {
  const { network, server = createFakeServer() } = options;
  const requests: string[] = [];
  let sessionUid: string | null = null;

  function requireSession(uid = sessionUid): string {
    if (sessionUid === null) {
      throw new BackendError('unauthenticated', 'The request has no token');
    }
    if (uid !== sessionUid) {
      throw new BackendError('permission-denied', `${sessionUid} does not own the data of ${uid}`);
    }
    return sessionUid;
  }

  const handlers: Record<string, FunctionHandler> = {
    deleteAccountData: () => server.deleteAccount(requireSession()),
    ...options.functions,
  };

  async function sendRequest<Result>(name: string, respond: () => Result): Promise<Result> {
    requests.push(name);
    if (!network.isOnline()) {
      throw new BackendError('unavailable', 'The device is offline');
    }
    return respond();
  }

  return {
    server,
    requests,
    setFunction(name, handler) {
      handlers[name] = handler;
    },
    auth: {
      signIn: ({ idToken }) =>
        sendRequest('signIn', () => {
          const [, claims] = attempt(() => JSON.parse(idToken) as { sub: string; email: string });
          if (!claims) {
            throw new BackendError('unauthenticated', 'idToken is not valid');
          }
          sessionUid = server.resolveUid(claims.sub);
          return { uid: sessionUid, email: claims.email };
        }),
      async signOut() {
        sessionUid = null;
      },
      getSessionUid: async () => sessionUid,
    },
    records: {
      readPage: (uid, query) =>
        sendRequest('readPage', () => server.readPage(requireSession(uid), query)),
      writeBatch: (uid, writes) =>
        sendRequest('writeBatch', () => server.writeBatch(requireSession(uid), writes)),
      isAccountDeleted: uid =>
        sendRequest('isAccountDeleted', () => server.isAccountDeleted(requireSession(uid))),
    },
    callFunction: (name, request) =>
      sendRequest(name, () => {
        const handler = handlers[name];
        if (!handler) {
          throw new BackendError('unavailable', `The fake backend has no function ${name}`);
        }
        return handler(request, sessionUid);
      }),
  };
}
