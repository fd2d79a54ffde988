import { sign } from 'jsonwebtoken';
import { z } from 'zod';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 8000;

export interface AppleClient {
  teamId: string;
  servicesId: string;
  redirectUrl: string;
  keyId: string;
  /** The contents of the Sign in with Apple `.p8` key. */
  privateKey: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

function createClientSecret(client: AppleClient): string {
  return sign({}, client.privateKey, {
    algorithm: 'ES256',
    keyid: client.keyId,
    issuer: client.teamId,
    subject: client.servicesId,
    audience: APPLE_ORIGIN,
    expiresIn: '5m',
  });
}

/** Exchanges `authorizationCode` for a refresh token and revokes it, which unlinks the Apple ID. */
export async function revokeAppleToken(
  client: AppleClient,
  authorizationCode: string,
  sendRequest: typeof fetch,
): Promise<void> {
  const credentials = { client_id: client.servicesId, client_secret: createClientSecret(client) };

  async function postForm(path: string, fields: Record<string, string>) {
    const response = await sendRequest(APPLE_ORIGIN + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} returned HTTP ${response.status}`);
    }
    return response;
  }

  const tokenResponse = await postForm('/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
    redirect_uri: client.redirectUrl,
  });
  const { refresh_token: token } = tokenResponseSchema.parse(await tokenResponse.json());
  await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
