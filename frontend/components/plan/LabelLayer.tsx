import { memo, type ReactElement } from 'react';
import { type Labels, letteringOf, pathPoint, type Words } from '@planner/plan/drawing';
import { FONT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { ShapeLayer } from './ShapeLayer';
import { G, Text } from './svgElements';

interface Props {
  labels: Labels;
  isOverPhoto?: boolean;
  /** The same labels come in each frame, in new places. Otherwise a label is known by its place. */
  isMoving?: boolean;
}

/** A line that an edit has left alone is not rendered again. */
const Line = memo(Text);

/** Lines that are set alike share a group, so that each carries only its place and its words. */
function byStyle(words: readonly Words[]): [string, Words[]][] {
  const groups = new Map<string, Words[]>();
  for (const line of words) {
    const key = `${line.bold} ${line.sizePx} ${line.ink}`;
    if (!groups.get(key)?.push(line)) groups.set(key, [line]);
  }
  return [...groups];
}

const transformOf = ({ at, angleDeg }: Words): string => `translate(${pathPoint(at)}) rotate(${angleDeg.toFixed(1)})`;

/** Lengths and room names. It belongs outside the scaled group, as labels are laid out in pixels. */
export const LabelLayer = memo(function LabelLayer({ labels, isOverPhoto, isMoving }: Props): ReactElement {
  const palette = usePalette();
  const { shapes, words } = letteringOf(labels, isOverPhoto);
  return (
    <>
      <ShapeLayer shapes={shapes} pxPerMm={1} />
      {byStyle(words).map(([style, lines]) => {
        const [{ bold, sizePx, ink }] = lines;
        return (
          <G
            key={style}
            textAnchor="middle"
            fontFamily={bold ? FONT.bold : FONT.medium}
            fontSize={sizePx}
            fill={palette[ink]}
          >
            {[...new Map(lines.map((line) => [transformOf(line), line.text]))].map(([transform, text], index) => (
              <Line key={isMoving ? index : transform} transform={transform}>
                {text}
              </Line>
            ))}
          </G>
        );
      })}
    </>
  );
});
