import { type ComponentProps, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Button, Page, Txt } from '@/components/ui';
import type { ScreenSize } from '@/viewer/camera';
import { Walkthrough } from './Walkthrough';

const NO_GRAPHICS = "3D isn't available: this device or browser could not start its graphics. Your plan is unharmed.";
const SKY = '#E3F0F7';

type Props = Omit<ComponentProps<typeof Walkthrough>, 'viewport' | 'onNoGraphics'>;

/** The 3D view at the size of the screen, or the reason why there is none. */
export function HomeView(props: Props): ReactElement {
  const [viewport, setViewport] = useState<ScreenSize>();
  const [hasGraphics, setHasGraphics] = useState(true);

  if (!hasGraphics) {
    return (
      <Page title="3D view" onBack={props.onBack}>
        <Txt role="alert">{NO_GRAPHICS}</Txt>
        <Button label="Try again" look="tinted" onPress={() => setHasGraphics(true)} />
      </Page>
    );
  }

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setViewport({ widthPt: layout.width, heightPt: layout.height });
  }

  return (
    <View testID="viewer" style={styles.screen} onLayout={measure}>
      {viewport && <Walkthrough {...props} viewport={viewport} onNoGraphics={() => setHasGraphics(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: SKY },
});
