// The oracle's calendar. Like the rest of this folder, it imports nothing from the product.

export const MINUTE = 60_000
export const HALF_HOUR = 30 * MINUTE
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const iso = (instant) => (instant === null ? null : new Date(instant).toISOString())

export const plusDays = (day, count) => iso(Date.parse(day) + count * DAY).slice(0, 10)

export const daysFrom = (first, last) => (first > last ? [] : [first, ...daysFrom(plusDays(first, 1), last)])

export const overlap = (a, b) => a.start < b.end && b.start < a.end

/** A zone's days and clock times. Every instant of a game lies on a half hour. */
export const calendarOf = (timeZone) => {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
  const readings = new Map()
  const read = (instant) => readings.get(instant) ?? readings.set(instant, format.format(instant)).get(instant)
  const dayOf = (instant) => read(instant).slice(0, 10)
  const timeOf = (instant) => read(instant).slice(11)
  const nextMidnight = (instant) =>
    (dayOf(instant + HALF_HOUR) > dayOf(instant) ? instant + HALF_HOUR : nextMidnight(instant + HALF_HOUR))
  return {
    dayOf,
    timeOf,
    nextMidnight,
    daysOf: ({ start, end }) => daysFrom(dayOf(start), dayOf(end - 1)),
    wallClock: (instant) => Date.parse(`${dayOf(instant)}T${timeOf(instant)}Z`),
  }
}
