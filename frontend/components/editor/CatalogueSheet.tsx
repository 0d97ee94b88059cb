import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CATALOGUE,
  catalogItem,
  CATEGORIES,
  type Category,
  CATEGORY_NAMES,
  distinctItems,
  itemName,
  matchesSearch,
} from '@planner/plan/catalogue';
import { itemShapes } from '@planner/plan/drawing';
import { newId, type PlacedItem, type Units } from '@planner/plan/model';
import { newItem } from '@planner/plan/edits';
import { boxAround, itemOutline } from '@planner/plan/geometry';
import { formatSmallLength } from '@planner/plan/units';
import { Field, Segmented, Sheet, Txt } from '@/components/ui';
import { placeItem } from '@/editor/commands';
import type { Editor } from '@/editor/store';
import { currentLibrary } from '@/stores/library';
import { CatalogueRow, type CatalogueRowProps, SYMBOL_PX } from './CatalogueRow';
import { stairRows } from './stairRows';
import { useEditor, useEditorState } from './useEditor';

type Section = Category | 'stairs' | 'mine';

const SECTION_NAMES: Record<Section, string> = { mine: 'Mine', ...CATEGORY_NAMES, stairs: 'Stairs' };
const ORIGIN = { x: 0, y: 0 };
const ROWS_HIGH = 7;

function sizeText({ widthMm, depthMm, heightMm }: PlacedItem, units: Units): string {
  return [widthMm, depthMm, heightMm]
    .map((mm) => formatSmallLength(mm, units))
    .join(' × ')
    .replace(/ mm ×/g, ' ×');
}

function itemRow(editor: Editor, item: PlacedItem, units: Units): CatalogueRowProps {
  return {
    name: itemName(item),
    detail: sizeText(item, units),
    isPro: catalogItem(item.catalogId)?.pro,
    shapes: itemShapes([item]),
    box: boxAround(itemOutline(item)),
    onPress: () => placeItem(editor, item),
  };
}

/** From all the user's designs, the latest first. */
const ownItems = (): PlacedItem[] =>
  distinctItems((currentLibrary()?.summaries() ?? []).flatMap(({ namedItems }) => namedItems ?? [])).map((item) => ({
    ...item,
    ...ORIGIN,
    id: newId(),
    rotationDeg: 0,
  }));

export function CatalogueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const units = useEditorState((state) => state.units);
  const [mine] = useState(ownItems);
  const sections: Section[] = [...(mine.length > 0 ? (['mine'] as const) : []), ...CATEGORIES, 'stairs'];
  const [section, setSection] = useState(sections[0]);
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  const rows = (isSearching ? sections : [section]).flatMap((each) => {
    const isWanted = (words: string): boolean =>
      matchesSearch(words, search) || matchesSearch(SECTION_NAMES[each], search);
    if (each === 'stairs') return stairRows(editor).filter(({ name }) => isWanted(name));
    const items =
      each === 'mine'
        ? mine
        : CATALOGUE.filter(({ category }) => category === each).map((entry) => newItem(entry, ORIGIN));
    return items
      .filter((item) => isWanted(`${itemName(item)} ${catalogItem(item.catalogId)?.otherNames ?? ''}`))
      .map((item) => itemRow(editor, item, units));
  });
  return (
    <Sheet title="Catalogue" onClose={onClose} keepsText>
      <Field label="Search" value={search} onChangeText={setSearch} autoCorrect={false} returnKeyType="search" />
      {!isSearching && (
        <Segmented
          label="Category"
          choices={sections.map((value) => ({ value, label: SECTION_NAMES[value] }))}
          value={section}
          onChange={setSection}
          tight
        />
      )}
      <View style={styles.list}>
        {rows.map((row) => (
          <CatalogueRow key={`${row.name} ${row.detail}`} {...row} />
        ))}
        {rows.length === 0 && (
          <Txt color="softInk">Nothing has that name. A plain block, under Fittings, can stand for anything.</Txt>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall for a short category, so that the categories stay under the thumb.
  list: { minHeight: ROWS_HIGH * (SYMBOL_PX + 6), gap: 6 },
});
