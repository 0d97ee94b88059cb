import { newDesign } from '@planner/plan/model';
import { sampleHouseFloors } from '@planner/plan/sample';
import { storeysOf } from '@planner/plan/storeys';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanPicture } from '@/components/plan/PlanPicture';
import { openPaywall } from '@/components/pro/openPaywall';
import { Button, Card, Page, Txt } from '@/components/ui';
import { HomeView } from '@/components/viewer/HomeView';
import type { ScreenProps } from '@/config/routes';
import { GAP } from '@/config/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useAccount, useIsPro } from '@/stores/account';
import { saveDesign } from '@/stores/library';

const NEEDS_PRO = 'The sample house has three floors, and keeping more than one needs Pro.';
const PICTURE_PROPORTION = 1.55;

/** A house to walk through. It stays out of the library unless it is kept. */
export function SampleHouseScreen({ navigation }: ScreenProps<'SampleHouse'>): ReactElement {
  const user = useAccount((account) => account.user);
  const isPro = useIsPro();
  const [house] = useState(() =>
    newDesign({
      ownerId: user?.id ?? '',
      name: 'Sample house',
      units: user?.defaultUnits ?? 'metric',
      floors: sampleHouseFloors(),
    }),
  );
  const [rowPt, setRowPt] = useState(0);
  const widthPt = rowPt / house.floors.length;
  const [isWalking, setWalking] = useState(false);
  const goBack = (): void => (isWalking ? setWalking(false) : navigation.goBack());
  useBackButton(goBack);
  if (isWalking) return <HomeView design={house} floorId={house.floors[0].id} mode="walk" onBack={goBack} />;

  function keep(): void {
    saveDesign(house);
    navigation.replace('Editor', { designId: house.id });
  }

  return (
    <Page title="Sample house" onBack={goBack}>
      <Txt color="softInk">
        Two floors and a loft. Find the stairs in the hall, and climb them with the joystick. Nothing is saved.
      </Txt>
      <Card>
        <View style={styles.floors} onLayout={({ nativeEvent }) => setRowPt(nativeEvent.layout.width)}>
          {storeysOf(house).map((storey) => (
            <View key={storey.floor.id} style={styles.floor}>
              <PlanPicture storey={storey} widthPx={widthPt} heightPx={widthPt * PICTURE_PROPORTION} />
              <Txt kind="caption" color="softInk">
                {storey.floor.name}
              </Txt>
            </View>
          ))}
        </View>
      </Card>
      <Button label="Walk through it" icon="walk" onPress={() => setWalking(true)} />
      <Button
        label={isPro ? 'Keep it to edit' : 'Keep it with Pro'}
        look="tinted"
        onPress={isPro ? keep : () => openPaywall(navigation, NEEDS_PRO, keep)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  floors: { flexDirection: 'row' },
  floor: { flex: 1, alignItems: 'center', gap: GAP.xs },
});
