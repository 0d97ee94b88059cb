import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorState } from '@/components/editor/useEditor';
import { useTotalArea } from '@/components/editor/useTotalArea';
import { Icon, Tappable, type TappableProps, Txt } from '@/components/ui';
import { GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { floorIn } from '@/editor/state';

/** It shares its row with three buttons, so large text grows only a little. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

/** Opens the list of floors. It gives the area of the one on show, and its name where there are several. */
export function FloorsButton({ onPress, style }: Pick<TappableProps, 'onPress' | 'style'>): ReactElement {
  const name = useEditorState((state) => (state.design.floors.length > 1 ? floorIn(state).name : 'Floors'));
  const area = useTotalArea();
  return (
    <Tappable
      aria-label="Floors"
      accessibilityHint={area ? `${name}. ${area}` : name}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name="layers-outline" sizePt={20} />
      <View style={styles.words}>
        <Txt kind="label" testID="floor-name" {...ONE_LINE}>
          {name}
        </Txt>
        {area ? (
          <Txt kind="caption" color="softInk" testID="total-area" {...ONE_LINE}>
            {area}
          </Txt>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GAP.s + 2,
    paddingRight: GAP.m,
    borderRadius: RADIUS.m + 2,
  },
  words: { flexShrink: 1 },
});
