import { nanoid } from 'nanoid/non-secure'

/** `id` is the booking's or the conversation's. A request may be for a booking's new dates. */
export type PushMessage
  = | { kind: 'request', id: string, newDates?: boolean }
    | { kind: 'message', id: string, preview: string }

export interface PushService {
  /** Gives the token by which the server can reach this phone. */
  register: () => Promise<string>
  /** Gives the function that removes the handler. */
  onMessage: (handler: (message: PushMessage) => void) => () => void
  unregister: () => Promise<void>
}

let token: string | null = null
const handlers = new Set<(message: PushMessage) => void>()

/** The version without a vendor. Its token reaches nothing, and it hears only what `deliverLocally` gives it. */
export const pushService: PushService = {
  register: async () => (token ??= `local-${nanoid()}`),
  onMessage: (handler) => {
    handlers.add(handler)
    return () => void handlers.delete(handler)
  },
  unregister: async () => {
    token = null
  },
}

export const deliverLocally = (message: PushMessage): void => {
  if (token) {
    handlers.forEach((handler) => handler(message))
  }
}
