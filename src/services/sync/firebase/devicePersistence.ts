import { Storage } from 'expo-sqlite/kv-store';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The function is exported on React Native only, so the package's default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof Storage): Persistence;
}

export function createDevicePersistence(): Persistence {
  return getReactNativePersistence(Storage);
}
