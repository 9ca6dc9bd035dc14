import type { DeadlineType } from '../domain/deadlines/deadline';
import { DeadlineFormScreen } from '../screens/deadlines/DeadlineFormScreen';
import { ReminderSettingsScreen } from '../screens/deadlines/ReminderSettingsScreen';
import { MainStack } from './routes';

export type DeadlineParamList = {
  /** Without `deadlineId` the form adds a deadline, which starts as `type`. */
  DeadlineForm: { deadlineId?: string; type?: DeadlineType };
  ReminderSettings: undefined;
};

export const deadlineScreens = (
  <MainStack.Group>
    <MainStack.Screen
      name="DeadlineForm"
      component={DeadlineFormScreen}
      // A tapped reminder opens above the form of another deadline, which keeps its typed text.
      getId={({ params }) => params.deadlineId ?? 'new'}
    />
    <MainStack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
  </MainStack.Group>
);
