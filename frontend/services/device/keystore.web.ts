import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Phone from './keystore';

/** A browser has no keystore. */
export const keystore: typeof Phone.keystore = AsyncStorage;
