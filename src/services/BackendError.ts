export const BACKEND_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'unauthenticated',
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
  'already-exists',
  'not-found',
  'resource-exhausted',
  'internal',
] as const;

/**
 * The canonical status codes that callers distinguish; any other failure is `internal`. After
 * `unavailable`, `deadline-exceeded` or `internal` the server may still have applied the request.
 */
export type BackendErrorCode = (typeof BACKEND_ERROR_CODES)[number];

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;
  /** The `details` of a callable function's HttpsError. */
  readonly details: unknown;

  constructor(code: BackendErrorCode, message: string, details?: unknown) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): error is BackendError {
  return error instanceof BackendError && codes.includes(error.code);
}
