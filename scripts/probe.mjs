import { bundle, IMAGING_WORKER, install } from './lib/steps.mjs';

await install();
await bundle({ main: 'tools/probe/main.ts', ...IMAGING_WORKER }, 'dist/probe');
await import('../dist/probe/main.js');
