import { CALENDAR_DAYS, dayField, LIMITS } from '@rental/contract'
import { addDays, type Day, type DayRange, daysBetween, earlierDay, laterDay } from '@rental/rules'
import { useMemo, useState } from 'react'
import { useToday } from '@/hooks/useNow'

/** The day that a link names; today if that is past, missing or no date at all. */
export const useDayAhead = (date?: string): Day => {
  const today = useToday()
  return laterDay(dayField.safeParse(date).data ?? today, today)
}

export interface DayWindow {
  range: DayRange
  /** The last day that an override or a block can reach. */
  horizon: Day
  startAt: (day: Day) => void
}

/** The 30 days on show, which never start before today. It turns to `focus` whenever that changes to a day out of view. */
export const useDayWindow = (focus: Day): DayWindow => {
  const today = useToday()
  const horizon = addDays(today, LIMITS.horizonDays)
  const [shown, setShown] = useState<{ from: Day, focus?: Day }>({ from: today })
  const from = laterDay(shown.from, today)
  const range = useMemo(() => ({ from, to: addDays(from, CALENDAR_DAYS - 1) }), [from])

  if (focus !== shown.focus) {
    const inView = range.from <= focus && focus <= range.to
    setShown({ focus, from: inView ? from : addDays(focus, -(daysBetween(today, focus) % CALENDAR_DAYS)) })
  }
  return { range, horizon, startAt: (day) => setShown({ focus, from: earlierDay(day, horizon) }) }
}
