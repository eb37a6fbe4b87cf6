// Sets up one bakery with three stocked outlets, a loaded van, six members on a device each and a customer.
import { DAY_MS, DEFAULT_TIME_ZONE, toInstant } from '@loafbook/core/calendar';
import type { Access } from '@loafbook/core/permissions';
import { deriveApprovalKey } from '@loafbook/core/records/approval';
import type { Bakery, Member, Outlet } from '@loafbook/core/team/tables';
import { createSession } from '@loafbook/server/accounts/sessions';
import { CommitBuilder } from '@loafbook/server/books/commitBuilder';
import { INITIAL_POSITION } from '@loafbook/server/store/changeLog';

import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import { buildNewMaterial, buildNewProduct } from './actions/stock';
import type { Runtime } from './runtime';
import { SimulatedDevice } from './simulatedDevice';
import { SimulatedNetwork } from './simulatedNetwork';
import { SimulatedServer } from './simulatedServer';

/** Short enough for the Manager's key to expire in a long outage. */
const APPROVAL_KEY_LIFETIME_MS = 5 * DAY_MS;

export type SimulatedBakery = Awaited<ReturnType<typeof createSimulatedBakery>>;

/** Bypasses the account routes, whose ids do not come from the seed. */
async function insertBakery(
  runtime: Runtime,
  { store }: SimulatedServer,
  outlets: Outlet[],
  members: Member[]
) {
  const createdAt = toInstant(runtime.scheduler.now());
  const bakery: Bakery = {
    id: runtime.createId(),
    name: 'Bakery',
    address: null,
    phone: null,
    currency: 'NGN',
    timeZone: DEFAULT_TIME_ZONE,
    maxDiscountPercent: 15,
    createdAt,
  };
  const builder = new CommitBuilder(INITIAL_POSITION, createdAt);
  builder.addChanges([
    { kind: 'bakery', id: bakery.id, row: bakery },
    ...outlets.map((row) => ({ kind: 'outlet' as const, id: row.id, row })),
    ...members.map((row) => ({ kind: 'member' as const, id: row.id, row })),
  ]);
  await store.bakeries.insertBakery(bakery.id, runtime.createId(), builder.buildCommit());
  return bakery.id;
}

function submitOpeningRecords(runtime: Runtime, owner: SimulatedDevice, outlets: Outlet[]) {
  const material = buildNewMaterial(runtime);
  const product = buildNewProduct(runtime);
  owner.submitRecord('item.save', material);
  // The reorder level equals the opening stock, so the first sale raises an alert.
  owner.submitRecord('item.save', { ...product, reorderLevel: fromUnits(12 * outlets.length) });
  owner.submitRecord('recipe.save', {
    recipeId: runtime.createId(),
    name: 'Dough',
    batchLabel: '1 mix',
    lines: [{ itemId: material.itemId, qty: fromBags(1) }],
    outputs: [{ itemId: product.itemId, expectedUnits: 20 }],
  });
  owner.submitRecord('customer.save', {
    customerId: runtime.createId(),
    name: 'Corner shop',
    creditLimit: fromNaira(6000),
    openingBalance: fromNaira(2000),
  });
  const lines = [
    { itemId: material.itemId, qty: fromBags(3), costPerPurchaseUnit: fromNaira(60_000) },
    { itemId: product.itemId, qty: fromUnits(12), costPerPurchaseUnit: fromNaira(600) },
  ];
  for (const { id: outletId } of outlets) {
    owner.submitRecord('stock.receive', { outletId, opening: true, lines });
  }
}

/** Most drivers accept at once. Some then go offline, so that their sales can arrive after a close. */
async function startTrip(
  runtime: Runtime,
  owner: SimulatedDevice,
  driver: SimulatedDevice,
  route: { fromOutletId: string; vanId: string }
) {
  const tripId = runtime.createId();
  const products = owner.getView()!.books.findRows('item', 'category', 'finished');
  const lines = products.map(({ id: itemId }) => ({ itemId, units: 8 }));
  owner.submitRecord(
    'trip.dispatch',
    { ...route, driverId: driver.identity.memberId, lines },
    { id: tripId }
  );
  await runtime.scheduler.advanceTime(2000);
  driver.network.isConnected = runtime.pickBoolean(60);
  if (runtime.pickBoolean(80)) driver.submitRecord('trip.accept', { tripId });
}

export async function createSimulatedBakery(runtime: Runtime) {
  const { createId, scheduler } = runtime;
  const createOutlet = (kind: Outlet['kind']): Outlet => ({ id: createId(), name: kind, kind });
  const [firstShop, secondShop] = [createOutlet('shop'), createOutlet('shop')];
  const outlets = [createOutlet('store'), firstShop, secondShop];
  const van = createOutlet('van');
  const accesses: Access[] = [
    { role: 'owner', outletId: null },
    { role: 'manager', outletId: null },
    { role: runtime.random.pickone(['storekeeper', 'production']), outletId: null },
    { role: 'cashier', outletId: firstShop.id },
    { role: 'cashier', outletId: runtime.random.pickone([firstShop, secondShop]).id },
    { role: 'driver', outletId: van.id },
  ];
  const members = accesses.map((access, index) => {
    const account = { userId: createId(), email: `member${index}@example.com` };
    return { id: createId(), name: access.role, active: true, ...account, ...access };
  });

  const server = new SimulatedServer(runtime);
  const bakeryId = await insertBakery(runtime, server, [...outlets, van], members);
  const devices: SimulatedDevice[] = [];
  for (const { id: memberId, userId, email } of members) {
    server.store.accounts.insertAccount({ userId, email });
    const network = new SimulatedNetwork(
      runtime,
      server,
      await createSession(server.services, userId)
    );
    const identity = { bakeryId, memberId, deviceId: `device-${devices.length}` };
    devices.push(new SimulatedDevice(runtime, identity, network));
  }

  const founderDevice = devices[0]!;
  founderDevice.restartProcess();
  await scheduler.advanceTime(10_000);
  submitOpeningRecords(runtime, founderDevice, outlets);
  for (const device of devices.slice(1)) device.restartProcess();
  await scheduler.advanceTime(5000);
  await startTrip(runtime, founderDevice, devices.at(-1)!, {
    fromOutletId: outlets[0]!.id,
    vanId: van.id,
  });

  const approvalKey = deriveApprovalKey(members[1]!.userId, createId());
  const expiresAt = toInstant(scheduler.now() + APPROVAL_KEY_LIFETIME_MS);
  await server.store.approvals.saveKey({ ...approvalKey, expiresAt });

  const stored = server.store.bakeries.getReader(bakeryId);
  return { id: bakeryId, runtime, server, stored, devices, founderDevice, approvalKey };
}
