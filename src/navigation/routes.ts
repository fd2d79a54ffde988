import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  HomeTab: undefined;
  PlanTab: undefined;
  HistoryTab: undefined;
  CoachTab: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RaceSetup: { targetSec?: number } | undefined;
  LiveRace: undefined;
  FinishSummary: undefined;
  /** Without `raceId`, these two screens work on the unsaved race. */
  FixSplits: { raceId?: string } | undefined;
  ShareRace: { raceId?: string } | undefined;
  /** With `raceId`, edits that race. */
  LogRace: { raceId?: string; shouldPaste?: boolean } | undefined;
  RaceDetail: { raceId: string };
  Predictor: undefined;
  PlanSetup: undefined;
  SessionDetail: { sessionId: string };
  LiveWorkout: undefined;
  WorkoutSummary: undefined;
  HeartRateSensor: undefined;
  WatchMirror: undefined;
  Upgrade: undefined;
  Legal: { document: 'privacy' | 'terms' };
  Settings: undefined;
  EditProfile: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
