import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { darkColors, type Colors } from '../constants/theme';
import { ProfileContext } from '../context/ProfileContext';
import { useEntitlementsQuery } from '../hooks/billing/useEntitlements';
import { useDeletionRequest, useServiceResumption } from '../hooks/settings/useDataDeletion';
import { usePendingDeletionSync } from '../hooks/settings/usePendingDeletionSync';
import { useColors } from '../hooks/useColors';
import { useProfileQuery } from '../hooks/useProfile';
import { DataDeletionScreen } from '../screens/settings/DataDeletionScreen';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

function createNavigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.accent,
    },
  };
}

/** Shows onboarding until a profile exists. The splash screen covers the first storage reads. */
export function RootNavigator(): ReactElement | null {
  const { i18n } = useTranslation();
  const colors = useColors();
  const profileQuery = useProfileQuery();
  const entitlementsQuery = useEntitlementsQuery();
  const deletionRequestQuery = useDeletionRequest();
  const profile = profileQuery.data;
  const language = profile?.language;
  usePendingDeletionSync();
  useServiceResumption(profile?.id);
  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  if (profileQuery.isLoadingError) throw profileQuery.error;
  if (deletionRequestQuery.isLoadingError) throw deletionRequestQuery.error;
  if (profileQuery.isPending || deletionRequestQuery.isPending || !entitlementsQuery.isFetched) {
    return null;
  }
  return (
    <NavigationContainer theme={createNavigationTheme(colors)} onReady={hideSplashScreen}>
      {deletionRequestQuery.data ? (
        <DataDeletionScreen />
      ) : profile ? (
        <ProfileContext value={profile}>
          <MainNavigator />
        </ProfileContext>
      ) : (
        <OnboardingNavigator />
      )}
    </NavigationContainer>
  );
}
