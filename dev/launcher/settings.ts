import { z } from 'zod';

/** The dev API reveals sign-in codes, so nothing listens beyond loopback without `--lan`. */
export const LOOPBACK_HOST = '127.0.0.1';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export const devSettingsSchema = z
  .object({
    DEV_APP_PORT: portSchema.default(8081),
    DEV_API_PORT: portSchema.default(3000),
    DEV_LAN_ADDRESS: z.ipv4().optional(),
  })
  .refine((settings) => settings.DEV_APP_PORT !== settings.DEV_API_PORT, {
    path: ['DEV_APP_PORT'],
    error: 'Must differ from DEV_API_PORT',
  });
