import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '@/settings';
import { openSqlite } from './sqlite';
import type { Store } from './store';

const failedToOpen =
  (what: string) =>
  (error: Error): never => {
    throw new Error(`Could not open ${what}: ${error.message}`);
  };

export async function openStore({ mongoUri, dataDir }: Settings): Promise<Store> {
  if (!mongoUri) {
    return mkdir(dataDir, { recursive: true })
      .then(() => openSqlite(join(dataDir, 'planner.sqlite')))
      .catch(failedToOpen(`the data in DATA_DIR (${dataDir})`));
  }
  // Loaded on demand, since Mongoose adds to the start-up time and memory of those who never use it.
  const { openMongo } = await import('./mongo');
  return openMongo(mongoUri).catch(failedToOpen('the MongoDB that MONGODB_URI names'));
}
