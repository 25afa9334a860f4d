import { existsSync } from 'node:fs';

import { z } from 'zod';

/** Drops a trailing slash, so that a path can be appended. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

/** Settings of `createServer`. An adapter's own settings are declared beside the adapter. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** How long a connection of the request or job pool can be silent before it is dropped. */
  DATABASE_TIMEOUT_S: z.coerce.number().int().min(10).max(3600).default(60),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The address at which phones reach the server. */
  PUBLIC_URL: baseUrlSchema,
  SECRET_KEY: z.string().min(32),
  /** The iOS bundle identifier, which is also the Android package name. */
  APP_ID: z.string().regex(/^[\w.]+$/),
  /** The client id of Apple's web flow, which Android uses. */
  APPLE_SERVICES_ID: z.string().optional(),
  /** The audiences of Google's identity tokens, separated by commas. */
  GOOGLE_CLIENT_IDS: z
    .string()
    .default('')
    .transform((ids) => ids.split(/[\s,]+/).filter(Boolean)),
  /** Receives the messages of Help & Support, and is shown to riders. */
  SUPPORT_EMAIL: z.email(),
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** Holds the PMTiles files that riders can download. */
  MAP_REGION_DIRECTORY: z.string().refine(existsSync, 'does not exist').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
