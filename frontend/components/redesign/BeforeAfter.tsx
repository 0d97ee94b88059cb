import type { Redesign } from '@planner/plan/api';
import { clamp } from '@planner/plan/geometry';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragArea } from '@/components/photo/DragArea';
import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { Icon, Pill, PrivateImage } from '@/components/ui';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Size } from '@/services/photos/framing';

const USUAL_SHAPE: Size = { width: 4, height: 3 };
const SPOKEN_STEP = 0.25;

/** The photo to the left of a line that the user drags, and the result to its right. */
export function BeforeAfter({ redesign: { sourceImageUrl, resultUrl = '' } }: { redesign: Redesign }): ReactElement {
  const palette = usePalette();
  const [shape, setShape] = useState(USUAL_SHAPE);
  // The whole result shows at first, so that no change is hidden under the photo.
  const [share, setShare] = useState(0);
  const slideTo = (to: number): void => setShare(clamp(to, 0, 1));

  return (
    <PhotoFrame shape={shape} heightShare={0.55}>
      {(sizePt) => (
        <>
          <View style={[styles.pictures, { backgroundColor: palette.line }]}>
            <PrivateImage url={resultUrl} alt="After" style={sizePt} onLoad={({ source }) => setShape(source)} />
            <Pill style={[styles.tag, styles.atRight]}>After</Pill>
            <View style={[styles.before, { width: share * sizePt.width }]}>
              <View style={sizePt}>
                <PrivateImage url={sourceImageUrl} alt="Before" style={[sizePt, { backgroundColor: palette.white }]} />
                <Pill style={[styles.tag, styles.atLeft]}>Before</Pill>
              </View>
            </View>
          </View>
          <View style={[styles.divider, { left: share * sizePt.width - 1, backgroundColor: palette.white }]} />
          <View
            style={[
              styles.knob,
              { backgroundColor: palette.blueFill, borderColor: palette.white },
              { left: clamp(share * sizePt.width - TOUCH_TARGET_PT / 2, 0, sizePt.width - TOUCH_TARGET_PT) },
            ]}
          >
            <Icon name="code" color="white" />
          </View>
          <DragArea
            sidewaysOnly
            onMove={({ x }) => slideTo(x / sizePt.width)}
            accessible
            role="slider"
            aria-label="Before and after"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(share * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              slideTo(share + (nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP))
            }
          />
        </>
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  pictures: { borderRadius: RADIUS.m, overflow: 'hidden' },
  before: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  tag: { position: 'absolute', top: GAP.s, paddingVertical: GAP.xs },
  atLeft: { left: GAP.s },
  atRight: { right: GAP.s },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  knob: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_TARGET_PT / 2,
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.floating,
  },
});
