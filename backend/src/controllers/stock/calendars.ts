import type { DayRange } from '@rental/rules'
import { findCalendar, loadFleetCalendar } from '../../models/stock/calendars'
import { findCar } from '../../models/stock/cars'
import { found } from '../../utils/errors'
import type { Controller } from '../controller'
import { calendarDaysAsked } from './calendarDays'

/** The calendar's own statement finds the car, so only a bad range costs the look-up that puts 404 before 422. */
export const readCalendar: Controller<'readCalendar'> = async ({ scope, params, query }) => {
  let range: DayRange
  try {
    range = calendarDaysAsked(query(), scope.clock)
  } catch (refusal) {
    found(await findCar(scope, params.id))
    throw refusal
  }
  return found(await findCalendar(scope, params.id, range))
}

export const readFleetCalendar: Controller<'readFleetCalendar'> = async ({ scope, query }) =>
  ({ cars: await loadFleetCalendar(scope, calendarDaysAsked(query(), scope.clock)) })
