import { buildAll } from './lib/steps.mjs';

await buildAll();
