import { z } from 'zod';

export const PIN_LENGTH = 4;

export const pinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `Must be ${PIN_LENGTH} digits`);

export const setPinRequestSchema = z.object({ pin: pinSchema });
