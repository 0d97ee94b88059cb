import { api } from '../api/client';
import type { BillingServer } from './types';

export const billingServer: BillingServer = {
  takesTestPurchases: async () => (await api.billing()).testPurchases,
  redeem: api.redeem,
};
