import type { Conversation, Page } from '@rental/contract'
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import { byTime, mapPage, type PageRequest, readPage } from '../../database/paging'
import type { Tables } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { type MessageRow, toMessage } from './messages'

/** One conversation for each renter, made with their first request. It points at their latest. */
export const conversationForRequest = async (
  { db, businessId, clock }: Scope,
  renterId: string,
  bookingId: string,
): Promise<string> => {
  const { id } = await db.insertInto('conversations')
    .values({ business_id: businessId, renter_id: renterId, booking_id: bookingId, last_message_at: iso(clock.now) })
    .onConflict((conflict) => conflict.columns(['business_id', 'renter_id']).doUpdateSet({ booking_id: bookingId }))
    .returning('id').executeTakeFirstOrThrow()
  return id
}

export const unreadConversations = (businessId: string): RawBuilder<number> =>
  sql`(select count(*) from conversations where business_id = ${businessId} and unread > 0)`

export const countUnreadConversations = async ({ db, businessId }: Scope): Promise<number> =>
  (await db.selectNoFrom(unreadConversations(businessId).as('count')).executeTakeFirstOrThrow()).count

type ConversationRow = Omit<Conversation, 'chat_channel_id' | 'last_message'> & { last_message: MessageRow | null }

const selectConversations = ({ db, businessId }: Scope): SelectQueryBuilder<Tables, 'conversations', ConversationRow> =>
  db.selectFrom('conversations').select([
    'id', 'business_id', 'renter_id', 'booking_id', 'last_message_at', 'unread',
    sql<Conversation['renter']>`(
      select json_build_object('id', id, 'display_name', display_name, 'photo_url', photo_url)
      from renters where id = conversations.renter_id)`.as('renter'),
    sql<MessageRow | null>`(
      select to_json(m) from messages m
      where conversation_id = conversations.id order by position desc limit 1)`.as('last_message'),
  ]).where('business_id', '=', businessId)

const toConversation = ({ last_message, ...row }: ConversationRow): Conversation =>
  ({ ...row, chat_channel_id: row.id, last_message: last_message && toMessage(last_message) })

export const pageOfConversations = async (scope: Scope, page: PageRequest): Promise<Page<Conversation>> => {
  const latestFirst = byTime('conversations', 'last_message_at', 'desc')
  return mapPage(await readPage(selectConversations(scope), latestFirst, page), toConversation)
}

export const findConversation = async (scope: Scope, conversationId: string): Promise<Conversation | undefined> => {
  const row = await selectConversations(scope).where('id', '=', conversationId).executeTakeFirst()
  return row && toConversation(row)
}
