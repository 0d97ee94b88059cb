import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui';
import { GAP } from '@/config/theme';

/** Shown on an empty floor. Touches pass through it. */
export function FirstSteps(): ReactElement {
  return (
    <View style={styles.steps}>
      <Txt kind="heading" centred>
        Start at any corner
      </Txt>
      <Txt color="softInk" centred>
        Tap the grid and type each length, from corner to corner inside the room. Or drag a rough sketch, and measure it
        afterwards.
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flex: 1,
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GAP.s,
    paddingHorizontal: GAP.xl,
    paddingBottom: GAP.huge,
    pointerEvents: 'none',
  },
});
