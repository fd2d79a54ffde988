/** The `demo-` prefix keeps the Firebase CLI from using any real project. */
export const EMULATOR_PROJECT_ID = 'demo-splitline';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_BASE_PORT = 9400;
/** The tests and the benchmarks have ports of their own, so they can run beside `npm run dev`. */
export const TEST_BASE_PORT = 9500;
export const BENCH_BASE_PORT = 9600;

export interface EmulatorAddress {
  host: string;
  basePort: number;
}

export function getEmulatorPorts(basePort: number) {
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    firestoreWebsocket: basePort + 3,
    hub: basePort + 4,
    logging: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
  };
}
