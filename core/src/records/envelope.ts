import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema, idSchema, instantSchema, nameSchema, noteSchema } from '../schemas';
import { approvalSchema } from './approval';

/** The fields that every record has. `data` is validated by the definition of its `type`. */
export const recordEnvelopeSchema = z.object({
  id: idSchema,
  deviceId: createTextSchema(LIMITS.deviceIdLength).min(1),
  type: nameSchema,
  at: instantSchema,
  data: z.unknown(),
  offline: z.boolean().optional(),
  /** The device's cursor when it made the record. Without it the record counts as up to date. */
  seen: z.string().nullish(),
  /** A reason, honoured on a Manager's own record or with an `approval`. */
  override: noteSchema.nullish(),
  approval: approvalSchema.nullish(),
});

export type RecordEnvelope = z.output<typeof recordEnvelopeSchema>;
