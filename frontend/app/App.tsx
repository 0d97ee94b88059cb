import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Notices, SheetLibrary } from '@/components/ui';
import { FONT_FILES } from '@/config/fonts';
import { PALETTES } from '@/config/theme';
import { PaletteContext } from '@/hooks/usePalette';
import { startServices } from '@/app/startServices';
import { laterScreens } from './deferredScreens';
import { Navigator } from './Navigator';

/** Long enough for the first screen to be painted, and shorter than it takes to find a card and tap it. */
const LOAD_AHEAD_MS = 150;
const loadAhead = (): void => void setTimeout(laterScreens.load, LOAD_AHEAD_MS);

export function App(): ReactElement {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => startServices(), []);
  const colors = { ...DefaultTheme.colors, background: palette.page, card: palette.card, border: palette.line };
  return (
    <View style={[styles.app, { backgroundColor: palette.page }]}>
      <PaletteContext value={palette}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          {(fontsLoaded || fontError) && (
            <NavigationContainer
              theme={{ ...DefaultTheme, colors }}
              documentTitle={{ enabled: false }}
              onReady={loadAhead}
            >
              <SheetLibrary value={laterScreens}>
                <Navigator />
              </SheetLibrary>
            </NavigationContainer>
          )}
          <Notices />
        </SafeAreaProvider>
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
