import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { emailField, pastedText, requiredText, under } from './fields'
import { LIMITS } from './limits'
import { PROBLEMS } from './problems'

export const LANGUAGES = ['en', 'id'] as const

export const roleSchema = z.enum(['owner', 'staff'])
export type Role = z.infer<typeof roleSchema>

/** bcrypt reads only the first 72 bytes, so a longer password would be weaker than it looks. */
export const fitsPasswordHash = (password: string): boolean =>
  new TextEncoder().encode(password).length <= LIMITS.password.maxBytes

export const newPasswordField = z.string()
  .min(LIMITS.password.minLength, PROBLEMS.password_short)
  .refine(fitsPasswordHash, PROBLEMS.password_long)
  .refine((password) => !password.includes('\0'), PROBLEMS.bad_characters)

export const codeField = pastedText(20).overwrite((code) => code.replace(/[\s-]/g, '')).regex(/^\d{6}$/, PROBLEMS.code)

const phoneKeyField = z.string().regex(/^[\w-]{20,100}$/).optional().describe(
  'A random secret that a phone makes once and sends at each sign-in. It is then recognised on any network',
)

const loginBody = z.object({
  email: emailField,
  password: z.string().min(1, PROBLEMS.required).max(1000).optional(),
  code: codeField.optional(),
  new_password: newPasswordField.optional(),
  /** Used only when this sign-in makes the account. */
  language: z.enum(LANGUAGES).optional(),
  phone_key: phoneKeyField,
})
  .refine((body) => (body.password === undefined) !== (body.code === undefined), under('password', 'password_or_code'))
  .refine((body) => body.new_password === undefined || body.code !== undefined, under('code', 'required'))

const membership = { role: roleSchema.nullable(), business_id: z.string().nullable() }

const sessionSchema = z.object({ token: z.string(), ...membership })

export const notificationsSchema = z.object({
  /** A banner for each new request. */
  requests: z.boolean(),
  /** A banner for each message from a renter. */
  messages: z.boolean(),
  /** A mail for each new request. */
  request_emails: z.boolean(),
})
export type Notifications = z.infer<typeof notificationsSchema>

export const meSchema = z.object({
  id: z.string(),
  email: z.string(),
  ...membership,
  member_id: z.string().nullable(),
  language: z.enum(LANGUAGES),
  notifications: notificationsSchema,
})
export type Me = z.infer<typeof meSchema>

export const accountEndpoints = defineEndpoints({
  sendCode: {
    method: 'post', path: '/auth/code', access: 'public', summary: 'Mail a one-time code',
    body: z.object({ email: emailField, language: z.enum(LANGUAGES).optional(), phone_key: phoneKeyField }),
  },
  login: {
    method: 'post', path: '/auth/login', access: 'public',
    summary: 'Sign in by password or code; a code can also set the password',
    body: loginBody, response: sessionSchema,
  },
  logout: { method: 'post', path: '/auth/logout', access: 'user', summary: 'End this token' },
  readMe: { method: 'get', path: '/me', access: 'user', summary: 'The signed-in user', response: meSchema },
  updateMe: {
    method: 'patch', path: '/me', access: 'user', summary: 'Change the language or the notification switches',
    body: z.object({ language: z.enum(LANGUAGES), notifications: notificationsSchema.partial() }).partial(),
    response: meSchema,
  },
  addDevice: {
    method: 'post', path: '/devices', access: 'user', summary: 'Record a push token',
    body: z.object({ token: requiredText(500) }),
  },
})
