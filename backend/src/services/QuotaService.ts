import { FREE_AI_RUNS_PER_MONTH } from '@planner/plan/model';
import { ApiError } from '@/ApiError';
import type { QuotaEntry } from '@/models/rows';
import { periodStartAt } from '@/models/users';
import { updateUser } from './AccountService';
import type { Caller, Context } from './context';

/** Time to store a result after the time limit. */
const GRACE_MS = 10_000;

const quotaReached = (): ApiError =>
  new ApiError('quota_reached', `You have used your ${FREE_AI_RUNS_PER_MONTH} free AI runs for this month.`);

/** A free user's runs live in their own row, so one atomic write both checks and takes a place. */
export class QuotaService {
  private readonly startedAt: number;

  constructor(private readonly context: Context) {
    this.startedAt = context.now();
  }

  /**
   * Whether a run is taken to have died with its server. One that began before this process started may still be
   * running in another, so `count` checks the quota again.
   */
  isAbandoned(runStartedAt: number): boolean {
    const { now, aiTimeLimitMs } = this.context;
    return runStartedAt < this.startedAt || runStartedAt + aiTimeLimitMs + GRACE_MS < now();
  }

  reserve(caller: Caller, runId: string, startedAt: number): Promise<void> {
    return this.take(caller, { runId, periodStart: periodStartAt(startedAt), reservedAt: startedAt });
  }

  count(caller: Caller, runId: string, startedAt: number): Promise<void> {
    return this.take(caller, { runId, periodStart: periodStartAt(startedAt) });
  }

  async release(caller: Caller, runId: string): Promise<void> {
    await updateUser(this.context, caller, (user) => ({
      ...user,
      quota: user.quota.filter((entry) => entry.runId !== runId || !entry.reservedAt),
    }));
  }

  private async take(caller: Caller, entry: QuotaEntry): Promise<void> {
    await updateUser(this.context, caller, (user) => {
      if (user.quota.some(({ runId, reservedAt }) => runId === entry.runId && !reservedAt)) return undefined;
      const others = user.quota.filter(
        ({ runId, periodStart, reservedAt }) =>
          runId !== entry.runId && periodStart >= entry.periodStart && !(reservedAt && this.isAbandoned(reservedAt)),
      );
      const taken = others.filter((other) => other.periodStart === entry.periodStart);
      if (taken.length >= FREE_AI_RUNS_PER_MONTH) throw quotaReached();
      return { ...user, quota: [...others, entry] };
    });
  }
}
