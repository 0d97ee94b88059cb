import type { Redesign } from '@planner/plan/api';
import { requests } from '@planner/plan/schema';
import { input, notFound } from '@/ApiError';
import { updateRow } from '@/db/queries';
import type { RunRow } from '@/models/rows';
import type { Caller, Context } from './context';
import type { DesignService } from './DesignService';
import { KEEP_MS, releaseMedia, runsInGallery } from './mediaRows';

export class GalleryService {
  constructor(
    private readonly context: Context,
    private readonly designs: DesignService,
  ) {}

  /** Newest first. */
  async list(caller: Caller, designId: string): Promise<Redesign[]> {
    await this.designs.liveRow(caller, designId);
    const runs = (await runsInGallery(this.context, caller.userId, designId)).sort((a, b) => b.startedAt - a.startedAt);
    return Promise.all(runs.map(({ id }) => this.get(caller, id)));
  }

  async get(caller: Caller, id: string): Promise<Redesign> {
    const run = await this.context.store.runs.getWithBody(id);
    if (run?.ownerId !== caller.userId || run.kind !== 'redesign' || run.status !== 'ok') throw notFound('redesign');
    return { ...JSON.parse(run.body), designId: run.designId };
  }

  async file(caller: Caller, id: string, body: unknown): Promise<Redesign> {
    await this.get(caller, id);
    const { designId } = input(requests.galleryChoice, body);
    await this.designs.liveRow(caller, designId);
    await updateRow(this.context.store.runs, id, (run) =>
      run.status === 'ok' ? { ...run, designId, dueAt: undefined } : undefined,
    );
    return this.get(caller, id);
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const { store, now } = this.context;
    const { resultUrl } = await this.get(caller, id);
    // The row stays a while: without it, the same key would run again uncounted.
    const removed = { status: 'removed', designId: undefined, mediaUrls: [], dueAt: now() + 2 * KEEP_MS } as const;
    await updateRow<RunRow>(store.runs, id, (run) => ({ ...run, ...removed }), '');
    // The photo and mask are kept for now, as the user may be about to try again with them.
    await releaseMedia(this.context, caller.userId, resultUrl ? [resultUrl] : []);
  }
}
