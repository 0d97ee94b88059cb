import type { Printout } from '@planner/plan/printing';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '@/config/theme';
import type { OffscreenRenderer } from '@/services/export/offscreenRenderer';
import { PrintoutView } from './PrintoutView';

/** A phone can capture only a view that is mounted. `stage` holds it unseen, and must be rendered somewhere. */
export function useOffscreenRenderer(): { easel: OffscreenRenderer; stage: ReactNode } {
  const paper = useRef<View>(null);
  const [sitting, setSitting] = useState<{ printout: Printout; onReady(view: View): void }>();

  const easel: OffscreenRenderer = (printout, capture) =>
    new Promise<View>((onReady) => setSitting({ printout, onReady }))
      .then(capture)
      .finally(() => setSitting(undefined));

  // Layout is reported before the native views exist.
  const onLayout = (): void => void requestAnimationFrame(() => paper.current && sitting?.onReady(paper.current));

  const stage = sitting && (
    <View aria-hidden style={styles.unseen}>
      <View ref={paper} collapsable={false} onLayout={onLayout} style={styles.paper}>
        <PrintoutView printout={sitting.printout} />
      </View>
    </View>
  );
  return { easel, stage };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01, pointerEvents: 'none' },
  paper: { position: 'absolute', backgroundColor: PALETTES.light.white },
});
