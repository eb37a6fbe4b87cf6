import { z } from 'zod';

import { defineRecord } from '../records/recordDefinition';
import { createLinesSchema, idSchema } from '../schemas';

export const readAlerts = defineRecord({
  permission: 'manageStock',
  schema: z.object({ alertIds: createLinesSchema(idSchema) }),

  checkAndMove({ books, author }, { alertIds }) {
    for (const alertId of alertIds) {
      // A device may have raised an alert that the server, with newer books, did not.
      const alert = books.getRow('alert', alertId);
      if (!alert || alert.readBy.includes(author.userId)) continue;
      books.putRow('alert', { ...alert, readBy: [...alert.readBy, author.userId] });
    }
  },
});
