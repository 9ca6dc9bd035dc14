import type { ConfigContext, ExpoConfig } from 'expo/config';
import { env } from 'node:process';

/** Adds the release settings to app.json. A build without an HTTPS `API_URL` fails here. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { API_URL: apiUrl = '', GOOGLE_SERVICES_FILE: googleServicesFile } = env;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL, received "${apiUrl}".`);
  }
  return { ...config, android: { ...config.android, googleServicesFile }, extra: { apiUrl } };
}
