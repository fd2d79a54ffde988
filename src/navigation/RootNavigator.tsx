import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRecords } from '../hooks/useRecords';
import { useStores } from '../hooks/useStores';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { FinishSummaryScreen } from '../screens/FinishSummary/FinishSummaryScreen';
import { FixSplitsScreen } from '../screens/FixSplits/FixSplitsScreen';
import { HeartRateSensorScreen } from '../screens/HeartRateSensor/HeartRateSensorScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LiveRaceScreen } from '../screens/LiveRace/LiveRaceScreen';
import { LiveWorkoutScreen } from '../screens/LiveWorkout/LiveWorkoutScreen';
import { LogRaceScreen } from '../screens/LogRace/LogRaceScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PlanSetupScreen } from '../screens/PlanSetup/PlanSetupScreen';
import { PredictorScreen } from '../screens/Predictor/PredictorScreen';
import { RaceDetailScreen } from '../screens/RaceDetail/RaceDetailScreen';
import { RaceSetupScreen } from '../screens/RaceSetup/RaceSetupScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareRaceScreen } from '../screens/ShareRace/ShareRaceScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import { WatchMirrorScreen } from '../screens/WatchMirror/WatchMirrorScreen';
import { WorkoutSummaryScreen } from '../screens/WorkoutSummary/WorkoutSummaryScreen';
import type { Stores } from '../stores/createStores';
import { getResumeRoute } from '../stores/liveTimer/getResumeRoute';
import { colors } from '../theme';
import type { RootStackParamList } from './routes';
import {
  ACTIVITY_OPTIONS,
  REDUCED_MOTION_OPTIONS,
  STACK_OPTIONS,
  TASK_OPTIONS,
} from './screenOptions';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas },
};

/** Reopens a running or unsaved activity above the tabs. */
function getInitialState({ liveTimer, raceDraft }: Stores): InitialState | undefined {
  const name = getResumeRoute(liveTimer.state.getState(), raceDraft.state.getState());
  return name === null ? undefined : { routes: [{ name: 'Tabs' }, { name }] };
}

export function RootNavigator() {
  const stores = useStores();
  const hasProfile = useRecords(state => state.profile !== null);
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : {};
  const [initialState] = useState(() => getInitialState(stores));

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, ...motionOptions }}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="RaceSetup" component={RaceSetupScreen} />
            <Stack.Screen name="RaceDetail" component={RaceDetailScreen} />
            <Stack.Screen name="Predictor" component={PredictorScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="HeartRateSensor" component={HeartRateSensorScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Group screenOptions={{ ...TASK_OPTIONS, ...motionOptions }}>
              <Stack.Screen name="LogRace" component={LogRaceScreen} />
              <Stack.Screen name="FixSplits" component={FixSplitsScreen} />
              <Stack.Screen name="ShareRace" component={ShareRaceScreen} />
              <Stack.Screen name="PlanSetup" component={PlanSetupScreen} />
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
              <Stack.Screen name="WatchMirror" component={WatchMirrorScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={ACTIVITY_OPTIONS}>
              <Stack.Screen name="LiveRace" component={LiveRaceScreen} />
              <Stack.Screen name="FinishSummary" component={FinishSummaryScreen} />
              <Stack.Screen name="LiveWorkout" component={LiveWorkoutScreen} />
              <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
