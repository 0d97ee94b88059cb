import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { catalogItem } from '@planner/plan/catalogue';
import { edgesOf, itemOutline, type Segment } from '@planner/plan/geometry';
import type { Units } from '@planner/plan/model';
import { ANGLE_STEP_DEG } from '@planner/plan/snapping';
import { formatLength } from '@planner/plan/units';
import { Button, Pill, RoundButton, Txt } from '@/components/ui';
import { GAP, PALETTES, RADIUS } from '@/config/theme';
import type { ItemMover } from '@/viewer/ItemMover';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { LineBar, LineLabel, OVER_SCENE, useSceneLine } from './SceneLine';

const { blueFill, caution, white } = PALETTES.light;

interface LevelLineProps extends Segment {
  session: ViewerSession;
  heightMm: number;
  colour: string;
  text?: string;
}

function LevelLine({ session, from, to, heightMm, colour, text }: LevelLineProps): ReactElement {
  const line = useSceneLine(session, { ...from, heightMm }, { ...to, heightMm });
  return (
    <>
      <LineBar line={line} colour={colour} widthPt={2.5} />
      {text !== undefined && (
        <LineLabel line={line} screenWidthPt={session.viewport.widthPt}>
          <Txt kind="caption" testID="item-gap" style={styles.gap}>
            {text}
          </Txt>
        </LineLabel>
      )}
    </>
  );
}

interface Props {
  session: ViewerSession;
  mover: ItemMover;
  units: Units;
}

/** The held item's footprint, and its gaps to the walls and furniture round it. */
export function HeldItemGaps({ session, mover, units }: Props): ReactElement | null {
  const held = useStore(mover.state, (state) => state.held);
  if (!held) return null;
  const shared = { session, heightMm: held.baseMm };
  return (
    <View style={OVER_SCENE}>
      {edgesOf(itemOutline(held.item)).map((edge, i) => (
        <LevelLine key={i} {...shared} {...edge} colour={held.clashes ? caution : blueFill} />
      ))}
      {held.gaps.map(({ from, to, lengthMm }, i) => (
        <LevelLine key={i} {...shared} {...{ from, to }} colour={white} text={formatLength(lengthMm, units)} />
      ))}
    </View>
  );
}

/** Takes the place of the usual controls while an item is held. */
export function HeldItemControls({ mover }: Pick<Props, 'mover'>): ReactElement {
  const { top, right, left } = useSafeAreaInsets();
  const name = useStore(mover.state, ({ held }) => held && (held.item.name ?? catalogItem(held.item.catalogId)?.name));
  const clashes = useStore(mover.state, ({ held }) => held?.clashes);
  const canUndo = useStore(mover.state, ({ edits }) => edits > 0);
  return (
    <View style={[styles.frame, { top, right, left }]}>
      <View style={styles.row}>
        <RoundButton label="Undo" icon="arrow-undo" look="floating" disabled={!canUndo} onPress={() => mover.undo()} />
        <View style={styles.row}>
          <RoundButton
            label="Turn anticlockwise"
            icon="refresh"
            look="floating"
            style={styles.mirrored}
            onPress={() => mover.turn(-ANGLE_STEP_DEG)}
          />
          <RoundButton
            label="Turn clockwise"
            icon="refresh"
            look="floating"
            onPress={() => mover.turn(ANGLE_STEP_DEG)}
          />
          <RoundButton label="Quarter turn" icon="return-down-forward" look="floating" onPress={() => mover.turn(90)} />
        </View>
        <Button label="Done" compact onPress={() => mover.putDown()} />
      </View>
      <Pill aria-live="polite" style={styles.name}>
        {`${name ?? 'Item'} · ${clashes ? 'does not fit here' : 'drag to move'}`}
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: GAP.m, gap: GAP.m, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP.s, pointerEvents: 'box-none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  name: { alignSelf: 'center' },
  gap: {
    paddingHorizontal: GAP.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.m,
    overflow: 'hidden',
    backgroundColor: white,
  },
});
