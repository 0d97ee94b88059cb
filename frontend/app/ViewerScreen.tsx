import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { DesignUnavailable } from '@/components/designs/DesignUnavailable';
import { Button, Page, Txt } from '@/components/ui';
import { Walkthrough } from '@/components/viewer/Walkthrough';
import { openEditors, turnToFloor } from '@/editor/openEditors';
import { useDesign } from '@/stores/library';
import type { ScreenSize } from '@/viewer/camera';
import type { ScreenProps } from '@/config/routes';

const NO_GRAPHICS = "3D isn't available: this device or browser could not start its graphics. Your plan is unharmed.";
const SKY = '#E3F0F7';

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>): ReactElement {
  const { designId, floorId, mode } = route.params;
  const { design, error } = useDesign(designId);
  const [viewport, setViewport] = useState<ScreenSize>();
  const [hasGraphics, setHasGraphics] = useState(true);
  const onLeave = useCallback(
    (lastFloorId: string) => {
      const editor = openEditors.get(designId);
      if (editor) turnToFloor(editor, lastFloorId);
    },
    [designId],
  );
  const goBack = (): void => navigation.goBack();

  if (!design || !hasGraphics) {
    return (
      <Page title="3D view" onBack={goBack}>
        {error && <DesignUnavailable designId={designId} reason={error} />}
        {design && <Txt role="alert">{NO_GRAPHICS}</Txt>}
        {!design && !error && <ActivityIndicator aria-label="Opening the design" />}
        {!hasGraphics && <Button label="Try again" look="tinted" onPress={() => setHasGraphics(true)} />}
      </Page>
    );
  }

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setViewport({ widthPt: layout.width, heightPt: layout.height });
  }

  return (
    <View testID="viewer" style={styles.screen} onLayout={measure}>
      {viewport && (
        <Walkthrough
          key={`${designId}/${floorId}`}
          {...{ design, floorId, viewport, mode, onLeave }}
          onBack={goBack}
          onNoGraphics={() => setHasGraphics(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: SKY },
});
