import type { AppleCredential, AppleSignIn } from '../../src/services/AppleSignIn';

export const TEST_ACCOUNTS = ['alex', 'sam'] as const;

export const APPLE_OUTCOMES = ['approved', 'cancelled', 'refused'] as const;
type AppleOutcome = (typeof APPLE_OUTCOMES)[number];

export interface FakeAppleSignIn extends AppleSignIn {
  /** Any name is an account: the Auth emulator creates it at the first sign-in. */
  setAccount(accountName: string): void;
  /** `refused` returns a token that the Auth emulator rejects. */
  setOutcome(outcome: AppleOutcome): void;
}

/** The Auth emulator accepts JSON claims in place of a signed identity token. */
export function createTestCredential(accountName: string): AppleCredential {
  return {
    idToken: JSON.stringify({ sub: accountName, email: `${accountName}@example.com` }),
    rawNonce: 'test-nonce',
    authorizationCode: `code-${accountName}`,
  };
}

export function createFakeAppleSignIn(): FakeAppleSignIn {
  let accountName: string = TEST_ACCOUNTS[0];
  let outcome: AppleOutcome = 'approved';

  return {
    async requestCredential() {
      if (outcome === 'cancelled') {
        return null;
      }
      const credential = createTestCredential(accountName);
      return outcome === 'refused' ? { ...credential, idToken: 'invalid' } : credential;
    },
    setAccount(value) {
      accountName = value;
    },
    setOutcome(value) {
      outcome = value;
    },
  };
}
