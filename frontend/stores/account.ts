import type { SignedIn, User } from '@planner/plan/api';
import { isRecord } from '@planner/plan/schema';
import { dequal } from 'dequal';
import { create } from 'zustand';
import { api } from '@/services/api/client';
import { sendAs } from '@/services/api/http';
import { keystore } from '@/services/device/keystore';
import { notify } from '@/services/device/notices';
import { parsedOrNothing } from '@/services/sync';
import { loadDeletedAccounts, noteDeletedAccount } from './deletedAccounts';

/** The token and its user are one record, so one account's designs can never go out under another's token. */
export const SESSION_KEY = 'planner.session';

interface AccountState extends Partial<SignedIn> {
  /** False until the keystore has been read. */
  readonly isLoaded: boolean;
  /** Whose sign-in the server ended. Their unsynced work waits for them on the device. */
  readonly expiredEmail?: string;
  load(): Promise<void>;
  begin(session: SignedIn): Promise<void>;
  end(expiredEmail?: string): Promise<void>;
  setUser(user: User): void;
  /** Asks the server for the user again. With no connection, the last known one stands. */
  refresh(): Promise<void>;
}

const isSignedIn = (value: unknown): value is SignedIn =>
  isRecord(value) && typeof value.token === 'string' && isRecord(value.user) && typeof value.user.id === 'string';

export const useAccount = create<AccountState>((set, get) => {
  function adopt(session?: SignedIn, expiredEmail?: string): void {
    sendAs(session?.token, (isAccountDeleted) => {
      if (session && isAccountDeleted) void noteDeletedAccount({ id: session.user.id, email: session.user.email });
      void get().end(isAccountDeleted ? undefined : session?.user.email);
    });
    set({ isLoaded: true, token: session?.token, user: session?.user, expiredEmail });
  }
  const store = (session: SignedIn): Promise<void> => keystore.setItem(SESSION_KEY, JSON.stringify(session));

  return {
    isLoaded: false,

    async load() {
      void loadDeletedAccounts();
      const stored = parsedOrNothing((await keystore.getItem(SESSION_KEY).catch(() => null)) ?? '');
      adopt(isSignedIn(stored) ? stored : undefined);
    },

    async begin(session) {
      await store(session).catch(() =>
        notify('This device could not store your sign-in, so it will ask again next time.'),
      );
      adopt(session);
    },

    async end(expiredEmail) {
      adopt(undefined, expiredEmail);
      await keystore.removeItem(SESSION_KEY).catch(() => notify('This device could not forget your sign-in.'));
    },

    setUser(user) {
      const { token, user: known } = get();
      if (!token || user.id !== known?.id || dequal(user, known)) return;
      set({ user });
      // The stored user is only what shows until the server answers, so failing to update it costs nothing.
      store({ token, user }).catch(() => undefined);
    },

    async refresh() {
      const before = get().user;
      const answer = await api.user().catch(() => undefined);
      const { user } = get();
      if (!answer || !user) return;
      // A slow answer may be older than a purchase or a setting that has come in since.
      if (user === before) get().setUser(answer);
      else await get().refresh();
    },
  };
});

export const useIsPro = (): boolean => useAccount(({ user }) => user?.entitlement === 'pro');
