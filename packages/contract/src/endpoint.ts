import { z } from 'zod'

/** Who may call: anyone, any signed-in user, any member of a business, its owner, or the holder of a key. */
export type Access = 'public' | 'user' | 'member' | 'owner' | 'marketplace' | 'admin'

/** One route. The server's guards and checks, the app's client and the OpenAPI document all derive from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** Each `:name` is a UUID. */
  path: string
  access: Access
  summary: string
  query?: z.ZodObject
  body?: z.ZodType
  /** Absent for a route that answers 204. */
  response?: z.ZodType
  /** Answers 201. */
  creates?: true
  /** A repeat of a create answers 200, with what the first call made. */
  repeatable?: true
  /** The body is multipart, with an image in the field `file`. */
  upload?: true
  /** The answer is a file of one of these media types, not JSON. */
  produces?: string[]
}

/** Names one intent of a user's. For 24 hours, a write that repeats it gets the first answer and changes nothing. */
export const IDEMPOTENCY_HEADER = 'Idempotency-Key'

export const idempotencyKeyField = z.string().max(255)

/** The levels that need a user's token. */
export type UserAccess = Extract<Access, 'user' | 'member' | 'owner'>

export const isUserAccess = (access: Access): access is UserAccess =>
  access === 'user' || access === 'member' || access === 'owner'

export const takesIdempotencyKey = ({ method, access }: Endpoint): boolean => method !== 'get' && isUserAccess(access)

export const defineEndpoints = <const Table extends Record<string, Endpoint>>(table: Table): Table => table

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}` ? Name | ParamNames<Tail> : Rest
  : never

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>

/** A body or query as a client sends it. */
export type Sent<E extends Endpoint, Part extends 'body' | 'query'> = E extends Record<Part, infer S>
  ? z.input<S>
  : undefined

/** A body or query after its checks. */
export type Checked<E extends Endpoint, Part extends 'body' | 'query'> = E extends Record<Part, infer S>
  ? z.output<S>
  : undefined

export type AnswerOf<E extends Endpoint> = E extends { response: infer S } ? z.output<S> : void

export const pathTo = (endpoint: Endpoint, params: Record<string, string> = {}): string =>
  endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
