import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Bar } from 'react-native-progress';
import { useEditor } from '@/components/editor/useEditor';
import { Button, Txt } from '@/components/ui';
import type { Navigation } from '@/config/routes';
import { GAP, TOUCH_TARGET_PT } from '@/config/theme';
import type { CheckReport, FindingRows } from '@/editor/forms/form';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { FindingList } from './FindingList';

/** Two rows and a half show that there are more, and leave the plan most of the screen. */
const LIST_PT = 116;
/** Beside the plan, the list has the screen's height less the header and the panel's other two rows. */
const AROUND_LIST_PT = 196;

function SeeInWalk({ viewpoint }: Required<Pick<CheckReport, 'viewpoint'>>): ReactElement {
  const editor = useEditor();
  const navigation = useNavigation<Navigation>();
  function walk(): void {
    const standAt = viewpoint();
    editor.saveUnits();
    navigation.navigate('Viewer', {
      designId: editor.getState().design.id,
      floorId: standAt.floorId,
      mode: 'walk',
      standAt,
    });
  }
  return <Button label="See it in Walk" look="tinted" compact onPress={walk} />;
}

/** The rows that are out of sight are drawn once the list is scrolled. */
function ScrollingFindings(findings: FindingRows): ReactElement {
  const { height } = useWindowDimensions();
  const maxHeight = useIsLandscape() ? height - AROUND_LIST_PT : LIST_PT;
  const [isScrolled, setScrolled] = useState(false);
  return (
    <ScrollView nestedScrollEnabled onScroll={() => setScrolled(true)} scrollEventThrottle={100} style={{ maxHeight }}>
      <FindingList {...findings} rowsInView={isScrolled ? undefined : 2 * Math.ceil(maxHeight / TOUCH_TARGET_PT)} />
    </ScrollView>
  );
}

/** What a check has found, in the Editor's panel. */
export function CheckResults({ findings, answer, progress, viewpoint }: CheckReport): ReactElement {
  const palette = usePalette();
  return (
    <>
      {progress !== undefined && (
        <Bar
          progress={progress}
          width={null}
          color={palette.blue}
          unfilledColor={palette.line}
          borderWidth={0}
          accessibilityLabel="Looking for a way"
          style={styles.bar}
        />
      )}
      {answer ? (
        <Txt kind="caption" role="status" style={styles.answer}>
          {answer}
        </Txt>
      ) : null}
      {findings && <ScrollingFindings {...findings} />}
      {viewpoint && <SeeInWalk viewpoint={viewpoint} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { margin: GAP.xs },
  answer: { paddingHorizontal: GAP.xs },
});
