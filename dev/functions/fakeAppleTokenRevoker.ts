import { getFirestore } from 'firebase-admin/firestore';

import type { AppleTokenRevoker } from '../../functions/src/account/AppleTokenRevoker';

/** Records each code under `revokedAppleCodes`, and refuses one that does not start with `code-`. */
export const fakeAppleTokenRevoker: AppleTokenRevoker = {
  secrets: [],
  async revoke(authorizationCode) {
    if (!authorizationCode.startsWith('code-')) {
      throw new Error('invalid_grant');
    }
    await getFirestore().collection('revokedAppleCodes').doc(authorizationCode).set({});
  },
};
