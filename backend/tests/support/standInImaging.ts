import { rectangle } from '../../../plan/tests/floors';
import type { Imaging, Picture } from '../../src/imaging/types';

const pictureOf = (text: string): Picture => ({ bytes: Buffer.from(text), contentType: 'image/jpeg' });

/** Gives a fixed plan and a fixed picture. Set `before` to make a run slow, or make it fail. */
export class StandInImaging implements Imaging {
  readonly redesigner = 'preview';
  before: (signal: AbortSignal) => unknown = () => {};
  runs = 0;

  async admit(bytes: Uint8Array): Promise<Picture> {
    return { bytes, contentType: 'image/png' };
  }

  async trace(_picture: Uint8Array, signal: AbortSignal) {
    this.runs++;
    await this.before(signal);
    const walls = rectangle(4000, 3000);
    return {
      walls,
      openings: [],
      detectedWall: { wallId: walls[0].id, lengthMm: 4000 },
      underlay: { picture: pictureOf('underlay'), widthMm: 5000, heightMm: 4000 },
    };
  }

  async redesign(_job: unknown, signal: AbortSignal) {
    this.runs++;
    await this.before(signal);
    return pictureOf('redesigned');
  }

  async close() {}
}
