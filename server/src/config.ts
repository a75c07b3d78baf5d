import { join } from 'node:path';
import { emailSchema, newPasswordSchema } from '@medq/core';
import { z } from 'zod';
import { packageRoot } from './package-info';

export const DEFAULT_RATE_LIMIT = 1200;

const wholeNumber = (max: number) => {
  const message = `Give a whole number from 0 to ${max}.`;
  return z.coerce.number(message).int(message).min(0, message).max(max, message);
};
const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const PROXY_MESSAGE = 'Give the addresses or ranges of your proxies, such as "127.0.0.1,10.0.0.0/8".';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_MESSAGE);

const settingsSchema = z
  .object({
    PORT: wholeNumber(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Give a URL like postgres://user:password@host/database.')
      .optional(),
    LABELS_DIR: z.string().optional(),
    WEB_DIR: z.string().default(join(packageRoot, 'app/dist')),
    ADMIN_EMAIL: emailSchema.optional(),
    ADMIN_PASSWORD: newPasswordSchema.optional(),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1_000_000_000).default(DEFAULT_RATE_LIMIT),
    TRUST_PROXY: commaList.pipe(z.array(proxy)).optional(),
    CORS_ORIGINS: commaList.optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((settings) => !settings.ADMIN_EMAIL === !settings.ADMIN_PASSWORD, {
    path: ['ADMIN_EMAIL'],
    message: 'Set both ADMIN_EMAIL and ADMIN_PASSWORD, or neither.',
  });

export type Config = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset, as compose files and shells often leave them. */
export function readConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}

export const limitsAreOn = (config: Config): boolean => config.RATE_LIMIT_PER_MINUTE > 0;
