import { AccountService } from './AccountService';
import { AiService } from './AiService';
import { BillingService } from './BillingService';
import type { Context } from './context';
import { DesignService } from './DesignService';
import { GalleryService } from './GalleryService';
import { MediaService } from './MediaService';
import { PendingWork } from './PendingWork';
import { PurgeService } from './PurgeService';
import { ResetService } from './ResetService';
import { RunService } from './RunService';

/** The server's rules, with no HTTP in them. They take unchecked bodies, and throw an ApiError to refuse. */
export interface Services {
  readonly accounts: AccountService;
  readonly resets: ResetService;
  readonly designs: DesignService;
  readonly media: MediaService;
  readonly billing: BillingService;
  readonly ai: AiService;
  readonly gallery: GalleryService;
  readonly purge: PurgeService;
  readonly pending: PendingWork;
}

export function createServices(context: Context, jwtSecret: string): Services {
  const pending = new PendingWork();
  const media = new MediaService(context);
  const designs = new DesignService(context, media);
  const gallery = new GalleryService(context, media, designs);
  return {
    accounts: new AccountService(context, jwtSecret),
    resets: new ResetService(context, pending),
    designs,
    media,
    billing: new BillingService(context),
    ai: new AiService(context, new RunService(context, pending), media, designs),
    gallery,
    purge: new PurgeService(context, pending, media, gallery),
    pending,
  };
}
