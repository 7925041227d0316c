import { z } from 'zod'
import { bookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { LIMITS } from './limits'

const bookings = z.array(bookingSchema)

const homeSchema = z.object({
  requests: bookings,
  /** Bookings whose renter waits for an answer about other dates. */
  changes: bookings,
  overdue: bookings,
  at_risk: bookings,
  /** `accepted`, starting today or earlier: missed pickups and no-shows stay here. */
  pickups: bookings,
  returns: bookings,
  /** Tomorrow's pickups (`accepted`) and returns (`picked_up`), in order of time. */
  tomorrow: bookings,
  /** The full lengths of the lists that `limit` cuts. */
  counts: z.object({ pickups: z.int(), returns: z.int(), tomorrow: z.int() }),
  unread_chats: z.int(),
  /** Owners only. */
  month_earnings: z.int().optional(),
})
export type Home = z.infer<typeof homeSchema>

export const homeEndpoints = defineEndpoints({
  readHome: {
    method: 'get', path: '/home', access: 'member',
    summary: 'What needs attention today; `limit` cuts pickups, returns and tomorrow',
    query: z.object({ limit: z.coerce.number<number | string>().int().min(1).max(LIMITS.page.max).optional() }),
    response: homeSchema,
  },
})
