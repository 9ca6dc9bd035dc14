import type { Identifiers } from '../domain/profile';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { MainStack } from './routes';

export type SettingsParamList = {
  EditProfile: { focusField?: keyof Identifiers };
  Legal: { document: 'disclaimer' | 'dataSources' | 'privacy' | 'terms' };
};

export const settingsScreens = (
  <MainStack.Group>
    <MainStack.Screen name="EditProfile" component={EditProfileScreen} />
    <MainStack.Screen name="Legal" component={LegalScreen} />
  </MainStack.Group>
);
