import { bundle, install } from './lib/steps.mjs';

await install();
await bundle({ main: 'tools/probe/main.ts' }, 'dist/probe');
await import('../dist/probe/main.js');
