import * as mockCrypto from 'node:crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => mockCrypto.randomUUID(),
  getRandomValues: (array: Uint8Array) => mockCrypto.randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string) =>
    mockCrypto.createHash(algorithm).update(text).digest('hex'),
}));

let authParameters: Record<string, string>;

/** Makes the browser return to the app with the request's state, overridden by `fields`. */
function respondWith(fields: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authUrl, returnUrl) => {
    authParameters = Object.fromEntries(new URL(authUrl).searchParams);
    const query = new URLSearchParams({ state: authParameters.state ?? '', ...fields });
    return { type: 'success', url: `${returnUrl}?${query.toString()}` };
  });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_APPLE_SERVICES_ID = 'app.splitline.signin';
  process.env.EXPO_PUBLIC_APPLE_REDIRECT_URL = 'https://example.com/appleSignInRedirect';
  respondWith({ id_token: 'token', code: 'code' });
});

it('returns the identity token and the authorization code', async () => {
  expect(await createAppleSignIn().requestCredential()).toMatchObject({
    idToken: 'token',
    authorizationCode: 'code',
  });
});

it('sends Apple the SHA-256 hash of the nonce that it returns', async () => {
  const credential = await createAppleSignIn().requestCredential();

  const expectedHash = mockCrypto.createHash('sha256').update(credential?.rawNonce ?? '');
  expect(authParameters.nonce).toBe(expectedHash.digest('hex'));
});

it('asks Apple to post a code and a token to the redirect function', async () => {
  await createAppleSignIn().requestCredential();

  expect(authParameters).toMatchObject({
    client_id: 'app.splitline.signin',
    redirect_uri: 'https://example.com/appleSignInRedirect',
    response_type: 'code id_token',
    response_mode: 'form_post',
  });
});

it('rejects a response with another state', async () => {
  respondWith({ id_token: 'token', code: 'code', state: 'other' });

  await expect(createAppleSignIn().requestCredential()).rejects.toThrow('invalid state');
});

it("returns null when the athlete cancels on Apple's page", async () => {
  respondWith({ error: 'user_cancelled_authorize' });

  expect(await createAppleSignIn().requestCredential()).toBeNull();
});

it('returns null when the athlete closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await createAppleSignIn().requestCredential()).toBeNull();
});
