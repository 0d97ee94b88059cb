import type { Units } from '@planner/plan/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { useAccount } from '@/stores/account';
import { currentLibrary } from '@/stores/library';
import { api, type Credentials } from '@/services/api/client';
import { bearer } from '@/services/api/http';
import { eraseAccount } from '@/services/sync';

export async function signIn(way: 'login' | 'register', credentials: Credentials): Promise<void> {
  await useAccount.getState().begin(await api[way](credentials));
}

export async function setDefaultUnits(defaultUnits: Units): Promise<void> {
  useAccount.getState().setUser(await api.updateUser({ defaultUnits }));
}

async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Unsynced work stays on the device for this account. It works with no connection, too. */
export async function signOut(): Promise<void> {
  const { token, end } = useAccount.getState();
  await currentLibrary()?.dropSynced();
  await end();
  api.logout({ headers: bearer(token) }).catch(() => undefined);
  await forgetPictures();
}

export async function deleteAccount(password: string): Promise<void> {
  const { user, end } = useAccount.getState();
  const library = currentLibrary();
  await api.deleteAccount(password);
  await library?.close();
  if (user) await eraseAccount(AsyncStorage, user.id);
  await end();
  await forgetPictures();
}
