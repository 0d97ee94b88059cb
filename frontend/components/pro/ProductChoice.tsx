import type { ProductId } from '@planner/plan/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { type Product, PRODUCT_WORDS } from '@/services/billing';

interface Props {
  products: readonly Product[];
  value: ProductId;
  disabled: boolean;
  onChange: (id: ProductId) => void;
}

export function ProductChoice({ products, value, disabled, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.row}>
      {products.map(({ id, price }) => {
        const { name, period } = PRODUCT_WORDS[id];
        const isChosen = id === value;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${name}, ${price} ${period}`}
            disabled={disabled}
            onPress={() => onChange(id)}
            style={[
              styles.product,
              {
                backgroundColor: isChosen ? palette.blueTint : palette.card,
                borderColor: isChosen ? palette.blue : palette.card,
              },
            ]}
          >
            <Txt kind="label" color={isChosen ? 'blueInk' : 'softInk'}>
              {name}
            </Txt>
            <Txt kind="title">{price}</Txt>
            <Txt kind="caption" color="softInk">
              {period}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.m },
  product: { flex: 1, padding: GAP.l, borderRadius: RADIUS.l, borderWidth: 2 },
});
