import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Txt } from '@/components/ui';
import { GAP, RADIUS } from '@/config/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePalette } from '@/hooks/usePalette';
import { currentLibrary, useFromLibrary } from '@/stores/library';
import { SampleHouseLink } from './SampleHouseLink';

const WORDS = {
  complete: {
    icon: 'home-outline',
    title: 'No designs yet',
    advice: 'Measure a room and tap New plan, or look round a finished one first.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    title: 'No designs on this device',
    advice: 'Any in your account will appear once the server can be reached. You can start a new plan meanwhile.',
  },
} as const;

export function NoDesigns({ onSample }: { onSample: () => void }): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const state = useFromLibrary((library) => library.listState()) ?? 'loading';
  if (state === 'loading') {
    return <ActivityIndicator aria-label="Loading your designs" color={palette.blue} style={styles.block} />;
  }
  const { icon, title, advice } = WORDS[state];
  return (
    <View style={styles.block}>
      {!isLandscape && (
        <View style={[styles.disc, { backgroundColor: palette.blueTint }]}>
          <Icon name={icon} color="blueInk" sizePt={36} />
        </View>
      )}
      <Txt kind="heading" role="heading" centred>
        {title}
      </Txt>
      <Txt color="softInk" centred style={styles.advice}>
        {advice}
      </Txt>
      {state === 'complete' ? (
        <>
          <Button label="Walk through a sample flat" icon="walk" look="tinted" onPress={onSample} />
          <SampleHouseLink />
        </>
      ) : (
        <Button label="Try again" look="tinted" onPress={() => void currentLibrary()?.sync()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.m, paddingBottom: GAP.xxl },
  disc: { width: 80, height: 80, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  advice: { maxWidth: 300, marginBottom: GAP.s },
});
