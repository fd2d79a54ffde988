import { defineSecret, defineString } from 'firebase-functions/params';

import type { AppleTokenRevoker } from './AppleTokenRevoker';
import { revokeAppleToken } from './revokeAppleToken';

export function createAppleTokenRevoker(): AppleTokenRevoker {
  const teamId = defineString('APPLE_TEAM_ID');
  const servicesId = defineString('APPLE_SERVICES_ID');
  const redirectUrl = defineString('APPLE_REDIRECT_URL');
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID');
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
