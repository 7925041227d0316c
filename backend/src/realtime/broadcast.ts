import type { Booking, ClientEvents, Message, ServerEvents } from '@rental/contract'
import type { Server } from 'socket.io'

export type SocketServer = Server<ClientEvents, ServerEvents>

export const rooms = {
  marketplace: 'marketplace',
  business: (id: string): string => `business:${id}`,
  channel: (id: string): string => `channel:${id}`,
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
}

export type BookingNews = Pick<Booking, 'id' | 'business_id' | 'source' | 'state'> & { change_asked?: true }

/** Tells open apps what has happened. Call it only after the commit. */
export interface Broadcast {
  /** The marketplace never hears of a direct booking. */
  bookingChanged: (booking: BookingNews) => void
  stockChanged: (businessId: string, carIds: string[]) => void
  businessChanged: (businessId: string) => void
  /** Reaches each socket once. Members hear it outside the channel too, for badges and banners. */
  messageStored: (businessId: string, message: Message) => void
  conversationRead: (businessId: string, conversationId: string) => void
  endSessions: (sessionIds: string[]) => void
  disconnectUser: (userId: string) => void
}

export const createBroadcast = (io: SocketServer): Broadcast => ({
  // After the caller's own answer, which should not wait for the other processes to be told.
  bookingChanged: ({ id, business_id, source, state, change_asked }) => setImmediate(() => {
    const business = io.to(rooms.business(business_id))
    const audience = source === 'direct' ? business : business.to(rooms.marketplace)
    audience.emit('booking:changed', { id, state, change_asked })
  }),
  stockChanged: (businessId, carIds) =>
    io.to(rooms.business(businessId)).emit('stock:changed', { car_model_ids: carIds }),
  businessChanged: (businessId) => io.to(rooms.business(businessId)).emit('business:changed'),
  messageStored: (businessId, message) =>
    io.to([rooms.channel(message.chat_channel_id), rooms.business(businessId), rooms.marketplace])
      .emit('message:new', message),
  conversationRead: (businessId, conversationId) =>
    io.to(rooms.business(businessId)).emit('conversation:changed', { chat_channel_id: conversationId }),
  endSessions: (sessionIds) => sessionIds.forEach((id) => io.in(rooms.session(id)).disconnectSockets(true)),
  disconnectUser: (userId) => io.in(rooms.user(userId)).disconnectSockets(true),
})

/** A broadcast that keeps all that it is told until `release`, for work inside a transaction that is not its own. */
export const holdBroadcast = (live: Broadcast): { broadcast: Broadcast, release: () => void } => {
  const held: (() => void)[] = []
  const broadcast = new Proxy(live, {
    get: (_, name: keyof Broadcast) => (...values: unknown[]) =>
      void held.push(() => Reflect.apply(live[name], live, values)),
  })
  return { broadcast, release: () => held.forEach((send) => send()) }
}
