export { localBilling } from './localBilling';
export { billingServer, fetchUser } from './server';
export type { Billing, Product } from './types';
export * from './wording';
