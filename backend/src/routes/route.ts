import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Endpoint } from '@rental/contract'
import type { Request, RequestHandler, Response } from 'express'
import { guards } from '../middlewares/access'
import { readBody } from '../middlewares/bodies'
import type { Answer } from '../models/accounts/storedAnswers'
import type { Services } from '../services'
import { checked, idOf } from '../utils/errors'
import { type FramedCall, runOnce, type Work } from './idempotency'

const NO_CONTENT: Answer = { status: 204, body: null }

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

type Step = (call: never) => Promise<unknown>

type AnyController = Step | { prepare: (call: never) => Promise<Step> }

const workOf = (endpoint: Endpoint, controller: AnyController, call: FramedCall, response: Response): Work => {
  const answering = (step: Step) => async (framed: FramedCall): Promise<Answer> => {
    const result = await step(framed as never)
    return endpoint.response ? { status: response.statusCode, body: JSON.stringify(result) } : NO_CONTENT
  }
  return 'prepare' in controller
    ? { prepare: async () => answering(await controller.prepare(call as never)) }
    : answering(controller)
}

/** The way of every call: guard, body, controller, answer. */
export const handle = (services: Services, endpoint: Endpoint, controller: AnyController): RequestHandler =>
  async (request, response) => {
    response.setHeader('Cache-Control', 'no-store')
    const caller = await guards[endpoint.access](services, bearerToken(request))
    await readBody(endpoint, request, response)
    response.status(endpoint.creates ? 201 : 200)
    const call = {
      ...services,
      ...caller,
      params: readIds(request),
      body: () => endpoint.body && checked(endpoint.body, request.body ?? {}),
      query: () => endpoint.query && checked(endpoint.query, givenQuery(request)),
      request,
      response,
    }
    if (endpoint.produces) {
      const pieces = await (controller as Step)(call as never) as AsyncIterable<string>
      return sendFile(pieces, response.type(endpoint.produces))
    }
    const { status, body } = await runOnce(endpoint, call, workOf(endpoint, controller, call, response))
    response.status(status).type('json').send(body ?? undefined)
  }
