/** The only address to which the server forwards Apple's sign-in response. */
export const APPLE_RETURN_URL = 'splitline://apple-sign-in';
