import type { PermissionState } from '../../src/services/PermissionState';

/** A permission that starts undetermined and, like the system's, prompts only once. */
export function createFakePermission() {
  let permission: PermissionState = 'undetermined';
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
