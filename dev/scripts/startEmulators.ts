import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context as createBuildContext } from 'esbuild';

import { getBuildOptions } from '../../functions/buildOptions';
import { EMULATOR_PROJECT_ID, type EmulatorAddress } from '../emulators/emulatorAddress';
import { ROOT_DIRECTORY, writeEmulatorProject } from './writeEmulatorProject';

const CLI_ARGUMENTS = [
  'emulators:start',
  '--only=auth,firestore,functions',
  `--project=${EMULATOR_PROJECT_ID}`,
];

export interface Emulators {
  /** Rejects when the emulators fail before they are ready. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

/** A second start on the same ports would replace the files of the running emulators. */
async function assertPortIsFree({ host, basePort }: EmulatorAddress) {
  const server = createServer().listen(basePort, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(`Cannot start the Firebase emulators. Are they running? ${String(error)}`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}

/** Starts the Auth, Firestore and Functions emulators, and rebuilds the functions on each edit. */
export async function startEmulators(address: EmulatorAddress): Promise<Emulators> {
  await assertPortIsFree(address);
  const { directory, environment } = writeEmulatorProject(address);
  const build = await createBuildContext(
    getBuildOptions(
      path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
      path.join(directory, 'functions/dist/index.js'),
    ),
  );
  await build.rebuild();
  await build.watch();

  const logPath = path.join(directory, 'emulators.log');
  const log = createWriteStream(logPath);
  const cli = spawn('firebase', CLI_ARGUMENTS, { cwd: directory, env: environment });
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  const closed = new Promise(resolve => cli.once('close', resolve));

  const errorLines: string[] = [];
  let isShuttingDown = false;
  const output = createInterface(cli.stdout).on('line', line => {
    isShuttingDown ||= line.includes('Starting a clean shutdown');
    if (line.includes('downloading cloud-firestore-emulator')) {
      console.log('Downloading the Firestore emulator. This happens once.');
    }
    if (line.includes('Error:')) {
      errorLines.push(line);
    }
  });

  const ready = new Promise<void>((resolve, reject) => {
    output.on('line', line => {
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    cli.once('error', error => {
      reject(new Error(`Cannot run the Firebase CLI (see README.md): ${error.message}`));
    });
    cli.once('close', exitCode => {
      if (!cli.killed && !isShuttingDown) {
        const summary = `The Firebase emulators exited with code ${exitCode}: see ${logPath}`;
        reject(new Error([...errorLines, summary].join('\n')));
      }
    });
  });

  return {
    ready,
    async stop() {
      // Ctrl-C also reaches the CLI, and a second signal makes it abandon its clean shutdown.
      if (!isShuttingDown) {
        cli.kill('SIGINT');
      }
      await Promise.all([closed, build.dispose()]);
    },
  };
}
