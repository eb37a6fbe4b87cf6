// Signs in the sample staff through the API, and creates the bakery, shop or members if missing.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { ROLES, type Role } from '@loafbook/core/permissions';
import type { Member } from '@loafbook/core/team/tables';

import {
  createBakery,
  createMemberClient,
  inviteMember,
  signIn,
  type ApiServer,
} from '../api/accounts';
import type { MemberClient } from '../api/memberClient';
import { OUTLET_NAMES, SHOP_ID, type OutletIds, type OutletKey } from './outlets';
import type { SampleBakery } from './simulateTrade';
import { getStaffEmail, STAFF_NAMES } from './staff';

export type StaffClients = Partial<Record<Role, MemberClient>>;

const BAKERY_NAME = 'Sunrise Bakery';
const OWNER_PIN = '2580';
const STAFF_OUTLETS: Partial<Record<Role, OutletKey>> = { storekeeper: 'store', cashier: 'shop' };

function getStaffProfile(role: Role): { email: string; memberName: string } {
  return { email: getStaffEmail(role), memberName: STAFF_NAMES[role] };
}

function findMember(books: Books, role: Role): Member | undefined {
  return books.listRows('member').find(({ email }) => email === getStaffEmail(role));
}

/** Without `bakeryId`, any bakery matches. Returns undefined if the account is in none. */
async function signInMember(
  server: ApiServer,
  role: Role,
  bakeryId?: string
): Promise<MemberClient | undefined> {
  const account = await signIn(server, getStaffEmail(role));
  const membership = account.memberships.find((entry) => !bakeryId || entry.bakeryId === bakeryId);
  return membership && createMemberClient(server, account, membership);
}

async function createSampleBakery(server: ApiServer): Promise<MemberClient> {
  const names = { name: BAKERY_NAME, outletName: OUTLET_NAMES.store };
  const { owner } = await createBakery(server, { ...getStaffProfile('owner'), ...names });
  await owner.post('/auth/pin', { pin: OWNER_PIN });
  return owner;
}

async function prepareOutlets(owner: MemberClient, books: Books): Promise<OutletIds> {
  if (!books.getRow('outlet', SHOP_ID)) {
    await owner.saveRecord('outlet.save', {
      outletId: SHOP_ID,
      name: OUTLET_NAMES.shop,
      kind: 'shop',
    });
  }
  // The storekeeper's outlet identifies the store once more stores have been added in the app.
  const storeId =
    findMember(books, 'storekeeper')?.outletId ?? books.findRows('outlet', 'kind', 'store')[0]?.id;
  if (!storeId) throw new Error('The sample bakery has no outlet of kind "store"');
  return { store: storeId, shop: SHOP_ID };
}

/** `knownBakeryId` is absent until the first simulated record has been pushed. */
export async function openSampleBakery(
  server: ApiServer,
  knownBakeryId?: string
): Promise<SampleBakery & { clients: StaffClients }> {
  const owner =
    (await signInMember(server, 'owner', knownBakeryId)) ?? (await createSampleBakery(server));
  const { bakeryId } = owner.identity;
  const { books: initialBooks } = await owner.pullAll();
  const outletIds = await prepareOutlets(owner, initialBooks);

  const clients: StaffClients = { owner };
  for (const role of ROLES) {
    const outlet = STAFF_OUTLETS[role];
    const invitee = { ...getStaffProfile(role), outletId: outlet && outletIds[outlet] };
    clients[role] ??= findMember(initialBooks, role)
      ? await signInMember(server, role, bakeryId)
      : await inviteMember(server, owner, role, invitee);
  }

  const { books } = await owner.pullAll();
  const activeRoles = ROLES.filter((role) => clients[role]);
  const members = Object.fromEntries(activeRoles.map((role) => [role, findMember(books, role)]));
  return { bakery: requireRow(books, 'bakery', bakeryId), books, outletIds, members, clients };
}
