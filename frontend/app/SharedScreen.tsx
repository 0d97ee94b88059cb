import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SharedPlan } from '@/components/links/SharedPlan';
import { Button, Callout, Card, Page, Segmented, Txt } from '@/components/ui';
import { HomeView } from '@/components/viewer/HomeView';
import type { ScreenProps } from '@/config/routes';
import { COLUMN_WIDTH_PT, GAP } from '@/config/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { followSharedLink, loadSharedDesign, showSharedFloor, useSharedLink } from '@/stores/sharedLink';

const openApp = (): void => followSharedLink(undefined);

/** What a link opens, with or without an account. */
export function SharedScreen({ navigation }: ScreenProps<'Shared'>): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const { design, isUnscaled, floorId: chosenId } = useSharedLink();
  if (!design) return <Unopened />;

  const floorId = chosenId ?? design.floors[0].id;
  const floors = design.floors.map(({ id, name }) => ({ value: id, label: name }));
  const enter = (mode: 'orbit' | 'walk') => (): void => navigation.navigate('SharedViewer', { floorId, mode });
  const bar = { backgroundColor: palette.card, borderColor: palette.line };
  const title = (
    <View style={styles.title}>
      <View style={styles.fill}>
        <Txt kind="strong" role="heading" numberOfLines={isLandscape ? 3 : 1}>
          {design.name}
        </Txt>
        <Txt kind="caption" color="softInk">
          View only
        </Txt>
      </View>
      <Button label="Open the app" look="plain" compact onPress={openApp} />
    </View>
  );
  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide, { backgroundColor: palette.paper }]}>
      {!isLandscape && (
        <SafeAreaView edges={['top', 'left', 'right']} style={[styles.header, bar]}>
          {title}
        </SafeAreaView>
      )}
      <SharedPlan design={design} floorId={floorId} />
      <SafeAreaView
        edges={[isLandscape ? 'top' : 'left', 'right', 'bottom']}
        style={[isLandscape ? styles.aside : styles.footer, bar]}
      >
        {isLandscape && title}
        <View style={styles.controls}>
          {isUnscaled && <Callout mood="caution" message="Not to scale. The sizes in this draft are guesses." />}
          {floors.length > 1 && (
            <ScrollView horizontal contentContainerStyle={styles.grow}>
              <Segmented
                label="Floor"
                choices={floors}
                value={floorId}
                onChange={showSharedFloor}
                style={styles.grow}
              />
            </ScrollView>
          )}
          <View style={styles.modes}>
            <Button label="Orbit" icon="cube-outline" look="tinted" style={styles.fill} onPress={enter('orbit')} />
            <Button label="Walk" icon="walk-outline" style={styles.fill} onPress={enter('walk')} />
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

export function SharedViewerScreen({ navigation, route }: ScreenProps<'SharedViewer'>): ReactElement | null {
  const design = useSharedLink((link) => link.design);
  if (!design) return null;
  return <HomeView design={design} {...route.params} onBack={() => navigation.goBack()} onLeave={showSharedFloor} />;
}

function Unopened(): ReactElement {
  const failure = useSharedLink((link) => link.failure);
  return (
    <Page title={failure?.isDead ? 'This link no longer works' : 'Shared plan'}>
      {failure ? (
        <Card>
          <Txt role="alert">{failure.message}</Txt>
          {failure.isDead ? (
            <Txt color="softInk">Ask the person who sent it for a new one.</Txt>
          ) : (
            <Button label="Try again" onPress={loadSharedDesign} />
          )}
          <Button label="Open the app" look="tinted" onPress={openApp} />
        </Card>
      ) : (
        <ActivityIndicator aria-label="Opening the plan" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  title: { flexDirection: 'row', alignItems: 'center', padding: GAP.s, paddingLeft: GAP.l, paddingRight: GAP.xs },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  aside: { width: '48%', maxWidth: 360, justifyContent: 'space-between', borderLeftWidth: StyleSheet.hairlineWidth },
  controls: { width: '100%', maxWidth: COLUMN_WIDTH_PT, alignSelf: 'center', padding: GAP.m, gap: GAP.m },
  modes: { flexDirection: 'row', gap: GAP.m },
});
