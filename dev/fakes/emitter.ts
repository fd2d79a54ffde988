import type { Unsubscribe } from '../../src/services/Unsubscribe';

export function createEmitter<Arguments extends unknown[] = []>() {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    subscribe(listener: (...eventArguments: Arguments) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(...eventArguments: Arguments): void {
      [...listeners].forEach(listener => listener(...eventArguments));
    },
  };
}
