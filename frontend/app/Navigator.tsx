import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { Routes } from '@/config/routes';
import { useAccount } from '@/stores/account';
import { useResetLink } from '@/stores/resetLink';
import { useSharedLink } from '@/stores/sharedLink';
import { deferred } from './deferredScreens';
import { HomeTabs } from './HomeTabs';
import { NewPasswordScreen } from './NewPasswordScreen';
import { PaywallScreen } from './PaywallScreen';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<Routes>();

const EditorScreen = deferred('EditorScreen');
const FromPhotoScreen = deferred('FromPhotoScreen');
const GalleryScreen = deferred('GalleryScreen');
const RedesignScreen = deferred('RedesignScreen');
const SampleHouseScreen = deferred('SampleHouseScreen');
const SharedScreen = deferred('SharedScreen');
const SharedViewerScreen = deferred('SharedViewerScreen');
const ViewerScreen = deferred('ViewerScreen');

/** For screens that are worked by dragging, where iOS would take a drag for a swipe back. */
const NO_SWIPE = { gestureEnabled: false };

export function Navigator(): ReactElement | null {
  const isLoaded = useAccount((account) => account.isLoaded);
  const userId = useAccount((account) => account.user?.id);
  const { secret } = useResetLink();
  const isShowingLink = useSharedLink((link) => link.secret !== undefined);
  if (!isLoaded) return null;
  if (isShowingLink) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={NO_SWIPE}>
          <Stack.Screen name="Shared" component={SharedScreen} />
          <Stack.Screen name="SharedViewer" component={SharedViewerScreen} />
        </Stack.Group>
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
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Group screenOptions={NO_SWIPE}>
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="FromPhoto" component={FromPhotoScreen} />
            <Stack.Screen name="Redesign" component={RedesignScreen} />
            <Stack.Screen name="Gallery" component={GalleryScreen} />
            <Stack.Screen name="SampleHouse" component={SampleHouseScreen} />
            <Stack.Screen name="Viewer" component={ViewerScreen} />
          </Stack.Group>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
