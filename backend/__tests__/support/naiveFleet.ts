// Who had which unit on each day, worked out the slow and obvious way from a ledger. It shares no code with the product.

export const shiftDay = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10)

export const daysOf = (from, to) => (from > to ? [] : [from, ...daysOf(shiftDay(from, 1), to)])

export const sum = (items, value) => items.reduce((total, item) => total + value(item), 0)

/** `2027-03-28 03:00:00` on the clocks of a zone. */
export const localTimeIn = (timeZone) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' })
  const known = new Map()
  return (instant) => known.get(instant) ?? known.set(instant, format.format(new Date(instant))).get(instant)
}

export const naiveFleet = (ledger, now) => {
  const day = (instant) => ledger.localTime(instant).slice(0, 10)
  const today = day(now)
  const daysTouched = (start, end) => daysOf(day(start), day(Math.max(start, end - 1)))
  const bookings = [...ledger.bookings.values()].map((booking) => {
    const [start, end] = [Date.parse(booking.start_at), Date.parse(booking.end_at)]
    const hasLapsed = booking.state === 'requested' && now - Date.parse(booking.created_at) >= 3_600_000
    const isNoShow = booking.state === 'accepted' && end <= now
    return { ...booking, start, end, isNoShow, days: daysTouched(start, end), state: hasLapsed ? 'expired' : booking.state }
  })

  const holds = bookings.flatMap((booking) => booking.uses.map((use, index) => {
    const start = index === 0 ? Math.min(booking.start, use.out ?? Infinity) : use.out
    const isOverdue = use.out && !use.back && booking.end <= now
    const end = use.back ?? (isOverdue ? ledger.midnightAfter(now) : booking.end)
    const days = [...daysTouched(start, end), ...booking.uses.at(-1) === use ? [booking.days[0]] : []]
    return { ...use, booking, start, end, days: days.filter((date) => date >= day(start)) }
  }))
  const holdsOn = (unit, date) => holds.filter((hold) => hold.unitId === unit.id && hold.days.includes(date))
  const holders = (unit, date) => holdsOn(unit, date).filter((hold) => !hold.booking.isNoShow)
  const inFleet = (unit, date) => unit.added <= date && !(unit.retired <= date)
  const blocked = (unit, date) =>
    ledger.blocks.some((block) => block.unit_id === unit.id && block.from <= date && date <= block.to)
  const wasOut = (unit, date) =>
    holdsOn(unit, date).some((hold) => hold.out && day(hold.out) <= date && (!hold.back || date < today))
  const onSale = (car, date) => {
    const inService = car.units.filter((unit) => inFleet(unit, date) && (!blocked(unit, date) || wasOut(unit, date)))
    return Math.min(inService.length, car.overrides[date] ?? Infinity)
  }

  const unitsNeeded = (touching) => {
    if (ledger.turnaround === null) {
      return touching.length
    }
    const takenAt = (instant) =>
      touching.filter(({ start, end }) => start <= instant && instant < end + ledger.turnaround * 60_000).length
    return Math.max(0, ...touching.map((hold) => takenAt(hold.start)))
  }
  const isSoldOut = (car, date) => {
    const touching = car.units.flatMap((unit) => holdsOn(unit, date)).filter((hold) => !hold.back || date < today)
    return onSale(car, date) > 0 && unitsNeeded(touching) >= onSale(car, date)
  }

  return { day, today, bookings, holders, inFleet, blocked, onSale, isSoldOut }
}
