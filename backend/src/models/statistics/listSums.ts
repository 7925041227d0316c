import type { Checked, endpoints, ListSums } from '@rental/contract'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import { conditionsOf } from '../bookings/lists'
import { inStates } from '../bookings/states'
import type { Scope } from '../scope'
import { NET, noShow, ofFleet } from './slice'

const sumWhere = (condition: RawBuilder<boolean>): RawBuilder<unknown> => sql`json_build_object(
  'count', count(*) filter (where ${condition}), 'net', coalesce(sum(${NET}) filter (where ${condition}), 0))`

type Filter = Checked<typeof endpoints.readListSums, 'query'>

/** Of every booking that a list's filter finds, however many pages that is. */
export const sumList = async (scope: Scope, filter: Filter): Promise<ListSums> => {
  const { db, clock } = scope
  const isLive = inStates(['accepted', 'picked_up'], clock)
  const conditions = [ofFleet(scope), ...await conditionsOf(filter, scope)]
  const { rows } = await sql<ListSums>`
    select count(*) as count,
      ${sumWhere(inStates(['returned'], clock))} as earned,
      ${sumWhere(sql`${isLive} and not ${noShow(iso(clock.now))}`)} as expected,
      ${sumWhere(inStates(['expired'], clock))} as missed,
      ${sumWhere(inStates(['rejected'], clock))} as rejected
    from bookings b where ${sql.join(conditions.map((condition) => sql`(${condition})`), sql` and `)}`.execute(db)
  return rows[0] as ListSums
}
