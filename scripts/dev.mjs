// Runs the API and Expo together, open to phones on the same network. Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, ROOT } from './lib/run.mjs';
import { buildServer, install } from './lib/steps.mjs';

await install();
await buildServer();
const { default: concurrently } = await import('concurrently');
const { config } = await import('dotenv');
config({ path: join(ROOT, '.env'), quiet: true });

const apiPort = process.env.PORT || '3000';
const expoPort = process.env.RCT_METRO_PORT || '8081';
const appOrigins = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address)
  .concat('localhost', '127.0.0.1')
  .map((host) => `http://${host}:${expoPort}`);

// Served mode, since local mode refuses a phone. Reset links lead to Expo's web app.
const apiDefaults = { PUBLIC_URL: appOrigins[0], ALLOWED_ORIGINS: appOrigins.join(), BILLING: 'test', MAIL_TO: 'file' };

const { result } = concurrently(
  [
    { command: 'node dist/server/main.js', cwd: ROOT, env: { ...apiDefaults, ...process.env } },
    {
      command: `npx expo start --port ${expoPort} {@}`,
      cwd: join(ROOT, 'frontend'),
      env: { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  // Raw leaves Expo its terminal, for the QR code and the keys.
  { raw: true, killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
);
await result.catch(() => process.exit(1));
