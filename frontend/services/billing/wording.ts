import type { ProductId, User } from '@planner/plan/api';
import { format } from 'date-fns/format';

export const PRODUCT_WORDS: Record<ProductId, { readonly name: string; readonly period: string }> = {
  'pro.weekly': { name: 'Weekly', period: 'a week' },
  'pro.monthly': { name: 'Monthly', period: 'a month' },
};

export function subscriptionStatus({ entitlement, subscription }: User): { title: string; detail: string } {
  if (!subscription) return { title: 'Free', detail: 'Unlimited designs and 3D.' };
  const day = format(subscription.expiresAt, 'd MMM yyyy');
  if (entitlement === 'free') return { title: 'Free', detail: `Pro ended on ${day}. Everything you made is kept.` };
  return {
    title: `Pro, ${PRODUCT_WORDS[subscription.productId].name.toLowerCase()}`,
    detail: subscription.isTest ? `Test purchase. It ends on ${day} and does not renew.` : `Paid until ${day}.`,
  };
}
