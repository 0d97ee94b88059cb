import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';
import type { Store } from '@/db/store';
import { SERVER_OWNER_ID } from '@/models/rows';

export const PASSWORD_COST = 2 ** 15;
const BLOCK_SIZE = 8;
const PASSES = 3;
const KEY_BYTES = 32;

// A hash takes a whole core and 32 MB. Hashing one at a time leaves the other cores free for saves.
const inTurn = pLimit(1);

export const randomSecret = (): string => randomBytes(KEY_BYTES).toString('base64url');

export const digestOf = (...parts: readonly string[]): string =>
  createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 32);

// Normalised, because keyboards differ in how they send an accented letter.
const derive = (password: string, salt: string, [N, r, p]: readonly number[]): Promise<Buffer> =>
  inTurn(
    () =>
      new Promise<Buffer>((resolve, reject) =>
        scrypt(password.normalize('NFKC'), salt, KEY_BYTES, { N, r, p, maxmem: 256 * (N + p) * r }, (error, key) =>
          error ? reject(error) : resolve(key),
        ),
      ),
  );

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomSecret();
  const factors = [cost, BLOCK_SIZE, PASSES];
  return ['scrypt', salt, (await derive(password, salt, factors)).toString('base64url'), ...factors].join('$');
}

export async function passwordMatches(password: string, hash: string): Promise<boolean> {
  const [, salt, key, ...factors] = hash.split('$');
  return timingSafeEqual(await derive(password, salt, factors.map(Number)), Buffer.from(key, 'base64url'));
}

/** Made at the first start. Processes that start together all end up with the same one. */
export async function storedJwtSecret({ secrets }: Store): Promise<string> {
  const value = randomSecret();
  await secrets.insert({ id: 'jwt', ownerId: SERVER_OWNER_ID, value });
  return (await secrets.get('jwt'))?.value ?? value;
}
