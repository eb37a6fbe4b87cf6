import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { idSchema, nameSchema } from '../schemas';
import { OUTLET_KINDS } from './tables';

export const saveOutlet = defineRecord({
  permission: 'manageBakery',
  schema: z.object({ outletId: idSchema, name: nameSchema, kind: z.enum(OUTLET_KINDS) }),

  checkAndMove({ books }, { outletId, name, kind }) {
    books.putRow('outlet', { id: outletId, name, kind });
  },
});
