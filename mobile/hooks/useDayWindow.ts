import { CALENDAR_DAYS, dayField, LIMITS } from '@rental/contract'
import { addDays, type Day, type DayRange, daysBetween, earlierDay, laterDay } from '@rental/rules'
import { useMemo, useState } from 'react'
import { useToday } from '@/hooks/useNow'

/** The day that a link names; today if that is past, missing or no date at all. */
export const useDayAhead = (date?: string): Day => {
  const today = useToday()
  return laterDay(dayField.safeParse(date).data ?? today, today)
}

interface Paging {
  /** The days on one page. */
  length: number
  /** The past days on the page that has today. With none, no past day can be reached. */
  behind: number
}

const CALENDAR_PAGING: Paging = { length: CALENDAR_DAYS, behind: 0 }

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

/** The page of days on show. It turns to `focus` whenever that changes to a day out of view. */
export const useDayWindow = (focus: Day, { length, behind } = CALENDAR_PAGING): DayWindow => {
  const today = useToday()
  const home = addDays(today, -behind)
  const earliest = addDays(today, behind > 0 ? -LIMITS.statsDays : 0)
  const horizon = addDays(today, LIMITS.horizonDays)
  const [shown, setShown] = useState<{ from: Day, focus?: Day }>({ from: home })
  const from = laterDay(shown.from, earliest)
  const range = useMemo(() => ({ from, to: addDays(from, length - 1) }), [from, length])

  if (focus !== shown.focus) {
    const inView = range.from <= focus && focus <= range.to
    const page = Math.floor(daysBetween(home, focus) / length)
    setShown({ focus, from: inView ? from : addDays(home, page * length) })
  }
  return { range, home, earliest, horizon, startAt: (day) => setShown({ focus, from: earlierDay(day, horizon) }) }
}
