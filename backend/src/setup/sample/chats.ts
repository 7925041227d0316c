import { randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { ConversationsTable, MessagesTable } from '../../database/tables'
import { iso } from '../../utils/time'
import type { SampleBooking } from './bookings'
import type { World } from './plan'
import { EXCHANGES } from './words'

type MessageRow = Insertable<MessagesTable>
type ConversationRow = Insertable<ConversationsTable> & { unread: number }

/** A booking of the marketplace's: a direct one has no chat. */
type WithChat = SampleBooking & { renter: { conversationId: string } }

const hasChat = (booking: SampleBooking): booking is WithChat => booking.renter.conversationId !== null

const RECENT_MS = 14 * DAY_MS

const messagesAbout = ({ random, clock, userIds }: World, { story, renter }: WithChat): MessageRow[] => {
  const message = (text: string, at: number, userId: string | null): MessageRow =>
    ({
      conversation_id: renter.conversationId,
      client_id: randomUUID(),
      sender: userId ? 'business' : 'renter',
      user_id: userId,
      text,
      created_at: iso(at),
    })
  const chatChance = clock.now - story.createdAt < RECENT_MS ? 0.9 : 0.1
  const lines = story.answer !== 'none' && random.chance(chatChance) ? random.pick(EXCHANGES) : []
  let at = story.createdAt
  return [
    ...lines.map((text, turn) => {
      at += random.int(MINUTE_MS, 6 * MINUTE_MS)
      return message(text, at, turn % 2 ? random.pick(userIds) : null)
    }),
    ...story.unread ? [message(story.unread.text, story.unread.at, null)] : [],
  ].filter(({ created_at }) => created_at <= iso(clock.now))
}

/**
 * One conversation for each renter, from bookings that come oldest first. What renters wrote last in the past half
 * hour is unread.
 */
export const createChats = (
  world: World,
  all: SampleBooking[],
): { conversations: ConversationRow[], messages: MessageRow[] } => {
  const bookings = all.filter(hasChat)
  const conversations = new Map<string, ConversationRow>()
  for (const { row, renter } of bookings) {
    const { id, business_id, renter_id, created_at } = row
    const conversation_id = renter.conversationId
    const first = conversations.get(conversation_id) ?? {
      id: conversation_id,
      business_id,
      renter_id,
      last_message_at: created_at,
      unread: 0,
    }
    conversations.set(conversation_id, { ...first, booking_id: id })
  }
  const messages = bookings
    .flatMap((booking) => messagesAbout(world, booking))
    .sort((a, b) => (a.created_at < b.created_at ? -1 : 1))
  const lastLookedAt = iso(world.clock.now - 30 * MINUTE_MS)
  for (const { conversation_id, sender, created_at } of messages) {
    const conversation = conversations.get(conversation_id) as ConversationRow
    conversation.last_message_at = created_at
    conversation.unread = sender === 'renter' && created_at > lastLookedAt ? conversation.unread + 1 : 0
  }
  return { conversations: [...conversations.values()], messages }
}
