import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '@/settings';
import { openSqlite } from './sqlite';
import type { Store } from './store';

export async function openStore({ mongoUri, dataDir }: Settings): Promise<Store> {
  if (!mongoUri) {
    await mkdir(dataDir, { recursive: true });
    return openSqlite(join(dataDir, 'planner.sqlite'));
  }
  // Loaded on demand, since Mongoose adds to the start-up time and memory of those who never use it.
  const { openMongo } = await import('./mongo');
  return openMongo(mongoUri).catch((error: Error) => {
    throw new Error(`Could not open the MongoDB that MONGODB_URI names: ${error.message}`);
  });
}
