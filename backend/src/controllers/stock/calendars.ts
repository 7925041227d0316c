import { CALENDAR_DAYS, calendarRange } from '@rental/contract'
import { addDays, type DayRange } from '@rental/rules'
import { findCalendar, loadFleetCalendar } from '../../models/stock/calendars'
import { findCar } from '../../models/stock/cars'
import type { Scope } from '../../models/scope'
import { loadTimeline } from '../../models/stock/timeline'
import type { Controller } from '../controller'
import { checked, found } from '../../utils/errors'

const rangeOf = ({ clock }: Scope, { from = clock.today, to = addDays(from, CALENDAR_DAYS - 1) }: Partial<DayRange>): DayRange =>
  checked(calendarRange, { from, to })

/** The calendar's own statement finds the car, so only a bad range costs the look-up that puts 404 before 422. */
export const readCalendar: Controller<'readCalendar'> = async ({ scope, params, query }) => {
  let range: DayRange
  try {
    range = rangeOf(scope, query())
  } catch (refusal) {
    found(await findCar(scope, params.id))
    throw refusal
  }
  return found(await findCalendar(scope, params.id, range))
}

export const readFleetCalendar: Controller<'readFleetCalendar'> = async ({ scope, query }) => ({ cars: await loadFleetCalendar(scope, rangeOf(scope, query())) })

export const readTimeline: Controller<'readTimeline'> = async ({ scope, params, query }) =>
  loadTimeline(scope, found(await findCar(scope, params.id)).id, rangeOf(scope, query()))
