import type { Identifiers } from '../domain/profile';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { ModeSettingsScreen } from '../screens/settings/ModeSettingsScreen';
import { MainStack } from './routes';

export type SettingsParamList = {
  EditProfile: { focusField?: keyof Identifiers };
  Legal: { document: 'disclaimer' | 'dataSources' | 'privacy' | 'terms' };
  ModeSettings: undefined;
};

export const settingsScreens = (
  <MainStack.Group>
    <MainStack.Screen name="EditProfile" component={EditProfileScreen} />
    <MainStack.Screen name="Legal" component={LegalScreen} />
    <MainStack.Screen name="ModeSettings" component={ModeSettingsScreen} />
  </MainStack.Group>
);
