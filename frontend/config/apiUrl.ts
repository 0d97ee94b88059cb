import Constants from 'expo-constants';

function developmentUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? globalThis.location?.hostname ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

/** Empty in the web build that the server itself serves, where a path is enough. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? (__DEV__ ? developmentUrl() : '');
