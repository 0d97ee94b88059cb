import type { Box } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { Image } from 'expo-image';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GAP } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { draggedCrop, type Framing, type Size, turnedSize } from '@/services/photos/framing';
import type { Photo } from '@/services/photos/pickPhoto';
import { DragArea } from './DragArea';
import { PhotoFrame } from './PhotoFrame';

/** A finger can take hold of an edge from this far outside the photo. */
const MARGIN_PT = GAP.m;
const CORNER_PT = 20;

interface Props {
  photo: Photo;
  framing: Framing;
  /** Without it, the crop is only shown. */
  onChange?: (framing: Framing) => void;
}

export function Cropper({ photo, framing, onChange }: Props): ReactElement {
  const palette = usePalette();
  const held = useRef<{ at: Point; crop: Box }>(null);
  const onPhoto = ({ x, y }: Point): Point => ({ x: x - MARGIN_PT, y: y - MARGIN_PT });

  function drag(to: Point, sizePt: Size): void {
    if (held.current)
      onChange?.({ ...framing, crop: draggedCrop(held.current.crop, held.current.at, onPhoto(to), sizePt) });
  }

  return (
    <View style={styles.stage}>
      <PhotoFrame shape={turnedSize(photo, framing)} heightShare={0.52}>
        {(sizePt) => (
          <>
            <View style={[styles.centred, { backgroundColor: palette.white }]}>
              <Image
                source={photo.uri}
                alt="Your photo"
                contentFit="fill"
                style={[turnedSize(sizePt, framing), { transform: [{ rotate: `${90 * framing.quarterTurns}deg` }] }]}
              />
            </View>
            <CropMarks crop={framing.crop} sizePt={sizePt} hasHandles={Boolean(onChange)} />
            {onChange && (
              <DragArea
                testID="crop"
                style={styles.withMargin}
                onDown={(at) => (held.current = { at: onPhoto(at), crop: framing.crop })}
                onMove={(to) => drag(to, sizePt)}
              />
            )}
          </>
        )}
      </PhotoFrame>
    </View>
  );
}

function CropMarks({ crop, sizePt, hasHandles }: { crop: Box; sizePt: Size; hasHandles: boolean }): ReactElement {
  const palette = usePalette();
  const { width, height } = sizePt;
  const [left, top, right, bottom] = [crop.minX * width, crop.minY * height, crop.maxX * width, crop.maxY * height];
  const outline = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const corners = [left, right].flatMap((x) =>
    [top, bottom].map(
      (y) => `M${x + (x === left ? CORNER_PT : -CORNER_PT)} ${y}H${x}v${y === top ? CORNER_PT : -CORNER_PT}`,
    ),
  );
  const [outerWidth, outerHeight] = [width + 2 * MARGIN_PT, height + 2 * MARGIN_PT];
  return (
    <View style={styles.withMargin}>
      <Svg width={outerWidth} height={outerHeight} viewBox={`${-MARGIN_PT} ${-MARGIN_PT} ${outerWidth} ${outerHeight}`}>
        <Path d={`M0 0H${width}V${height}H0Z${outline}`} fillRule="evenodd" fill={palette.smoke} opacity={0.7} />
        {hasHandles && (
          <>
            <Path d={outline} fill="none" stroke={palette.blue} strokeWidth={1.5} />
            <Path
              d={corners.join('')}
              fill="none"
              stroke={palette.blue}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', padding: MARGIN_PT },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  withMargin: { position: 'absolute', top: -MARGIN_PT, left: -MARGIN_PT, right: -MARGIN_PT, bottom: -MARGIN_PT },
});
