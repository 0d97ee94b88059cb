import { memo, type ReactElement } from 'react';
import { type Labels, letteringOf, pathPoint, type Words } from '@planner/plan/drawing';
import { memoize } from '@planner/plan/layout';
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

const elementOf = (line: Words, key: string | number = `${transformOf(line)} ${line.text}`): ReactElement => (
  <Text key={key} transform={transformOf(line)}>
    {line.text}
  </Text>
);

/** A line that an edit has left alone is the same element, which React does not render again. */
const restingElementOf = memoize((line: Words) => elementOf(line));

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
            {lines.map(isMoving ? elementOf : restingElementOf)}
          </G>
        );
      })}
    </>
  );
});
