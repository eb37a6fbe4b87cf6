// What every example starts from: a member of each role, two outlets, flour, a loaf and a recipe.
import { randomUUID } from 'node:crypto';

import type { Role } from '@loafbook/core/permissions';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import type { MemberClient, PullResult } from '../../dev/api/memberClient';
import { fromBags, fromUnits } from '../support/testBakery';
import type { TestServer } from '../support/testServer';
import { ALL_ROLES } from './policy';

export const FLOUR_NAME = 'Marker flour';
export const FLOUR_COST = 6_123_457;
export const LOAF_COST = 61_873;
export const LOAF_PRICE = 104_729;
export const RECIPE_NAME = 'Marker dough';
export const RECIPE_FLOUR_QTY = 48_611_002;

export interface Actor {
  role: Role;
  userId: string;
  outletId: string;
  client: MemberClient;
}

export interface BaseBakery {
  server: TestServer;
  bakeryId: string;
  owner: MemberClient;
  actors: Record<Role, Actor>;
  /** Where every actor works. */
  outletId: string;
  otherOutletId: string;
  flourId: string;
  loafId: string;
  recipeId: string;
}

export function buildRecipe({ recipeId, flourId, loafId }: BaseBakery) {
  const lines = [{ itemId: flourId, qty: RECIPE_FLOUR_QTY }];
  const outputs = [{ itemId: loafId, expectedUnits: 100 }];
  return { recipeId, name: RECIPE_NAME, batchLabel: '1 mix', lines, outputs };
}

function saveCatalogue(bakery: BaseBakery) {
  const { owner, flourId, loafId, otherOutletId } = bakery;
  const lines = [
    { itemId: flourId, qty: fromBags(100), costPerPurchaseUnit: FLOUR_COST },
    { itemId: loafId, qty: fromUnits(1000), costPerPurchaseUnit: LOAF_COST },
  ];
  return owner.saveRecords([
    owner.createRecord('outlet.save', { outletId: otherOutletId, name: 'Market', kind: 'shop' }),
    owner.createRecord('item.save', {
      itemId: flourId,
      name: FLOUR_NAME,
      category: 'raw',
      recipeUnit: 'g',
      purchaseUnit: 'bag',
      factor: fromBags(1),
    }),
    owner.createRecord('item.save', {
      itemId: loafId,
      name: 'Loaf',
      category: 'finished',
      recipeUnit: 'piece',
      purchaseUnit: 'piece',
      factor: fromUnits(1),
      retailPrice: LOAF_PRICE,
    }),
    ...[bakery.outletId, otherOutletId].map((outletId) =>
      owner.createRecord('stock.receive', { outletId, opening: true, lines })
    ),
    owner.createRecord('recipe.save', buildRecipe(bakery)),
  ]);
}

/** `initialSnapshots` holds each role's snapshot from before the first record. */
export async function createBaseBakery(server: TestServer) {
  const { bakeryId, outletId, owner } = await createBakery(server);
  const actors = {} as Record<Role, Actor>;
  const initialSnapshots = {} as Record<Role, PullResult>;
  for (const role of ALL_ROLES) {
    const client = role === 'owner' ? owner : await inviteMember(server, owner, role, { outletId });
    actors[role] = { role, userId: client.identity.userId, outletId, client };
    initialSnapshots[role] = await client.pullAll();
  }
  const bakery: BaseBakery = {
    server,
    bakeryId,
    owner,
    actors,
    outletId,
    otherOutletId: randomUUID(),
    flourId: randomUUID(),
    loafId: randomUUID(),
    recipeId: randomUUID(),
  };
  await saveCatalogue(bakery);
  return { ...bakery, initialSnapshots };
}
