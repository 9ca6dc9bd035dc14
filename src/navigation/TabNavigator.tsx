import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useProfile } from '../hooks/useProfile';
import { DeadlinesScreen } from '../screens/deadlines/DeadlinesScreen';
import { ExamHomeScreen } from '../screens/exam/ExamHomeScreen';
import { MonitorScreen } from '../screens/monitor/MonitorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { mode } = useProfile();
  return (
    <Tab.Navigator
      initialRouteName={mode === 'candidate' ? 'Exam' : 'Monitor'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Monitor" component={MonitorScreen} />
      <Tab.Screen name="Deadlines" component={DeadlinesScreen} />
      <Tab.Screen name="Exam" component={ExamHomeScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
