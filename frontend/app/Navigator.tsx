import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAccount } from '@/stores/account';
import { useResetLink } from '@/stores/resetLink';
import { useSharedLink } from '@/stores/sharedLink';
import { EditorScreen } from './EditorScreen';
import { FromPhotoScreen } from './FromPhotoScreen';
import { GalleryScreen } from './GalleryScreen';
import { HomeTabs } from './HomeTabs';
import { NewPasswordScreen } from './NewPasswordScreen';
import { PaywallScreen } from './PaywallScreen';
import { RedesignScreen } from './RedesignScreen';
import type { Routes } from '@/config/routes';
import { SharedScreen, SharedViewerScreen } from './SharedScreen';
import { SampleHouseScreen } from './SampleHouseScreen';
import { SignInScreen } from './SignInScreen';
import { ViewerScreen } from './ViewerScreen';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement | null {
  const isLoaded = useAccount((account) => account.isLoaded);
  const userId = useAccount((account) => account.user?.id);
  const { secret } = useResetLink();
  const isShowingLink = useSharedLink((link) => link.secret !== undefined);
  if (!isLoaded) return null;
  if (isShowingLink) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Shared" component={SharedScreen} />
        <Stack.Screen name="SharedViewer" component={SharedViewerScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {secret && <Stack.Screen name="NewPassword" component={NewPasswordScreen} />}
      {!secret && !userId && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {!secret && userId && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="FromPhoto" component={FromPhotoScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Redesign" component={RedesignScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Gallery" component={GalleryScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SampleHouse" component={SampleHouseScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Viewer" component={ViewerScreen} options={{ gestureEnabled: false }} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
