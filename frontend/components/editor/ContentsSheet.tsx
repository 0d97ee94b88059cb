import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, MenuRow, Sheet, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { contentsOf, type ContentsRow, placesOf } from '@/editor/contents';
import { useEditor } from './useEditor';

const ICONS: Record<ContentsRow['kind'], IconName> = {
  name: 'text-outline',
  measure: 'resize-outline',
  wall: 'remove-outline',
  opening: 'enter-outline',
  item: 'bed-outline',
  note: 'chatbox-outline',
};

/** The plan as a list, room by room: the way to select with a screen reader, and to reach a very short wall. */
export function ContentsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const places = placesOf(editor);
  const [openIndex, setOpenIndex] = useState(places.length === 1 ? 0 : undefined);
  return (
    <Sheet title="On this floor" onClose={onClose}>
      {places.length === 0 && <Txt color="softInk">Nothing yet. Draw a room with Wall or Room.</Txt>}
      <View>
        {places.map(({ label, space }, index) => {
          const isOpen = index === openIndex;
          return (
            <Fragment key={index}>
              <MenuRow
                label={label}
                icon="home-outline"
                aria-expanded={isOpen}
                onPress={() => setOpenIndex(isOpen ? undefined : index)}
              >
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="softInk" />
              </MenuRow>
              {isOpen &&
                contentsOf(editor, space).map((listed, row) => (
                  <MenuRow
                    key={row}
                    label={listed.label}
                    icon={ICONS[listed.kind]}
                    color="blueInk"
                    style={styles.part}
                    onPress={() => {
                      onClose();
                      listed.select();
                    }}
                  />
                ))}
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { paddingLeft: GAP.l },
});
