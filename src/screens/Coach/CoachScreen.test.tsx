import { act, screen } from '@testing-library/react-native';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { respondAsCoach } from '../../../test/coachFixtures';
import {
  createPhone,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { BackendError } from '../../services/BackendError';

const QUESTION = 'Where can I find two minutes?';
const ANSWER = /Start with wall balls\. You took 7:45/;

async function openCoach(isSubscriber = true) {
  const phone = createPhone();
  phone.backend.setFunction('coachAsk', respondAsCoach);
  await renderApp({ races: [buildRace()], isSubscriber }, phone);
  await pressControl('Coach', 'tab');
  return phone;
}

async function openConversation() {
  const phone = await openCoach();
  await pressControl('Agree and continue');
  return phone;
}

describe('CoachScreen', () => {
  it('acceptance 9: offline, a typed question leaves Send disabled and shows a notice', async () => {
    const { network } = await openConversation();
    act(() => network.setOnline(false));

    await typeText('Your question', 'Is 1:30 realistic?');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to ask the coach.')).toBeVisible();
  });

  it('offers a free athlete the upgrade instead of the chat', async () => {
    await openCoach(false);

    expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeVisible();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  it('answers a suggested question with bars and the race that it comes from', async () => {
    await openConversation();

    await pressControl(QUESTION);

    expect(screen.getByText(ANSWER)).toBeVisible();
    expect(screen.getByText('Burpee broad jump')).toBeVisible();
    expect(screen.getByText('From Autumn Open, 14 Nov 2026')).toBeVisible();
  });

  it('reopens in the conversation without asking for consent again', async () => {
    const phone = await openConversation();
    await pressControl(QUESTION);

    await relaunchApp(phone);
    await pressControl('Coach', 'tab');

    expect(screen.getByText(ANSWER)).toBeVisible();
  });

  it('answers a failed question when Try again is pressed', async () => {
    const { backend } = await openConversation();
    backend.setFunction('coachAsk', () => {
      throw new BackendError('deadline-exceeded', 'Simulated timeout');
    });
    await pressControl(QUESTION);
    backend.setFunction('coachAsk', respondAsCoach);

    await pressControl('Try again');

    expect(screen.getByText(ANSWER)).toBeVisible();
    expect(screen.queryByText('The coach didn’t answer.')).toBeNull();
  });

  it('keeps the typed question when it cannot be stored', async () => {
    const { keyValueStore } = await openConversation();
    await typeText('Your question', 'Is 1:30 realistic?');
    keyValueStore.setFailure('write');

    await pressControl('Send');

    expect(screen.getByDisplayValue('Is 1:30 realistic?')).toBeVisible();
    expect(screen.getByText(/That didn’t save/)).toBeVisible();
  });

  it('refuses a question over 1,000 characters', async () => {
    await openConversation();

    await typeText('Your question', 'a'.repeat(1001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText(/Shorten it to 1000/)).toBeVisible();
  });

  it('clears the conversation after a confirmation', async () => {
    await openConversation();
    await pressControl(QUESTION);

    await pressControl('More');
    await pressControl('Clear conversation');
    await pressControl('Clear');

    expect(screen.getByText('What do you want to know?')).toBeVisible();
  });
});
