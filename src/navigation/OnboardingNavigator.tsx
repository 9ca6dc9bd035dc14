import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { Profile } from '../domain/profile';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { ModeScreen } from '../screens/onboarding/ModeScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import type { SettingsParamList } from './settingsRoutes';

type OnboardingParamList = {
  Disclaimer: undefined;
  Legal: SettingsParamList['Legal'];
  Mode: Pick<Profile, 'disclaimerAcceptedAt'>;
  ProfileSetup: Pick<Profile, 'disclaimerAcceptedAt' | 'mode'>;
};

export type OnboardingScreenProps<RouteName extends keyof OnboardingParamList> =
  NativeStackScreenProps<OnboardingParamList, RouteName>;

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Mode" component={ModeScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
