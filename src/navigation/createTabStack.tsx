import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { STACK_OPTIONS } from './screenOptions';

/** Returns a tab's own stack, with `component` as its first screen. */
export function createTabStack(name: string, component: ComponentType) {
  const Stack = createStackNavigator();
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={name} component={component} />
      </Stack.Navigator>
    );
  };
}
