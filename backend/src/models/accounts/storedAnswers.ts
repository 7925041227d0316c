import { DAY_MS } from '@rental/rules'
import { sql } from 'kysely'
import { violates } from '../../database/connect'
import { preparedAhead } from '../../database/prepared'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'

const KEPT_MS = DAY_MS

/** A write as its sender named it. `key` and `request` are fingerprints. */
export interface KeyedWrite {
  userId: string
  businessId: string | null
  key: string
  request: string
}

/** What a call is answered: JSON text, or null for no content. */
export interface Answer {
  status: number
  body: string | null
}

export const findAnswer = (db: Db, write: KeyedWrite, now: number): Promise<Answer & { request: string } | undefined> =>
  db.selectFrom('stored_answers')
    .select(['request', 'status', 'body'])
    .where('user_id', '=', write.userId)
    .where('key', '=', write.key)
    .where('created_at', '>', iso(now - KEPT_MS))
    .executeTakeFirst()

const freeOldKey = preparedAhead(({ userId, key, before }: KeyedWrite & { before: string }) =>
  sql`delete from stored_answers where user_id = ${userId} and key = ${key} and created_at <= ${before}`)

const addAnswer = preparedAhead((stored: KeyedWrite & Answer & { at: string }) => sql`
  insert into stored_answers (user_id, key, request, business_id, status, body, created_at)
  values (${stored.userId}, ${stored.key}, ${stored.request}, ${stored.businessId},
    ${stored.status}, ${stored.body}, ${stored.at})`)

/** Where the key has an answer, the transaction fails: see `isKeyTaken`. It waits for a twin that has yet to commit. */
export const storeAnswer = async (trx: Db, write: KeyedWrite, answer: Answer, now: number): Promise<void> => {
  await freeOldKey(trx, { ...write, before: iso(now - KEPT_MS) })
  await addAnswer(trx, { ...write, ...answer, at: iso(now) })
}

export const isKeyTaken = (error: unknown): boolean => violates(error, 'stored_answers_pkey')

export const forgetOldAnswers = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('stored_answers').where('created_at', '<=', iso(now - KEPT_MS)).execute()
}

/** Deletes the person's own answers, and those to others that name them, as the answer to an invitation does. */
export const eraseAnswersNaming = async (db: Db, userId: string, email: string): Promise<void> => {
  await sql`
    delete from stored_answers where user_id = ${userId} or strpos(body, ${JSON.stringify(email)}) > 0`.execute(db)
}

/** Deletes the answers to the business's members, also those given as they set it up or joined it. */
export const eraseAnswersOf = async (db: Db, businessId: string): Promise<void> => {
  await sql`
    delete from stored_answers
    where business_id = ${businessId}
      or business_id is null and user_id in (select user_id from members where business_id = ${businessId})`.execute(db)
}
