import type { User } from '@planner/plan/api';
import type { AxiosRequestConfig } from 'axios';
import { UNREACHABLE } from '../api/failures';
import { http } from '../api/http';
import type { BillingServer } from './types';

/** A Wi-Fi login page answers 200 to anything, so an answer is known by one of its fields. */
async function ask<T extends object>(field: keyof T, request: AxiosRequestConfig): Promise<T> {
  const { data } = await http.request<T | null>(request);
  if (data?.[field] === undefined) throw new Error(UNREACHABLE);
  return data;
}

export const fetchUser = (options?: AxiosRequestConfig): Promise<User> =>
  ask<User>('entitlement', { ...options, url: '/me' });

export const billingServer: BillingServer = {
  takesTestPurchases: async () =>
    (await ask<{ testPurchases: boolean }>('testPurchases', { url: '/billing' })).testPurchases,
  redeem: (receipt) => ask<User>('entitlement', { method: 'POST', url: '/billing/receipts', data: { receipt } }),
};
