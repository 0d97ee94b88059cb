import { run } from './lib/run.mjs';
import { buildAll } from './lib/steps.mjs';

await buildAll();
run('npx', ['jest']);
run('npx', ['playwright', 'test', '--config', 'e2e']);
