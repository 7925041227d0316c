import { CALENDAR_DAYS, calendarRange } from '@rental/contract'
import { addDays, type Clock, type DayRange } from '@rental/rules'
import { checked } from '../../utils/errors'

/** The days that a calendar's query names: 30 from today, unless it says otherwise. */
export const calendarDaysAsked = (query: Partial<DayRange>, { today }: Clock): DayRange => {
  const { from = today, to = addDays(from, CALENDAR_DAYS - 1) } = query
  return checked(calendarRange, { from, to })
}
