import * as SecureStore from 'expo-secure-store';
import type { DeviceStorage } from '@/services/sync';

export const keystore: Omit<DeviceStorage, 'getAllKeys'> = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
