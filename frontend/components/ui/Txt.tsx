import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TYPE } from '@/config/theme';
import { useInk } from './useInk';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  color?: ColorName;
  centred?: boolean;
}

export function Txt({ kind = 'body', color = 'ink', centred, style, ...rest }: Props): ReactElement {
  const ink = useInk(color);
  return <Text maxFontSizeMultiplier={1.6} {...rest} style={[styles[kind], ink, centred && styles.centred, style]} />;
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });
