import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { advanceClock, pressControl, renderApp, settleApp } from '../../../test/renderApp';
import { BackendError } from '../../services/BackendError';

const START_TRIAL = 'Start 7-day free trial';

async function openSettings() {
  const phone = await renderApp();
  await pressControl('Settings');
  return phone;
}

async function openUpgrade() {
  const phone = await openSettings();
  await pressControl(/Get Splitline Plus/);
  return phone;
}

async function openUnverifiedPurchase() {
  const phone = await openUpgrade();
  phone.backend.setFunction('verifyPurchase', () => {
    throw new BackendError('deadline-exceeded', 'verifyPurchase timed out');
  });
  await pressControl(START_TRIAL);
  return phone;
}

it("returns to Settings with the trial's end after a purchase", async () => {
  await openUpgrade();

  await pressControl(START_TRIAL);

  expect(screen.getByText('Free trial ends 18 Jan 2027')).toBeOnTheScreen();
});

it('states the renewal price of the selected period', async () => {
  await openUpgrade();

  await pressControl(/Monthly/, 'radio');

  expect(screen.getByText('Then $5.99 a month. Renews until you cancel.')).toBeOnTheScreen();
});

it('says that the store refused the purchase', async () => {
  const { billing } = await openUpgrade();
  billing.setNextPurchaseOutcome('refused');

  await pressControl(START_TRIAL);

  expect(screen.getByText(/The store declined the purchase/)).toBeOnTheScreen();
});

it('offers no second purchase while the first is unverified', async () => {
  await openUnverifiedPurchase();

  expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
});

it('says why Plus stays locked when a second check refuses the purchase', async () => {
  const { backend } = await openUnverifiedPurchase();
  backend.setFunction('verifyPurchase', () => ({ proofStatus: 'invalid', entitlement: null }));

  await pressControl('Check again');

  expect(screen.getByText(/If you were charged/)).toBeOnTheScreen();
});

it('offers to move a subscription that another account holds, not to buy a second', async () => {
  const { backend, billing, appLifecycle } = await openUpgrade();
  backend.setFunction('verifyPurchase', () => ({ proofStatus: 'claimed', entitlement: null }));
  await billing.grantSubscription('yearly', false);

  act(() => appLifecycle.enterForeground());
  await settleApp();

  expect(screen.getByRole('button', { name: 'Move it to this account' })).toBeOnTheScreen();
});

it('replaces the offline notice with prices when the connection returns', async () => {
  const { network } = await openSettings();
  act(() => network.setOnline(false));
  await pressControl(/Get Splitline Plus/);
  expect(screen.getByText(/Connect to subscribe/)).toBeOnTheScreen();

  act(() => network.setOnline(true));
  await settleApp();

  expect(screen.getByText('$39.99')).toBeOnTheScreen();
});

it('offers no second trial after the first has expired', async () => {
  const phone = await openUpgrade();
  await pressControl(START_TRIAL);
  await advanceClock(phone, 7 * millisecondsInDay);

  await pressControl(/Get Splitline Plus/);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

it('opens the subscription terms', async () => {
  await openUpgrade();

  await pressControl('Terms');

  expect(screen.getByRole('heading', { name: 'Price and renewal' })).toBeOnTheScreen();
});

it('advertises watch pacing only on iPhone', async () => {
  const { platform } = await openUpgrade();

  expect(screen.queryAllByText('Pacing on your watch')).toHaveLength(platform === 'ios' ? 1 : 0);
});
