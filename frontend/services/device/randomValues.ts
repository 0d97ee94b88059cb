import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, which new ids are drawn from.
globalThis.crypto ??= { getRandomValues } as Crypto;
