import { randomBytes } from 'node:crypto';
import { LINK_PARAMETER, type LinkState, type SharedDesign } from '@planner/plan/api';
import type { Design } from '@planner/plan/model';
import { ApiError } from '@/ApiError';
import type { DesignRow } from '@/models/rows';
import type { Caller, Context } from './context';
import type { DesignService } from './DesignService';

const SECRET_BYTES = 16;

const stateOf = ({ linkSecret }: DesignRow, appUrl: string): LinkState => ({
  url: linkSecret ? `${appUrl}/?${LINK_PARAMETER}=${linkSecret}` : null,
});

/** Read-only links. The design's row decides which secret is live; a link's own row only finds the design. */
export class LinkService {
  constructor(
    private readonly context: Context,
    private readonly designs: DesignService,
  ) {}

  async state(caller: Caller, designId: string, appUrl: string): Promise<LinkState> {
    return stateOf(await this.designs.liveRow(caller, designId), appUrl);
  }

  async switchOn(caller: Caller, designId: string, appUrl: string): Promise<LinkState> {
    const { links, designs } = this.context.store;
    for (;;) {
      const row = await this.designs.liveRow(caller, designId);
      if (row.linkSecret) return stateOf(row, appUrl);
      // In hexadecimal, since chat apps cut a dash or an underscore off the end of an address.
      const linkSecret = randomBytes(SECRET_BYTES).toString('hex');
      await links.insert({ id: linkSecret, ownerId: caller.userId, designId });
      if (!(await designs.replace({ ...row, linkSecret }, row.revision))) await links.remove(linkSecret);
    }
  }

  async switchOff(caller: Caller, designId: string): Promise<void> {
    const { links, designs } = this.context.store;
    for (;;) {
      const row = await this.designs.liveRow(caller, designId);
      if (!row.linkSecret) return;
      if (await designs.replace({ ...row, linkSecret: undefined }, row.revision)) return links.remove(row.linkSecret);
    }
  }

  /** Names each field that it gives, so that one added to designs later is private until it is named here. */
  async open(secret: string): Promise<SharedDesign> {
    const { links, designs } = this.context.store;
    const link = await links.get(secret);
    const row = link && (await designs.getWithBody(link.designId));
    if (row?.linkSecret !== secret || row.deletedAt) {
      throw new ApiError('not_found', 'This link has been switched off, or its design has been deleted.');
    }
    const { name, units, ceilingHeightMm, formatVersion, floors, draft }: Design = JSON.parse(row.body);
    return {
      name,
      units,
      ceilingHeightMm,
      formatVersion,
      floors,
      ...(draft?.scaleSet === false && { isUnscaled: true }),
    };
  }
}
