import type { Redesign, TracedPlan, Unsaved } from '@planner/plan/api';
import { proItemRefusal, requests } from '@planner/plan/schema';
import { input, throwIfRefused } from '@/ApiError';
import type { Imaging, Picture, Tracing } from '@/imaging/types';
import { isPro } from '@/models/users';
import type { Caller, Context } from './context';
import type { DesignService } from './DesignService';
import type { MediaService } from './MediaService';
import type { RunService } from './RunService';

/** Takes only the caller's own pictures, from the store. It never fetches an address. */
export class AiService {
  constructor(
    private readonly context: Context,
    private readonly runs: RunService,
    private readonly media: MediaService,
    private readonly designs: DesignService,
  ) {}

  get redesigner(): Imaging['redesigner'] {
    return this.context.imaging.redesigner;
  }

  async importPlan(caller: Caller, body: unknown, idempotencyKey?: string): Promise<TracedPlan> {
    const request = input(requests.planImport, body);
    const { bytes } = await this.media.read(caller, request.imageUrl);
    return this.runs.run<Tracing, TracedPlan>(caller, {
      kind: 'plan_import',
      request,
      idempotencyKey,
      make: (signal) => this.context.imaging.trace(bytes, signal),
      answer: async ({ underlay: { picture, ...size }, ...plan }, { id }) => ({
        ...plan,
        designId: id,
        underlay: { ...size, imageUrl: await this.media.keep(caller, picture) },
      }),
    });
  }

  /** A deleted design keeps its row, so its import is not offered again. */
  unsavedImport(caller: Caller): Promise<Unsaved<TracedPlan>> {
    return this.runs.unsaved(caller, 'plan_import', ({ id }) => this.context.store.designs.get(id));
  }

  unsavedRedesign(caller: Caller): Promise<Unsaved<Redesign>> {
    return this.runs.unsaved(caller, 'redesign', ({ designId }) => designId);
  }

  async redesign(caller: Caller, body: unknown, idempotencyKey?: string): Promise<Redesign> {
    const { imaging, now } = this.context;
    const request = input(requests.redesign, body);
    const { imageUrl, maskUrl, prompt, catalogIds, designId } = request;
    if (designId) await this.designs.liveRow(caller, designId);
    const photo = (await this.media.read(caller, imageUrl)).bytes;
    const mask = maskUrl ? (await this.media.read(caller, maskUrl)).bytes : undefined;
    if (!isPro(caller.user, now())) throwIfRefused('pro_required', catalogIds.map(proItemRefusal).find(Boolean));
    return this.runs.run<Picture, Redesign>(caller, {
      kind: 'redesign',
      request,
      idempotencyKey,
      designId,
      make: (signal) => imaging.redesign({ photo, mask, prompt, catalogIds }, signal),
      answer: async (picture, { id, startedAt }) => ({
        id,
        designId,
        sourceImageUrl: imageUrl,
        maskUrl,
        prompt,
        catalogIds,
        resultUrl: await this.media.keep(caller, picture),
        status: 'done',
        createdAt: new Date(startedAt).toISOString(),
      }),
    });
  }
}
