import { layoutOf, type RoomSettings, spaceAt, updateRoom } from '@planner/plan/layout';
import { capitalised, FLOOR_FINISHES, type Point, WALL_COLOURS } from '@planner/plan/model';
import { roomFinishesOf, WALL_PAINTS } from '@planner/plan/storeys';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorState } from '@/components/editor/useEditor';
import { Segmented, Sheet, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, TOUCH_TARGET_PT } from '@/config/theme';
import { floorIn } from '@/editor/state';
import { usePalette } from '@/hooks/usePalette';

const FLOOR_CHOICES = FLOOR_FINISHES.map((value) => ({ value, label: capitalised(value) }));

/** The floor and the wall colour that a room has in 3D. */
export function FinishesSheet({ point, onClose }: { point: Point; onClose: () => void }): ReactElement | null {
  const editor = useEditor();
  const palette = usePalette();
  const floor = useEditorState(floorIn);
  const layout = layoutOf(floor);
  const space = spaceAt(layout, point);
  if (!space) return null;
  const { floorFinish, wallColour, hasTiledWalls } = roomFinishesOf(layout, space);
  const choose = (settings: RoomSettings): void =>
    editor.showRefusal(editor.editFloor(updateRoom(floor, point, settings)));

  return (
    <Sheet title="Finishes" onClose={onClose}>
      <Txt kind="label" color="softInk">
        Floor
      </Txt>
      <Segmented
        label="Floor"
        choices={FLOOR_CHOICES}
        value={floorFinish}
        onChange={(next) => choose({ floorFinish: next })}
      />
      <Txt kind="label" color="softInk">
        {hasTiledWalls ? 'Walls are tiled until you choose a colour' : 'Walls'}
      </Txt>
      <View role="radiogroup" aria-label="Walls" style={styles.swatches}>
        {WALL_COLOURS.map((colour) => {
          const isChosen = colour === wallColour && !hasTiledWalls;
          return (
            <Tappable
              key={colour}
              role="radio"
              aria-checked={isChosen}
              aria-label={capitalised(colour)}
              onPress={() => choose({ wallColour: colour })}
              style={styles.choice}
            >
              <View style={[styles.ring, isChosen && { borderColor: palette.blue }]}>
                <View
                  style={[styles.paint, { backgroundColor: WALL_PAINTS[colour], borderColor: palette.strongLine }]}
                />
              </View>
              <Txt kind="caption" color={isChosen ? 'blueInk' : 'softInk'} numberOfLines={1}>
                {capitalised(colour)}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.m },
  choice: { width: '25%', alignItems: 'center', gap: GAP.xs },
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: RADIUS.pill },
  paint: { width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT, borderWidth: 1, borderRadius: RADIUS.pill },
});
