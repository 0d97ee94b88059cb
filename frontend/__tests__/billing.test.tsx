import type { User } from '@planner/plan/api';
import { EXPIRY_CHECK_MS, watchExpiry } from '@/stores/proExpiry';
import { localBilling, PURCHASE_DELAY_MS } from '@/services/billing/localBilling';
import { api } from '@/services/api/client';
import { useAccount } from '@/stores/account';

jest.mock('@/services/api/client');

const DAY_MS = 86_400_000;

const proFor = (ms: number) =>
  ({
    id: 'user',
    email: 'jo@example.com',
    entitlement: 'pro',
    subscription: { productId: 'pro.monthly', expiresAt: new Date(Date.now() + ms).toISOString(), isTest: true },
  }) as User;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('the local store', () => {
  function shop(isApproved = true) {
    const stored = new Map<string, string>();
    const storage = {
      getItem: async (key: string) => stored.get(key) ?? null,
      setItem: jest.fn(async (key: string, value: string) => void stored.set(key, value)),
    };
    const redeem = jest.fn(async (_receipt: string) => proFor(DAY_MS));
    const server = { takesTestPurchases: async () => true, redeem };
    const billing = localBilling({ server, storage, approve: async () => isApproved });
    const heard = jest.fn();
    billing.onEntitlementChange(heard);
    async function buy() {
      const outcome = billing.purchase('pro.weekly').catch((error: Error) => error.message);
      await jest.advanceTimersByTimeAsync(PURCHASE_DELAY_MS);
      return outcome;
    }
    return { billing, stored, storage, redeem, heard, buy };
  }

  test('a purchase is announced once the server has it, and a restore sends the same receipt', async () => {
    const { billing, redeem, heard, buy } = shop();
    expect(await buy()).toBe('purchased');
    expect(heard).toHaveBeenCalledWith(expect.objectContaining({ entitlement: 'pro' }));
    await billing.restore();
    expect(redeem.mock.calls).toEqual([[expect.stringContaining('pro.weekly')], redeem.mock.calls[0]]);
  });

  test('a cancelled purchase changes nothing', async () => {
    const { stored, redeem, heard, buy } = shop(false);
    expect(await buy()).toBe('cancelled');
    expect([stored.size, redeem.mock.calls, heard.mock.calls]).toEqual([0, [], []]);
  });

  test('a failed purchase says why and changes nothing', async () => {
    const { stored, redeem, heard, buy } = shop();
    redeem.mockRejectedValue(new Error('Refused.'));
    expect(await buy()).toBe('Refused.');
    expect([stored.size, heard.mock.calls]).toEqual([0, []]);
  });

  test('a full device does not fail a purchase that the server has', async () => {
    const { storage, buy } = shop();
    storage.setItem.mockRejectedValue(new Error('Full.'));
    expect(await buy()).toBe('purchased');
  });
});

test('a slow answer about the account does not take back a purchase that was made meanwhile', async () => {
  const pro = proFor(DAY_MS);
  const free = { ...pro, entitlement: 'free', subscription: undefined } as User;
  useAccount.setState({ token: 'token', user: free });
  jest.mocked(api.user).mockResolvedValueOnce(free).mockResolvedValueOnce(pro);
  const refreshed = useAccount.getState().refresh();
  useAccount.getState().setUser(pro);
  await refreshed;
  expect(useAccount.getState().user).toEqual(pro);
});

describe('at its expiry', () => {
  const entitlement = () => useAccount.getState().user?.entitlement;
  const server = jest.mocked(api.user);
  let stop: () => void;

  function signIn(user: User) {
    server.mockReset();
    useAccount.setState({ token: 'token', user });
    stop = watchExpiry();
  }
  afterEach(() => stop());

  test('Pro ends with no connection and no restart, and not a moment sooner', async () => {
    signIn(proFor(DAY_MS));
    server.mockRejectedValue(new Error('Offline.'));
    await jest.advanceTimersByTimeAsync(DAY_MS - 1);
    expect(entitlement()).toBe('pro');
    await jest.advanceTimersByTimeAsync(1);
    expect(entitlement()).toBe('free');
  });

  test('a subscription that has renewed carries on', async () => {
    signIn(proFor(1000));
    server.mockResolvedValue(proFor(30 * DAY_MS));
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect([entitlement(), server.mock.calls.length]).toEqual(['pro', 1]);
  });

  test('a device whose clock is ahead believes the server, and asks it once a minute', async () => {
    const user = proFor(1000);
    signIn(user);
    server.mockResolvedValue(user);
    await jest.advanceTimersByTimeAsync(1000 + 2 * EXPIRY_CHECK_MS);
    expect([entitlement(), server.mock.calls.length]).toEqual(['pro', 3]);
  });
});
