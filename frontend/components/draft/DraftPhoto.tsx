import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPixels } from '@planner/plan/drawing';
import { useEditorState, useViewport } from '@/components/editor/useEditor';
import { PrivateImage } from '@/components/ui';
import { visiblePhoto } from '@/editor/state';
import { usePalette } from '@/hooks/usePalette';

/** The picture is laid out once at this width and then stretched, so that zooming never loads it again. */
const WIDTH_PT = 1024;

/** The photo under a draft. It is no part of the plan's SVG, which could neither send our token nor keep it for offline. */
export function DraftPhoto(): ReactElement | null {
  const palette = usePalette();
  const photo = useEditorState(visiblePhoto);
  const isScaling = useEditorState(({ selection }) => selection?.kind === 'scale');
  const drawn = useViewport((state) => state.drawn);
  if (!photo) return null;
  const { x, y } = toPixels(drawn, photo);
  const placing = {
    // Faint enough that the plan's words keep their contrast, but for the scale step, when its own print is to be read.
    opacity: isScaling ? 0.9 : 0.4,
    height: (WIDTH_PT * photo.heightMm) / photo.widthMm,
    transform: [{ translateX: x }, { translateY: y }, { scale: (photo.widthMm * drawn.pxPerMm) / WIDTH_PT }],
  };
  return (
    <View testID="draft-photo" style={[styles.photo, placing, { backgroundColor: palette.white }]}>
      <PrivateImage
        url={photo.imageUrl}
        alt=""
        contentFit="fill"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: 0, left: 0, width: WIDTH_PT, transformOrigin: [0, 0, 0] },
});
