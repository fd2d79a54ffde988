import type { Profile } from '../../src/domain/schemas/profile';
import type { Race } from '../../src/domain/schemas/race';
import type { Services } from '../../src/services/Services';
import { createStoreContext } from '../../src/stores/createStoreContext';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedSamplePlan } from './samplePlan';
import { buildProfile } from './sampleRecords';
import { seedSubscriber } from './subscriber';

export interface Athlete {
  profile?: Partial<Profile>;
  races?: readonly Race[];
  isSubscriber?: boolean;
  /** Needs `profile.raceDate`. */
  hasPlan?: boolean;
}

/** Stores an onboarded athlete on a simulated phone. Call it before the app starts. */
export async function seedAthlete(
  services: Services & Pick<FakeServices, 'billing'>,
  { profile, races = [], isSubscriber, hasPlan }: Athlete,
): Promise<void> {
  const context = createStoreContext(services);
  await context.repository.save('profiles', [buildProfile(profile)]);
  await context.repository.save('races', races);
  if (hasPlan) {
    await seedSamplePlan(context);
  }
  if (isSubscriber) {
    await seedSubscriber(services);
  }
}
