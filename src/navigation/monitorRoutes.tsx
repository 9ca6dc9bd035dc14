import { ApplicationStatusScreen } from '../screens/monitor/ApplicationStatusScreen';
import { CheckResultScreen } from '../screens/monitor/CheckResultScreen';
import { TicketsScreen } from '../screens/monitor/TicketsScreen';
import { MainStack } from './routes';

export type MonitorParamList = {
  CheckResult: { kind: 'driver' | 'vehicle' };
  Tickets: undefined;
  ApplicationStatus: undefined;
};

export const monitorScreens = (
  <MainStack.Group>
    <MainStack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
    <MainStack.Screen name="CheckResult" component={CheckResultScreen} />
    <MainStack.Screen name="Tickets" component={TicketsScreen} />
  </MainStack.Group>
);
