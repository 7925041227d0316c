import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { StartupError } from '../utils/errors'
import { loadSecrets, type Secrets } from './secrets'

export const DEMO_FOLDER = 'demo-data'

const secret = z.string().optional()

/** A bare `/`, `?` or `#` in a password would turn part of it into a host or a path, which errors then quote. */
const isValidUrl = (url: string): boolean =>
  URL.canParse(url.replace('@/', '@socket/')) && !/\/\/[^/?#@]*:[^@]*[/?#].*@/.test(url)

const serviceUrl = (start: RegExp, problem: string): z.ZodOptional<z.ZodString> => z.string()
  .regex(start, { error: problem, abort: true })
  .refine(isValidUrl, 'is not a valid URL. In a password, write / as %2F, ? as %3F and # as %23')
  .optional()

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'))

const proxyAddresses = z.string().transform((list) => list.toLowerCase().split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) => z.array(proxyAddress).min(1).safeParse(list).success,
    'must list the proxy\'s addresses, such as "loopback" or "10.0.0.5, 10.1.0.0/16"',
  )

/** Every setting, with its default. None is mandatory. `.env.example` describes them. */
const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXY: proxyAddresses.optional(),
  DATA_DIR: z.string().default('./data').transform((dir) => path.resolve(dir)),
  DATABASE_URL: serviceUrl(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  WEB_DIR: z.string()
    .default(fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)))
    .transform((dir) => path.resolve(dir)),
  MARKETPLACE_KEY: secret,
  ADMIN_KEY: secret,
  TOKEN_SECRET: secret,
  SMTP_URL: serviceUrl(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().default('Car Rental Owner <no-reply@localhost>'),
  CURRENCY: z.string().toUpperCase().regex(/^[A-Z]{3}$/, 'must be three letters').default('IDR'),
  CURRENCY_DECIMALS: z.coerce.number().int().min(0).max(2).default(0),
  PLATFORM_FEE_PERCENT: z.coerce.number().min(0).max(100).multipleOf(0.01).default(10),
  CALLS_PER_MINUTE: z.coerce.number().int().min(1).default(60_000),
})

export type GivenSettings = z.output<typeof environment>
export type Settings = GivenSettings & Secrets

/** Touches no file. A variable that is set but blank counts as unset. */
export const readSettings = (variables: NodeJS.ProcessEnv): GivenSettings => {
  const given = Object.fromEntries(Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]))
  const { data, error } = environment.safeParse(given, { error: z.locales.en().localeError })
  if (error) {
    throw new StartupError(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'))
  }
  return data
}

/** Makes the data folder and its secrets, where they are missing. */
export const loadSettings = (variables: NodeJS.ProcessEnv): Settings => {
  const given = readSettings(variables)
  return { ...given, ...loadSecrets(given.DATA_DIR, given) }
}

export const isLoopback = (host: string): boolean =>
  host === 'localhost' || host === '::1' || /^127(\.\d+){3}$/.test(host)
