import type { DeletionRequest, Page } from '@rental/contract'
import { type SelectQueryBuilder, sql } from 'kysely'
import { byTime, type PageRequest, readPage } from '../../database/paging'
import type { Db, Tables } from '../../database/tables'
import { iso } from '../../utils/time'

/** An erased user has their id in place of an address. */
const EMAIL = sql<string | null>`(select nullif(email, id::text) from users where id = user_id)`.as('email')

const requests = (db: Db): SelectQueryBuilder<Tables, 'deletion_requests', DeletionRequest> =>
  db.selectFrom('deletion_requests').selectAll().select(EMAIL)

/** From here on the user cannot sign in. */
export const recordDeletionRequest = async (db: Db, userId: string, now: number): Promise<DeletionRequest> => {
  await db.updateTable('users').set({ closed_at: iso(now) }).where('id', '=', userId).execute()
  return db.insertInto('deletion_requests').values({ user_id: userId, status: 'received', created_at: iso(now) })
    .returningAll().returning(EMAIL).executeTakeFirstOrThrow()
}

export const findDeletionRequest = (db: Db, id: string): Promise<DeletionRequest | undefined> =>
  requests(db).where('id', '=', id).executeTakeFirst()

export const pageOfDeletionRequests = (db: Db, page: PageRequest): Promise<Page<DeletionRequest>> =>
  readPage(requests(db), byTime('deletion_requests', 'created_at', 'desc'), page)

export const markDeletionDone = (db: Db, id: string): Promise<DeletionRequest> =>
  db.updateTable('deletion_requests')
    .set({ status: 'done' })
    .where('id', '=', id)
    .returningAll()
    .returning(EMAIL)
    .executeTakeFirstOrThrow()
