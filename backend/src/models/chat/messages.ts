import type { Message, MessageDraft, Page } from '@rental/contract'
import { type Selectable, sql } from 'kysely'
import { byPosition, mapPage, type PageRequest, readPage } from '../../database/paging'
import type { Db, MessagesTable } from '../../database/tables'
import { iso } from '../../utils/time'
import { draftMessageItem } from '../marketplace/feed'
import { inTransaction, type Scope } from '../scope'

export type MessageRow = Selectable<MessagesTable>

/** A conversation that is known to belong to the scope's business. */
export interface Thread extends Scope {
  conversationId: string
}

export type Author = Pick<MessageRow, 'sender' | 'user_id'>

export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  position: row.position,
  chat_channel_id: row.conversation_id,
  client_id: row.client_id,
  sender: row.sender,
  text: row.text,
  image_url: row.image_url,
  location: row.lat === null || row.lng === null ? null : { lat: row.lat, lng: row.lng },
  created_at: iso(Date.parse(row.created_at)),
})

export const findThread = async (scope: Scope, conversationId: string): Promise<Thread | undefined> => {
  const own = await scope.db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .where('business_id', '=', scope.businessId)
    .executeTakeFirst()
  return own && { ...scope, conversationId }
}

export const pageOfMessages = async ({ db, conversationId }: Thread, page: PageRequest): Promise<Page<Message>> =>
  mapPage(
    await readPage(
      db.selectFrom('messages').selectAll().where('conversation_id', '=', conversationId),
      byPosition('messages', 'desc'),
      page,
    ),
    toMessage,
  )

/**
 * One write at a time for each conversation,
 * so that messages commit in the order of their positions and no unread count is lost.
 */
const withThreadLock = <Result>(
  { db, conversationId }: Thread,
  work: (trx: Db, lastMessageAt: number) => Promise<Result>,
): Promise<Result> =>
  inTransaction(db, async (trx) => {
    const { last_message_at } = await trx.selectFrom('conversations').select('last_message_at')
      .where('id', '=', conversationId).forNoKeyUpdate().executeTakeFirstOrThrow()
    return work(trx, Date.parse(last_message_at))
  })

/** A repeated `client_id` gives the first message, and changes nothing. */
export const storeMessage = (
  thread: Thread,
  author: Author,
  { location, ...draft }: MessageDraft,
): Promise<{ message: Message, isNew: boolean }> =>
  withThreadLock(thread, async (db, lastMessageAt) => {
    const createdAt = iso(Math.max(thread.clock.now, lastMessageAt))
    const stored = await db.insertInto('messages')
      .values({ ...draft, ...author, ...location, conversation_id: thread.conversationId, created_at: createdAt })
      .onConflict((conflict) => conflict.columns(['conversation_id', 'sender', 'client_id']).doNothing())
      .returningAll().executeTakeFirst()
    if (!stored) {
      const first = await db.selectFrom('messages').selectAll()
        .where('conversation_id', '=', thread.conversationId)
        .where('sender', '=', author.sender)
        .where('client_id', '=', draft.client_id)
        .executeTakeFirstOrThrow()
      return { message: toMessage(first), isNew: false }
    }
    await sql`
      with item as (${draftMessageItem(stored.id, thread.conversationId, iso(thread.clock.now))})
      update conversations set last_message_at = ${createdAt}, unread = unread + ${author.sender === 'renter' ? 1 : 0}
      where id = ${thread.conversationId}`.execute(db)
    return { message: toMessage(stored), isNew: true }
  })

export const findPosition = async ({ db, conversationId }: Thread, messageId: string): Promise<number | undefined> =>
  (await db.selectFrom('messages')
    .select('position')
    .where('conversation_id', '=', conversationId)
    .where('id', '=', messageId)
    .executeTakeFirst())?.position

/** The renter's messages after `position` stay unread. Tells whether the count fell. */
export const markReadUpTo = (thread: Thread, position = Number.MAX_SAFE_INTEGER): Promise<boolean> =>
  withThreadLock(thread, async (db) => {
    const unseen = sql<number>`(select count(*) from messages
      where conversation_id = ${thread.conversationId} and sender = 'renter' and position > ${position})`
    const changed = await db.updateTable('conversations').set({ unread: unseen })
      .where('id', '=', thread.conversationId).where('unread', '>', unseen).returning('id').execute()
    return changed.length > 0
  })
