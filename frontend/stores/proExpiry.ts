import type { User } from '@planner/plan/api';
import { useAccount } from '@/stores/account';
import { api } from '@/services/api/client';

/** Timers stand still while a device sleeps, and overflow before a month is out, so the time is looked at often. */
export const EXPIRY_CHECK_MS = 60_000;
const ANSWER_TIME_LIMIT_MS = 3_000;

const msLeftOf = (user?: User): number | undefined =>
  user?.entitlement === 'pro' && user.subscription ? Date.parse(user.subscription.expiresAt) - Date.now() : undefined;

/** The server has the last word: the subscription may have renewed, or this device's clock may be ahead. */
async function lapse(user: User): Promise<void> {
  const latest = await api.user({ timeout: ANSWER_TIME_LIMIT_MS }).catch(() => undefined);
  const account = useAccount.getState();
  if (account.user === user) account.setUser(latest ?? { ...user, entitlement: 'free' });
}

/** Ends Pro at its expiry, with or without a connection. Returns the function that stops watching. */
export function watchExpiry(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    clearTimeout(timer);
    const { user } = useAccount.getState();
    const leftMs = msLeftOf(user);
    if (!user || leftMs === undefined) return;
    if (leftMs <= 0) void lapse(user);
    timer = setTimeout(check, leftMs > 0 ? Math.min(leftMs, EXPIRY_CHECK_MS) : EXPIRY_CHECK_MS);
  }

  const unsubscribe = useAccount.subscribe(check);
  check();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
