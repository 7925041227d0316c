import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Endpoint } from '@rental/contract'
import type { Request, RequestHandler, Response } from 'express'
import { guards } from '../middlewares/access'
import { readBody } from '../middlewares/bodies'
import type { Services } from '../services'
import { checked, idOf } from '../utils/errors'

const bearerToken = (request: Request): string => /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''

const readIds = (request: Request): Record<string, string> =>
  Object.fromEntries(Object.entries(request.params).map(([name, value]) => [name, idOf(value)]))

/** A parameter with no value, as in `?cursor=&limit=`, counts as left out. */
const givenQuery = (request: Request): object => Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''))

/** A failure part way drops the connection, so half a file is never taken for the whole. A caller who leaves is no fault. */
const sendFile = (pieces: AsyncIterable<string>, response: Response): Promise<void> =>
  pipeline(Readable.from(pieces, { highWaterMark: 1 }), response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error
    }
  })

/** The way of every call: guard, body, controller, answer. */
export const handle = (services: Services, endpoint: Endpoint, controller: (call: never) => Promise<unknown>): RequestHandler =>
  async (request, response) => {
    response.setHeader('Cache-Control', 'no-store')
    const caller = await guards[endpoint.access](services, bearerToken(request))
    await readBody(endpoint, request, response)
    response.status(endpoint.creates ? 201 : 200)
    const answer = await controller({
      ...services,
      ...caller,
      params: readIds(request),
      body: () => endpoint.body && checked(endpoint.body, request.body ?? {}),
      query: () => endpoint.query && checked(endpoint.query, givenQuery(request)),
      request,
      response,
    } as never)
    if (!endpoint.response) {
      response.status(204).end()
    } else if (endpoint.produces) {
      await sendFile(answer as AsyncIterable<string>, response.type(endpoint.produces))
    } else {
      response.json(answer)
    }
  }
