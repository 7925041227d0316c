import type { FeedItem } from '@rental/contract'
import type { Generated } from 'kysely'
import type { Instant } from './tables'

export interface StoredAnswersTable {
  user_id: string
  key: string
  request: string
  business_id: string | null
  status: number
  body: string | null
  created_at: Instant
}

export interface WaitingMailsTable {
  id: Generated<string>
  business_id: string
  booking_id: string
  change_id: string | null
  user_id: string
  is_reminder: boolean
  due_at: Instant
  tries: Generated<number>
}

/** The tables that make a write happen once, and its news arrive. */
export interface DeliveryTables {
  stored_answers: StoredAnswersTable
  waiting_mails: WaitingMailsTable
  feed_drafts: { position: Generated<number>, at: Instant, item: FeedItem }
  feed_items: { batch: number, position: number, at: Instant, item: FeedItem }
  feed_marks: {
    one_row: Generated<true>
    batch: Generated<number>
    swept_batch: Generated<number>
    swept_position: Generated<number>
  }
}
