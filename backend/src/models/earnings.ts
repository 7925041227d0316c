import type { DayRange } from '@rental/rules'
import { sql } from 'kysely'
import type { Scope } from './scope'

export const sumEarnings = async ({ db, businessId }: Scope, { from, to }: DayRange): Promise<number> => {
  const { earnings } = await db.selectFrom('bookings').select(sql<number>`coalesce(sum(total - platform_fee), 0)`.as('earnings'))
    .where('business_id', '=', businessId).where('state', '=', sql.lit('returned')).where('returned_on', '>=', from).where('returned_on', '<=', to)
    .executeTakeFirstOrThrow()
  return earnings
}
