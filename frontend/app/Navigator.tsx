import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, type ReactElement, useEffect } from 'react';
import type { Routes } from '@/config/routes';
import { useAccount } from '@/stores/account';
import { useResetLink } from '@/stores/resetLink';
import { useSharedLink } from '@/stores/sharedLink';
import { deferred, loadAhead } from './deferredScreens';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<Routes>();

/** For screens that are worked by dragging, where iOS would take a drag for a swipe back. */
const DRAGGED = {
  screenOptions: { gestureEnabled: false },
  screenLayout: ({ children }: { children: ReactElement }) => createElement(deferred.GestureRoot(), null, children),
};

export function Navigator(): ReactElement | null {
  const isLoaded = useAccount((account) => account.isLoaded);
  const userId = useAccount((account) => account.user?.id);
  const { secret } = useResetLink();
  const isShowingLink = useSharedLink((link) => link.secret !== undefined);
  useEffect(() => (isLoaded ? loadAhead() : undefined), [isLoaded]);
  if (!isLoaded) return null;
  if (isShowingLink) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group {...DRAGGED}>
          <Stack.Screen name="Shared" getComponent={deferred.Shared} />
          <Stack.Screen name="SharedViewer" getComponent={deferred.SharedViewer} />
        </Stack.Group>
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {secret && <Stack.Screen name="NewPassword" getComponent={deferred.NewPassword} />}
      {!secret && !userId && <Stack.Screen name="SignIn" getComponent={deferred.SignIn} />}
      {!secret && userId && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Paywall" getComponent={deferred.Paywall} />
          <Stack.Group {...DRAGGED}>
            <Stack.Screen name="Editor" getComponent={deferred.Editor} />
            <Stack.Screen name="FromPhoto" getComponent={deferred.FromPhoto} />
            <Stack.Screen name="Redesign" getComponent={deferred.Redesign} />
            <Stack.Screen name="Gallery" getComponent={deferred.Gallery} />
            <Stack.Screen name="SampleHouse" getComponent={deferred.SampleHouse} />
            <Stack.Screen name="Viewer" getComponent={deferred.Viewer} />
          </Stack.Group>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
