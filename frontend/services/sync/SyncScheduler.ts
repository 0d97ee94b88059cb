import type { SyncContext } from './context';
import { pullDesign, pullListing } from './pull';
import { push } from './push';
import { SyncFailure } from './types';

export const UPLOAD_DELAY_MS = 2_000;
const LONGEST_RETRY_DELAY_MS = 60_000;

/** Decides when to talk to the server. Only one round runs at a time. */
export class SyncScheduler {
  /** Why the last round did not finish. */
  failure?: SyncFailure;
  /** What the server said of each design whose last upload it failed on. */
  readonly serverErrors = new Map<string, string>();
  hasPulled = false;
  private failuresInARow = 0;
  private wantsPull = false;
  private isStopped = false;
  private cancelTimer?: () => void;
  private last: Promise<void>;
  private next?: Promise<void>;

  constructor(
    private readonly context: SyncContext,
    ready: Promise<void>,
    private readonly onChange: () => void,
  ) {
    this.last = ready;
  }

  /** The last round found no server to sync with. */
  get isCutOff(): boolean {
    return this.isStopped || endsRound(this.failure);
  }

  runAfter(delayMs: number): void {
    this.cancelTimer?.();
    if (!this.isStopped) this.cancelTimer = this.context.clock.after(delayMs, () => void this.run());
  }

  /** Resolves when a round that began after this call has ended, whether or not it reached the server. */
  run(withPull = false): Promise<void> {
    this.wantsPull ||= withPull;
    this.next ??= this.last = this.last.then(() => {
      this.next = undefined;
      return this.round();
    });
    return this.next;
  }

  /** A request that is under way may still be answered, but nothing is sent after it. */
  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async round(): Promise<void> {
    if (this.isStopped) return;
    const { store, listing } = this.context;
    const isPulling = this.wantsPull;
    this.wantsPull = false;
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    let failure: SyncFailure | undefined;
    const forEach = async (ids: string[], step: (context: SyncContext, id: string) => Promise<void>): Promise<void> => {
      for (const id of ids) {
        if (this.isStopped) return;
        const problem = await step(this.context, id).then(() => undefined, asFailure);
        if (problem?.kind === 'serverError') this.serverErrors.set(id, problem.message);
        else this.serverErrors.delete(id);
        if (endsRound(problem)) throw problem;
        failure = problem ?? failure;
      }
    };

    try {
      await store.retryWrites();
      if (isPulling) await store.reload();
      const deletedIds = this.waitingIds(false).filter((id) => !store.peek(id)?.design);
      await forEach(deletedIds, push);
      // A parked design is tried again when what refused it may have changed: a subscription, or the account's space.
      const editedIds = this.waitingIds(isPulling || deletedIds.length > 0).filter((id) => !deletedIds.includes(id));
      await forEach(editedIds, push);
      if (isPulling && !this.isStopped) {
        const staleIds = await pullListing(this.context);
        this.hasPulled = true;
        this.onChange();
        await forEach(staleIds, pullDesign);
      }
    } catch (error) {
      failure = asFailure(error);
    }
    if (!this.isStopped) await listing.persist();
    this.wantsPull ||= isPulling && failure !== undefined;
    this.finish(failure);
  }

  private finish(failure?: SyncFailure): void {
    this.failure = failure;
    const needsRetry = failure !== undefined || this.context.store.hasUnwritten;
    this.failuresInARow = needsRetry ? this.failuresInARow + 1 : 0;
    if (failure?.kind !== 'signedOut' && !this.cancelTimer && (needsRetry || this.waitingIds(false).length > 0)) {
      const doublings = Math.max(this.failuresInARow - 1, 0);
      this.runAfter(Math.min(UPLOAD_DELAY_MS * 2 ** doublings, LONGEST_RETRY_DELAY_MS));
    }
    this.onChange();
  }

  private waitingIds(withParked: boolean): string[] {
    return this.context.store
      .all()
      .filter(({ changeId, refusal }) => changeId && (withParked || !refusal))
      .map(({ id }) => id);
  }
}

const endsRound = (failure?: SyncFailure): boolean => failure?.kind === 'unreachable' || failure?.kind === 'signedOut';

const asFailure = (error: unknown): SyncFailure =>
  error instanceof SyncFailure ? error : new SyncFailure('busy', String(error));
