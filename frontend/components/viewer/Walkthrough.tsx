import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { StandingPoint } from '@planner/plan/checks';
import type { Design } from '@planner/plan/model';
import { storeysOf } from '@planner/plan/storeys';
import { FlipButton } from '@/components/comparison/FlipButton';
import { CheckIn3d } from '@/components/checks/CheckIn3d';
import { PALETTES } from '@/config/theme';
import { openEditors } from '@/editor/openEditors';
import { useIsShown } from '@/hooks/useIsShown';
import { PaletteContext } from '@/hooks/usePalette';
import { tick } from '@/services/device/haptics';
import { useCheckChoice } from '@/stores/checkChoices';
import { listenToBrowser } from '@/viewer/browserInput';
import { ItemMover } from '@/viewer/ItemMover';
import type { ViewMode } from '@/viewer/lastVisit';
import { ViewerSession } from '@/viewer/ViewerSession';
import type { ScreenSize } from '@/viewer/camera';
import { Controls } from './Controls';
import { editsThrough } from './editsThrough';
import { GlSurface } from './GlSurface';
import { HeldItemControls, HeldItemGaps } from './HeldItem';
import { TapeFigure, TapeLine } from './TapeLine';
import { TouchPad } from './TouchPad';
import { ViewMenu } from './ViewMenu';

interface Props {
  /** It need not be in the library. */
  design: Pick<Design, 'id' | 'name' | 'floors' | 'ceilingHeightMm' | 'units'>;
  /** The design that this one tries a change to. */
  original?: Pick<Design, 'id' | 'floors' | 'ceilingHeightMm'>;
  /** The floor to open on. */
  floorId: string;
  viewport: ScreenSize;
  mode?: ViewMode;
  standAt?: StandingPoint;
  /** Lets furniture be moved, through the Editor that has the design open. */
  isEditable?: boolean;
  onBack: () => void;
  /** Told the floor that one was on, however the view is left. */
  onLeave?: (floorId: string) => void;
  onNoGraphics: () => void;
}

export function Walkthrough({
  design,
  original,
  viewport: size,
  isEditable,
  onBack,
  onLeave,
  onNoGraphics,
  standAt,
  ...start
}: Props): ReactElement {
  const [wantsOriginal, setWantsOriginal] = useState(false);
  const showsOriginal = wantsOriginal && original !== undefined;
  const { floors, ceilingHeightMm } = showsOriginal ? original : design;
  const hiddenFloors = showsOriginal ? design.floors : original?.floors;
  const { units } = design;
  // A change opens where its original was left, and the other way round.
  const placeKey = original?.id ?? design.id;
  const storeys = useMemo(() => storeysOf({ floors, ceilingHeightMm }), [floors, ceilingHeightMm]);
  const isShown = useIsShown();
  const reducesMotion = useReducedMotion();
  const [showsSteps, setShowsSteps] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const [session] = useState(
    () => new ViewerSession({ ...start, key: placeKey, storeys, units, viewport: size, reducesMotion, onBump: tick }),
  );
  const editor = isEditable && !showsOriginal ? openEditors.get(design.id) : undefined;
  const mover = useMemo(() => new ItemMover(session, editor && editsThrough(editor), tick), [session, editor]);
  const isHolding = useStore(mover.state, ({ held }) => held !== undefined);
  const floorId = useStore(session.readings, (readings) => readings.floorId);
  const storey = storeys.find(({ floor }) => floor.id === floorId) ?? storeys[0];
  // An iPad lays the app out at other sizes for its snapshots as it goes to the background.
  const [viewport, setViewport] = useState(size);
  if (isShown && size !== viewport) setViewport(size);

  useEffect(() => {
    session.show(storeys, showsOriginal);
    mover.follow();
  }, [session, mover, storeys, showsOriginal]);
  const { walker } = useCheckChoice(design.id);
  useEffect(() => {
    if (walker !== session.readings.getState().walker) session.setWalker(walker);
  }, [session, walker]);
  useEffect(() => standAt && session.goTo(standAt, standAt.floorId, standAt.headingDeg), [session, standAt]);
  useEffect(() => session.resize(viewport), [session, viewport]);
  // Before the other effects, so that letting go of the stick does not count the time away as walking.
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    const stopListening = listenToBrowser(session);
    session.setShown(true);
    return () => {
      stopListening();
      session.setShown(false);
      onLeave?.(session.storey.floor.id);
    };
  }, [session, isShown, onLeave]);

  return (
    // The scene is in daylight whatever the theme, and so are the controls over it.
    <PaletteContext value={PALETTES.light}>
      <StatusBar style="dark" />
      {/* A phone's drawing buffer keeps its first size, so each size gets a surface of its own. */}
      <GlSurface key={`${viewport.widthPt}x${viewport.heightPt}`} session={session} onFailure={onNoGraphics} />
      <TouchPad {...{ session, mover, isShown }} heightPt={viewport.heightPt} showsJoystick={!showsSteps} />
      <TapeLine session={session} />
      <HeldItemGaps {...{ session, mover, units }} />
      {isHolding ? (
        <HeldItemControls mover={mover} />
      ) : (
        <Controls
          {...{ session, storeys, storey, units, viewport, showsSteps, onBack }}
          checkButton={<CheckIn3d session={session} design={{ ...design, floors, ceilingHeightMm }} />}
          onMenu={() => setShowsMenu(true)}
          flip={
            hiddenFloors && (
              <FlipButton
                showsOriginal={showsOriginal}
                disabled={!hiddenFloors.some(({ id }) => id === floorId)}
                onPress={() => setWantsOriginal(!showsOriginal)}
              />
            )
          }
        />
      )}
      <TapeFigure session={session} units={units} />
      {showsMenu && (
        <ViewMenu
          {...{ session, showsSteps }}
          designName={design.name}
          canMoveItems={editor !== undefined}
          onShowSteps={setShowsSteps}
          onClose={() => setShowsMenu(false)}
        />
      )}
    </PaletteContext>
  );
}
