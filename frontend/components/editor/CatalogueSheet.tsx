import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { CATALOGUE, type CatalogItem, CATEGORIES, type Category, CATEGORY_NAMES } from '@planner/plan/catalogue';
import { cameraFitting, frameOfSize, itemShapes, svgTransform } from '@planner/plan/drawing';
import { newItem } from '@planner/plan/edits';
import { boxAround, itemOutline } from '@planner/plan/geometry';
import type { Units } from '@planner/plan/model';
import { formatSmallLength } from '@planner/plan/units';
import { ShapeLayer } from '@/components/plan/ShapeLayer';
import { ProBadge, Segmented, Sheet, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { placeItem } from '@/editor/commands';
import { usePalette } from '@/hooks/usePalette';
import { useEditor, useEditorState } from './useEditor';

const SYMBOL_PX = 56;
const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

function sizeText({ defaults: { widthMm, depthMm, heightMm } }: CatalogItem, units: Units): string {
  return [widthMm, depthMm, heightMm]
    .map((mm) => formatSmallLength(mm, units))
    .join(' × ')
    .replace(/ mm ×/g, ' ×');
}

function ItemSymbol({ entry }: { entry: CatalogItem }): ReactElement {
  const item = newItem(entry, { x: 0, y: 0 });
  const camera = cameraFitting(boxAround(itemOutline(item)), frameOfSize(SYMBOL_PX, SYMBOL_PX, GAP.s));
  return (
    <View style={[styles.symbol, { backgroundColor: usePalette().well }]}>
      <Svg width={SYMBOL_PX} height={SYMBOL_PX} aria-hidden>
        <G transform={svgTransform(camera)}>
          <ShapeLayer shapes={itemShapes([item])} pxPerMm={camera.pxPerMm} />
        </G>
      </Svg>
    </View>
  );
}

export function CatalogueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const units = useEditorState((state) => state.units);
  const [category, setCategory] = useState<Category>(CATEGORIES[0]);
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
        {CATALOGUE.filter((entry) => entry.category === category).map((entry) => (
          <Tappable
            key={entry.id}
            aria-label={`${entry.name}, ${sizeText(entry, units)}${entry.pro ? ', Pro' : ''}`}
            onPress={() => placeItem(editor, entry)}
            style={styles.row}
          >
            <ItemSymbol entry={entry} />
            <View style={styles.words}>
              <Txt kind="strong">{entry.name}</Txt>
              <Txt kind="caption" color="softInk">
                {sizeText(entry, units)}
              </Txt>
            </View>
            {entry.pro && <ProBadge />}
          </Tappable>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m },
  symbol: { borderRadius: RADIUS.m - 2 },
  words: { flex: 1 },
});
