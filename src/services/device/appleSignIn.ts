import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { APPLE_RETURN_URL } from '../../domain/appleReturnUrl';
import type { AppleCredential, AppleSignIn } from '../AppleSignIn';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

async function createAuthRequest(rawNonce: string): Promise<AuthRequest> {
  const clientId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;
  const redirectUri = process.env.EXPO_PUBLIC_APPLE_REDIRECT_URL;
  if (!clientId || !redirectUri) {
    throw new Error('EXPO_PUBLIC_APPLE_SERVICES_ID and EXPO_PUBLIC_APPLE_REDIRECT_URL must be set');
  }
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  return new AuthRequest({
    clientId,
    redirectUri,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { response_mode: 'form_post', nonce },
  });
}

async function requestCredential(): Promise<AppleCredential | null> {
  const rawNonce = randomUUID();
  const request = await createAuthRequest(rawNonce);
  // `promptAsync` waits for the redirect URI, which Apple requires to be HTTPS, not the app's URL.
  const authUrl = await request.makeAuthUrlAsync(APPLE_DISCOVERY);
  const session = await openAuthSessionAsync(authUrl, APPLE_RETURN_URL);
  if (session.type !== 'success') {
    return null;
  }
  const result = request.parseReturnUrl(session.url);
  const params = 'params' in result ? result.params : {};
  if (params.error === 'user_cancelled_authorize') {
    return null;
  }
  if (result.type !== 'success' || !params.id_token || !params.code) {
    throw new Error(`Sign in with Apple failed: ${params.error ?? 'invalid state or no token'}`);
  }
  return { idToken: params.id_token, authorizationCode: params.code, rawNonce };
}

export function createAppleSignIn(): AppleSignIn {
  return { requestCredential };
}
