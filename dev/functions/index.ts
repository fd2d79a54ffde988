import { createAppleSignInRedirect } from '../../functions/src/account/appleSignInRedirect';
import { createDeleteAccountData } from '../../functions/src/account/deleteAccountData';
import { createBenchmarks } from '../../functions/src/benchmarks/createBenchmarks';
import { createVerifyPurchase } from '../../functions/src/billing/createVerifyPurchase';
import { createCoachAsk } from '../../functions/src/coach/createCoachAsk';
import { initializeServer } from '../../functions/src/initializeServer';
import { fakeAppleTokenRevoker } from './fakeAppleTokenRevoker';
import { fakeStoreVerifier } from './fakeStoreVerifier';

const { billing, guard } = initializeServer({
  apple: fakeStoreVerifier,
  google: fakeStoreVerifier,
});

export const appleSignInRedirect = createAppleSignInRedirect();
export const deleteAccountData = createDeleteAccountData(billing.repository, fakeAppleTokenRevoker);
export const verifyPurchase = createVerifyPurchase(billing);
export const benchmarks = createBenchmarks({ guard });
export const coachAsk = createCoachAsk({ guard });
