import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import type { Units } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { Pill, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import type { ViewerSession } from '@/viewer/ViewerSession';
import { placeText, reachText, summaryText } from '@/viewer/readoutText';

export interface ReadoutProps {
  session: ViewerSession;
  /** The one that the walker is on, or in Orbit the highest on show. */
  storey: Storey;
  units: Units;
}

/** The room that you are in; in Orbit, the whole floor. */
export function PlaceName({
  session,
  storey: { floor, layout },
  units,
  namesFloor,
}: ReadoutProps & { namesFloor: boolean }): ReactElement {
  const text = useStore(session.readings, ({ mode, space }) =>
    mode === 'walk' ? placeText(layout, space, units) : summaryText(layout, units),
  );
  return (
    <Pill aria-live="polite">
      {namesFloor && <Txt kind="caption" color="line">{`${floor.name}\n`}</Txt>}
      <Text>{text}</Text>
    </Pill>
  );
}

/** Says what has stopped the walker, for as long as it stands against it. */
export function StoppedBy({ session }: { session: ViewerSession }): ReactElement | null {
  const text = useStore(session.readings, ({ mode, stoppedBy }) => (mode === 'walk' ? stoppedBy : undefined));
  return text === undefined ? null : <Pill role="status">{text}</Pill>;
}

const TAPE_PROMPTS = ['Tap where the tape starts', 'Tap the other end', 'Tap to measure again'];

export function TapePrompt({ session }: { session: ViewerSession }): ReactElement | null {
  const ends = useStore(session.readings, ({ tape }) => tape?.length);
  return ends === undefined ? null : <Pill>{TAPE_PROMPTS[ends]}</Pill>;
}

/** Larger text would put the card over the joystick on a small phone. */
const MOST_GROWTH = 1.2;

function Distance({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name} ${text}`} style={styles.row}>
      <Txt kind="caption" color="line" maxFontSizeMultiplier={MOST_GROWTH}>
        {name}
      </Txt>
      <Txt kind="label" color="white" maxFontSizeMultiplier={MOST_GROWTH} style={styles.figure}>
        {text}
      </Txt>
    </View>
  );
}

export function Distances({ session, units }: Omit<ReadoutProps, 'storey'>): ReactElement {
  const ahead = useStore(session.readings, ({ aheadMm }) => reachText(aheadMm, units));
  const across = useStore(session.readings, ({ acrossMm }) => reachText(acrossMm, units));
  const headroom = useStore(session.readings, ({ headroomMm }) => headroomMm && reachText(headroomMm, units));
  const eye = useStore(session.readings, ({ walker }) => reachText(walker.eyeMm, units));
  return (
    <View style={[styles.card, { backgroundColor: usePalette().smoke }]}>
      <Distance name="Ahead" text={ahead} />
      <Distance name="Across" text={across} />
      {headroom ? <Distance name="Headroom" text={headroom} /> : <Distance name="Eye" text={eye} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 132, padding: GAP.m, gap: GAP.xs, borderRadius: RADIUS.m, pointerEvents: 'none' },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP.s },
  figure: { fontVariant: ['tabular-nums'] },
});
