import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { APPLE_RETURN_URL } from '../../../src/domain/appleReturnUrl';

const MAX_PARAMETER_LENGTH = 4096;

const parameterSchema = z.string().max(MAX_PARAMETER_LENGTH);

/** Parsing drops every other field, such as `user`, which holds the athlete's name. */
const appleResponseSchema = z.object({
  state: parameterSchema,
  code: parameterSchema.exactOptional(),
  id_token: parameterSchema.exactOptional(),
  error: parameterSchema.exactOptional(),
});

/** Apple posts its response to an HTTPS address only. This forwards it to the app, and logs nothing. */
export function createAppleSignInRedirect() {
  return onRequest((request, response) => {
    const appleResponse = appleResponseSchema.safeParse(request.body);
    if (request.method !== 'POST' || !appleResponse.success) {
      response.status(400).send('Expected a form post from Sign in with Apple');
      return;
    }
    const location = `${APPLE_RETURN_URL}?${new URLSearchParams(appleResponse.data).toString()}`;
    response.status(303).set({ Location: location, 'Cache-Control': 'no-store' }).end();
  });
}
