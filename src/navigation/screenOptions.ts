import type { StackNavigationOptions } from '@react-navigation/stack';

import { colors } from '../theme';

/** Screens draw their own headers. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1, backgroundColor: colors.canvas },
};

/** A task that slides up and has a close button. */
export const TASK_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** Merged over the other options under Reduce Motion, which the stack does not read itself. */
export const REDUCED_MOTION_OPTIONS: StackNavigationOptions = { animation: 'fade' };

/** A running or unsaved activity, which a stray swipe must not leave. */
export const ACTIVITY_OPTIONS: StackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};
