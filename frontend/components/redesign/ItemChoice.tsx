import { MAX_REDESIGN_ITEMS } from '@planner/plan/api';
import { CATALOGUE, CATEGORIES, type Category, CATEGORY_NAMES, catalogItem } from '@planner/plan/catalogue';
import { proItemRefusal } from '@planner/plan/schema';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Navigation } from '@/config/routes';
import { openPaywall } from '@/components/pro/openPaywall';
import { Icon, ProBadge, Segmented, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { notify } from '@/services/device/notices';
import { useIsPro } from '@/stores/account';

const SHELVES = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

interface Props {
  catalogIds: readonly string[];
  onChange: (catalogIds: readonly string[]) => void;
}

export function ItemChoice({ catalogIds, onChange }: Props): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation<Navigation>();
  const isPro = useIsPro();
  const [shelf, setShelf] = useState<Category>(CATEGORIES[0]);

  function toggle(id: string): void {
    if (catalogIds.includes(id)) return onChange(catalogIds.filter((other) => other !== id));
    if (catalogIds.length === MAX_REDESIGN_ITEMS) return notify(`Choose up to ${MAX_REDESIGN_ITEMS} items.`);
    const add = (): void => onChange([...catalogIds, id]);
    const needsPro = isPro ? undefined : proItemRefusal(id);
    if (needsPro) openPaywall(navigation, needsPro.refused, add);
    else add();
  }

  return (
    <>
      <Segmented label="Category" choices={SHELVES} value={shelf} onChange={setShelf} style={styles.shelves} />
      <View style={styles.chips}>
        {CATALOGUE.filter(({ category }) => category === shelf).map(({ id, name, pro }) => {
          const isChosen = catalogIds.includes(id);
          const colours = {
            backgroundColor: isChosen ? palette.blueTint : palette.card,
            borderColor: isChosen ? palette.blue : palette.line,
          };
          return (
            <Tappable
              key={id}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={pro ? `${name}, Pro` : name}
              onPress={() => toggle(id)}
              style={[styles.chip, colours]}
            >
              <Icon name={isChosen ? 'checkmark' : 'add'} color={isChosen ? 'blueInk' : 'softInk'} sizePt={16} />
              <Txt kind="label" color={isChosen ? 'blueInk' : 'ink'}>
                {name}
              </Txt>
              {pro && <ProBadge />}
            </Tappable>
          );
        })}
      </View>
      {catalogIds.length > 0 && (
        <Txt kind="caption" color="softInk">
          Chosen: {namesOfItems(catalogIds)}
        </Txt>
      )}
    </>
  );
}

export const namesOfItems = (catalogIds: readonly string[]): string =>
  catalogIds.map((id) => catalogItem(id)?.name ?? id).join(', ');

const styles = StyleSheet.create({
  shelves: { flexWrap: 'wrap' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.s },
  chip: {
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: GAP.s,
    borderRadius: RADIUS.m,
    borderWidth: 1.5,
  },
});
