import { ApplicationStatusScreen } from '../screens/monitor/ApplicationStatusScreen';
import { CheckResultScreen } from '../screens/monitor/CheckResultScreen';
import { TicketDetailScreen } from '../screens/monitor/TicketDetailScreen';
import { TicketsScreen } from '../screens/monitor/TicketsScreen';
import { MainStack } from './routes';

export type MonitorParamList = {
  CheckResult: { kind: 'driver' | 'vehicle' };
  Tickets: undefined;
  TicketDetail: { summonsNumber: string };
  ApplicationStatus: undefined;
};

export const monitorScreens = (
  <MainStack.Group>
    <MainStack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
    <MainStack.Screen name="CheckResult" component={CheckResultScreen} />
    <MainStack.Screen name="TicketDetail" component={TicketDetailScreen} />
    <MainStack.Screen name="Tickets" component={TicketsScreen} />
  </MainStack.Group>
);
