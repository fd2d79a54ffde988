import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';

import { BackendError } from '../BackendError';
import { toBackendError } from './toBackendError';

export const DEFAULT_TIMEOUT_MS = 20_000;

/** Runs `request` and rejects with a BackendError when it fails or exceeds `timeoutMs`. */
export async function runRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw error instanceof TimeoutError
      ? new BackendError('deadline-exceeded', `No response within ${timeoutMs} ms`)
      : toBackendError(error);
  }
}
