import type { Redesign, RedesignRequest } from '@planner/plan/api';
import { newId } from '@planner/plan/model';
import { redesignPhoto, type RunStage, uploadPhoto } from '@/services/api/ai';
import { WHOLE_PHOTO } from '@/services/photos/framing';
import { uploadPicture } from '@/services/api/media';
import type { Photo } from '@/services/photos/pickPhoto';

/** The work on one photo. It uploads each picture once, so that a retry is the very same request and costs no more. */
export class RedesignSession {
  private imageUrl?: string;
  private mask?: { readonly marks: readonly unknown[]; readonly url: string };
  private key = newId();

  constructor(readonly photo: Photo) {}

  /** `drawMask` gives the marks as a PNG in base64. It is asked again only when they have changed. */
  async upload(
    marks: readonly unknown[],
    drawMask: () => Promise<string | undefined>,
    report: (stage: RunStage) => void,
  ): Promise<Pick<RedesignRequest, 'imageUrl' | 'maskUrl'>> {
    this.imageUrl ??= (await uploadPhoto(this.photo, WHOLE_PHOTO, report)).imageUrl;
    if (marks.length === 0) return { imageUrl: this.imageUrl };
    if (this.mask?.marks !== marks) {
      const png = await drawMask();
      if (!png) throw new Error('The marked area could not be read. Try again.');
      this.mask = { marks, url: await uploadPicture(`data:image/png;base64,${png}`, 'image/png') };
    }
    return { imageUrl: this.imageUrl, maskUrl: this.mask.url };
  }

  async generate(request: RedesignRequest): Promise<Redesign> {
    const redesign = await redesignPhoto(request, this.key);
    // Asking again after an answer is asking for another picture.
    this.key = newId();
    return redesign;
  }
}
