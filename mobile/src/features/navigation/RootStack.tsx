// The tabs, and the sheets that open over them.
import { Stack, useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { PAGE_OPTIONS, SheetStack } from '@/ui';

import { RouteGuard } from './RouteGuard';

export function RootStack(): ReactElement {
  return (
    <RouteGuard routeName={useSegments().join('/')}>
      <SheetStack>
        <Stack.Screen name="(tabs)" options={PAGE_OPTIONS} />
      </SheetStack>
    </RouteGuard>
  );
}
