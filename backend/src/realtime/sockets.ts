import { LIMITS } from '@rental/contract'
import { Server, type Socket } from 'socket.io'
import { guards } from '../middlewares/access'
import type { Services } from '../services'
import { toApiError } from '../utils/errors'
import { sameSecret } from '../utils/tokens'
import { rooms, type SocketServer } from './broadcast'
import { answerEvents } from './events'

export const createSocketServer = (): SocketServer =>
  new Server({ serveClient: false, maxHttpBufferSize: LIMITS.jsonBytes, cors: { origin: '*' } })

/**
 * Closes this process's sockets once their last packets have left.
 * Clients come back by themselves, are checked again, and refetch.
 */
export const dropSockets = (io: SocketServer): Promise<unknown> =>
  Promise.all([...io.sockets.sockets.values()].map((socket) => new Promise((resolve) => {
    socket.once('disconnect', resolve).conn.close()
  })))

const tokenOf = (socket: Socket): string => {
  const token: unknown = socket.handshake.auth.token
  return typeof token === 'string' ? token : ''
}

const roomsFor = async (services: Services, token: string): Promise<string[]> => {
  if (sameSecret(token, services.settings.MARKETPLACE_KEY)) {
    return [rooms.marketplace]
  }
  const { lanes, partyOf } = services.admission
  const { user, member } = await lanes.reads(await partyOf('member', token), () => guards.member(services, token))
  return [rooms.business(member.businessId), rooms.user(user.id), rooms.session(user.sessionId)]
}

/** A refused handshake carries the error's code as its message, and the API's error body as its data. */
export const acceptSockets = (io: SocketServer, services: Services): void => {
  io.use(async (socket, next) => {
    try {
      await socket.join(await roomsFor(services, tokenOf(socket)))
      next()
    } catch (error) {
      const { body } = toApiError(error)
      next(Object.assign(new Error(body.code), { data: body }))
    }
  })

  io.on('connection', async (socket) => {
    answerEvents(socket, services, tokenOf(socket))
    // A removal or a sign-out during the handshake found no socket to close, so the right to listen is read once more.
    const due = await roomsFor(services, tokenOf(socket)).catch(() => undefined)
    if (!due?.every((room) => socket.rooms.has(room))) {
      socket.disconnect(true)
    }
  })
}
