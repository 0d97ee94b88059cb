import type { SyncContext } from './context';

/** An upload follows its edit by two seconds, so another device shows the edit within about four. */
const POLL_INTERVAL_MS = 2_000;

/** Knows which designs are open on this device, and keeps asking the server whether they have changed. */
export class OpenDesignPoller {
  private readonly openIds: string[] = [];
  private isRunning = false;

  constructor(
    private readonly context: SyncContext,
    private readonly canPoll: () => boolean,
    private readonly pull: () => Promise<void>,
  ) {}

  get ids(): readonly string[] {
    return this.openIds;
  }

  /** Returns the function that closes it. */
  add(id: string): () => void {
    this.openIds.push(id);
    if (!this.isRunning) this.schedule();
    return () => void this.openIds.splice(this.openIds.indexOf(id), 1);
  }

  private schedule(): void {
    this.isRunning = this.openIds.length > 0;
    if (this.isRunning) this.context.clock.after(POLL_INTERVAL_MS, () => void this.poll());
  }

  private async poll(): Promise<void> {
    for (const id of new Set(this.openIds)) if (this.canPoll() && (await this.isBehind(id))) await this.pull();
    this.schedule();
  }

  /** A design with unsent changes is not asked about: its upload finds out. */
  private async isBehind(id: string): Promise<boolean> {
    const { store, transport } = this.context;
    if (store.peek(id)?.changeId || !store.peek(id)) return false;
    const latest = await transport.summary(id).catch(() => undefined);
    const entry = store.peek(id);
    return latest !== undefined && entry !== undefined && !entry.changeId && latest.version > entry.version;
  }
}
