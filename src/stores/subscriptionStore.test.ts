import { millisecondsInDay } from 'date-fns/constants';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeVerifyPurchase } from '../../dev/fakes/fakeVerifyPurchase';
import { seedSubscriber } from '../../dev/samples/subscriber';
import { flushPromises } from '../../test/flushPromises';
import { startDevice, startStores } from '../../test/startDevice';
import { BackendError } from '../services/BackendError';
import { VERIFICATION_RETRY_MS } from './entitlementStore';

type Device = Awaited<ReturnType<typeof startDevice>>;

const ACCOUNT_ENTITLEMENT = {
  tier: 'paid',
  period: 'monthly',
  store: 'google',
  expiresAt: Date.UTC(2099, 0, 1),
  willRenew: true,
};

async function readTier({ stores }: Pick<Device, 'stores'>) {
  await flushPromises();
  return stores.subscription.state.getState().access.tier;
}

async function startTrialDevice() {
  const services = createFakeServices();
  await seedSubscriber(services, { tier: 'trial' });
  const device = await startDevice({}, services);
  await flushPromises();
  return device;
}

/** Returns a function that ends the outage. */
function timeOutVerification({ services: { backend, clock } }: Device) {
  backend.setFunction('verifyPurchase', () => {
    throw new BackendError('deadline-exceeded', 'verifyPurchase timed out');
  });
  return () => backend.setFunction('verifyPurchase', createFakeVerifyPurchase(clock));
}

describe('purchase', () => {
  it('starts the trial once the server has verified the proof', async () => {
    const device = await startDevice();

    expect(await device.stores.subscription.purchase('yearly')).toBe('subscribed');
    expect(await readTier(device)).toBe('trial');
  });

  it.each(['pending', 'cancelled', 'refused'] as const)(
    'leaves the tier unchanged when the purchase is %s',
    async outcome => {
      const device = await startDevice();
      device.services.billing.setNextPurchaseOutcome(outcome);

      expect(await device.stores.subscription.purchase('yearly')).toBe(outcome);
      expect(await readTier(device)).toBe('free');
    },
  );

  it('unlocks when a pending purchase is approved', async () => {
    const device = await startDevice();
    device.services.billing.setNextPurchaseOutcome('pending');
    await device.stores.subscription.purchase('monthly');

    await device.services.billing.approvePendingPurchase();

    expect(await readTier(device)).toBe('trial');
  });

  it('takes no payment while offline', async () => {
    const { services, stores } = await startDevice();
    services.network.setOnline(false);

    expect(await stores.subscription.purchase('yearly')).toBe('offline');
    expect(await services.billing.entitlement()).toBeNull();
  });

  it('takes no payment when no backend is configured', async () => {
    const { services, stores } = await startStores({ ...createFakeServices(), backend: null });

    expect(await stores.subscription.purchase('yearly')).toBe('unavailable');
    expect(await services.billing.entitlement()).toBeNull();
  });

  it('neither unlocks nor finishes a purchase that the server calls invalid', async () => {
    const device = await startDevice();
    const { backend, billing } = device.services;
    backend.setFunction('verifyPurchase', () => ({ proofStatus: 'invalid', entitlement: null }));

    expect(await device.stores.subscription.purchase('yearly')).toBe('invalid');
    expect(billing.finishedTokens).toEqual([]);
  });
});

describe('a verification timeout after payment', () => {
  async function startUnverifiedDevice() {
    const device = await startDevice();
    const endOutage = timeOutVerification(device);
    const outcome = await device.stores.subscription.purchase('yearly');
    endOutage();
    return { device, outcome };
  }

  it('keeps the features locked and reports the purchase as unverified', async () => {
    const { device, outcome } = await startUnverifiedDevice();

    expect([outcome, await readTier(device)]).toEqual(['unverified', 'free']);
  });

  it('finishes the store transaction only after a retry succeeds', async () => {
    const { billing, clock } = (await startUnverifiedDevice()).device.services;
    expect(billing.finishedTokens).toHaveLength(0);

    clock.advance(VERIFICATION_RETRY_MS);
    await flushPromises();

    expect(billing.finishedTokens).toHaveLength(1);
  });

  it('verifies the stored proof after a restart, even with the store unavailable', async () => {
    const { device } = await startUnverifiedDevice();
    device.services.billing.setAvailable(false);

    await device.restart();

    expect(await readTier(device)).toBe('trial');
  });
});

describe('restore', () => {
  it("unlocks the store account's subscription", async () => {
    const device = await startDevice();
    await flushPromises();
    await device.services.billing.grantSubscription('monthly', false);

    expect(await device.stores.subscription.restore()).toBe('subscribed');
  });

  it('reports that the store account has no subscription', async () => {
    const { stores } = await startDevice();

    expect(await stores.subscription.restore()).toBe('noSubscription');
  });
});

describe('the cached entitlement', () => {
  it('unlocks after an offline restart', async () => {
    const device = await startTrialDevice();
    device.services.network.setOnline(false);

    await device.restart();

    expect(await readTier(device)).toBe('trial');
  });

  it('survives a server outage', async () => {
    const device = await startTrialDevice();
    timeOutVerification(device);

    device.services.appLifecycle.enterForeground();

    expect(await readTier(device)).toBe('trial');
  });

  it('locks at its expiry while offline', async () => {
    const device = await startTrialDevice();
    device.services.network.setOnline(false);

    device.services.clock.advance(7 * millisecondsInDay);

    expect(await readTier(device)).toBe('free');
  });

  it('is replaced by a renewal that happened while the app was suspended', async () => {
    const device = await startTrialDevice();
    device.services.clock.jump(8 * millisecondsInDay);
    await device.services.billing.grantSubscription('yearly', false);

    device.services.appLifecycle.enterForeground();

    expect(await readTier(device)).toBe('paid');
  });

  it('opens from storage format 1', async () => {
    const services = { ...createFakeServices(), backend: null };
    services.keyValueStore.values.set(
      'splitline/device/entitlement',
      '{"version":1,"value":{"proof":{"store":"google","token":"play-token"},"proofStatus":"active","entitlement":{"tier":"paid","period":"monthly","store":"google","expiresAt":4070908800000,"willRenew":true}}}',
    );

    expect(await readTier(await startStores(services))).toBe('paid');
  });
});

describe('an account that subscribed on another device', () => {
  async function startSignedInDevice() {
    const device = await startDevice();
    device.services.backend.setFunction('verifyPurchase', () => ({
      proofStatus: 'absent',
      entitlement: ACCOUNT_ENTITLEMENT,
    }));
    await device.stores.account.signIn();
    await flushPromises();
    return device;
  }

  it('unlocks on sign-in', async () => {
    expect(await readTier(await startSignedInDevice())).toBe('paid');
  });

  it('locks on sign-out', async () => {
    const device = await startSignedInDevice();

    await device.stores.account.signOut();

    expect(await readTier(device)).toBe('free');
  });
});

describe('callPaidFunction', () => {
  it("attaches the device's proof", async () => {
    const { services, stores } = await startTrialDevice();
    services.backend.setFunction('echo', request => request);

    expect(await stores.subscription.callPaidFunction('echo', { value: 1 })).toEqual({
      value: 1,
      proof: await services.billing.entitlement(),
    });
  });

  it('locks after a refusal that the server confirms', async () => {
    const device = await startTrialDevice();
    const { backend } = device.services;
    backend.setFunction('verifyPurchase', () => ({ proofStatus: 'ended', entitlement: null }));
    backend.setFunction('coachAsk', () => {
      throw new BackendError('permission-denied', 'No active subscription');
    });

    await expect(device.stores.subscription.callPaidFunction('coachAsk', {})).rejects.toThrow();

    expect(await readTier(device)).toBe('free');
  });
});

it('makes no request for a guest who never subscribed', async () => {
  const { services } = await startDevice();

  services.appLifecycle.enterForeground();
  await flushPromises();

  expect(services.backend.requests).toEqual([]);
});
