import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';

const Stack = createNativeStackNavigator<{ Disclaimer: undefined }>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    </Stack.Navigator>
  );
}
