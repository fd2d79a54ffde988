import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReminderNavigation } from '../hooks/useReminderNavigation';
import { useWatchNavigation } from '../hooks/useWatchNavigation';
import { CoachScreen } from '../screens/Coach/CoachScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { createTabStack } from './createTabStack';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const HomeStack = createTabStack('Home', HomeScreen);
const PlanStack = createTabStack('Plan', PlanScreen);
const HistoryStack = createTabStack('History', HistoryScreen);
const CoachStack = createTabStack('Coach', CoachScreen);

export function Tabs() {
  useReminderNavigation();
  useWatchNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen name="PlanTab" component={PlanStack} />
      <Tab.Screen name="HistoryTab" component={HistoryStack} />
      <Tab.Screen name="CoachTab" component={CoachStack} />
    </Tab.Navigator>
  );
}
