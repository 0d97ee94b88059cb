import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutOf } from '@planner/plan/layout';
import type { Design, Floor } from '@planner/plan/model';
import { PALETTES } from '@/config/theme';
import { useIsShown } from '@/hooks/useIsShown';
import { FixedPalette } from '@/hooks/usePalette';
import { tick } from '@/services/device/haptics';
import { listenToBrowser } from '@/viewer/browserInput';
import type { Mode } from '@/viewer/places';
import { ViewerSession } from '@/viewer/ViewerSession';
import type { ScreenSize } from '@/viewer/view';
import { Controls } from './Controls';
import { Picture } from './Picture';
import { TapeLine } from './TapeLine';
import { TouchPad } from './TouchPad';

interface Props {
  design: Design;
  floor: Floor;
  viewport: ScreenSize;
  mode?: Mode;
  onBack: () => void;
  onNoGraphics: () => void;
}

export function Walkthrough({ design, floor, viewport, mode, onBack, onNoGraphics }: Props): ReactElement {
  const { ceilingHeightMm, units } = design;
  const layout = layoutOf(floor);
  const isShown = useIsShown();
  const reducesMotion = useReducedMotion();
  const [showsSteps, setShowsSteps] = useState(false);
  const key = `${design.id}/${floor.id}`;
  const [tour] = useState(
    () => new ViewerSession({ key, layout, ceilingHeightMm, viewport, mode, reducesMotion, onBump: tick }),
  );

  useEffect(() => tour.show(layout, ceilingHeightMm), [tour, layout, ceilingHeightMm]);
  useEffect(() => tour.resize(viewport), [tour, viewport]);
  // Before the other effects, so that letting go of the stick does not count the time away as walking.
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    const stopListening = listenToBrowser(tour);
    tour.setShown(true);
    return () => {
      stopListening();
      tour.setShown(false);
    };
  }, [tour, isShown]);

  return (
    // The scene is in daylight whatever the theme, and so are the controls over it.
    <FixedPalette value={PALETTES.light}>
      <StatusBar style="dark" />
      {/* A phone's drawing buffer keeps its first size, so each size gets a surface of its own. */}
      <Picture key={`${viewport.widthPt}x${viewport.heightPt}`} tour={tour} onFailure={onNoGraphics} />
      <TouchPad tour={tour} heightPt={viewport.heightPt} isShown={isShown} showsJoystick={!showsSteps} />
      <TapeLine tour={tour} units={units} widthPt={viewport.widthPt} />
      <Controls {...{ tour, layout, units, viewport, showsSteps, onBack }} onShowSteps={setShowsSteps} />
    </FixedPalette>
  );
}
