// Runs the logic that has no React in it on the phone's JavaScript engine, and fails unless it answers as Node does.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformFileAsync } from '@babel/core';
import { ROOT } from './lib/run.mjs';
import { bundle } from './lib/steps.mjs';

const FOLDERS = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const folder = FOLDERS[`${process.platform}-${process.arch}`];
if (!folder) {
  console.log('hermes: 0 passed, 0 failed, 1 skipped');
  console.log(`hermes-engine-cli has no build for ${process.platform} on ${process.arch}.`);
  process.exit(0);
}

await bundle({ answers: 'tools/hermes/answers.ts' }, 'dist/hermes', {
  platform: 'browser',
  target: 'es2020',
  tsconfig: 'tools/tsconfig.json',
  supported: { 'async-await': false },
  define: { 'process.env.NODE_ENV': '"production"' },
});
const forNode = join(ROOT, 'dist/hermes/answers.js');
const forHermes = join(ROOT, 'dist/hermes/answers.hermes.js');
const plugins = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];
writeFileSync(forHermes, (await transformFileAsync(forNode, { cwd: ROOT, plugins, compact: false })).code);

const linesFrom = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim().split(/\r?\n/);
const wanted = linesFrom(process.execPath, forNode);
const got = linesFrom(join(ROOT, 'node_modules/hermes-engine-cli', folder, 'hermes'), '-w', forHermes);
const differing = wanted.flatMap((line, i) => (line === got[i] ? [] : [`Node:   ${line}\nHermes: ${got[i]}`]));
for (const difference of differing) console.log(difference);
console.log(`hermes: ${wanted.length - differing.length} passed, ${differing.length} failed`);
process.exit(differing.length > 0 ? 1 : 0);
