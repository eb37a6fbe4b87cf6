// Runs the real routes with a phone's modules, which the browser tests never load.
// The `mobile` project runs it for iOS, and the `android` project for Android.
import { type Role, ROLES } from '@loafbook/core/permissions';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, View } from 'react-native';

import { startSnapshotSession } from '../../test/device/snapshotSession';
import { ShopBakery } from '../../test/support/shopBakery';
import { fromNaira } from '../../test/support/testBakery';
import { getHomeModule, listModules } from './features/navigation/modules';
import { ServicesContext } from './hooks/useServices';

const ROUTES_DIRECTORY = require.resolve('../app/_layout').replace('/_layout.tsx', '');
const LAYOUT = { x: 0, y: 0, width: 360, height: 640 };
const SERVICES = { serverUrl: 'https://loafbook.example' };

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
// React reports what the error boundary caught here, as well as invalid props and keys.
const consoleError = jest.spyOn(console, 'error');

// FlashList renders no rows until it has a size.
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, LAYOUT.width, LAYOUT.height));

beforeEach(() => {
  jest.useFakeTimers();
  consoleError.mockClear();
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});

async function launchApp(role: Role) {
  const bakery = new ShopBakery();
  bakery.sellOnCredit(3);
  const pushedRecords = await startSnapshotSession(bakery, role);
  const { getPathname } = renderRouter(ROUTES_DIRECTORY, {
    wrapper: ({ children }) => <ServicesContext value={SERVICES}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('tab');
  return { getPathname, pushedRecords };
}

async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

function emitLayoutEvents() {
  for (const view of screen.UNSAFE_getAllByType(View)) {
    if (view.props.onLayout)
      fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT }, persist: jest.fn() });
  }
}

async function openPaySheet() {
  // The product grid chooses its columns from its width.
  emitLayoutEvents();
  await pressButton(/^Loaf,/);
  await pressButton('Pay');
}

/** A phone drops a string whose parent is not Text, where a browser shows it. */
function listTextParentTypes() {
  const parents = screen.UNSAFE_root.findAll(({ children }: { children: unknown[] }) =>
    children.some((child) => typeof child === 'string')
  );
  return [...new Set(parents.map(({ type }: { type: unknown }) => type))];
}

describe.each(ROLES)('as %s', (role) => {
  test('the app opens at the home screen', async () => {
    const { getPathname } = await launchApp(role);
    expect(getPathname()).toBe(getHomeModule(role).href);
  });

  test('every module renders, with all text inside Text', async () => {
    const { getPathname } = await launchApp(role);
    for (const { href } of listModules(role)) {
      await act(async () => router.navigate(href));
      expect([getPathname(), listTextParentTypes()]).toEqual([href, ['Text']]);
    }
  });
});

test('a sale paid in the pay sheet is pushed', async () => {
  const { pushedRecords } = await launchApp('cashier');
  await openPaySheet();
  await user.paste(screen.getByLabelText('Cash'), '400');
  await user.paste(screen.getByLabelText('Transfer'), '600');
  await pressButton('Finish sale');

  await screen.findByText(/Sold ₦1,000/);
  const payments = [
    { method: 'cash', amount: fromNaira(400) },
    { method: 'transfer', amount: fromNaira(600) },
  ];
  expect(pushedRecords).toMatchObject([{ type: 'sale.make', data: { payments } }]);
});

if (Platform.OS === 'android') {
  const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button closes a sheet', async () => {
    const { getPathname } = await launchApp('cashier');
    await openPaySheet();
    await pressBackButton();
    expect(getPathname()).toBe('/till');
  });

  test('the back button asks before it discards typed text', async () => {
    const { getPathname } = await launchApp('cashier');
    await openPaySheet();
    await user.paste(screen.getByLabelText('Cash'), '400');
    await pressBackButton();
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/till/pay');
  });
}
