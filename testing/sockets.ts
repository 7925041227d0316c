import { io } from 'socket.io-client'

/** A connected socket. `heard(event)` lists the payloads so far; `ask` gives an event's acknowledgement. A refusal throws its code. */
export const openSocket = async (server, token, options = {}) => {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false, ...options })
  const log = []
  socket.onAny((event, payload) => log.push({ event, payload }))
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject))
  return Object.assign(socket, {
    ask: (event, ...payload) => socket.emitWithAck(event, ...payload),
    heard: (name) => log.filter(({ event }) => event === name).map(({ payload }) => payload),
  })
}
