import type { Design, NamedItem } from '../model';

/** A design's summary carries them, and has to stay small. */
const MOST_NAMED_ITEMS = 30;

/** Of several with one name and size, the first is kept. */
export function distinctItems(items: readonly NamedItem[]): NamedItem[] {
  const keyOf = ({ name, widthMm, depthMm, heightMm }: NamedItem): string =>
    `${widthMm} ${depthMm} ${heightMm} ${name.toLowerCase()}`;
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

export function namedItemsOf({ floors }: Pick<Design, 'floors'>): NamedItem[] | undefined {
  const named = floors.flatMap(({ items }) =>
    items.flatMap(({ name, catalogId, widthMm, depthMm, heightMm, elevationMm, mirrored }) =>
      name
        ? {
            name,
            catalogId,
            widthMm,
            depthMm,
            heightMm,
            ...(elevationMm && { elevationMm }),
            ...(mirrored && { mirrored }),
          }
        : [],
    ),
  );
  return named.length > 0 ? distinctItems(named).slice(0, MOST_NAMED_ITEMS) : undefined;
}
