export interface AppleCredential {
  idToken: string;
  /** The value whose SHA-256 hash is the `nonce` claim of `idToken`. */
  rawNonce: string;
  /** Single use, valid for 5 minutes. The server needs it to revoke the Apple token. */
  authorizationCode: string;
}

export interface AppleSignIn {
  /** Shows Apple's sign-in page. Returns null when the athlete cancels; rejects on any failure. */
  requestCredential(): Promise<AppleCredential | null>;
}
