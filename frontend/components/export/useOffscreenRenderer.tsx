import type { Printout } from '@planner/plan/printing';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '@/config/theme';
import type { OffscreenRenderer } from '@/services/export/offscreenRenderer';
import { PrintoutView } from './PrintoutView';

/** A phone can capture only a view that is mounted. `offscreenView` holds it unseen, and must be rendered somewhere. */
export function useOffscreenRenderer(): { renderOffscreen: OffscreenRenderer; offscreenView: ReactNode } {
  const paper = useRef<View>(null);
  const [request, setRequest] = useState<{ printout: Printout; onReady(view: View): void }>();

  const renderOffscreen: OffscreenRenderer = (printout, capture) =>
    new Promise<View>((onReady) => setRequest({ printout, onReady }))
      .then(capture)
      .finally(() => setRequest(undefined));

  // Layout is reported before the native views exist.
  const onLayout = (): void => void requestAnimationFrame(() => paper.current && request?.onReady(paper.current));

  const offscreenView = request && (
    <View aria-hidden style={styles.unseen}>
      <View ref={paper} collapsable={false} onLayout={onLayout} style={styles.paper}>
        <PrintoutView printout={request.printout} />
      </View>
    </View>
  );
  return { renderOffscreen, offscreenView };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01, pointerEvents: 'none' },
  paper: { position: 'absolute', backgroundColor: PALETTES.light.white },
});
