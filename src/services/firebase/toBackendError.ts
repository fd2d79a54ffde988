import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { BACKEND_ERROR_CODES, BackendError, type BackendErrorCode } from '../BackendError';

const CODE_ALIASES: Record<string, BackendErrorCode> = {
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'deadline-exceeded',
  'auth/too-many-requests': 'resource-exhausted',
  'auth/invalid-credential': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  // Firestore reports a request that got no HTTP response as `unknown`.
  unknown: 'unavailable',
};

/** Converts an error of the Auth, Firestore or Functions SDK. */
export function toBackendError(error: unknown): BackendError {
  if (!(error instanceof FirebaseError)) {
    return new BackendError('internal', String(error));
  }
  const status = error.code.replace(/^functions\//, '');
  const code = BACKEND_ERROR_CODES.find(candidate => candidate === status) ?? CODE_ALIASES[status];
  const details = error instanceof FunctionsError ? error.details : undefined;
  return new BackendError(code ?? 'internal', error.message, details);
}
