import type { Design } from '@planner/plan/model';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DesignGrid } from '@/components/designs/DesignGrid';
import { DesignMenu } from '@/components/designs/DesignMenu';
import { NewPlanSheet, sampleFlat } from '@/components/designs/NewPlanSheet';
import { NoDesigns } from '@/components/designs/NoDesigns';
import { StartButtons } from '@/components/designs/StartButtons';
import { SyncProblems } from '@/components/designs/SyncProblems';
import { Txt } from '@/components/ui';
import { GAP } from '@/config/theme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useAccount } from '@/stores/account';
import { currentLibrary, saveDesign, useDesignSummaries } from '@/stores/library';
import type { Navigation } from '@/config/routes';

export function DesignsScreen(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const user = useAccount((account) => account.user);
  const summaries = useDesignSummaries();
  const isLandscape = useIsLandscape();
  const [isStarting, setStarting] = useState(false);
  const [menuId, setMenuId] = useState<string>();
  const open = useCallback(
    (designId: string) => {
      setMenuId(undefined);
      navigation.navigate('Editor', { designId });
    },
    [navigation],
  );
  useFocusEffect(useCallback(() => void currentLibrary()?.sync(), []));
  if (!user) return null;

  function create(design: Design): void {
    setStarting(false);
    saveDesign(design);
    open(design.id);
  }

  function walkThrough(design: Design): void {
    create(design);
    navigation.navigate('Viewer', { designId: design.id, floorId: design.floors[0].id, mode: 'walk' });
  }

  function openGallery(designId: string): void {
    setMenuId(undefined);
    navigation.navigate('Gallery', { designId });
  }

  const inMenu = summaries.find(({ id }) => id === menuId);
  const header = (
    <View style={[styles.header, isLandscape && styles.low]}>
      <View style={isLandscape ? styles.beside : styles.above}>
        <Txt kind="display" role="heading">
          Designs
        </Txt>
        <StartButtons
          onNewPlan={() => setStarting(true)}
          onFromPhoto={() => navigation.navigate('FromPhoto')}
          onRedesign={() => navigation.navigate('Redesign')}
        />
      </View>
      <SyncProblems />
    </View>
  );
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <DesignGrid
        summaries={summaries}
        header={header}
        empty={<NoDesigns onSample={() => walkThrough(sampleFlat(user))} />}
        onOpen={open}
        onMenu={setMenuId}
      />
      {isStarting && (
        <NewPlanSheet user={user} onCreate={create} onSample={walkThrough} onClose={() => setStarting(false)} />
      )}
      {inMenu && (
        <DesignMenu
          summary={inMenu}
          onOpen={open}
          onGallery={() => openGallery(inMenu.id)}
          onClose={() => setMenuId(undefined)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: GAP.m, paddingTop: GAP.xl, paddingBottom: GAP.l },
  low: { paddingTop: GAP.m },
  above: { gap: GAP.m },
  beside: { flexDirection: 'row', gap: GAP.xl },
});
