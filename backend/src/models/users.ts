import type { User } from '@planner/plan/api';
import type { UserRow } from './rows';

export const isPro = ({ subscription }: UserRow, nowMs: number): boolean =>
  subscription !== undefined && Date.parse(subscription.expiresAt) > nowMs;

export const periodStartAt = (timeMs: number): string => `${new Date(timeMs).toISOString().slice(0, 7)}-01`;

export function publicUser(row: UserRow, nowMs: number): User {
  const { subscription: held } = row;
  const aiPeriodStart = periodStartAt(nowMs);
  return {
    id: row.ownerId,
    email: row.id,
    createdAt: row.createdAt,
    defaultUnits: row.defaultUnits,
    entitlement: isPro(row, nowMs) ? 'pro' : 'free',
    subscription: held && { productId: held.productId, expiresAt: held.expiresAt, isTest: held.isTest },
    aiRunsThisMonth: row.quota.filter((run) => run.periodStart === aiPeriodStart && !run.reservedAt).length,
    aiPeriodStart,
  };
}
