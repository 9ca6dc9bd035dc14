/** `npm run dev`: prepares the database, then runs the API, the worker and Expo until Ctrl-C. */
import concurrently from 'concurrently';
import { spawn, spawnSync } from 'node:child_process';

const API_HOST = process.env.API_HOST ?? '0.0.0.0';
const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const env = { ...process.env, API_PORT, EXPO_PUBLIC_API_PORT: API_PORT };

const preparation = spawnSync('poetry run python -m dev.prepare', {
  cwd: 'server',
  env,
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const server = concurrently(
  [
    {
      name: 'api',
      command: `poetry run uvicorn dev.api:app --host ${API_HOST} --port ${API_PORT} --reload --reload-dir src --reload-dir dev`,
    },
    {
      name: 'worker',
      command: `poetry run celery -A dev.worker --quiet worker --beat --concurrency 2 --schedule celerybeat-schedule-${API_PORT}`,
    },
  ].map((command) => ({ ...command, env })),
  { cwd: 'server', killOthersOn: ['success', 'failure'] },
);

// Expo gets the terminal itself, which it needs for its QR code and keyboard commands.
const expo = spawn('expo', ['start', 'dev', '--go', '--port', APP_PORT, ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});
expo.on('exit', (exitCode) => {
  process.exitCode ??= exitCode ?? 0;
  server.commands.forEach((command) => command.kill());
});
await server.result.catch(() => (process.exitCode ??= 1));
expo.kill();
