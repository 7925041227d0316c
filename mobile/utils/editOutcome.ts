import type { CalendarDay } from '@rental/contract'
import { type Day, type DayEdit, type DaySelection, isAmong, previewDay } from '@rental/rules'
import { type NamedCalendar, totalDays } from '@/utils/calendar'

const CHANGING = ['override', 'price_override', 'min_days', 'handover', 'note'] as const

/** One day that an edit changes, with the figures of all its cars together. */
export interface DayChange {
  date: Day
  before: CalendarDay
  after: CalendarDay
  /** What changes, on any of the cars. */
  fields: (typeof CHANGING)[number][]
}

export interface EditOutcome {
  changes: DayChange[]
  /** For each car, the days that the edit makes shorter than they are. */
  short: { name?: string, days: CalendarDay[] }[]
  /** How many days are closed now, on any of the cars, and would not be. */
  reopened: number
}

/** The calendars as they would be after saving. */
export const withEdit = (calendars: NamedCalendar[], edit: DayEdit & DaySelection): NamedCalendar[] => {
  const isEdited = isAmong(edit)
  return calendars.map((calendar) => ({
    ...calendar,
    days: calendar.days.map((day) => (isEdited(day.date) ? previewDay(day, edit, calendar.base_price) : day)),
  }))
}

/** How many of the chosen days are closed, on any of the cars. */
export const countClosed = (calendars: NamedCalendar[], selection: DaySelection): number => {
  const closed = calendars.flatMap(({ days }) => days.filter((day) => day.override === 0).map((day) => day.date))
  return [...new Set(closed)].filter(isAmong(selection)).length
}

export const outcomeOf = (calendars: NamedCalendar[], edit: DayEdit & DaySelection): EditOutcome => {
  const edited = withEdit(calendars, edit)
  const totalsAfter = totalDays(edited)
  const changes = totalDays(calendars).map((before, index): DayChange => ({
    date: before.date,
    before,
    after: totalsAfter[index] ?? before,
    fields: CHANGING.filter((field) =>
      edited.some(({ days }, car) => days[index]?.[field] !== calendars[car]?.days[index]?.[field])),
  }))
  const short = edited.map(({ name, days }, car) => ({
    name,
    days: days.filter((day, index) => day.short > (calendars[car]?.days[index]?.short ?? 0)),
  }))
  return {
    changes: changes.filter(({ fields }) => fields.length > 0),
    short: short.filter(({ days }) => days.length > 0),
    reopened: Math.max(0, countClosed(calendars, edit) - countClosed(edited, edit)),
  }
}
