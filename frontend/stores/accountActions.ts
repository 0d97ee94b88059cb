import type { User } from '@planner/plan/api';
import type { Units } from '@planner/plan/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { useAccount } from '@/stores/account';
import { currentLibrary } from '@/stores/library';
import { UNREACHABLE } from '@/services/api/failures';
import { bearer, http } from '@/services/api/http';
import { eraseAccount } from '@/services/sync';

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

/** A Wi-Fi login page answers 200 to anything, and must not pass for success. */
const onlyStatus = (expected: number): { validateStatus: (status: number) => boolean } => ({
  validateStatus: (status) => status === expected,
});

export async function signIn(way: 'login' | 'register', credentials: Credentials): Promise<void> {
  const { data } = await http.post<unknown>(`/auth/${way}`, credentials);
  await useAccount.getState().begin(data);
}

export async function requestReset(email: string): Promise<void> {
  await http.post('/auth/reset', { email }, onlyStatus(202));
}

export async function confirmReset(secret: string, password: string): Promise<void> {
  await http.post('/auth/reset/confirm', { token: secret, password }, onlyStatus(204));
}

export async function setDefaultUnits(defaultUnits: Units): Promise<void> {
  const { data } = await http.patch<User>('/me', { defaultUnits });
  if (data?.defaultUnits !== defaultUnits) throw new Error(UNREACHABLE);
  useAccount.getState().setUser(data);
}

async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Unsynced work stays on the device for this account. It works with no connection, too. */
export async function signOut(): Promise<void> {
  const { token, end } = useAccount.getState();
  await currentLibrary()?.dropSynced();
  await end();
  http.post('/auth/logout', undefined, { headers: bearer(token) }).catch(() => undefined);
  await forgetPictures();
}

export async function deleteAccount(password: string): Promise<void> {
  const { user, end } = useAccount.getState();
  const library = currentLibrary();
  await http.delete('/account', { data: { password }, ...onlyStatus(204) });
  await library?.close();
  if (user) await eraseAccount(AsyncStorage, user.id);
  await end();
  await forgetPictures();
}
