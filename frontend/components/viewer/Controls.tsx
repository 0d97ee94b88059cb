import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Storey } from '@planner/plan/storeys';
import { RoundButton, Segmented } from '@/components/ui';
import { GAP, SHADOW } from '@/config/theme';
import type { ScreenSize } from '@/viewer/camera';
import { FirstHint } from './FirstHint';
import { FloorSwitch } from './FloorSwitch';
import { Minimap } from './Minimap';
import { Distances, PlaceName, type ReadoutProps, StoppedBy, TapePrompt } from './Readouts';
import { StepPad } from './StepPad';

const MODES = [
  { value: 'orbit', label: 'Orbit' },
  { value: 'walk', label: 'Walk' },
] as const;

/** The tools come up where the Editor's 3D button was, and must not take the second half of a double tap on it. */
const TOOLS_WAIT_MS = 500;

interface Props extends ReadoutProps {
  storeys: readonly Storey[];
  viewport: ScreenSize;
  showsSteps: boolean;
  /** Before and after, in a design that tries a change. */
  flip?: ReactNode;
  checkButton: ReactNode;
  onMenu: () => void;
  onBack: () => void;
}

/** Everything that floats over the picture. Touches between the controls fall through to it. */
export function Controls({
  storeys,
  viewport,
  showsSteps,
  flip,
  checkButton,
  onMenu,
  onBack,
  ...readout
}: Props): ReactElement {
  const { session, storey, units } = readout;
  const isLandscape = viewport.widthPt > viewport.heightPt;
  const hasFloors = storeys.length > 1;
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), TOOLS_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const mode = useStore(session.readings, (readings) => readings.mode);
  const isTaping = useStore(session.readings, ({ tape }) => tape !== null);
  return (
    <View style={[styles.frame, { top, right, bottom, left }]}>
      <View style={styles.row}>
        <RoundButton label="Back" icon="chevron-back" look="floating" onPress={onBack} />
        <Segmented
          label="View"
          choices={MODES}
          value={mode}
          onChange={(next) => session.setMode(next)}
          style={styles.modes}
        />
        <View style={!isSettled && styles.inert}>
          <RoundButton
            label="Tape measure"
            icon="ruler"
            look="floating"
            on={isTaping}
            onPress={() => session.setTaping(!isTaping)}
          />
        </View>
      </View>
      <View style={[styles.row, styles.middle]}>
        <View style={styles.names}>
          <PlaceName {...readout} namesFloor={hasFloors} />
          <StoppedBy session={session} />
          <TapePrompt session={session} />
          {!isTaping && !showsSteps && <FirstHint session={session} mode={mode} />}
        </View>
        <View style={[styles.stack, isLandscape && styles.leftwards]}>
          {mode === 'walk' && <Minimap {...{ session, storey, viewport }} />}
          {hasFloors && <FloorSwitch {...{ session, storeys, storey }} />}
        </View>
      </View>
      <View style={[styles.row, styles.foot]}>
        {mode === 'walk' && showsSteps && <StepPad {...readout} />}
        <View style={[styles.stack, styles.corner, isLandscape && styles.rightwards]}>
          {flip}
          <View style={styles.row}>
            {checkButton}
            <RoundButton label="More" icon="ellipsis-horizontal" look="floating" onPress={onMenu} />
          </View>
          {mode === 'walk' && <Distances session={session} units={units} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: GAP.m, paddingBottom: GAP.xl, gap: GAP.m, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: GAP.s,
    pointerEvents: 'box-none',
  },
  modes: { minWidth: 152, boxShadow: SHADOW.floating },
  middle: { flex: 1 },
  names: { flexShrink: 1, alignItems: 'flex-start', gap: GAP.s, pointerEvents: 'none' },
  corner: { marginLeft: 'auto' },
  foot: { alignItems: 'flex-end' },
  stack: { alignItems: 'flex-end', gap: GAP.s, pointerEvents: 'box-none' },
  // On its side a phone has no height to spare, so what is stacked goes side by side.
  leftwards: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  rightwards: { flexDirection: 'row' },
  inert: { pointerEvents: 'none' },
});
