#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { openStore } from './db/openStore';
import { startImaging } from './imaging';
import { consoleLog as log, withoutCredentials } from './log';
import { startServer } from './server';
import { readSettings, type Settings } from './settings';
import { USAGE } from './usage';

function announce(settings: Settings, port: number): void {
  log.info(`Room Floor Plan Designer is running at http://localhost:${port}`);
  log.info(settings.publicUrl ? `Served to others as ${settings.publicUrl}` : 'Only this computer can reach it.');
  log.info(`Data is kept in ${settings.mongoUri ? 'MongoDB' : settings.dataDir}`);
  if (!settings.mailToFile && !settings.smtp) log.info('Password reset is off until SMTP_URL is set.');
  if (settings.publicUrl && settings.testPurchases) log.info('BILLING=test: anyone can get Pro without paying.');
}

function hintFor({ code }: NodeJS.ErrnoException): string {
  if (code === 'EADDRINUSE') return '. Set PORT to another port.';
  return String(code).startsWith('ERR_PARSE_ARGS') ? `\n\n${USAGE}` : '';
}

async function main(): Promise<void> {
  if (parseArgs({ options: { help: { type: 'boolean', short: 'h' } } }).values.help) return log.info(USAGE);
  // The data folder holds password hashes, the token secret and reset links.
  process.umask(0o077);
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  const store = await openStore(settings);
  const imaging = startImaging({ diffusionUrl: settings.diffusionUrl });
  const server = await startServer(settings, { store, imaging, log }, join(__dirname, '../web'));
  // The listeners stay, because npm passes on a Ctrl-C that the terminal has already sent.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  announce(settings, server.port);

  await signalled;
  await server.close();
  await Promise.all([imaging.close(), store.close()]);
  log.info('Stopped.');
}

main().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    console.error(withoutCredentials(error.message) + hintFor(error));
    process.exit(1);
  },
);
