import type { BookingState } from '@rental/rules'
import type { z } from 'zod'
import type { channelPayload, Message, MessageDraft, readPayload } from './chat'
import type { ErrorBody } from './errors'

export type Ack<Extra = object> = ({ ok: true } & Extra) | ({ ok: false } & ErrorBody)

export interface ServerEvents {
  /** `change_asked`: its renter has just asked for other dates. */
  'booking:changed': (change: { id: string, state: BookingState, change_asked?: true }) => void
  /** A car, its units, its overrides or its blocks changed. */
  'stock:changed': (change: { car_model_ids: string[] }) => void
  /** The business's profile or status changed. */
  'business:changed': () => void
  'message:new': (message: Message) => void
  /** A member read the conversation, so its unread count fell. */
  'conversation:changed': (change: { chat_channel_id: string }) => void
}

export interface ClientEvents {
  'channel:join': (payload: z.input<typeof channelPayload>, ack: (answer: Ack) => void) => void
  'message:send': (
    payload: z.input<typeof channelPayload> & MessageDraft,
    ack: (answer: Ack<{ message: Message }>) => void,
  ) => void
  'conversation:read': (payload: z.input<typeof readPayload>, ack: (answer: Ack) => void) => void
}
