import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { type DeletedAccount, deletedAccountsIn, eraseAccount, markAccountDeleted } from '@/services/sync';

/** Accounts that were deleted elsewhere, and whose designs are still on this device. */
export const useDeletedAccounts = create<{ readonly accounts: readonly DeletedAccount[] }>(() => ({ accounts: [] }));

export async function loadDeletedAccounts(): Promise<void> {
  useDeletedAccounts.setState({ accounts: await deletedAccountsIn(AsyncStorage).catch(() => []) });
}

/** Its designs are not erased unasked, since a server that has lost its data gives the same answer. */
export async function noteDeletedAccount(account: DeletedAccount): Promise<void> {
  useDeletedAccounts.setState(({ accounts }) => ({
    accounts: [...accounts.filter(({ id }) => id !== account.id), account],
  }));
  await markAccountDeleted(AsyncStorage, account).catch(() => undefined);
}

export async function removeDeletedAccount(userId: string): Promise<void> {
  await eraseAccount(AsyncStorage, userId);
  await loadDeletedAccounts();
}
