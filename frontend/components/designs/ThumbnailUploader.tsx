import type { Design } from '@planner/plan/model';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { PlanPicture } from '@/components/plan/PlanPicture';
import { PALETTES } from '@/config/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { serverErrorOf } from '@/services/api/http';
import { uploadThumbnail } from '@/services/api/media';
import { pngOf } from '@/services/device/svgPicture';
import { useAccount } from '@/stores/account';
import { useFromLibrary, useLibrary } from '@/stores/library';
import { thumbnailStoreyOf } from './Thumbnail';

const WIDTH_PT = 320;
const HEIGHT_PT = 256;
/** Making a picture holds up the screen. At start it waits for longer, as most visits go straight on to a design. */
const WAIT_MS = { atStart: 3_000, onReturn: 500 };

/** Draws and uploads each picture that the server lacks, one at a time. Mount it beneath something opaque. */
export function ThumbnailUploader(): ReactElement | null {
  const design = useFromLibrary((library) => library.nextWithoutThumbnail());
  const isOnline = useIsOnline();
  const [hasWaited, setHasWaited] = useState(false);
  const waitMs = useRef(WAIT_MS.atStart);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasWaited(true), waitMs.current);
      waitMs.current = WAIT_MS.onReturn;
      return () => {
        clearTimeout(timer);
        setHasWaited(false);
      };
    }, []),
  );
  return design && isOnline && hasWaited ? (
    <ThumbnailCapture key={`${design.id} ${design.version}`} design={design} />
  ) : null;
}

function ThumbnailCapture({ design }: { design: Design }): ReactElement | null {
  const { library } = useLibrary();
  const token = useAccount((account) => account.token);
  const picture = useRef<Svg>(null);
  const storey = useMemo(() => thumbnailStoreyOf(design), [design]);
  useEffect(() => {
    if (!storey) library?.noteThumbnail(design);
  }, [design, library, storey]);
  if (!storey) return null;

  function upload(pngBase64?: string): void {
    if (!pngBase64) return;
    uploadThumbnail(design, pngBase64, token).then(
      (url) => library?.noteThumbnail(design, url),
      // With no answer, it is tried again when this is next mounted. A refusal must not hold up the others.
      (error: unknown) => serverErrorOf(error) && library?.noteThumbnail(design),
    );
  }

  return (
    <View aria-hidden style={styles.beneath} onLayout={() => void pngOf(picture).then(upload)}>
      <PlanPicture ref={picture} storey={storey} widthPx={WIDTH_PT} heightPx={HEIGHT_PT} inks={PALETTES.light} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not off screen: Android exports only a view that it has drawn.
  beneath: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
