import { randomUUID } from 'node:crypto';

import { toInstant } from '@loafbook/core/calendar';
import type { createBakeryRequestSchema, CreateBakeryResponse } from '@loafbook/core/team/accounts';
import { DEFAULT_BAKERY_SETTINGS, type Bakery, type Outlet } from '@loafbook/core/team/tables';
import type { z } from 'zod';

import { CommitBuilder } from '../books/commitBuilder';
import type { Services } from '../services';
import type { Account } from '../store/accountStore';
import { INITIAL_POSITION } from '../store/changeLog';
import { createMember } from './memberships';

export async function createBakery(
  { store, clock }: Services,
  account: Account,
  { name, outletName, memberName }: z.output<typeof createBakeryRequestSchema>
): Promise<CreateBakeryResponse> {
  const createdAt = toInstant(clock.now());
  const bakery: Bakery = {
    id: randomUUID(),
    name,
    ...DEFAULT_BAKERY_SETTINGS,
    createdAt,
  };
  const outlet: Outlet = { id: randomUUID(), name: outletName, kind: 'store' };
  const owner = createMember(account, { role: 'owner', outletId: null }, memberName);

  const builder = new CommitBuilder(INITIAL_POSITION, createdAt);
  builder.addChanges([
    { kind: 'bakery', id: bakery.id, row: bakery },
    { kind: 'outlet', id: outlet.id, row: outlet },
    { kind: 'member', id: owner.id, row: owner },
  ]);
  await store.bakeries.insertBakery(bakery.id, randomUUID(), builder.buildCommit());
  return { bakeryId: bakery.id, outletId: outlet.id, memberId: owner.id };
}
