import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  showsOriginal: boolean;
  /** On a floor that the other version lacks. */
  disabled: boolean;
  onPress: () => void;
}

/** It names the version on show, and flips to the other. */
export function FlipButton({ showsOriginal, disabled, onPress }: Props): ReactElement {
  const palette = usePalette();
  const [shown, other] = showsOriginal ? ['Before', 'after'] : ['After', 'before'];
  const ink = disabled ? 'disabledInk' : showsOriginal ? 'white' : 'ink';
  return (
    <Tappable
      aria-label={`${shown}. Show ${other}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: showsOriginal && !disabled ? palette.blueFill : palette.card }]}
    >
      <Icon name="swap-horizontal" color={ink} sizePt={20} />
      <Txt kind="label" color={ink}>
        {shown}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 100,
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.s,
    paddingHorizontal: GAP.m,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.floating,
  },
});
