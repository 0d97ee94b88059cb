import type { DesignSummary } from '@planner/plan/api';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/config/theme';
import { currentLibrary } from '@/stores/library';
import { CARD_WORDS_HEIGHT_PT, DesignCard } from './DesignCard';

const CARD_WIDTH_PT = 190;
const PICTURE_ASPECT = 0.82;

interface Props {
  summaries: readonly DesignSummary[];
  header: ReactElement;
  empty: ReactElement;
  onOpen: (id: string) => void;
  onMenu: (id: string) => void;
}

/** Rows have one known height, so that any of thousands can be scrolled to without drawing those before it. */
export function DesignGrid({ summaries, header, empty, onOpen, onMenu }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const headerHeightPt = useRef(0);
  const [isRefreshing, setRefreshing] = useState(false);

  const innerWidthPt = width - left - right - 2 * GAP.l;
  const columns = Math.max(2, Math.floor(innerWidthPt / CARD_WIDTH_PT));
  const widthPt = Math.floor((innerWidthPt - (columns - 1) * GAP.m) / columns);
  const pictureHeightPt = Math.round(widthPt * PICTURE_ASPECT);
  const heightPt = pictureHeightPt + Math.round(CARD_WORDS_HEIGHT_PT * Math.max(fontScale, 1));
  const rowPt = heightPt + GAP.m;

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await currentLibrary()?.sync();
    setRefreshing(false);
  }

  return (
    <FlatList
      key={columns}
      testID="design-grid"
      data={summaries}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, row) => ({ index: row, length: rowPt, offset: headerHeightPt.current + row * rowPt })}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => (headerHeightPt.current = nativeEvent.layout.height)}>{header}</View>
      }
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
      renderItem={({ item: { id, name, updatedAt, thumbnailUrl } }) => (
        <DesignCard {...{ id, name, updatedAt, thumbnailUrl, widthPt, pictureHeightPt, heightPt, onOpen, onMenu }} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GAP.l, paddingBottom: GAP.xs },
  row: { gap: GAP.m, marginBottom: GAP.m },
});
