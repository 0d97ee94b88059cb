import { type Design, type Floor, newDesign, newId, type PlacedItem } from '../src/model';

export const designWith = (...floors: Floor[]): Design =>
  newDesign({ ownerId: 'ann', name: 'Flat', units: 'metric', floors });

export function itemOf(catalogId: string): PlacedItem {
  return { id: newId(), catalogId, x: 1000, y: 1000, rotationDeg: 0, widthMm: 600, depthMm: 600, heightMm: 600 };
}
