import { defineSecret, defineString } from 'firebase-functions/params';

import type { AppleTokenRevoker } from './AppleTokenRevoker';
import { revokeAppleToken } from './revokeAppleToken';

export function createAppleTokenRevoker(): AppleTokenRevoker {
  const teamId = defineString('APPLE_TEAM_ID', { description: 'The Apple Developer team ID.' });
  const servicesId = defineString('APPLE_SERVICES_ID', {
    description: 'The Services ID of Sign in with Apple.',
  });
  const redirectUrl = defineString('APPLE_REDIRECT_URL', {
    description: 'The URL of the appleSignInRedirect function.',
  });
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID', {
    description: 'The ID of the Sign in with Apple key.',
  });
  const privateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');

  return {
    secrets: [privateKey],
    revoke(authorizationCode) {
      const client = {
        teamId: teamId.value(),
        servicesId: servicesId.value(),
        redirectUrl: redirectUrl.value(),
        keyId: keyId.value(),
        privateKey: privateKey.value(),
      };
      return revokeAppleToken(client, authorizationCode, fetch);
    },
  };
}
