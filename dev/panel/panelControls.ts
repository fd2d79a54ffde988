import { lowerCase, upperFirst } from 'es-toolkit/string';

import type { PermissionState } from '../../src/services/PermissionState';
import type { DevPhone } from '../createDevPhone';
import { APPLE_OUTCOMES, TEST_ACCOUNTS } from '../fakes/fakeAppleSignIn';
import type { FakePermission } from '../fakes/fakePermission';
import { SAMPLE_ATHLETES, type SampleAthleteName } from '../samples/sampleAthletes';

export interface PanelControl {
  title: string;
  /** The choice that is active at launch. Absent when the choices are one-off actions. */
  initialChoice?: string;
  choices: Record<string, () => unknown>;
}

function toChoices<Name extends string>(names: readonly Name[], choose: (name: Name) => unknown) {
  return Object.fromEntries(names.map(name => [upperFirst(lowerCase(name)), () => choose(name)]));
}

function listSimulationControls({ services, restartApp }: DevPhone): PanelControl[] {
  const { clock, heartRateMonitor, keyValueStore, locationTracker, network } = services;
  return [
    {
      title: 'Clock',
      initialChoice: 'Real time',
      choices: {
        'Real time': () => clock.setSpeed(1),
        '10×': () => clock.setSpeed(10),
        'Race in 90 s': () => clock.setSpeed(60),
        Stopped: () => clock.setSpeed(0),
      },
    },
    {
      title: 'App',
      choices: {
        'Skip 1 min': () => clock.advance(60_000),
        'Skip 5 min': () => clock.advance(300_000),
        'Kill and reopen': () => restartApp(),
      },
    },
    {
      title: 'GPS pace',
      initialChoice: 'Indoors',
      choices: {
        Indoors: () => locationTracker.setPace(null),
        '4:30': () => locationTracker.setPace(270),
        '5:15': () => locationTracker.setPace(315),
        '6:15': () => locationTracker.setPace(375),
      },
    },
    {
      title: 'Heart rate',
      initialChoice: 'Silent',
      choices: {
        Silent: () => heartRateMonitor.setHeartRate(null),
        '135 bpm': () => heartRateMonitor.setHeartRate(135),
        '171 bpm': () => heartRateMonitor.setHeartRate(171),
      },
    },
    {
      title: 'Network',
      initialChoice: 'Online',
      choices: { Online: () => network.setOnline(true), Offline: () => network.setOnline(false) },
    },
    {
      title: 'Storage failure',
      initialChoice: 'None',
      choices: toChoices(['none', 'write', 'read'], keyValueStore.setFailure),
    },
  ];
}

function listPermissionControls({ services }: DevPhone): PanelControl[] {
  const permissions: Record<
    string,
    Pick<FakePermission, 'setPermission' | 'setPermissionAnswer'>
  > = {
    Location: services.locationTracker,
    Notification: services.notifier,
    Bluetooth: services.heartRateMonitor,
    Health: services.health,
  };
  return Object.entries(permissions).map(([name, fake]) => {
    function setPermission(state: PermissionState, answer: 'granted' | 'denied' = 'granted') {
      fake.setPermission(state);
      fake.setPermissionAnswer(answer);
      // The app rereads its permissions when it returns from the system settings.
      services.appLifecycle.enterForeground();
    }
    return {
      title: `${name} permission`,
      choices: {
        Granted: () => setPermission('granted'),
        Denied: () => setPermission('denied'),
        'Ask, allow': () => setPermission('undetermined', 'granted'),
        'Ask, refuse': () => setPermission('undetermined', 'denied'),
      },
    };
  });
}

function listAccountControls({ services: { appleSignIn, billing } }: DevPhone): PanelControl[] {
  return [
    {
      title: 'Apple account',
      initialChoice: 'Alex',
      choices: toChoices(TEST_ACCOUNTS, appleSignIn.setAccount),
    },
    {
      title: 'Apple sign-in',
      initialChoice: 'Approved',
      choices: toChoices(APPLE_OUTCOMES, appleSignIn.setOutcome),
    },
    {
      title: 'Next purchase',
      choices: toChoices(['pending', 'cancelled', 'refused'], billing.setNextPurchaseOutcome),
    },
    {
      title: 'Store',
      choices: {
        'Approve pending': () => billing.approvePendingPurchase(),
        Expire: () => billing.expireSubscription(),
        Unavailable: () => billing.setAvailable(false),
        Available: () => billing.setAvailable(true),
      },
    },
  ];
}

export function listPanelControls(phone: DevPhone): PanelControl[] {
  const athleteNames = Object.keys(SAMPLE_ATHLETES) as SampleAthleteName[];
  return [
    { title: 'Replace data with', choices: toChoices(athleteNames, phone.loadSampleAthlete) },
    ...listSimulationControls(phone),
    ...listAccountControls(phone),
    ...listPermissionControls(phone),
  ];
}
