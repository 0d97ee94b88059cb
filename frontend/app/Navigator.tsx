import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAccount } from '@/stores/account';
import { useResetLink } from '@/stores/resetLink';
import { useSharedLink } from '@/stores/sharedLink';
import { deferred } from './deferredScreens';
import { EditorScreen } from './EditorScreen';
import { HomeTabs } from './HomeTabs';
import { NewPasswordScreen } from './NewPasswordScreen';
import { PaywallScreen } from './PaywallScreen';
import type { Routes } from '@/config/routes';
import { SignInScreen } from './SignInScreen';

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
        <Stack.Screen name="Shared" getComponent={deferred.Shared} />
        <Stack.Screen name="SharedViewer" getComponent={deferred.SharedViewer} options={{ gestureEnabled: false }} />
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
          <Stack.Screen name="FromPhoto" getComponent={deferred.FromPhoto} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Redesign" getComponent={deferred.Redesign} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Gallery" getComponent={deferred.Gallery} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SampleHouse" getComponent={deferred.SampleHouse} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Viewer" getComponent={deferred.Viewer} options={{ gestureEnabled: false }} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
