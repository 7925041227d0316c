import type { Role } from '@rental/contract'
import { type RawBuilder, sql } from 'kysely'
import { prepared, preparedAhead } from '../../database/prepared'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { BusinessRef } from '../scope'

export interface Membership extends BusinessRef {
  id: string
  role: Role
}

export interface SignedIn {
  id: string
  sessionId: string
  membership: Membership | null
}

const selectSignedIn = ({ sessionId }: { sessionId: string }): RawBuilder<SignedIn> => sql`
  select u.id, s.id as "sessionId",
    (select json_build_object('id', m.id, 'role', m.role, 'businessId', b.id, 'zone', b.time_zone)
      from members m join businesses b on b.id = m.business_id
      where m.user_id = u.id and m.status = 'active') as membership
  from sessions s join users u on u.id = s.user_id
  where s.id = ${sessionId} and u.closed_at is null`

const readSignedIn = prepared(selectSignedIn)
const readSignedInAhead = preparedAhead(selectSignedIn)

export const findSignedIn = async (db: Db, sessionId: string): Promise<SignedIn | undefined> =>
  (await readSignedIn(db, { sessionId }))[0]

/** In a transaction. Gives the function that waits for the answer. */
export const findSignedInAhead = async (trx: Db, sessionId: string): Promise<() => Promise<SignedIn | undefined>> => {
  const { answer } = await readSignedInAhead(trx, { sessionId })
  return async () => (await answer).rows[0]
}

export const openSession = async (db: Db, userId: string, expiresAt: number): Promise<string> =>
  (await db.insertInto('sessions')
    .values({ user_id: userId, expires_at: iso(expiresAt) })
    .returning('id')
    .executeTakeFirstOrThrow()).id

const endWhere = async (
  db: Db,
  column: 'id' | 'user_id' | 'expires_at',
  operator: '=' | '<=',
  value: string,
): Promise<string[]> =>
  (await db.deleteFrom('sessions').where(column, operator, value).returning('id').execute())
    .map((session) => session.id)

// Each gives the ids of the sessions that it ended, whose sockets must be closed.
export const endSession = (db: Db, sessionId: string): Promise<string[]> => endWhere(db, 'id', '=', sessionId)
export const endSessionsOf = (db: Db, userId: string): Promise<string[]> => endWhere(db, 'user_id', '=', userId)
export const forgetExpiredSessions = (db: Db, now: number): Promise<string[]> =>
  endWhere(db, 'expires_at', '<=', iso(now))

/**
 * A push token lives as long as the session that sent it, so a phone that signs out hears no more.
 * A session's new token replaces its old one.
 */
export const saveDevice = async (db: Db, sessionId: string, token: string, now: number): Promise<void> => {
  const device = { session_id: sessionId, created_at: iso(now) }
  await db.deleteFrom('devices').where('session_id', '=', sessionId).execute()
  await db.insertInto('devices')
    .values({ token, ...device })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
    .execute()
}
