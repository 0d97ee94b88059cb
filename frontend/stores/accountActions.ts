import type { Units } from '@planner/plan/model';
import { Image } from 'expo-image';
import { useAccount } from '@/stores/account';
import { currentLibrary } from '@/stores/library';
import { api, type Credentials } from '@/services/api/client';
import { bearer } from '@/services/api/http';
import { saysAccountDeleted, serverErrorOf } from '@/services/api/failures';
import { clearCachedFiles } from '@/services/device/deviceFiles';
import { notify } from '@/services/device/notices';
import { removeDeletedAccount } from './deletedAccounts';
import { useResetLink } from './resetLink';

export async function signIn(way: 'login' | 'register', credentials: Credentials): Promise<void> {
  await useAccount.getState().begin(await api[way](credentials));
  useResetLink.setState({ email: undefined });
}

export async function setDefaultUnits(defaultUnits: Units): Promise<void> {
  useAccount.getState().setUser(await api.updateUser({ defaultUnits }));
}

/** Pictures and exports. The system empties the cache too, so a file that cannot be removed now is left to it. */
async function clearCaches(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), clearCachedFiles()]);
}

/** Unsynced work stays on the device for this account. It works with no connection, too. */
export async function signOut(): Promise<void> {
  const { token, end } = useAccount.getState();
  await currentLibrary()?.closeAndForgetSynced();
  await end();
  api.logout({ headers: bearer(token) }).catch(() => undefined);
  await clearCaches();
}

/** Ends on Sign-in for the link's account, whoever was signed in. */
export async function resetPassword(secret: string, { email, password }: Credentials): Promise<void> {
  await api.confirmReset(secret, password);
  const { user, end } = useAccount.getState();
  if (user) await (user.email === email ? end(email) : signOut());
  useResetLink.setState({ secret: undefined, email });
  notify('Your password is changed. Sign in with the new one.');
}

export async function eraseFromDevice(userId: string): Promise<void> {
  await removeDeletedAccount(userId);
  await clearCaches();
}

export async function deleteAccount(password: string): Promise<void> {
  const { user, end } = useAccount.getState();
  const library = currentLibrary();
  await api.deleteAccount(password).catch(async (error: unknown) => {
    // With no reply, the account may be gone all the same.
    const answer = serverErrorOf(error) ? error : await api.user().catch((refusal: unknown) => refusal);
    if (!saysAccountDeleted(answer)) throw error;
  });
  await library?.close();
  if (user) await eraseFromDevice(user.id);
  await end();
  notify('Your account and all its designs have been deleted.');
}
