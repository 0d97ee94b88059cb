import type { PlacedItem } from '../model';

export const CATEGORIES = ['sofas', 'beds', 'tables', 'storage', 'lighting', 'decor', 'kitchen', 'fittings'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  sofas: 'Sofas',
  beds: 'Beds',
  tables: 'Tables',
  storage: 'Storage',
  lighting: 'Lighting',
  decor: 'Décor',
  kitchen: 'Kitchen',
  fittings: 'Fittings',
};

export interface CatalogItem {
  readonly id: string;
  readonly name: string;
  readonly category: Category;
  /** What else people search for it by. */
  readonly otherNames?: string;
  readonly defaults: Pick<PlacedItem, 'widthMm' | 'depthMm' | 'heightMm' | 'elevationMm'>;
  readonly pro: boolean;
  /** What sets it apart when walking or checking the fit: a seat tucks under a table, a hanging light is overhead, and a corner is an L. */
  readonly role?: 'seat' | 'table' | 'hanging' | 'corner' | 'onWall';
}

type CatalogRow = [
  id: string,
  name: string,
  widthMm: number,
  depthMm: number,
  heightMm: number,
  extra?: Partial<CatalogItem>,
  elevationMm?: number,
];

const ROWS: Record<Category, CatalogRow[]> = {
  sofas: [
    ['sofa-2', 'Two-seat sofa', 1600, 900, 820, { otherNames: 'couch settee loveseat' }],
    ['sofa-3', 'Three-seat sofa', 2100, 900, 820, { otherNames: 'couch settee' }],
    ['sofa-corner', 'Corner sofa', 2500, 1900, 820, { role: 'corner', otherNames: 'couch sectional L-shaped' }],
    ['armchair', 'Armchair', 850, 850, 820],
    ['chaise', 'Chaise longue', 800, 1600, 820, { pro: true }],
    ['footstool', 'Footstool', 600, 600, 420, { pro: true }],
  ],
  beds: [
    ['bed-single', 'Single bed', 900, 2000, 900],
    ['bed-double', 'Double bed', 1400, 2000, 1000],
    ['bed-king', 'King bed', 1800, 2100, 1100],
    ['bed-bunk', 'Bunk bed', 1000, 2050, 1650, { pro: true }],
    ['cot', 'Cot', 700, 1300, 900, { pro: true }],
  ],
  tables: [
    ['dining-table', 'Dining table', 1600, 900, 750, { role: 'table' }],
    ['round-table', 'Round table', 1100, 1100, 750, { role: 'table', pro: true }],
    ['coffee-table', 'Coffee table', 1100, 600, 420],
    ['desk', 'Desk', 1200, 600, 740, { role: 'table' }],
    ['chair', 'Dining chair', 450, 500, 880, { role: 'seat' }],
    ['office-chair', 'Office chair', 620, 620, 1050, { role: 'seat', pro: true }],
  ],
  storage: [
    ['wardrobe', 'Wardrobe', 1200, 600, 2000, { otherNames: 'closet' }],
    ['drawers', 'Chest of drawers', 900, 450, 850, { otherNames: 'dresser' }],
    ['bookcase', 'Bookcase', 800, 300, 1900],
    ['bedside-table', 'Bedside table', 450, 400, 520, { otherNames: 'nightstand' }],
    ['tv-stand', 'TV and stand', 1400, 400, 1200],
    ['shelf', 'Shelf', 900, 250, 60, { role: 'onWall', otherNames: 'shelves' }, 1500],
    ['sideboard', 'Sideboard', 1600, 450, 780, { pro: true }],
  ],
  lighting: [
    ['floor-lamp', 'Floor lamp', 400, 400, 1600],
    ['pendant', 'Pendant light', 400, 400, 500, { role: 'hanging' }],
    ['chandelier', 'Chandelier', 700, 700, 550, { role: 'hanging', pro: true }],
  ],
  decor: [
    ['rug', 'Rug', 2000, 1400, 10],
    ['plant', 'Plant', 500, 500, 1200],
    ['mirror', 'Standing mirror', 550, 350, 1700, { pro: true }],
    ['piano', 'Upright piano', 1500, 600, 1250, { pro: true }],
  ],
  kitchen: [
    ['kitchen-unit', 'Kitchen unit', 600, 600, 900],
    ['kitchen-sink', 'Sink unit', 800, 600, 900],
    ['cooker', 'Cooker', 600, 600, 900, { otherNames: 'oven stove range hob' }],
    ['fridge', 'Fridge', 600, 650, 1850, { otherNames: 'refrigerator freezer' }],
    ['dishwasher', 'Dishwasher', 600, 580, 850],
    ['washing-machine', 'Washing machine', 600, 580, 850, { otherNames: 'washer dryer' }],
    ['worktop', 'Worktop', 1800, 600, 35, { role: 'onWall', otherNames: 'countertop' }, 865],
    ['wall-cupboard', 'Wall cupboard', 600, 320, 720, { role: 'onWall', otherNames: 'cabinet' }, 1400],
  ],
  fittings: [
    ['bath', 'Bath', 1700, 750, 560, { otherNames: 'bathtub' }],
    ['shower', 'Shower', 900, 900, 2000],
    ['wc', 'WC', 400, 680, 780, { otherNames: 'toilet loo' }],
    ['basin', 'Basin', 550, 430, 850, { otherNames: 'sink' }],
    ['grab-rail', 'Grab rail', 600, 90, 75, { role: 'onWall', otherNames: 'bar handrail' }, 800],
    ['radiator', 'Radiator', 1000, 100, 600, { role: 'onWall', otherNames: 'heater' }, 150],
    ['socket', 'Socket', 146, 12, 86, { role: 'onWall', otherNames: 'outlet plug' }, 450],
    ['fireplace', 'Fireplace', 1200, 350, 1100, { role: 'onWall' }],
    ['block', 'Plain block', 600, 600, 600],
  ],
};

export const CATALOGUE: readonly CatalogItem[] = CATEGORIES.flatMap((category) =>
  ROWS[category].map(([id, name, widthMm, depthMm, heightMm, extra, elevationMm]) => ({
    id,
    name,
    category,
    defaults: { widthMm, depthMm, heightMm, ...(elevationMm && { elevationMm }) },
    pro: false,
    ...extra,
  })),
);

const BY_ID = new Map(CATALOGUE.map((item) => [item.id, item]));

export const catalogItem = (catalogId: string): CatalogItem | undefined => BY_ID.get(catalogId);

export const itemName = ({ name, catalogId }: Pick<PlacedItem, 'name' | 'catalogId'>): string =>
  name ?? catalogItem(catalogId)?.name ?? 'Item';

/** For the middle of a sentence. A user's own name, and capitals such as "TV", stay as they are. */
export const itemNoun = (item: Pick<PlacedItem, 'name' | 'catalogId'>): string =>
  item.name ?? itemName(item).replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase());
