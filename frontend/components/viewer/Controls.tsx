import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Pill, RoundButton, Segmented } from '@/components/ui';
import { GAP, SHADOW } from '@/config/theme';
import type { ScreenSize } from '@/viewer/camera';
import { FirstHint } from './FirstHint';
import { Minimap } from './Minimap';
import { Distances, PlaceName, type ReadoutProps, TapePrompt } from './Readouts';
import { StepPad } from './StepPad';

const MODES = [
  { value: 'orbit', label: 'Orbit' },
  { value: 'walk', label: 'Walk' },
] as const;

interface Props extends ReadoutProps {
  viewport: ScreenSize;
  showsSteps: boolean;
  onShowSteps: (shows: boolean) => void;
  onBack: () => void;
}

/** Everything that floats over the picture. Touches between the controls fall through to it. */
export function Controls({ viewport, showsSteps, onShowSteps, onBack, ...readout }: Props): ReactElement {
  const { session, layout, units } = readout;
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
        <RoundButton
          label="Tape measure"
          icon="resize"
          look="floating"
          on={isTaping}
          onPress={() => session.setTaping(!isTaping)}
        />
      </View>
      <View style={[styles.row, styles.middle]}>
        <View style={styles.names}>
          <PlaceName {...readout} />
          <TapePrompt session={session} />
        </View>
        {mode === 'walk' && <Minimap session={session} layout={layout} viewport={viewport} />}
      </View>
      {mode === 'orbit' && !isTaping && <Pill style={styles.tip}>Double-tap a floor to walk from there</Pill>}
      {mode === 'walk' && !showsSteps && (
        <FirstHint session={session} isLandscape={viewport.widthPt > viewport.heightPt} />
      )}
      {mode === 'walk' && (
        <View style={[styles.row, styles.foot]}>
          {showsSteps ? <StepPad {...readout} /> : <View />}
          <View style={styles.gauges}>
            <RoundButton
              label="Step buttons"
              icon="footsteps-outline"
              look="floating"
              on={showsSteps}
              onPress={() => onShowSteps(!showsSteps)}
            />
            <Distances session={session} units={units} />
          </View>
        </View>
      )}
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
  tip: { alignSelf: 'center' },
  foot: { alignItems: 'flex-end' },
  gauges: { alignItems: 'flex-end', gap: GAP.s, pointerEvents: 'box-none' },
});
