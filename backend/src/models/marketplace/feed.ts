import type { FeedItem, FeedPage } from '@rental/contract'
import { DAY_MS } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import type { PageRequest } from '../../database/paging'
import type { Db, Tables } from '../../database/tables'
import { invalid } from '../../utils/errors'
import { iso } from '../../utils/time'
import { inTransaction } from '../scope'

// Transactions commit out of order, so a number that a write draws cannot be a cursor: a lower one may appear later.
// A write therefore only adds a draft, and takes no lock. Readers, one at a time, publish all the drafts that have
// committed as the next batch. Nothing can appear behind a cursor, and a restore has no transaction ids to break.

const KEPT_MS = 30 * DAY_MS
const SWEPT_AT_ONCE = 50_000

/** No cursor moves the feed past this, which leaves room for batches below the largest exact number. */
const FURTHEST_SKIP = 2 ** 52

interface Place {
  batch: number
  position: number
}

/**
 * For a statement's `with`: adds a draft for each row of `bookings`, which needs `id`, `state` and `source`.
 * The marketplace never learns of a direct booking.
 */
export const draftBookingItems = (bookings: RawBuilder<unknown>, at: string): RawBuilder<unknown> => sql`
  insert into feed_drafts (at, item)
  select ${at}, json_build_object('kind', 'booking', 'id', id, 'state', state)
  from ${bookings} where source = 'marketplace'`

/** The same for a message. */
export const draftMessageItem = (id: string, conversationId: string, at: string): RawBuilder<unknown> => {
  const item: FeedItem = { kind: 'message', id, conversation_id: conversationId }
  return sql`insert into feed_drafts (at, item) values (${at}, ${JSON.stringify(item)})`
}

const publishDrafts = sql`
  with drafts as (delete from feed_drafts returning *),
  marks as (update feed_marks set batch = batch + 1 where exists (select from drafts) returning batch)
  insert into feed_items (batch, position, at, item) select batch, position, at, item from marks, drafts`

/** Deletes from the front only, so that one mark tells which cursors have missed something. */
const sweep = (now: number): RawBuilder<unknown> => sql`
  with kept as (
    select batch, position from (
      select *, row_number() over (order by batch, position) as rank from feed_items order by batch, position
    ) items where at > ${iso(now - KEPT_MS)} or rank > ${sql.lit(SWEPT_AT_ONCE)} limit 1
  ), swept as (
    delete from feed_items where (batch, position) < (
      coalesce((select batch from kept), (select batch + 1 from feed_marks)),
      coalesce((select position from kept), 0))
    returning batch, position
  )
  update feed_marks set swept_batch = last.batch, swept_position = last.position
  from (select * from swept order by batch desc, position desc limit 1) last`

const skipTo = (batch: number): RawBuilder<unknown> =>
  sql`update feed_marks set batch = ${batch} where batch < ${batch}`

/** The lock is a statement of its own, so that the others see what its last holder has published. */
const withMarksLocked = (db: Db, statements: RawBuilder<unknown>[]): Promise<void> => inTransaction(db, async (trx) => {
  await sql`select from feed_marks for update`.execute(trx)
  for (const statement of statements) {
    await statement.execute(trx)
  }
})

/** Publishes and sweeps, for when nobody reads. */
export const tidyFeed = (db: Db, now: number): Promise<void> => withMarksLocked(db, [publishDrafts, sweep(now)])

/**
 * For each start, which may be from a backup that the readers are ahead of. Drafts in the backup get the number that
 * they got before. Later batches go on from the time in microseconds, which no number given out so far has reached.
 */
export const openFeed = async (db: Db, now: number): Promise<void> => {
  await sql`insert into feed_marks default values on conflict do nothing`.execute(db)
  await withMarksLocked(db, [publishDrafts, skipTo(now * 1000)])
}

const toCursor = ({ batch, position }: Place): string => Buffer.from(`${batch} ${position}`).toString('base64url')

const placeOf = (cursor: string): Place => {
  const [, batch, position] = /^(\d{1,16}) (\d{1,15})$/.exec(Buffer.from(cursor, 'base64url').toString()) ?? []
  if (!batch) {
    throw invalid('cursor', 'wrong_value')
  }
  return { batch: Number(batch), position: Number(position) }
}

/** An idle reader takes no lock and writes nothing. */
const catchUp = async (db: Db, readBatch: number, now: number): Promise<void> => {
  const { rows: behind } = await sql`
    select from feed_marks where batch < ${readBatch} or exists (select from feed_drafts)
      or (select at from feed_items order by batch, position limit 1) <= ${iso(now - KEPT_MS)}`.execute(db)
  if (behind.length > 0) {
    // A cursor is ahead of the feed after a restore onto a machine whose clock is behind.
    await withMarksLocked(db, [skipTo(readBatch), publishDrafts, sweep(now)])
  }
}

/** With no cursor it begins at the oldest item that is kept. */
export const readFeedPage = async (db: Db, { cursor, limit }: PageRequest, now: number): Promise<FeedPage> => {
  const given = cursor === undefined ? undefined : placeOf(cursor)
  await catchUp(db, Math.min(given?.batch ?? 0, FURTHEST_SKIP), now)
  const after = sql`(${given?.batch ?? 0}, ${given?.position ?? 0})`
  // One statement, so that no sweep comes between the mark and the items.
  const { swept, missed, rows } = await db.selectFrom('feed_marks').select([
    sql<Place>`json_build_object('batch', swept_batch, 'position', swept_position)`.as('swept'),
    sql<boolean>`(swept_batch, swept_position) > ${after}`.as('missed'),
    jsonRows(sql<Tables['feed_items']>`
      select batch, position, item from feed_items where (batch, position) > ${after}
      order by batch, position limit ${limit}`).as('rows'),
  ]).executeTakeFirstOrThrow()
  if (given && missed) {
    throw invalid('cursor', 'cursor_too_old')
  }
  return { items: rows.map(({ item }) => item), next_cursor: toCursor(rows.at(-1) ?? given ?? swept) }
}
