import type { ReactElement } from 'react';

import { useMonitoringSync } from '../hooks/alerts/useMonitoringSync';
import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { useReminderSync } from '../hooks/deadlines/useReminderSync';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { SupportReportScreen } from '../screens/support/SupportReportScreen';
import { deadlineScreens } from './deadlineRoutes';
import { examScreens } from './examRoutes';
import { monitorScreens } from './monitorRoutes';
import { MainStack } from './routes';
import { settingsScreens } from './settingsRoutes';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Holds the app-wide effects, so that their state changes do not render the navigator again. */
function BackgroundTasks(): null {
  useEntitlementSync();
  useMonitoringSync();
  useReminderSync();
  useNotificationNavigation();
  return null;
}

/** The first route of the stack. It stays mounted under every other screen. */
function HomeRoute(): ReactElement {
  return (
    <>
      <TabNavigator />
      <BackgroundTasks />
    </>
  );
}

export function MainNavigator(): ReactElement {
  return (
    <MainStack.Navigator screenOptions={{ headerShown: false }}>
      <MainStack.Screen name="Tabs" component={HomeRoute} />
      {monitorScreens}
      {deadlineScreens}
      {examScreens}
      {settingsScreens}
      <MainStack.Screen name="Alerts" component={AlertsScreen} />
      <MainStack.Screen name="SupportReport" component={SupportReportScreen} />
      <MainStack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </MainStack.Navigator>
  );
}
