import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useInk } from './useInk';

/** What Ionicons lacks, as strokes on its own 512 grid. */
const DRAWN = {
  ruler: 'M40 352 352 40l120 120-312 312zM118 274l44 44m34-122 60 60m18-138 44 44',
  stairs: 'M48 448V320h138V192h140V64h138v384z',
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof DRAWN;

const isDrawn = (name: IconName): name is keyof typeof DRAWN => name in DRAWN;

interface Props {
  name: IconName;
  sizePt?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, sizePt = 22, color = 'ink' }: Props): ReactElement {
  const [stroke, ink] = [usePalette()[color], useInk(color)];
  if (isDrawn(name)) {
    return (
      <Svg aria-hidden width={sizePt} height={sizePt} viewBox="0 0 512 512">
        <Path
          d={DRAWN[name]}
          fill="none"
          stroke={stroke}
          strokeWidth={34}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  // Not Ionicons' own component, which asks whether its font is loaded each time that it is mounted.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, ink, { fontSize: sizePt }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
