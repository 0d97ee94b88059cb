import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  sizePt?: number;
  color?: ColorName;
}

export function Icon({ name, sizePt = 22, color = 'ink' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={sizePt} color={usePalette()[color]} />;
}
