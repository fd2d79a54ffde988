import type { Athlete } from '../../../dev/samples/seedAthlete';
import { buildProfile } from '../../../dev/samples/sampleRecords';
import { startDevice } from '../../../test/startDevice';
import { getItem } from '../../domain/getItem';
import { getAccess } from '../../domain/tiers/access';
import { encodePhoneMessage } from '../../domain/watch/messageCodec';
import { createContextMessage } from './createContextMessage';
import { createSessionOption, type WatchSources } from './createStartOptions';

async function createSources(profileOverrides: Athlete['profile'] = {}): Promise<WatchSources> {
  const profile = buildProfile({ raceDate: '2027-04-05', ...profileOverrides });
  const { stores, services } = await startDevice({ profile, hasPlan: true });
  return {
    ...stores.records.state.getState(),
    profile,
    access: getAccess('paid'),
    isSpeechMuted: false,
    nowMs: services.clock.now(),
  };
}

function getSimulation({ sessions }: WatchSources) {
  return getItem(
    sessions.filter(({ type, status }) => type === 'race_sim' && status === 'planned'),
    0,
  );
}

describe('createContextMessage', () => {
  it.each<Athlete['profile']>([
    { division: 'open' },
    { division: 'doubles', teamType: 'mixed' },
    { division: 'relay', teamType: 'women' },
  ])('returns a valid message with 7 sessions for %j', async profile => {
    const message = createContextMessage(await createSources(profile), 1);

    expect(JSON.parse(encodePhoneMessage(message)).sessions).toHaveLength(7);
  });

  it('drops the last sessions to stay within the size limit', async () => {
    const sources = await createSources();
    const sessions = Array(7).fill({
      ...getSimulation(sources),
      steps: sources.sessions.flatMap(({ steps }) => steps).slice(0, 40),
      type: 'tempo_intervals',
    });

    const message = createContextMessage({ ...sources, sessions }, 1);

    expect(message.sessions.length).toBeLessThan(7);
    expect(() => encodePhoneMessage(message)).not.toThrow();
  });

  it('returns the same id for the same content', async () => {
    const sources = await createSources();

    expect(createContextMessage(sources, 2).id).toBe(createContextMessage(sources, 1).id);
  });
});

describe('createSessionOption', () => {
  it('runs a simulation on the race timer', async () => {
    const sources = await createSources();
    const session = getSimulation(sources);

    expect(createSessionOption(session, sources)).toMatchObject({
      setup: { sessionId: session.id, race: { raceType: 'simulation' } },
      comparison: { reference: 'plan' },
    });
  });

  it('leaves the targets out of a free athlete’s simulation', async () => {
    const sources = { ...(await createSources()), access: getAccess('free') };

    const { setup } = createSessionOption(getSimulation(sources), sources);

    expect(setup.race?.segmentTargets).toBeNull();
  });
});
