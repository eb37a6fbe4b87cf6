import { z } from 'zod';

import { requireRow } from '../books/books';
import { ROLES } from '../permissions';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { addFieldVersion } from '../review/fieldVersions';
import { idSchema } from '../schemas';

export const updateMember = defineRecord({
  permission: 'manageTeam',
  requiresCurrentAccess: true,
  schema: z.object({
    memberId: idSchema,
    role: z.enum(ROLES).optional(),
    outletId: idSchema.nullish(),
    active: z.boolean().optional(),
  }),

  // Access follows arrival order, so that a wrong clock cannot undo a deactivation.
  checkAndMove(context, edit) {
    const { books } = context;
    const before = requireRow(books, 'member', edit.memberId);
    const { role = before.role, outletId = before.outletId, active = before.active } = edit;
    const member = { ...before, role, outletId, active };
    if (outletId) requireRow(books, 'outlet', outletId);

    for (const field of ['role', 'outletId', 'active'] as const) {
      if (member[field] !== before[field]) addFieldVersion(context, before, field, member[field]);
    }
    books.putRow('member', member);
    if (!books.findRows('member', 'role', 'owner').some((owner) => owner.active)) {
      throw new Refusal('last_owner', { memberId: member.id });
    }
  },
});
