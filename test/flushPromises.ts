/** Resolves after every pending promise callback has run. Needs real timers. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
