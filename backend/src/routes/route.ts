import type { Endpoint } from '@rental/contract'
import type { Request, RequestHandler, Response } from 'express'
import { networkOf } from '../controllers/accounts/clients'
import { guards } from '../middlewares/access'
import { readJson, withImage } from '../middlewares/bodies'
import type { Lane } from '../middlewares/lanes'
import type { Answer } from '../models/accounts/storedAnswers'
import type { Services } from '../services'
import { checked, idOf } from '../utils/errors'
import { type AnyCaller, asCaller } from './caller'
import type { FramedCall } from './commitWrite'
import { runOnce, type Work } from './idempotency'
import { type Pieces, sendFile } from './sendFile'
import { sendJson } from './sendJson'

const NO_CONTENT: Answer = { status: 204, body: null }

const bearerToken = (request: Request): string => /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''

const readIds = (request: Request): Record<string, string> =>
  Object.fromEntries(Object.entries(request.params).map(([name, value]) => [name, idOf(value)]))

/** A parameter with no value, as in `?cursor=&limit=`, counts as left out. */
const givenQuery = (request: Request): object =>
  Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''))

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

/** The way of every call: turn, guard, controller, answer. */
export const handle = (services: Services, endpoint: Endpoint, lane: Lane, controller: AnyController): RequestHandler =>
  async (request, response) => {
    response.setHeader('Cache-Control', 'no-store')
    const token = bearerToken(request)
    const client = endpoint.access === 'public' ? networkOf(request) : undefined
    const party = await services.admission.partyOf(endpoint.access, token, client)
    // Before its turn, which a slow sender would hold.
    const unreadable = endpoint.method === 'get' || endpoint.upload ? undefined : await readJson(request, response)

    const answer = async (caller: AnyCaller): Promise<void> => {
      response.status(endpoint.creates ? 201 : 200)
      // Spreading several objects into one is many times slower.
      const call = Object.assign({}, services, caller, {
        params: readIds(request),
        body: () => endpoint.body && checked(endpoint.body, request.body ?? {}),
        query: () => endpoint.query && checked(endpoint.query, givenQuery(request)),
        request,
        response,
      })
      if (endpoint.produces) {
        const pieces = await (controller as Step)(call as never) as Pieces
        await sendFile(pieces, response, (work) => services.admission.lanes.reports(party, work))
      } else {
        const work = workOf(endpoint, controller, call, response)
        await sendJson(await runOnce(endpoint, call, work), call)
      }
    }

    const serve = async (caller: AnyCaller): Promise<void> => {
      if (unreadable) {
        throw unreadable
      }
      // A write that has arrived whole is done even if its sender has left. Nothing else is.
      if (request.socket.destroyed && (endpoint.method === 'get' || endpoint.upload)) {
        return
      }
      await (endpoint.upload ? withImage(services.settings, request, response, () => answer(caller)) : answer(caller))
    }

    // A file that is taken or sent, and slow work such as a mail, cannot be taken back, so the guard comes first.
    const leavesTraces = endpoint.upload || endpoint.produces || 'prepare' in controller
    await lane(party, leavesTraces
      ? async () => serve(await guards[endpoint.access](services, token))
      : () => asCaller(services, endpoint.access, token, serve))
  }
