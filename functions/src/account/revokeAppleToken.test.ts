import { generateKeyPairSync } from 'node:crypto';
import { verify } from 'jsonwebtoken';

import { revokeAppleToken, type AppleClient } from './revokeAppleToken';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const CLIENT: AppleClient = {
  teamId: 'TEAM',
  servicesId: 'app.splitline.signin',
  redirectUrl: 'https://example.com/appleSignInRedirect',
  keyId: 'KEY',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

function createFakeApple(status = 200) {
  const requests: Record<string, string>[] = [];
  const sendRequest: typeof fetch = async (url, init) => {
    requests.push({ url: String(url), ...Object.fromEntries(init?.body as URLSearchParams) });
    return Response.json({ refresh_token: 'refresh' }, { status });
  };
  return { requests, sendRequest };
}

it('exchanges the code for a refresh token, then revokes that token', async () => {
  const apple = createFakeApple();

  await revokeAppleToken(CLIENT, 'code', apple.sendRequest);

  expect(apple.requests).toMatchObject([
    { url: 'https://appleid.apple.com/auth/token', grant_type: 'authorization_code', code: 'code' },
    { url: 'https://appleid.apple.com/auth/revoke', token: 'refresh' },
  ]);
});

it('authenticates with an ES256 client secret that names the team, the key and the service', async () => {
  const apple = createFakeApple();

  await revokeAppleToken(CLIENT, 'code', apple.sendRequest);

  const clientSecret = apple.requests[0]?.client_secret ?? '';
  expect(verify(clientSecret, publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.splitline.signin', aud: 'https://appleid.apple.com' },
  });
});

it('rejects when Apple refuses the code', async () => {
  const apple = createFakeApple(400);

  await expect(revokeAppleToken(CLIENT, 'code', apple.sendRequest)).rejects.toThrow('HTTP 400');
});
