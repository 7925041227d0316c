import type { CalendarDay, Car } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import type { UseQueryResult } from '@tanstack/react-query'
import type { EditForm } from '@/hooks/useEditForm'
import { useRead } from '@/hooks/useRead'
import { readDaysToEdit } from '@/services/allotment'
import { type NamedCalendar, totalDays } from '@/utils/calendar'
import { countClosed, type EditOutcome, outcomeOf, withEdit } from '@/utils/editOutcome'

interface EditPreview {
  shownQuery: UseQueryResult<NamedCalendar[]>
  /** The days on show, as they would be after saving. */
  shownDays: CalendarDay[]
  outcomeQuery: UseQueryResult<NamedCalendar[]>
  outcome?: EditOutcome
  /** How many of the chosen days are closed now. */
  closedCount: number
}

/** What an edit of these cars would do. One that reaches past the days on show is judged on a read of its own range. */
export const useEditPreview = (
  { carId, cars }: { carId?: string, cars: Car[] },
  shown: DayRange,
  { selection, edit }: EditForm,
): EditPreview => {
  const reachesPast = selection && (selection.from < shown.from || selection.to > shown.to)
  const shownQuery = useRead(readDaysToEdit(carId, shown))
  const outcomeQuery = useRead(readDaysToEdit(carId, reachesPast ? selection : shown))
  const ofChosenCars = (calendars: NamedCalendar[] = []): NamedCalendar[] =>
    calendars.filter((calendar) => cars.some(({ id }) => id === calendar.id))
  const [onShow, affected] = [ofChosenCars(shownQuery.data), ofChosenCars(outcomeQuery.data)]
  return {
    shownQuery,
    shownDays: totalDays(edit ? withEdit(onShow, edit) : onShow),
    outcomeQuery,
    outcome: edit && outcomeQuery.data && outcomeOf(affected, edit),
    closedCount: selection ? countClosed(affected, selection) : 0,
  }
}
