import type { TracedPlan } from '../api';
import type { Box } from '../geometry';
import { settled } from '../layout';
import { type Design, type DesignStart, type Draft, emptyFloor } from '../model';

type DraftStart = Pick<DesignStart, 'source' | 'floors' | 'draft'> & { readonly name?: string };

/** A first guess at how much of the ground a photo of a home's plan covers. */
const GUESSED_LONG_EDGE_MM = 12_000;

const UNSCALED = { x: 0, y: 0, scaleSet: false } as const;

export const tracedStart = ({
  walls,
  openings,
  dividers = [],
  rooms = [],
  title,
  printedScale,
  underlay,
}: TracedPlan): DraftStart => ({
  source: 'photo',
  floors: [settled({ ...emptyFloor(), walls, openings, rooms, ...(dividers.length > 0 && { dividers }) })],
  draft: { ...underlay, ...UNSCALED, ...(printedScale && { printedScale }) },
  ...(title && { name: title }),
});

/** An empty plan over a photo, for the user to trace. */
export function byHandStart(imageUrl: string, widthPx: number, heightPx: number): DraftStart {
  const mmPerPx = GUESSED_LONG_EDGE_MM / Math.max(widthPx, heightPx);
  return {
    source: 'manual',
    draft: { imageUrl, widthMm: widthPx * mmPerPx, heightMm: heightPx * mmPerPx, ...UNSCALED },
  };
}

export const boxOfDraft = ({ x, y, widthMm, heightMm }: Draft): Box => ({
  minX: x,
  minY: y,
  maxX: x + widthMm,
  maxY: y + heightMm,
});

/** Whether the draft arrived at a scale that was read from its print. */
export const isScaleRead = (draft?: Draft): boolean =>
  draft?.printedScale !== undefined && draft.printedScale.from !== 'disagreement';

/** Accepts the scale that the draft has. */
export const confirmScale = (design: Design): Design => ({
  ...design,
  draft: design.draft && { ...design.draft, scaleSet: true },
});
