import { type Ack, LIMITS } from '@rental/contract'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import type { Socket } from 'socket.io'
import { guards } from '../middlewares/access'
import type { Services } from '../services'
import { ApiError, found, toApiError } from '../utils/errors'
import { chatEvents } from './chatEvents'

const handlers = new Map(Object.entries(chatEvents))

const allowance = new RateLimiterMemory({ points: LIMITS.socketEvents.count, duration: LIMITS.socketEvents.seconds })

/**
 * The way of every event from a client: limit, turn, guard, handler, acknowledgement.
 * A socket's events run one after another, so its messages are stored in the order sent.
 */
export const answerEvents = (socket: Socket, services: Services, token: string): void => {
  let turn: Promise<unknown> = Promise.resolve()

  const run = async (name: string, payload: unknown): Promise<Ack> => {
    const { admission, broadcast } = services
    return admission.lanes.writes(await admission.partyOf('member', token), async () => {
      const caller = await guards.member(services, token)
      return { ok: true, ...await found(handlers.get(name))({ ...caller, broadcast, socket, payload }) }
    })
  }

  const answer = async (name: string, payload: unknown): Promise<Ack> => {
    await allowance.consume(socket.id).catch(() => {
      throw new ApiError('rate_limited')
    })
    if (services.inFlight.closing) {
      throw new ApiError('unavailable', { message: 'The server is shutting down' })
    }
    const answered = turn.then(() => run(name, payload))
    turn = answered.catch(() => undefined)
    return answered
  }

  socket.onAny(async (name: string, ...values: unknown[]) => {
    const acknowledge = values.at(-1)
    const done = services.inFlight.begin()
    const ack = await answer(name, values[0]).catch((error: unknown): Ack => ({ ok: false, ...toApiError(error).body }))
    if (typeof acknowledge === 'function') {
      acknowledge(ack)
    }
    done()
  })
}
