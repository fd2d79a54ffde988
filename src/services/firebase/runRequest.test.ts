import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { runRequest } from './runRequest';

it('rejects with deadline-exceeded when the request never settles', async () => {
  await expect(runRequest(() => new Promise(() => undefined), 1)).rejects.toMatchObject({
    code: 'deadline-exceeded',
  });
});

it.each([
  ['auth/network-request-failed', 'unavailable'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['permission-denied', 'permission-denied'],
  ['unknown', 'unavailable'],
  ['data-loss', 'internal'],
])('converts the SDK code %s to %s', async (sdkCode, code) => {
  const request = () => Promise.reject(new FirebaseError(sdkCode, 'message'));

  await expect(runRequest(request)).rejects.toMatchObject({ code });
});

it('keeps the code and the details of a function error', async () => {
  const error = new FunctionsError('resource-exhausted', 'message', { limit: 100 });

  await expect(runRequest(() => Promise.reject(error))).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { limit: 100 },
  });
});
