import type { ClientEvents, ServerEvents } from '@rental/contract'
import { io, type Socket } from 'socket.io-client'
import { API_URL, REQUEST_TIMEOUT_MS } from '@/config/settings'
import { tokenStore } from '@/services/session'

export type AppSocket = Socket<ServerEvents, ClientEvents>

/** Not yet connected. WebSocket only, so that several servers need no sticky sessions. */
export const createSocket = (): AppSocket => io(API_URL, {
  auth: (give) => give({ token: tokenStore.get() }),
  transports: ['websocket'],
  autoConnect: false,
  forceNew: true,
  timeout: REQUEST_TIMEOUT_MS,
  reconnectionDelay: 500,
  reconnectionDelayMax: 10_000,
})
