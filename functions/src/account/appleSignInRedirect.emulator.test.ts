import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../../../dev/emulators/emulatorAddress';
import { TEST_ADDRESS } from '../../../test/emulatorBackend';

const ORIGIN = `http://${TEST_ADDRESS.host}:${getEmulatorPorts(TEST_ADDRESS.basePort).functions}`;
const FUNCTION_URL = `${ORIGIN}/${EMULATOR_PROJECT_ID}/us-central1/appleSignInRedirect`;

function postForm(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return fetch(FUNCTION_URL, { method: 'POST', body, redirect: 'manual' });
}

it('redirects a form post to the app with its state, code and token', async () => {
  const response = await postForm({ state: 'a&b', code: 'c', id_token: 'd' });

  expect([response.status, response.headers.get('location')]).toEqual([
    303,
    'splitline://apple-sign-in?state=a%26b&code=c&id_token=d',
  ]);
});

it('forwards no other field', async () => {
  const response = await postForm({ state: 's', error: 'e', user: '{}', redirect_uri: 'other://' });

  expect(response.headers.get('location')).toBe('splitline://apple-sign-in?state=s&error=e');
});

it('refuses an oversized parameter', async () => {
  expect((await postForm({ state: 's', code: 'x'.repeat(5000) })).status).toBe(400);
});

it('refuses a GET request', async () => {
  expect((await fetch(`${FUNCTION_URL}?state=s`, { redirect: 'manual' })).status).toBe(400);
});
