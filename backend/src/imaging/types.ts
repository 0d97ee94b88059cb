import type { TracedPlan } from '@planner/plan/api';

export interface Picture {
  readonly bytes: Uint8Array;
  readonly contentType: 'image/jpeg' | 'image/png';
}

/** Rows from the top, with a byte for each channel. */
export interface Pixels {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
  readonly channels: 1 | 2 | 3 | 4;
}

export interface Tracing extends Omit<TracedPlan, 'designId' | 'underlay'> {
  readonly underlay: { readonly picture: Picture; readonly widthMm: number; readonly heightMm: number };
}

export interface RedesignJob {
  readonly photo: Uint8Array;
  /** White marks the area to change. */
  readonly mask?: Uint8Array;
  readonly prompt: string;
  readonly catalogIds: readonly string[];
}

export type ImagingFault =
  'bad_image' | 'too_large' | 'unreadable_plan' | 'unsafe' | 'cannot_act' | 'generator_failed' | 'busy';

/** A failure whose message is fit to show to the user. */
export class ImagingError extends Error {
  constructor(
    readonly fault: ImagingFault,
    message: string,
  ) {
    super(message);
  }
}

/** All work on pictures. None of it holds up the thread that answers requests, and an aborted job stops. */
export interface Imaging {
  readonly redesigner: 'generator' | 'preview';
  /** Checks an upload by its content, and gives it back upright, at most 2,048 px long and without metadata. */
  admit(upload: Uint8Array): Promise<Picture>;
  trace(picture: Uint8Array, signal: AbortSignal): Promise<Tracing>;
  redesign(job: RedesignJob, signal: AbortSignal): Promise<Picture>;
  close(): Promise<void>;
}
