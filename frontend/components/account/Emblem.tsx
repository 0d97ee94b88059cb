import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

/** Two rooms and the door between them. */
export function Emblem({ sizePt }: { sizePt: number }): ReactElement {
  const { blueFill, white } = usePalette();
  return (
    <Svg aria-hidden width={sizePt} height={sizePt} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={blueFill} />
      <G fill="none" stroke={white} strokeLinejoin="round">
        <Path d="M16 18h40v36H16zM33 18v13M33 45v9" strokeWidth={4} />
        <Path d="M33 45h14a14 14 0 0 0-14-14" strokeWidth={1.8} opacity={0.85} />
      </G>
    </Svg>
  );
}
