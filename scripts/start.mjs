import { pathToFileURL } from 'node:url';
import { buildAll, SERVER_ENTRY } from './lib/steps.mjs';

await buildAll();
await import(pathToFileURL(SERVER_ENTRY).href);
