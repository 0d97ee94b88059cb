import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, TYPE } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  color?: ColorName;
  centred?: boolean;
}

export function Txt({ kind = 'body', color = 'ink', centred, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[TYPE[kind], { color: palette[color] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
