// The tabs, and the sheets that open over them.
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PAGE_OPTIONS, SheetStack } from '@/ui';

import { useAlertDelivery } from '../alerts/useAlertDelivery';
import { RouteGuard } from './RouteGuard';

export function RootStack(): ReactElement {
  useAlertDelivery();
  return (
    <SheetStack
      screenLayout={({ route, children }) => (
        <RouteGuard routeName={route.name}>{children}</RouteGuard>
      )}
    >
      <Stack.Screen name="(tabs)" options={PAGE_OPTIONS} />
    </SheetStack>
  );
}
