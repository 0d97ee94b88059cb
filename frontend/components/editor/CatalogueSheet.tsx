import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATALOGUE, type CatalogItem, CATEGORIES, type Category, CATEGORY_NAMES } from '@planner/plan/catalogue';
import { itemShapes } from '@planner/plan/drawing';
import { newItem } from '@planner/plan/edits';
import { boxAround, itemOutline } from '@planner/plan/geometry';
import type { Units } from '@planner/plan/model';
import { formatSmallLength } from '@planner/plan/units';
import { Segmented, Sheet } from '@/components/ui';
import { placeItem } from '@/editor/commands';
import type { Editor } from '@/editor/store';
import { CatalogueRow, type CatalogueRowProps, SYMBOL_PX } from './CatalogueRow';
import { stairRows } from './stairRows';
import { useEditor, useEditorState } from './useEditor';

const CATEGORY_CHOICES = [
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] })),
  { value: 'stairs', label: 'Stairs' } as const,
];

function sizeText({ defaults: { widthMm, depthMm, heightMm } }: CatalogItem, units: Units): string {
  return [widthMm, depthMm, heightMm]
    .map((mm) => formatSmallLength(mm, units))
    .join(' × ')
    .replace(/ mm ×/g, ' ×');
}

function itemRow(editor: Editor, entry: CatalogItem, units: Units): CatalogueRowProps {
  const item = newItem(entry, { x: 0, y: 0 });
  return {
    name: entry.name,
    detail: sizeText(entry, units),
    isPro: entry.pro,
    shapes: itemShapes([item]),
    box: boxAround(itemOutline(item)),
    onPress: () => placeItem(editor, entry),
  };
}

export function CatalogueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const units = useEditorState((state) => state.units);
  const [category, setCategory] = useState<Category | 'stairs'>(CATEGORIES[0]);
  const rows =
    category === 'stairs'
      ? stairRows(editor)
      : CATALOGUE.filter((entry) => entry.category === category).map((entry) => itemRow(editor, entry, units));
  return (
    <Sheet title="Catalogue" onClose={onClose}>
      <Segmented
        label="Category"
        choices={CATEGORY_CHOICES}
        value={category}
        onChange={setCategory}
        style={styles.categories}
      />
      <View style={styles.list}>
        {rows.map((row) => (
          <CatalogueRow key={row.name} {...row} />
        ))}
      </View>
    </Sheet>
  );
}

const LONGEST_CATEGORY = Math.max(
  ...CATEGORIES.map((name) => CATALOGUE.filter(({ category }) => category === name).length),
);

const styles = StyleSheet.create({
  categories: { flexWrap: 'wrap' },
  // As tall for every category, so that the categories stay under the thumb.
  list: { minHeight: LONGEST_CATEGORY * (SYMBOL_PX + 6), gap: 6 },
});
