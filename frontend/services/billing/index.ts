export { localBilling } from './localBilling';
export { billingServer } from './server';
export type { Billing, Product } from './types';
export * from './wording';
