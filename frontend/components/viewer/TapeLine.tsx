import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Units } from '@planner/plan/model';
import { formatLength } from '@planner/plan/units';
import { spanMm, tapeCaption } from '@planner/plan/walking';
import { Pill, Txt } from '@/components/ui';
import { GAP, PALETTES, RADIUS, SHADOW } from '@/config/theme';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { LineBar, LineEnd, LineLabel, OVER_SCENE, useSceneLine } from './SceneLine';

const { caution } = PALETTES.light;
const FIGURE_LIFT_PT = 32;

/** The tape, pinned to the scene as the camera moves. */
export function TapeLine({ session }: { session: ViewerSession }): ReactElement | null {
  const tape = useStore(session.readings, (readings) => readings.tape);
  const line = useSceneLine(session, tape?.[0], tape?.[1]);
  if (!tape?.length) return null;
  return (
    <View style={OVER_SCENE}>
      <LineBar line={line} colour={caution} widthPt={4} />
      <LineEnd line={line} end="from" colour={caution} />
      <LineEnd line={line} end="to" colour={caution} />
    </View>
  );
}

/** The tape's length. It is apart from the line so that it can lie over the map and the other controls. */
export function TapeFigure({ session, units }: { session: ViewerSession; units: Units }): ReactElement | null {
  const tape = useStore(session.readings, (readings) => readings.tape);
  const line = useSceneLine(session, tape?.[0], tape?.[1]);
  if (tape?.length !== 2) return null;
  return (
    <View style={OVER_SCENE}>
      <LineLabel line={line} screenWidthPt={session.viewport.widthPt} liftPt={FIGURE_LIFT_PT}>
        <Txt kind="strong" role="status" testID="tape-length" style={styles.figure}>
          {formatLength(spanMm(tape[0], tape[1]), units)}
        </Txt>
        <Pill testID="tape-caption" style={styles.caption}>
          {tapeCaption(tape)}
        </Pill>
      </LineLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 2, paddingVertical: 2, paddingHorizontal: GAP.s },
  figure: {
    paddingHorizontal: GAP.m,
    paddingVertical: 6,
    borderRadius: RADIUS.m + 2,
    overflow: 'hidden',
    backgroundColor: caution,
    boxShadow: SHADOW.floating,
  },
});
