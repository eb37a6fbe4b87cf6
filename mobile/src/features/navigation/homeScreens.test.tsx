// Renders each role's home with the phone's modules, which the browser tests never load.
import type { Role } from '@loafbook/core/permissions';
import { render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { PersistedValues } from '@/state/persistedValues';
import { type Workspace, workspaceStore } from '@/state/workspace';
import { openStoredValues } from '@/sync/storedValues';

import { MemoryStorage } from '../../../../test/support/memoryStorage';
import { ShopBakery } from '../../../../test/support/shopBakery';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { TripScreen } from '../distribution/trip/TripScreen';
import { BakeScreen } from '../production/BakeScreen';
import { TillScreen } from '../sales/TillScreen';
import { StockScreen } from '../stock/StockScreen';

jest.mock('expo-router', () => ({
  useFocusEffect: jest.fn(),
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
}));

const HOME_SCREENS = [
  ['owner', DashboardScreen],
  ['manager', DashboardScreen],
  ['storekeeper', StockScreen],
  ['production', BakeScreen],
  ['cashier', TillScreen],
  ['driver', TripScreen],
] as const;

async function openWorkspace(role: Role) {
  const bakery = new ShopBakery();
  bakery.sellLoaves(3);
  const now = bakery.advanceClock();
  const { id: memberId, userId } = bakery.getMember(role);
  const environment = { openStorage: new MemoryStorage().openStorage, createId: () => 'id' };
  const storedValues = await openStoredValues(environment, 'values');
  workspaceStore.setState({
    identity: { bakeryId: bakery.id, memberId, userId },
    engine: { clock: { getTime: () => now } },
    memberValues: await PersistedValues.load(storedValues, console.error),
    books: bakery.buildVisibleBooks(role),
    photoCache: { storedUrls: createStore(() => new Set()) },
    revisions: {},
  } as unknown as Workspace);
}

afterEach(() => {
  jest.useRealTimers();
});

test.each(HOME_SCREENS)('the %s home renders with all text inside Text', async (role, Home) => {
  await openWorkspace(role);
  jest.useFakeTimers();
  render(<Home />);
  const textParents = screen.UNSAFE_root.findAll(({ children }: { children: unknown[] }) =>
    children.some((child) => typeof child === 'string')
  );
  expect(new Set(textParents.map(({ type }: { type: unknown }) => type))).toEqual(
    new Set(['Text'])
  );
});
