import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startDevice } from '../../test/startDevice';
import type { PacingPlanDraft } from '../domain/schemas/pacingPlan';

const PLAN: PacingPlanDraft = {
  division: 'open',
  teamType: null,
  targetSec: 4800,
  segmentTargets: Array.from({ length: 24 }, () => 200),
  assignedSegments: Array.from({ length: 24 }, () => true),
  isTuned: false,
};

const FORMAT_1_KEY = 'splitline/pacingPlans/d6ff2e12-f87d-5165-a98b-dec88d82285c';
const FORMAT_1_VALUE = `{"version":1,"isPending":true,"record":{
  "id":"d6ff2e12-f87d-5165-a98b-dec88d82285c","updatedAt":1799658000000,"deletedAt":null,
  "targetSec":4800,"division":"relay","teamType":"mixed","isTuned":false,"sentToWatchAt":null,
  "segmentTargets":[300,50,250,300,50,250,300,50,250,300,50,250,300,50,250,300,50,250,300,50,250,300,20,280],
  "assignedSegments":[true,true,true,true,true,true,false,false,false,false,false,false,false,false,false,false,false,false,false,false,false,false,false,false]}}`;

describe('pacing store', () => {
  it('opens a plan stored in format 1', async () => {
    const services = createFakeServices();
    await services.keyValueStore.write([[FORMAT_1_KEY, FORMAT_1_VALUE]]);

    const { stores } = await startDevice({}, services);

    expect(stores.records.state.getState().pacingPlan).toMatchObject({
      targetSec: 4800,
      division: 'relay',
      teamType: 'mixed',
    });
  });

  it('stamps the plan when it is sent to the watch', async () => {
    const { stores, services } = await startDevice();
    await stores.pacing.savePlan(PLAN);

    await stores.pacing.markSentToWatch();

    expect(stores.records.state.getState().pacingPlan?.sentToWatchAt).toBe(services.clock.now());
  });

  it('keeps an unchanged plan marked as sent', async () => {
    const { stores, services } = await startDevice();
    await stores.pacing.savePlan(PLAN);
    await stores.pacing.markSentToWatch();

    await stores.pacing.savePlan(PLAN);

    expect(stores.records.state.getState().pacingPlan?.sentToWatchAt).toBe(services.clock.now());
  });

  it('marks a replaced plan as not sent', async () => {
    const { stores } = await startDevice();
    await stores.pacing.savePlan(PLAN);
    await stores.pacing.markSentToWatch();

    await stores.pacing.savePlan({ ...PLAN, division: 'pro' });

    expect(stores.records.state.getState().pacingPlan?.sentToWatchAt).toBeNull();
  });
});
