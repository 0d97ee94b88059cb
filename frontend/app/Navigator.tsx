import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/ui';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home">{() => <Page title="Designs">{null}</Page>}</Stack.Screen>
    </Stack.Navigator>
  );
}
