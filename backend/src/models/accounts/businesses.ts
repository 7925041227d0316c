import type { BusinessStatus, Page } from '@rental/contract'
import type { Insertable, Selectable, Updateable } from 'kysely'
import { byTime, type PageRequest, readPage } from '../../database/paging'
import type { BusinessesTable, Db } from '../../database/tables'
import type { Scope } from '../scope'

export type BusinessRow = Selectable<BusinessesTable>

type BusinessScope = Pick<Scope, 'db' | 'businessId'>

export const insertBusiness = (db: Db, business: Insertable<BusinessesTable>): Promise<BusinessRow> =>
  db.insertInto('businesses').values(business).returningAll().executeTakeFirstOrThrow()

export const findBusiness = ({ db, businessId }: BusinessScope): Promise<BusinessRow | undefined> =>
  db.selectFrom('businesses').selectAll().where('id', '=', businessId).executeTakeFirst()

export const saveBusiness = (
  { db, businessId }: BusinessScope,
  changes: Updateable<BusinessesTable>,
): Promise<BusinessRow> =>
  db.updateTable('businesses')
    .set({ ...changes, id: businessId })
    .where('id', '=', businessId)
    .returningAll()
    .executeTakeFirstOrThrow()

/** For the admin, who sees every business. */
export const pageOfAllBusinesses = (
  db: Db,
  { status, ...page }: PageRequest & { status?: BusinessStatus },
): Promise<Page<BusinessRow>> => {
  const all = db.selectFrom('businesses').selectAll()
  return readPage(status ? all.where('status', '=', status) : all, byTime('businesses', 'created_at', 'desc'), page)
}
