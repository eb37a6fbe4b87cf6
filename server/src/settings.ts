import { existsSync } from 'node:fs';
import path from 'node:path';

import { describeSchemaError } from '@loafbook/core/schemas';
import { z } from 'zod';

/** In the project's root, which is two levels above both server/src and server/dist. */
export const ENV_FILE = path.resolve(__dirname, '../../.env');

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Required, as in postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
  SMTP_URL: z
    .string('Required, as in smtps://user:password@host:465')
    .regex(/^smtps?:\/\//, 'Must start with smtp:// or smtps://'),
  MAIL_FROM: z
    .string('Required, as in Loafbook <no-reply@example.com>')
    .includes('@', 'Must contain an email address'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads the environment. `ENV_FILE` supplies unset variables. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const result = schema.safeParse(process.env);
  if (!result.success) throw new Error(`Invalid settings. ${describeSchemaError(result.error)}`);
  return result.data;
}
