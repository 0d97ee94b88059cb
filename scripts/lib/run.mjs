import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Keeps a step off standard input and output, which the probe and `npm pack` need for themselves. */
export const TO_STDERR = ['ignore', 2, 2];

/** Runs a command to its end, and stops this script if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && command !== process.execPath,
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
