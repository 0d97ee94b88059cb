import type { DesignSummary } from '@planner/plan/api';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RoundButton, Tappable, Txt } from '@/components/ui';
import { GAP, RADIUS, SHADOW, TOUCH_TARGET_PT } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { formatDay } from '@/services/device/dates';
import { useHasConflict } from '@/stores/conflicts';
import { useSaveState } from '@/stores/library';
import { splitCardName } from './cardName';
import { Thumbnail } from './Thumbnail';
import { useTapOrHold } from './useTapOrHold';

interface Props extends Pick<DesignSummary, 'id' | 'name' | 'updatedAt' | 'thumbnailUrl'> {
  widthPt: number;
  pictureHeightPt: number;
  heightPt: number;
  onOpen: (id: string) => void;
  onMenu: (id: string) => void;
}

export const DesignCard = memo(function DesignCard(props: Props): ReactElement {
  const { id, name, updatedAt, thumbnailUrl, widthPt, pictureHeightPt, heightPt, onOpen, onMenu } = props;
  const palette = usePalette();
  const { status, label } = useSaveState(id);
  const isBehind = status === 'offline' || status === 'failed';
  const hasConflict = useHasConflict(id);
  const lines = splitCardName(name) ?? [name];
  const presses = useTapOrHold(
    () => onOpen(id),
    () => onMenu(id),
  );

  return (
    <View style={[styles.card, { width: widthPt, height: heightPt, backgroundColor: palette.card }]}>
      <Tappable aria-label={name} {...presses} style={styles.face}>
        <Thumbnail id={id} url={thumbnailUrl} widthPt={widthPt} heightPt={pictureHeightPt} />
        <View style={styles.words}>
          <View>
            {lines.map((line, index) => (
              <Txt
                key={index}
                kind="strong"
                numberOfLines={2 / lines.length}
                style={[styles.name, index > 0 && styles.ending]}
              >
                {line}
              </Txt>
            ))}
          </View>
          <Txt
            kind="caption"
            color={isBehind ? (status === 'failed' ? 'badInk' : 'cautionInk') : 'softInk'}
            numberOfLines={1}
            style={styles.status}
          >
            {isBehind ? label : formatDay(updatedAt)}
          </Txt>
        </View>
      </Tappable>
      {hasConflict && (
        <Tappable aria-label={`Conflict in ${name}`} onPress={() => onMenu(id)} style={styles.markTarget}>
          <View style={[styles.mark, { backgroundColor: palette.cautionTint }]}>
            <Icon name="warning" color="cautionInk" sizePt={14} />
            <Txt kind="tiny" color="cautionInk">
              Conflict
            </Txt>
          </View>
        </Tappable>
      )}
      <RoundButton
        label={`Options for ${name}`}
        icon="ellipsis-horizontal"
        look="bare"
        color="softInk"
        onPress={() => onMenu(id)}
        style={styles.options}
      />
    </View>
  );
});

/** Two lines of name and one of date, at the normal text size. */
export const CARD_WORDS_HEIGHT_PT = 76;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.l, boxShadow: SHADOW.card },
  face: { flex: 1, borderRadius: RADIUS.l, overflow: 'hidden' },
  words: { flex: 1, justifyContent: 'space-between', paddingVertical: 10, paddingLeft: GAP.m, paddingRight: GAP.s },
  name: { fontSize: 15, lineHeight: 19 },
  ending: { fontSize: 14 },
  status: { marginRight: TOUCH_TARGET_PT - GAP.m },
  options: { position: 'absolute', right: 0, bottom: -GAP.xs },
  markTarget: { position: 'absolute', minHeight: TOUCH_TARGET_PT, padding: GAP.s },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingVertical: GAP.xs,
    paddingHorizontal: GAP.s,
    borderRadius: RADIUS.pill,
  },
});
