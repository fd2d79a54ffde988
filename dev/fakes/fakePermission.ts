import type { PermissionState } from '../../src/services/PermissionState';

/** A permission that prompts only once, like the system's. */
export function createFakePermission(initialState: PermissionState = 'undetermined') {
  let permission = initialState;
  let promptAnswer: PermissionState = 'granted';
  return {
    getPermission: async (): Promise<PermissionState> => permission,
    async requestPermission(): Promise<PermissionState> {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return permission;
    },
    setPermission(state: PermissionState) {
      permission = state;
    },
    /** Sets what the athlete answers to the prompt. */
    setPermissionAnswer(answer: 'granted' | 'denied') {
      promptAnswer = answer;
    },
  };
}

export type FakePermission = ReturnType<typeof createFakePermission>;
