import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  getEmulatorPorts,
  LOOPBACK_HOST,
  type EmulatorAddress,
} from '../emulators/emulatorAddress';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function writeJson(filePath: string, value: unknown) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

function buildFirebaseConfig({ host, basePort }: EmulatorAddress) {
  const ports = getEmulatorPorts(basePort);
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

/**
 * Writes a Firebase project directory for one set of emulators, since the CLI reads hosts and
 * ports from firebase.json only. Returns the directory and the environment to run the CLI in.
 */
export function writeEmulatorProject(address: EmulatorAddress) {
  const directory = path.join(ROOT_DIRECTORY, 'dev/functions/dist', String(address.basePort));
  rmSync(directory, { recursive: true, force: true });
  writeJson(path.join(directory, 'firebase.json'), buildFirebaseConfig(address));
  cpSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(directory, 'functions/package.json'),
  );
  // The CLI downloads a message of the day unless its settings hold a recent one. Settings of
  // its own also keep the developer's Firebase login away from the emulated functions.
  writeJson(path.join(directory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  const environment = {
    ...process.env,
    XDG_CONFIG_HOME: directory,
    // Without these the CLI queries npm for updates, and the Admin SDK probes a metadata server.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    METADATA_SERVER_DETECTION: 'none',
    // Seconds. The default of 10 is too short while Metro or Jest compiles on a small machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  return { directory, environment };
}
