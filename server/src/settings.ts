import { existsSync } from 'node:fs';
import path from 'node:path';

import { describeSchemaError } from '@loafbook/core/schemas';
import { z } from 'zod';

/** In the project's root, which is two levels above both server/src and server/dist. */
export const ENV_FILE = path.resolve(__dirname, '../../.env');

const INVALID_URL_MESSAGE = 'Must be a valid URL. Percent-encode any # / or ? in the password';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Required, as in postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//, { error: 'Must start with postgres://', abort: true })
    .refine((url) => URL.canParse(url), INVALID_URL_MESSAGE),
  SMTP_URL: z
    .string('Required, as in smtps://user:password@host:465')
    .regex(/^smtps?:\/\//, { error: 'Must start with smtp:// or smtps://', abort: true })
    .refine((url) => URL.canParse(url), INVALID_URL_MESSAGE),
  MAIL_FROM: z
    .string('Required, as in Loafbook <no-reply@example.com>')
    .includes('@', 'Must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('Must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, 'Must list IP addresses or CIDR ranges, separated by commas')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** A blank variable counts as unset. The error quotes no value, because it may hold a password. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  variables: Record<string, string | undefined>
): Settings {
  const entries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid settings. ${describeSchemaError(result.error)}`);
  return result.data;
}

/** Reads the environment. `ENV_FILE` supplies unset variables. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return parseSettings(schema, process.env);
}
