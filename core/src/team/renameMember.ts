import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { addFieldVersion } from '../review/fieldVersions';
import { nameSchema } from '../schemas';

/** Changes the author's own name. It is logged because every audit row shows that name. */
export const renameMember = defineRecord({
  permission: 'manageSelf',
  requiresCurrentAccess: true,
  schema: z.object({ name: nameSchema }),

  checkAndMove(context, { name }) {
    const { books, author } = context;
    books.putRow('member', { ...author, name: addFieldVersion(context, author, 'name', name) });
  },
});
