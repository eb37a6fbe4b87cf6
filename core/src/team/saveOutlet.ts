import { z } from 'zod';

import { findOpenTrip } from '../distribution/trips';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, nameSchema } from '../schemas';
import { OUTLET_KINDS } from './tables';

export const saveOutlet = defineRecord({
  permission: 'manageBakery',
  schema: z.object({ outletId: idSchema, name: nameSchema, kind: z.enum(OUTLET_KINDS) }),

  checkAndMove({ books }, { outletId, name, kind }) {
    if (kind !== 'van' && findOpenTrip(books, outletId))
      throw new Refusal('van_on_trip', { outletId });
    books.putRow('outlet', { id: outletId, name, kind });
  },
});
