import type { DeviceStorage } from './types';

const accountPrefix = (userId: string): string => `planner/${userId}/`;

export const designPrefix = (userId: string): string => `${accountPrefix(userId)}design/`;
export const listingKey = (userId: string): string => `${accountPrefix(userId)}listing`;
export const unreadablePrefix = (userId: string): string => `${accountPrefix(userId)}unreadable/`;

export async function eraseAccount(storage: DeviceStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(accountPrefix(userId))).map((key) => storage.removeItem(key)));
}
