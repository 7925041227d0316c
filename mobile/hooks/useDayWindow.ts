import { CALENDAR_DAYS, dayField, LIMITS } from '@rental/contract'
import { addDays, type Day, type DayRange, daysBetween, earlierDay, laterDay } from '@rental/rules'
import { useMemo, useState } from 'react'
import { useToday } from '@/hooks/useNow'

/** The day that a link names; today if that is past, missing or no date at all. */
export const useDayAhead = (date?: string): Day => {
  const today = useToday()
  return laterDay(dayField.safeParse(date).data ?? today, today)
}

/** The past days on the first page of a window that looks back. */
const DAYS_BEHIND = 3

export interface DayWindow {
  range: DayRange
  /** Where the page that has today starts. */
  home: Day
  /** The first day that can be shown. */
  earliest: Day
  /** The last day that an override or a block can reach. */
  horizon: Day
  startAt: (day: Day) => void
}

/**
 * The 30 days on show, which start before today only if it `looksBack`.
 * It turns to `focus` whenever that changes to a day out of view.
 */
export const useDayWindow = (focus: Day, { looksBack = false } = {}): DayWindow => {
  const today = useToday()
  const home = addDays(today, looksBack ? -DAYS_BEHIND : 0)
  const earliest = addDays(today, looksBack ? -LIMITS.statsDays : 0)
  const horizon = addDays(today, LIMITS.horizonDays)
  const [shown, setShown] = useState<{ from: Day, focus?: Day }>({ from: home })
  const from = laterDay(shown.from, earliest)
  const range = useMemo(() => ({ from, to: addDays(from, CALENDAR_DAYS - 1) }), [from])

  if (focus !== shown.focus) {
    const inView = range.from <= focus && focus <= range.to
    const page = Math.floor(daysBetween(home, focus) / CALENDAR_DAYS)
    setShown({ focus, from: inView ? from : addDays(home, page * CALENDAR_DAYS) })
  }
  return { range, home, earliest, horizon, startAt: (day) => setShown({ focus, from: earlierDay(day, horizon) }) }
}
