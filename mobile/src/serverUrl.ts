import { Platform } from 'react-native';

export function getServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building for Android or iOS.');
}
