import type { FigureFilters } from '@rental/contract'
import { type Clock, type Day, type DayRange, MINUTE_MS, type RequestOutcome } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import { inStates } from '../bookings/states'
import type { Scope } from '../scope'
import { createdHour, topRejectReasons } from './requests'
import { askedOf, dueIn, noShow } from './slice'

type Condition = RawBuilder<boolean>

type Filter = FigureFilters & { created_from?: Day, created_to?: Day, car_model_id?: string }

/** An end that is not given is open. */
const rangeOf = (from: Day = '1970-01-01', to: Day = '2999-12-31'): DayRange => ({ from, to })

const hadOutcome = (outcomes: RequestOutcome[], clock: Clock): Condition => {
  const conditions = [...new Set(outcomes)].sort().map((outcome) =>
    (outcome === 'accepted' ? sql`(b.responded_at is not null and b.state <> 'rejected')` : inStates([outcome], clock)))
  return sql`(${sql.join(conditions, sql` or `)})`
}

const hasOtherReason = (filter: Filter, scope: Scope): Condition => {
  const slice = { ...rangeOf(filter.created_from, filter.created_to), carId: filter.car_model_id }
  const reasons = topRejectReasons(askedOf(scope, slice))
  const mostGiven = sql`select lower(reason collate "default") from (${reasons}) most_given`
  return sql`b.state = 'rejected' and (lower(b.reject_reason) not in (${mostGiven})) = ${filter.other_reason}`
}

const touchesOneOf = (days: Day[]): Condition => {
  const inOrder = [...days].sort()
  return sql`b.last_day >= ${inOrder[0]} and b.first_day <= ${inOrder.at(-1)}
    and exists (select from unnest(${inOrder}::date[]) day where day between b.first_day and b.last_day)`
}

/** The bookings whose holds make up the booked unit-days, as `usageOf` counts them. */
const heldOn = (filter: Filter, { businessId, clock }: Scope): Condition => {
  const { from, to } = rangeOf(filter.held_from, filter.held_to)
  const { held_car_model_id: carId, held_car_unit_id: unitId, held_weekday: weekday } = filter
  const firstDay = sql`greatest(h.first_day, ${from}::date)`
  const firstCounted = weekday
    ? sql`${firstDay} + (${weekday}::int - extract(isodow from ${firstDay})::int + 7) % 7`
    : firstDay
  const holdsUntil = (lastDay: RawBuilder<Day>, which: Condition): RawBuilder<string> => sql`
    select h.booking_id from car_units u join holds h on h.car_model_id = u.car_model_id and h.car_unit_id = u.id
    where u.business_id = ${businessId} and ${which}
      ${carId ? sql`and u.car_model_id = ${carId}` : sql``} ${unitId ? sql`and u.id = ${unitId}` : sql``}
      and ${lastDay} >= ${from} and ${firstCounted} <= least(${lastDay}, ${to}::date)`
  return sql`b.id = any(array(
    ${holdsUntil(sql`h.last_day`, sql`h.state = 'ended'`)}
    union all ${holdsUntil(sql`h.last_day`, sql`h.state = 'accepted' and h.to_at > ${iso(clock.now)}`)}
    union all ${holdsUntil(sql`greatest(h.last_day, ${clock.today}::date)`, sql`h.state = 'picked_up'`)}))`
}

/** Conditions on `bookings as b`, for the fields of the filter that are set. */
export const figureConditions = (filter: Filter, scope: Scope): Condition[] => {
  const { clock } = scope
  const created = rangeOf(filter.created_from, filter.created_to)
  const asksForHolds = filter.held_from ?? filter.held_to ?? filter.held_weekday
    ?? filter.held_car_model_id ?? filter.held_car_unit_id
  return [
    filter.outcome && hadOutcome(filter.outcome, clock),
    filter.waited_from !== undefined && sql<boolean>`b.waited_ms >= ${filter.waited_from * MINUTE_MS}`,
    filter.waited_under !== undefined && sql<boolean>`b.waited_ms < ${filter.waited_under * MINUTE_MS}`,
    filter.created_hour !== undefined
    && sql<boolean>`${createdHour(askedOf(scope, created))} = ${filter.created_hour}`,
    filter.reject_reason && sql<boolean>`lower(b.reject_reason) = lower(${filter.reject_reason})`,
    filter.other_reason !== undefined && hasOtherReason(filter, scope),
    filter.on_days && touchesOneOf(filter.on_days),
    (filter.due_from ?? filter.due_to) && dueIn(askedOf(scope, rangeOf(filter.due_from, filter.due_to))),
    filter.no_show !== undefined && sql<boolean>`${noShow(iso(clock.now))} = ${filter.no_show}`,
    asksForHolds && heldOn(filter, scope),
  ].filter((condition) => typeof condition === 'object')
}
