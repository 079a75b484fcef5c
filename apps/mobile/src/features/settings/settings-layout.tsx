import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Groups the Settings screens, so that the account layout guards them as one route. */
export function SettingsLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
