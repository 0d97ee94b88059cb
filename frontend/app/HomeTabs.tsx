import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThumbnailUploader } from '@/components/designs/ThumbnailUploader';
import { Icon, Tappable, Txt } from '@/components/ui';
import type { Navigation } from '@/config/routes';
import { RADIUS } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { useProOffers } from '@/hooks/useProOffers';
import { CoverableScreen } from '@/stores/library';
import { DesignsScreen } from './DesignsScreen';
import { SettingsScreen } from './SettingsScreen';

const ICONS = { Designs: 'grid', Settings: 'settings' } as const;
const Tabs = createBottomTabNavigator<Record<keyof typeof ICONS, undefined>>();

export function HomeTabs(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { page } = usePalette();
  useProOffers();
  return (
    <CoverableScreen value={navigation}>
      <ThumbnailUploader />
      <Tabs.Navigator
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Designs" component={DesignsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </CoverableScreen>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ name }, index) => {
        const isActive = index === state.index;
        const icon = ICONS[name as keyof typeof ICONS];
        const ink = isActive ? 'blueInk' : 'softInk';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isActive && { backgroundColor: palette.blueTint }]}>
              <Icon name={isActive ? icon : `${icon}-outline`} color={ink} />
            </View>
            <Txt kind="tiny" color={ink}>
              {name}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 3 },
  icon: { width: 56, height: 30, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
