import type { SecretParam } from 'firebase-functions/params';

export interface AppleTokenRevoker {
  /** The secrets that `revoke` reads. */
  secrets: SecretParam[];
  revoke(authorizationCode: string): Promise<void>;
}
