import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { compact } from 'es-toolkit/array';
import { defineInt, defineString } from 'firebase-functions/params';

import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';

const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Declares the stores' deployment parameters and returns the production verifiers. */
export function defineStoreVerifiers() {
  const appAppleId = defineInt('APPLE_APP_ID', {
    description: 'The numeric Apple ID of the app, from App Information in App Store Connect.',
  });
  const rootCertificates = defineString('APPLE_ROOT_CERTIFICATES', {
    description: "Apple's root certificates as base64 DER, separated by commas.",
  });

  return {
    apple: createAppleVerifier(() => ({
      rootCertificates: compact(rootCertificates.value().split(',')).map(certificate =>
        Buffer.from(certificate, 'base64'),
      ),
      appAppleId: appAppleId.value(),
      enableOnlineChecks: true,
    })),
    // Authenticates as the functions' service account, on the first request.
    google: createGoogleVerifier(
      androidpublisher({ version: 'v3', auth: new auth.GoogleAuth({ scopes: PLAY_API_SCOPE }) }),
    ),
  };
}
