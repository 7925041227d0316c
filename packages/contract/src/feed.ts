import { z } from 'zod'
import { bookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { pageQuery } from './fields'

const feedItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('booking'), id: z.string(), state: bookingSchema.shape.state }),
  z.object({ kind: z.literal('message'), id: z.string(), conversation_id: z.string() }),
])
export type FeedItem = z.infer<typeof feedItemSchema>

const feedPageSchema = z.object({ items: z.array(feedItemSchema), next_cursor: z.string() })
export type FeedPage = z.infer<typeof feedPageSchema>

export const feedEndpoints = defineEndpoints({
  readFeed: {
    method: 'get', path: '/marketplace/events', access: 'marketplace',
    summary: 'Changes of bookings and new messages since the cursor, oldest first; kept for 30 days',
    query: pageQuery, response: feedPageSchema,
  },
})
