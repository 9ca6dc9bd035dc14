import { env } from 'node:process';

const {
  DATABASE_URL = 'postgresql:///rooflight',
  REDIS_URL = 'redis://localhost:6379/0',
  E2E_API_PORT = '8390',
  E2E_APP_PORT = '8391',
} = env;

function replacePath(url: string, getPath: (currentPath: string) => string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname);
  return parsedUrl.href;
}

/** The settings of the stack under test, which shares no port or data with `npm run dev`. */
export const stackEnvironment = {
  DATABASE_URL: replacePath(DATABASE_URL, (databasePath) => `${databasePath}_e2e`),
  REDIS_URL: replacePath(REDIS_URL, () => '/7'),
  API_HOST: '127.0.0.1',
  API_PORT: E2E_API_PORT,
  APP_PORT: E2E_APP_PORT,
  // Every test has the same client address, and an hourly window would span several runs.
  RATE_LIMIT__REGISTRATIONS_PER_ADDRESS: '1000/minute',
  RATE_LIMIT__REPORTS_PER_ADDRESS: '1000/minute',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export const apiUrl = `http://127.0.0.1:${E2E_API_PORT}`;
export const appUrl = `http://localhost:${E2E_APP_PORT}`;
