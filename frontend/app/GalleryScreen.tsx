import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ConnectionNote } from '@/components/photo/ConnectionNote';
import { Failure } from '@/components/photo/Failure';
import { Invitation } from '@/components/photo/Invitation';
import { DeleteButton } from '@/components/redesign/DeleteButton';
import { captionOf, RedesignView } from '@/components/redesign/RedesignView';
import { Button, Card, Page, PrivateImage, Tappable, Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { useServerData } from '@/hooks/useServerData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDay } from '@/services/device/dates';
import { loadGallery } from '@/stores/gallery';
import { useDesignSummaries } from '@/stores/library';
import type { ScreenProps } from '@/config/routes';

export function GalleryScreen({ navigation, route }: ScreenProps<'Gallery'>): ReactElement {
  const { designId } = route.params;
  const isOnline = useIsOnline();
  const name = useDesignSummaries().find(({ id }) => id === designId)?.name;
  const { body, failure, reload } = useServerData(useCallback(() => loadGallery(designId), [designId]));
  const [openId, setOpenId] = useState<string>();
  const opened = body?.redesigns.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  // Android's back button closes the picture first.
  usePreventRemove(Boolean(opened), close);

  if (opened) {
    return (
      <Page key={opened.id} title={formatDay(opened.createdAt)} onBack={close}>
        <RedesignView redesign={opened} />
        <DeleteButton redesign={opened} onDeleted={reload} />
      </Page>
    );
  }
  return (
    <Page title={name ? `Gallery of ${name}` : 'Gallery'} onBack={() => navigation.goBack()}>
      <ConnectionNote />
      {isOnline && <Failure of={failure} />}
      {isOnline && Boolean(failure) && <Button label="Try again" look="tinted" onPress={reload} />}
      {isOnline && !body && !failure && <ActivityIndicator aria-label="Loading" />}
      {body?.redesigns.length === 0 && (
        <Invitation icon="albums-outline" title="No redesigns yet">
          Try furniture or a colour in a photo of this home. The results are kept here.
        </Invitation>
      )}
      <View style={styles.grid}>
        {body?.redesigns.map((redesign) => (
          <Tappable
            key={redesign.id}
            aria-label={captionOf(redesign)}
            style={styles.cell}
            onPress={() => setOpenId(redesign.id)}
          >
            <Card style={styles.card}>
              <PrivateImage url={redesign.resultUrl ?? ''} alt="" contentFit="cover" style={styles.picture} />
              <View style={styles.words}>
                <Txt kind="label" numberOfLines={2}>
                  {captionOf(redesign)}
                </Txt>
                <Txt kind="caption" color="softInk">
                  {formatDay(redesign.createdAt)}
                </Txt>
              </View>
            </Card>
          </Tappable>
        ))}
      </View>
      <Button
        label="Redesign a photo"
        icon="sparkles"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Redesign', { designId })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.m / 2 },
  cell: { width: '50%', padding: GAP.m / 2 },
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  picture: { aspectRatio: 4 / 3 },
  words: { padding: GAP.m, gap: 2 },
});
