import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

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

export function Icon({ name, sizePt = 22, color = 'ink' }: Props): ReactElement {
  const ink = usePalette()[color];
  if (!isDrawn(name)) return <Ionicons aria-hidden name={name} size={sizePt} color={ink} />;
  return (
    <Svg aria-hidden width={sizePt} height={sizePt} viewBox="0 0 512 512">
      <Path d={DRAWN[name]} fill="none" stroke={ink} strokeWidth={34} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
