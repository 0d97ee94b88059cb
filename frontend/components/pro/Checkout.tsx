import type { ProductId } from '@planner/plan/api';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Callout, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useProducts } from '@/hooks/useProducts';
import { useTask } from '@/hooks/useTask';
import { billing, restorePro } from '@/stores/billing';
import { ProductChoice } from './ProductChoice';
import { TestPurchaseSheet } from './TestPurchaseSheet';

/** The prices, Subscribe and Restore purchases. */
export function Checkout({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const palette = usePalette();
  const { products, failure: listFailure, retry } = useProducts();
  const [chosenId, setChosenId] = useState<ProductId>('pro.monthly');
  const { running, failure, run } = useTask<'purchase' | 'restore'>();

  async function purchase(): Promise<void> {
    if ((await billing.purchase(chosenId)) === 'purchased') onUnlocked();
  }

  return (
    <View style={styles.checkout}>
      {!products && !listFailure && <ActivityIndicator aria-label="Loading prices" color={palette.softInk} />}
      {listFailure && (
        <>
          <Callout mood="caution" message={listFailure} />
          <Button label="Try again" look="tinted" onPress={retry} />
        </>
      )}
      {products && (
        <ProductChoice products={products} value={chosenId} disabled={Boolean(running)} onChange={setChosenId} />
      )}
      {failure && <Callout mood="error" message={failure} />}
      {products && <Button label="Subscribe" busy={running === 'purchase'} onPress={() => run('purchase', purchase)} />}
      {products?.some(({ isTest }) => isTest) && (
        <Txt kind="caption" color="softInk" centred>
          This is a test purchase at a sample price. Nothing is charged.
        </Txt>
      )}
      <Button
        label="Restore purchases"
        look="plain"
        compact
        busy={running === 'restore'}
        onPress={() => run('restore', () => restorePro().then(onUnlocked))}
      />
      <TestPurchaseSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: GAP.m },
});
