import { spawn } from 'node:child_process';

/**
 * Resolves at Ctrl-C or a termination signal. The listeners stay installed, so a repeated signal
 * cannot end the script before it has stopped its child processes.
 */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}

/** Runs a Node script on this terminal until it ends or a stop signal arrives; returns its exit code. */
export function runNodeScript(
  scriptPath: string,
  scriptArguments: readonly string[],
  environment: Record<string, string>,
): Promise<number> {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  void waitForStopSignal().then(() => child.kill('SIGINT'));
  return new Promise(resolve => child.once('close', exitCode => resolve(exitCode ?? 1)));
}

/** Runs `main`, and exits with the code that it returns, or with 1 and its error message. */
export function runMain(main: () => Promise<number>): void {
  main().then(
    exitCode => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
