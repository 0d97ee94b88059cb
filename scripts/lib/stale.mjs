import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_SOURCE = /^(node_modules|__tests__|dist|\..*)$/;

function addToHash(hash, path) {
  const fullPath = join(ROOT, path);
  if (!statSync(fullPath).isDirectory()) return void hash.update(path).update(readFileSync(fullPath));
  for (const name of readdirSync(fullPath).sort()) {
    if (!NOT_SOURCE.test(name)) addToHash(hash, join(path, name));
  }
}

/** Does the work unless the stamp file shows that it was done for these very sources. */
export async function whenStale(stamp, sources, work) {
  const hash = createHash('sha1');
  for (const source of sources) addToHash(hash, source);
  const digest = hash.digest('hex');
  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  await work();
  writeFileSync(stampPath, digest);
}
