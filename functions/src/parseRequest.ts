import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** Throws `invalid-argument`, naming the fields of `data` that do not match `schema`. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data ?? {});
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}
