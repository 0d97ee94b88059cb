import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutOf } from '@planner/plan/layout';
import type { Design, Floor } from '@planner/plan/model';
import { PALETTES } from '@/config/theme';
import { useIsShown } from '@/hooks/useIsShown';
import { PaletteContext } from '@/hooks/usePalette';
import { tick } from '@/services/device/haptics';
import { listenToBrowser } from '@/viewer/browserInput';
import type { Mode } from '@/viewer/lastVisit';
import { ViewerSession } from '@/viewer/ViewerSession';
import type { ScreenSize } from '@/viewer/camera';
import { Controls } from './Controls';
import { GlSurface } from './GlSurface';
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

export function Walkthrough({ design, floor, viewport: size, mode, onBack, onNoGraphics }: Props): ReactElement {
  const { ceilingHeightMm, units } = design;
  const layout = layoutOf(floor);
  const isShown = useIsShown();
  const reducesMotion = useReducedMotion();
  const [showsSteps, setShowsSteps] = useState(false);
  const key = `${design.id}/${floor.id}`;
  const [session] = useState(
    () => new ViewerSession({ key, layout, ceilingHeightMm, viewport: size, mode, reducesMotion, onBump: tick }),
  );

  // An iPad lays the app out at other sizes for its snapshots as it goes to the background.
  const [viewport, setViewport] = useState(size);
  if (isShown && size !== viewport) setViewport(size);
  useEffect(() => session.show(layout, ceilingHeightMm), [session, layout, ceilingHeightMm]);
  useEffect(() => session.resize(viewport), [session, viewport]);
  // Before the other effects, so that letting go of the stick does not count the time away as walking.
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    const stopListening = listenToBrowser(session);
    session.setShown(true);
    return () => {
      stopListening();
      session.setShown(false);
    };
  }, [session, isShown]);

  return (
    // The scene is in daylight whatever the theme, and so are the controls over it.
    <PaletteContext value={PALETTES.light}>
      <StatusBar style="dark" />
      {/* A phone's drawing buffer keeps its first size, so each size gets a surface of its own. */}
      <GlSurface key={`${viewport.widthPt}x${viewport.heightPt}`} session={session} onFailure={onNoGraphics} />
      <TouchPad session={session} heightPt={viewport.heightPt} isShown={isShown} showsJoystick={!showsSteps} />
      <TapeLine session={session} units={units} widthPt={viewport.widthPt} />
      <Controls {...{ session, layout, units, viewport, showsSteps, onBack }} onShowSteps={setShowsSteps} />
    </PaletteContext>
  );
}
