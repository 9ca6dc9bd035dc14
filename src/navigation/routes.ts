import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PaidFeature } from '../domain/billing/entitlements';
import type { ReportSubject } from '../domain/support/supportReport';
import type { DeadlineParamList } from './deadlineRoutes';
import type { ExamParamList } from './examRoutes';
import type { MonitorParamList } from './monitorRoutes';
import type { SettingsParamList } from './settingsRoutes';

export type TabParamList = {
  Monitor: undefined;
  Deadlines: undefined;
  Exam: undefined;
  Settings: undefined;
};

export type MainParamList = MonitorParamList &
  DeadlineParamList &
  ExamParamList &
  SettingsParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    /** With `pushedAlertId`, the inbox opens that alert once it is on the phone. */
    Alerts: { pushedAlertId?: string } | undefined;
    /** `nextRouteName` replaces the Paywall once `feature` is unlocked. The default is to go back. */
    Paywall: { feature: PaidFeature; nextRouteName?: 'MockInstructions' | 'WeakTopics' };
    SupportReport: ReportSubject;
  };

export type ScreenProps<RouteName extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  RouteName
>;

export const MainStack = createNativeStackNavigator<MainParamList>();

declare global {
  // React Navigation types `useNavigation` through this declaration merge.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MainParamList {}
  }
}
