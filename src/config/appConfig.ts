import Constants from 'expo-constants';

/** Returns the server address that app.config.ts validated at build time. */
export function getApiUrl(): string {
  return (Constants.expoConfig?.extra as { apiUrl: string }).apiUrl;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
