import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Unsaved } from '@planner/plan/api';
import { ApiError, notFound } from '@/ApiError';
import { allOwnedBy, updateRow, insertOrReplace } from '@/db/queries';
import { mediaUrlsIn } from '@/models/designs';
import type { RunRow } from '@/models/rows';
import { isPro } from '@/models/users';
import type { Caller, Context } from './context';
import { KEEP_MS } from './mediaRows';
import type { PendingWork } from './PendingWork';
import { QuotaService } from './QuotaService';
import { digestOf } from './secrets';

const POLL_MS = 250;
const MOST_OLDER_UNSAVED = 20;

export interface Job<Made, Answer> {
  readonly kind: RunRow['kind'];
  readonly request: object;
  readonly idempotencyKey?: string;
  /** The design whose gallery keeps the answer. */
  readonly designId?: string;
  /** The slow part, under the time limit. */
  make(signal: AbortSignal): Promise<Made>;
  /** Stores its pictures. */
  answer(made: Made, run: RunRow): Promise<Answer>;
}

const restarting = (): ApiError => new ApiError('busy', 'The server is restarting. Try again in a moment.');

const asUuid = (digest: string): string => digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');

/** Runs AI jobs: once for each idempotency key, within the quota and the time limit. */
export class RunService {
  private readonly quota: QuotaService;

  constructor(
    private readonly context: Context,
    private readonly pending: PendingWork,
  ) {
    this.quota = new QuotaService(context);
  }

  /** A run goes on if its caller hangs up. Their retry waits for it, on any process, and gets its answer. */
  async run<Made, Answer>(caller: Caller, job: Job<Made, Answer>): Promise<Answer> {
    const { store, now } = this.context;
    const { kind, request, idempotencyKey: key } = job;
    const id = key ? asUuid(digestOf(caller.userId, kind, key, JSON.stringify(request))) : randomUUID();
    while (!this.pending.isStopping) {
      const earlier = await store.runs.getWithBody(id);
      if (earlier?.status === 'ok') return JSON.parse(earlier.body);
      if (earlier?.status === 'removed') throw notFound('result');
      if (earlier && this.isUnderWay(earlier)) {
        await sleep(POLL_MS);
        continue;
      }
      const times = { startedAt: now(), dueAt: now() + KEEP_MS };
      const run: RunRow = { id, ownerId: caller.userId, kind, status: 'running', mediaUrls: [], ...times };
      if (await insertOrReplace(store.runs, earlier, run)) return this.pending.add(this.perform(caller, run, job));
    }
    throw restarting();
  }

  /** A run is counted even if its answer never arrives, so the caller can find it again without its key. */
  async unsaved<Answer>(
    caller: Caller,
    kind: RunRow['kind'],
    isSaved: (run: RunRow) => unknown,
  ): Promise<Unsaved<Answer>> {
    const { runs } = this.context.store;
    const own = (await allOwnedBy(runs, caller.userId)).filter((run) => run.kind === kind);
    const isRunning = own.some((run) => this.isUnderWay(run));
    const answers: Answer[] = [];
    for (const run of own.sort((a, b) => b.startedAt - a.startedAt)) {
      const found = run.status === 'ok' && !(await isSaved(run)) ? await runs.getWithBody(run.id) : undefined;
      if (found?.status === 'ok') answers.push(JSON.parse(found.body));
      if (answers.length > MOST_OLDER_UNSAVED) break;
    }
    const [latest, ...older] = answers;
    return { latest, ...(older.length > 0 && { older }), isRunning };
  }

  private isUnderWay({ status, startedAt }: RunRow): boolean {
    return status === 'running' && !this.quota.isAbandoned(startedAt);
  }

  private async perform<Made, Answer>(caller: Caller, run: RunRow, job: Job<Made, Answer>): Promise<Answer> {
    const { runs } = this.context.store;
    const counts = !isPro(caller.user, run.startedAt);
    try {
      if (counts) await this.quota.reserve(caller, run.id, run.startedAt);
      const answer = await job.answer(await this.withinTimeLimit(job.make), run);
      if (counts) await this.quota.count(caller, run.id, run.startedAt);
      const json = JSON.stringify(answer);
      const gallery = job.designId && { designId: job.designId, dueAt: undefined };
      await updateRow<RunRow>(
        runs,
        run.id,
        () => ({ ...run, ...gallery, status: 'ok', mediaUrls: mediaUrlsIn(json) }),
        json,
      );
      return answer;
    } catch (error) {
      if (counts) await this.quota.release(caller, run.id);
      await updateRow<RunRow>(runs, run.id, (row) =>
        row.status === 'running' ? { ...row, status: 'failed' } : undefined,
      );
      throw error;
    }
  }

  /** Answers on time even if the work is slow to notice its signal. */
  private async withinTimeLimit<Made>(make: (signal: AbortSignal) => Promise<Made>): Promise<Made> {
    const { aiTimeLimitMs } = this.context;
    const finished = new AbortController();
    const { signal } = finished;
    const message = `This took more than ${aiTimeLimitMs / 1000} seconds and was stopped. It was not counted.`;
    try {
      return await Promise.race([
        make(signal),
        sleep(aiTimeLimitMs, undefined, { signal }).then(() => Promise.reject(new ApiError('timeout', message))),
        once(this.pending.signal, 'abort', { signal }).then(() => Promise.reject(restarting())),
      ]);
    } finally {
      finished.abort();
    }
  }
}
