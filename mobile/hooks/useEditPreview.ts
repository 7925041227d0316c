import type { CalendarDay, OverrideBody } from '@rental/contract'
import { type DayRange, editedDays, previewDay } from '@rental/rules'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { type NamedCalendar, readDaysToEdit } from '@/services/allotment'
import { totalDays } from '@/utils/calendar'

export interface EditOutcome {
  /** For each day that changes, the open units of all the cars together. */
  changes: { date: string, before: number, after: number }[]
  /** For each car, the days that the edit makes shorter than they are. */
  short: { name?: string, days: CalendarDay[] }[]
}

const applied = (calendars: NamedCalendar[], edit?: OverrideBody): (NamedCalendar & { changes: CalendarDay[] })[] => {
  const chosen = new Set(edit && editedDays(edit))
  return calendars.map(({ name, days }) => {
    const edited = days.map((day) => (edit && chosen.has(day.date) ? previewDay(day, edit, day.daily_price) : day))
    return { name, days: edited, changes: edited.filter((day, index) => day !== days[index]) }
  })
}

const totalOf = (calendars: NamedCalendar[]): CalendarDay[] => totalDays(calendars.map(({ days }) => days))

const outcomeOf = (calendars: NamedCalendar[], edit: OverrideBody): EditOutcome => {
  const edited = applied(calendars, edit)
  const changedDates = new Set(edited.flatMap(({ changes }) => changes.map(({ date }) => date)))
  const before = totalOf(calendars)
  const short = edited
    .map(({ name, days }, car) => ({ name, days: days.filter((day, index) => day.short > (calendars[car]?.days[index]?.short ?? 0)) }))
    .filter(({ days }) => days.length > 0)
  return {
    changes: totalOf(edited).map(({ date, open }, index) => ({ date, before: before[index]?.open ?? 0, after: open })).filter(({ date }) => changedDates.has(date)),
    short,
  }
}

interface EditPreview {
  shownQuery: UseQueryResult<NamedCalendar[]>
  /** The days on show, as they would be after saving. */
  shownDays: CalendarDay[]
  outcomeQuery: UseQueryResult<NamedCalendar[]>
  outcome?: EditOutcome
}

/** An edit that reaches past the days on show is judged on a read of its own range. */
export const useEditPreview = (carId: string | undefined, shown: DayRange, edit?: OverrideBody): EditPreview => {
  const shownQuery = useRead(readDaysToEdit(carId, shown))
  const outcomeQuery = useRead(readDaysToEdit(carId, edit && (edit.from < shown.from || edit.to > shown.to) ? edit : shown))
  return {
    shownQuery,
    shownDays: totalOf(applied(shownQuery.data ?? [], edit)),
    outcomeQuery,
    outcome: edit && outcomeQuery.data && outcomeOf(outcomeQuery.data, edit),
  }
}
