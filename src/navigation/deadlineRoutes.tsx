import { DeadlineFormScreen } from '../screens/deadlines/DeadlineFormScreen';
import { ReminderSettingsScreen } from '../screens/deadlines/ReminderSettingsScreen';
import { MainStack } from './routes';

export type DeadlineParamList = {
  DeadlineForm: { deadlineId?: string };
  ReminderSettings: undefined;
};

export const deadlineScreens = (
  <MainStack.Group>
    <MainStack.Screen name="DeadlineForm" component={DeadlineFormScreen} />
    <MainStack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
  </MainStack.Group>
);
