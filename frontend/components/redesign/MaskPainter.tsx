import { times } from '@planner/plan/geometry';
import { Image } from 'expo-image';
import { type Dispatch, type ReactElement, type Ref, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DragArea } from '@/components/photo/DragArea';
import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { Button, RoundButton, Segmented } from '@/components/ui';
import { GAP } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Photo } from '@/services/photos/pickPhoto';
import { BRUSH_WIDTHS, SHEET_WIDTH, type BrushStroke, strokeAt, withLastExtended } from './strokes';

const BRUSHES = [
  { value: BRUSH_WIDTHS.small, label: 'S', spoken: 'Small brush' },
  { value: BRUSH_WIDTHS.medium, label: 'M', spoken: 'Medium brush' },
  { value: BRUSH_WIDTHS.large, label: 'L', spoken: 'Large brush' },
];

interface Props {
  photo: Photo;
  strokes: readonly BrushStroke[];
  onChange: Dispatch<SetStateAction<readonly BrushStroke[]>>;
  onAnotherPhoto: () => void;
  isLocked: boolean;
  /** The mask as the server takes it: white strokes on black. */
  maskRef: Ref<Svg>;
}

export function MaskPainter({ photo, strokes, onChange, onAnotherPhoto, isLocked, maskRef }: Props): ReactElement {
  const palette = usePalette();
  const [isBrushOn, setBrushOn] = useState(false);
  const [brushWidth, setBrushWidth] = useState<number>(BRUSH_WIDTHS.medium);
  const sheetHeight = (SHEET_WIDTH * photo.height) / photo.width;
  const sheet = { viewBox: `0 0 ${SHEET_WIDTH} ${sheetHeight}`, preserveAspectRatio: 'none' };
  const paths = (ink: string): ReactElement[] =>
    strokes.map(({ path, width }, i) => (
      <Path
        key={i}
        d={path}
        fill="none"
        stroke={ink}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));

  return (
    <>
      <PhotoFrame shape={photo} heightShare={0.42}>
        {(sizePt) => (
          <>
            {/* Beneath the photo and not off screen: Android exports only a view that it has drawn. */}
            <Svg ref={maskRef} {...sizePt} {...sheet}>
              <Rect width={SHEET_WIDTH} height={sheetHeight} fill="black" />
              {paths('white')}
            </Svg>
            <Image
              source={photo.uri}
              alt="Your room"
              contentFit="fill"
              style={[StyleSheet.absoluteFill, { backgroundColor: palette.white }]}
            />
            <View style={styles.marks}>
              <Svg {...sizePt} {...sheet}>
                {paths(palette.blue)}
              </Svg>
            </View>
            {isBrushOn && !isLocked && (
              <DragArea
                testID="brush"
                onDown={(at) =>
                  onChange((old) => [...old, strokeAt(times(at, SHEET_WIDTH / sizePt.width), brushWidth)])
                }
                onMove={(to) => onChange((old) => withLastExtended(old, times(to, SHEET_WIDTH / sizePt.width)))}
              />
            )}
          </>
        )}
      </PhotoFrame>
      {!isLocked && (
        <View style={styles.tools}>
          {isBrushOn ? (
            <>
              <Button label="Done" icon="checkmark" compact onPress={() => setBrushOn(false)} />
              <Segmented
                label="Brush size"
                choices={BRUSHES}
                value={brushWidth}
                onChange={setBrushWidth}
                style={styles.wide}
              />
              <RoundButton
                label="Undo stroke"
                icon="arrow-undo-outline"
                look="floating"
                disabled={strokes.length === 0}
                onPress={() => onChange((old) => old.slice(0, -1))}
              />
            </>
          ) : (
            <>
              <Button
                label="Mark an area"
                icon="brush-outline"
                look="tinted"
                compact
                style={styles.wide}
                onPress={() => setBrushOn(true)}
              />
              <Button
                label="Another photo"
                icon="images-outline"
                look="tinted"
                compact
                style={styles.wide}
                onPress={onAnotherPhoto}
              />
            </>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: 0, left: 0, opacity: 0.5, pointerEvents: 'none' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.s },
  wide: { flexGrow: 1 },
});
