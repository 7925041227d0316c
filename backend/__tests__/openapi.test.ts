import { endpoints, ERRORS } from '@rental/contract'
import { Validator } from '@seriousme/openapi-schema-validator'
import { ok } from '../../testing/client'
import { serverForFile } from './support/suite'

const server = serverForFile()

describe('GET /openapi.json', () => {
  let document
  beforeAll(async () => (document = await ok(server.anonymous.get('/openapi.json'))))

  it('is valid OpenAPI 3.1, with every reference resolved', async () => {
    const validator = new Validator()
    expect(await validator.validate(structuredClone(document))).toEqual({ valid: true })
    expect(validator.version).toBe('3.1')
    expect(validator.resolveRefs().components.responses[422].content['application/json'].schema.properties.code.enum).toEqual(Object.keys(ERRORS))
  })

  it.each(Object.entries(endpoints))('describes %s', (name, endpoint) => {
    const { operationId, security, parameters = [], requestBody, responses } = document.paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method]
    expect(operationId).toBe(name)
    expect(security.flatMap(Object.keys)).toEqual({ public: [], marketplace: ['marketplaceKey'], admin: ['adminKey'] }[endpoint.access] ?? ['token'])
    expect(parameters.map((parameter) => parameter.name)).toEqual([
      ...endpoint.path.match(/(?<=:)\w+/g) ?? [],
      ...Object.keys(endpoint.query?.shape ?? {}),
      ...endpoint.method !== 'get' && security[0]?.token ? ['Idempotency-Key'] : [],
    ])
    expect(Boolean(requestBody)).toBe(Boolean(endpoint.body ?? endpoint.upload))
    const success = responses[endpoint.creates ? 201 : endpoint.response ? 200 : 204]
    expect(Object.keys(success.content ?? {})).toEqual(endpoint.response ? endpoint.produces ?? ['application/json'] : [])
  })

  it('gives the statuses and the fields that the marketplace is written against', () => {
    const { requestBody, responses } = document.paths['/marketplace/bookings'].post
    expect(requestBody.content['application/json'].schema.required).toEqual(['id', 'car_model_id', 'renter_id', 'start_at', 'end_at'])
    expect(Object.keys(responses)).toEqual(['200', '201', '400', '401', '404', '413', '422', '429', '500', '503'])
    expect(responses[201].content['application/json'].schema.properties).toMatchObject({ total: { type: 'integer' }, conversation_id: { type: 'string' } })
    expect(Object.keys(document.paths['/bookings/{id}/accept'].post.responses)).toEqual(expect.arrayContaining(['403', '409', '422']))
  })
})
