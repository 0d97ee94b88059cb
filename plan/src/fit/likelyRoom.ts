import { catalogItem, type Category } from '../catalogue';
import { type Layout, roomOf, type Space, spaceAt } from '../layout';
import type { PlacedItem } from '../model';
import { type RoomUse, roomUseOf } from '../storeys';

const CATEGORY_USES: Partial<Record<Category, RoomUse>> = { beds: 'bedroom', kitchen: 'kitchen' };
const ITEM_USES: Partial<Record<string, RoomUse>> = {
  wardrobe: 'bedroom',
  drawers: 'bedroom',
  'bedside-table': 'bedroom',
  desk: 'study',
  'office-chair': 'study',
  bath: 'bathroom',
  shower: 'bathroom',
  wc: 'bathroom',
  basin: 'bathroom',
  'grab-rail': 'bathroom',
};

const categoryOf = ({ catalogId }: PlacedItem): Category | undefined => catalogItem(catalogId)?.category;

/** The largest room whose name suits the item, or else the largest of all. A second bed goes to the next bedroom. */
export function likelyRoomFor(layout: Layout, item: PlacedItem): Space | undefined {
  const category = categoryOf(item);
  const use = ITEM_USES[item.catalogId] ?? (category && CATEGORY_USES[category]) ?? 'living';
  const rooms = [...layout.spaces].sort((a, b) => b.areaMm2 - a.areaMm2);
  const suited = rooms.filter((space) => roomUseOf(roomOf(layout, space)?.name) === use);
  const beds = category === 'beds' ? layout.floor.items.filter((other) => categoryOf(other) === 'beds') : [];
  return suited.find((space) => !beds.some((bed) => spaceAt(layout, bed) === space)) ?? suited.at(0) ?? rooms.at(0);
}
