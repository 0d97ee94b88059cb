import type { DeviceStorage } from './types';

const accountPrefix = (userId: string): string => `planner/${userId}/`;

export const designPrefix = (userId: string): string => `${accountPrefix(userId)}design/`;
export const listingKey = (userId: string): string => `${accountPrefix(userId)}listing`;
export const unreadablePrefix = (userId: string): string => `${accountPrefix(userId)}unreadable/`;

export async function eraseAccount(storage: DeviceStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(accountPrefix(userId))).map((key) => storage.removeItem(key)));
}

export interface DeletedAccount {
  readonly id: string;
  readonly email: string;
}

const DELETED_KEY = /^planner\/([^/]+)\/deleted$/;

export const markAccountDeleted = (storage: DeviceStorage, { id, email }: DeletedAccount): Promise<void> =>
  storage.setItem(`${accountPrefix(id)}deleted`, email);

export async function deletedAccountsIn(storage: DeviceStorage): Promise<DeletedAccount[]> {
  const marks = (await storage.getAllKeys()).map((key) => DELETED_KEY.exec(key)).filter((mark) => mark !== null);
  return Promise.all(marks.map(async ([key, id]) => ({ id, email: (await storage.getItem(key)) ?? '' })));
}
