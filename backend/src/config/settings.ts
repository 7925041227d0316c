import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { StartupError } from '../utils/errors'
import { loadSecrets } from './secrets'

const secret = z.string().optional()

/** Every setting, with its default. None is mandatory. `.env.example` describes them. */
const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data').transform((dir) => path.resolve(dir)),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../mobile/dist/web', import.meta.url))).transform((dir) => path.resolve(dir)),
  MARKETPLACE_KEY: secret,
  ADMIN_KEY: secret,
  TOKEN_SECRET: secret,
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://').optional(),
  MAIL_FROM: z.string().default('Car Rental Owner <no-reply@localhost>'),
  CURRENCY: z.string().toUpperCase().regex(/^[A-Z]{3}$/, 'must be three letters').default('IDR'),
  CURRENCY_DECIMALS: z.coerce.number().int().min(0).max(2).default(0),
  PLATFORM_FEE_PERCENT: z.coerce.number().min(0).max(100).multipleOf(0.01).default(10),
})

export type Settings = z.output<typeof environment> & ReturnType<typeof loadSecrets>

/** A variable that is set but blank counts as unset. */
export const loadSettings = (variables: NodeJS.ProcessEnv): Settings => {
  const given = Object.fromEntries(Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]))
  const { data, error } = environment.safeParse(given, { error: z.locales.en().localeError })
  if (error) {
    throw new StartupError(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'))
  }
  return { ...data, ...loadSecrets(data.DATA_DIR, data) }
}

export const isLoopback = (host: string): boolean => host === 'localhost' || host === '::1' || /^127(\.\d+){3}$/.test(host)
