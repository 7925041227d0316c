import {
  OpenApiGeneratorV31, OpenAPIRegistry, type ResponseConfig, type RouteConfig,
} from '@asteasolutions/zod-to-openapi'
import {
  type Access, type Endpoint, endpoints, type ErrorCode, ERRORS, errorSchema, IDEMPOTENCY_HEADER, idempotencyKeyField,
  idField, takesIdempotencyKey,
} from '@rental/contract'
import { z } from 'zod'
import { version } from '../../../package.json'

const SCHEMES = {
  token: 'The token from POST /auth/login',
  marketplaceKey: 'The server\'s MARKETPLACE_KEY',
  adminKey: 'The server\'s ADMIN_KEY',
}

const CALLERS: Record<Access, { tag: string, who: string, scheme?: keyof typeof SCHEMES }> = {
  public: { tag: 'App', who: 'anyone' },
  user: { tag: 'App', who: 'any signed-in user', scheme: 'token' },
  member: { tag: 'App', who: 'the owner and staff', scheme: 'token' },
  owner: { tag: 'App', who: 'the owner', scheme: 'token' },
  marketplace: { tag: 'Marketplace', who: 'the marketplace', scheme: 'marketplaceKey' },
  admin: { tag: 'Admin', who: 'the admin', scheme: 'adminKey' },
}

const ERROR_STATUSES = [...new Set(Object.values(ERRORS).map((error) => error.status))]

const json = (schema: z.ZodType): Pick<ResponseConfig, 'content'> => ({ content: { 'application/json': { schema } } })

const errorBody = errorSchema.meta({ id: 'Error' })

const errorResponse = (status: number): ResponseConfig => ({
  description: (Object.keys(ERRORS) as ErrorCode[])
    .filter((code) => ERRORS[code].status === status)
    .map((code) => `\`${code}\`: ${ERRORS[code].message}.`)
    .join(' '),
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
  ...[429, 503].includes(status) && {
    headers: { 'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } } },
  },
})

/** The failures that a route of this shape can have. */
const canFail = ({ method, path, access, query }: Endpoint, status: number): boolean => {
  const writes = method !== 'get'
  const shapes: Record<number, boolean> = {
    400: writes,
    401: access !== 'public' || path.endsWith('/login'),
    403: access === 'member' || access === 'owner',
    404: access !== 'public',
    409: writes && /bookings\/:|invitations|reviews/.test(path),
    413: writes,
    422: writes || Boolean(query),
  }
  return shapes[status] ?? true
}

const successes = ({ response, produces, creates, repeatable }: Endpoint): RouteConfig['responses'] => {
  if (!response) {
    return { 204: { description: 'Done' } }
  }
  const answer = produces
    ? { content: Object.fromEntries(produces.map((type) => [type, { schema: response }])) }
    : json(response)
  return creates
    ? {
        ...repeatable && { 200: { description: 'What an earlier call made', ...answer } },
        201: { description: 'Created', ...answer },
      }
    : { 200: { description: 'OK', ...answer } }
}

const requestBody = ({ body, upload }: Endpoint): NonNullable<RouteConfig['request']>['body'] => (upload
  ? {
      required: true,
      content: {
        'multipart/form-data': {
          schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
        },
      },
    }
  : body && { required: !body.safeParse({}).success, content: { 'application/json': { schema: body } } })

const keyHeader = z.object({
  [IDEMPOTENCY_HEADER]: idempotencyKeyField.optional().meta({
    description: 'For 24 hours, a repeat of a write that succeeded gets the first answer and changes nothing. '
      + 'The same key with another route or body is 422 `invalid`.',
  }),
})

const operation = (name: string, endpoint: Endpoint): RouteConfig => {
  const { tag, who, scheme } = CALLERS[endpoint.access]
  const ids = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, id = '']) => [id, idField] as const)
  const errors = ERROR_STATUSES
    .filter((status) => canFail(endpoint, status))
    .map((status) => [status, { $ref: `#/components/responses/${status}` }] as const)
  return {
    operationId: name,
    method: endpoint.method,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: `For ${who}.`,
    tags: [tag],
    security: scheme ? [{ [scheme]: [] }] : [],
    request: {
      params: z.object(Object.fromEntries(ids)),
      query: endpoint.query,
      headers: takesIdempotencyKey(endpoint) ? keyHeader : undefined,
      body: requestBody(endpoint),
    },
    responses: { ...successes(endpoint), ...Object.fromEntries(errors) },
  }
}

const registry = new OpenAPIRegistry()
for (const [name, description] of Object.entries(SCHEMES)) {
  registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer', description })
}
for (const status of ERROR_STATUSES) {
  registry.registerComponent('responses', String(status), errorResponse(status) as never)
}
for (const [name, endpoint] of Object.entries(endpoints)) {
  registry.registerPath(operation(name, endpoint))
}

/** Built when this module is first loaded, which is when it is first asked for. */
export const openApiDocument = new OpenApiGeneratorV31([
  ...registry.definitions,
  { type: 'schema', schema: errorBody },
]).generateDocument({
  openapi: '3.1.0',
  info: {
    title: 'Car Rental Owner',
    version,
    description: 'Instants are ISO 8601 with an offset, days are YYYY-MM-DD in the business\'s zone, '
      + 'and money is an integer of minor units.',
  },
  servers: [{ url: '/' }],
})
