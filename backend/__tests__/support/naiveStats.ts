// Every figure of /stats, worked out the slow and obvious way from a ledger of what was done. It shares no code with the product.
const STATES = ['requested', 'accepted', 'rejected', 'expired', 'picked_up', 'returned', 'cancelled']

export const shiftDay = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10)

/** `2027-03-28 03:00:00` on the clocks of a zone. */
export const localTimeIn = (timeZone) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' })
  const known = new Map()
  return (instant) => known.get(instant) ?? known.set(instant, format.format(new Date(instant))).get(instant)
}

const daysOf = (from, to) => (from > to ? [] : [from, ...daysOf(shiftDay(from, 1), to)])
const sum = (items, value) => items.reduce((total, item) => total + value(item), 0)
const divide = (above, below) => (below ? above / below : null)
const net = (booking) => booking.total - booking.platform_fee
const waited = (booking) => Date.parse(booking.responded_at) - Date.parse(booking.created_at)

export const naiveStats = (ledger, now, { from, to, car_model_id }) => {
  const day = (instant) => ledger.localTime(instant).slice(0, 10)
  const today = day(now)
  const cars = ledger.cars.filter((car) => !car_model_id || car.id === car_model_id)
  const bookings = [...ledger.bookings.values()].filter((booking) => cars.some((car) => car.id === booking.car_model_id))
    .map((booking) => (booking.state === 'requested' && now - Date.parse(booking.created_at) >= 3_600_000 ? { ...booking, state: 'expired' } : booking))
  const inState = (list, ...states) => list.filter((booking) => states.includes(booking.state))
  const hasEnded = (booking) => Date.parse(booking.end_at) <= now
  const touches = (booking, date, end = booking.end_at) => date === day(booking.start_at) || (date > day(booking.start_at) && date <= day(Date.parse(end) - 1))

  const holds = (booking, date) => ({
    accepted: () => !hasEnded(booking) && touches(booking, date),
    picked_up: () => touches(booking, date) || (date >= day(booking.start_at) && date <= today),
    returned: () => touches(booking, date, booking.returned_at),
  })[booking.state]?.()
  const holders = (unit, date) => bookings.filter((booking) => booking.car_unit_id === unit.id && holds(booking, date))
  const inFleet = (unit, date) => unit.added <= date && !(unit.retired <= date)
  const blocked = (unit, date) => ledger.blocks.some((block) => block.unit_id === unit.id && block.from <= date && date <= block.to)
  const wasOut = (unit, date) => holders(unit, date).some((booking) => booking.picked_up_at && day(booking.picked_up_at) <= date && (!booking.returned_at || date < today))
  const booked = (car, date) => car.units.filter((unit) => holders(unit, date).length > 0).length
  const open = (car, date) => {
    const inService = car.units.filter((unit) => inFleet(unit, date) && (!blocked(unit, date) || wasOut(unit, date))).length
    return Math.max(booked(car, date), Math.min(inService, car.overrides[date] ?? Infinity))
  }
  const usage = (dates, models = cars) => {
    const [booked_unit_days, open_unit_days] = [booked, open].map((count) => sum(models, (car) => sum(dates, (date) => count(car, date))))
    return { booked_unit_days, open_unit_days, utilisation: divide(booked_unit_days, open_unit_days) }
  }
  const returnedOn = (dates) => inState(bookings, 'returned').filter((booking) => dates.includes(day(booking.returned_at)))
  const createdOn = (dates) => bookings.filter((booking) => dates.includes(day(booking.created_at)))
  const takings = (returned) => ({ earnings: sum(returned, net), rentals: returned.length })

  const headline = (dates) => {
    const [returned, created] = [returnedOn(dates), createdOn(dates)]
    const accepted = inState(created, 'accepted', 'picked_up', 'returned', 'cancelled').length
    const decided = accepted + inState(created, 'rejected', 'expired').length
    const answered = created.filter((booking) => booking.responded_at)
    return {
      from: dates[0],
      to: dates.at(-1),
      ...takings(returned),
      ...usage(dates),
      gross: sum(returned, (booking) => booking.total),
      fees: sum(returned, (booking) => booking.platform_fee),
      billed_days: sum(returned, (booking) => booking.price.days),
      missed_earnings: sum(inState(created, 'expired'), net),
      bookings_by_state: Object.fromEntries(STATES.map((state) => [state, inState(created, state).length])),
      accepted_requests: accepted,
      decided_requests: decided,
      acceptance_rate: divide(accepted, decided),
      answered_requests: answered.length,
      total_response_seconds: sum(answered, waited) / 1000,
      avg_response_seconds: divide(sum(answered, waited) / 1000, answered.length),
    }
  }

  const dates = daysOf(from, to)
  const before = (some) => some.map((date) => shiftDay(date, -dates.length))
  const stretches = dates.length <= 92
    ? dates.map((date) => [date])
    : [...new Set(dates.map((date) => date.slice(0, 7)))].map((month) => dates.filter((date) => date.startsWith(month)))
  const created = createdOn(dates)
  const upcoming = bookings.filter((booking) => booking.state === 'picked_up' || (booking.state === 'accepted' && !hasEnded(booking)))
  const reasons = inState(created, 'rejected').map((booking) => booking.reject_reason)
  const mostFirst = (key) => (a, b) => b[key] - a[key]

  const unitRows = (car) => car.units.flatMap((unit) => {
    const returned = returnedOn(dates).filter((booking) => booking.car_unit_id === unit.id)
    const booked_days = dates.filter((date) => holders(unit, date).length > 0).length
    const kilometres = sum(returned, (booking) => booking.odometer_in - booking.odometer_out)
    const counts = returned.length + booked_days > 0 || (unit.added <= to && !(unit.retired <= from))
    return counts ? { car_unit_id: unit.id, plate: unit.plate, ...takings(returned), booked_days, kilometres } : []
  })

  const idleRun = (unit) => {
    const stood = (date) => date >= from && date <= today && inFleet(unit, date) && !blocked(unit, date) && holders(unit, date).length === 0
    const runEndingOn = (date) => (stood(date) ? 1 + runEndingOn(shiftDay(date, -1)) : 0)
    const [longest] = dates.map((date) => ({ to: date, days: runEndingOn(date) })).reverse().sort(mostFirst('days'))
    return { from: shiftDay(longest.to, 1 - longest.days), ...longest }
  }

  return {
    ...headline(dates),
    previous: headline(before(dates)),
    upcoming_earnings: sum(upcoming, net),
    upcoming_bookings: upcoming.length,
    no_shows: inState(bookings, 'accepted').filter(hasEnded).length,
    series: stretches.map((some) => ({
      from: some[0],
      to: some.at(-1),
      earnings: sum(returnedOn(some), net),
      ...usage(some),
      previous: { from: before(some)[0], to: before(some).at(-1), earnings: sum(returnedOn(before(some)), net) },
    })),
    weekdays: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, ...usage(dates.filter((date) => new Date(date).getUTCDay() === weekday % 7)) })),
    response_bands: [[0, 5], [5, 15], [15, 30], [30, 45], [45, 60]].map(([from_minutes, to_minutes]) => ({
      from_minutes, to_minutes, count: created.filter((booking) => waited(booking) >= from_minutes * 60_000 && waited(booking) < to_minutes * 60_000).length,
    })),
    top_cars: cars.filter((car) => car_model_id || unitRows(car).length > 0).map((car) => ({
      car_model_id: car.id, make: car.make, model: car.model, year: car.year, photo: null,
      ...takings(returnedOn(dates).filter((booking) => booking.car_model_id === car.id)), ...usage(dates, [car]),
    })).sort(mostFirst('earnings')),
    units: car_model_id ? unitRows(cars[0]).sort(mostFirst('earnings')) : [],
    expired_by_hour: Array.from({ length: 24 }, (_, hour) =>
      inState(created, 'expired').filter((booking) => Number(ledger.localTime(booking.created_at).slice(11, 13)) === hour).length),
    reject_reasons: [...new Set(reasons)].sort().map((reason) => ({ reason, count: reasons.filter((each) => each === reason).length })).sort(mostFirst('count')).slice(0, 5),
    sold_out: cars.map((car) => {
      const full = dates.filter((date) => booked(car, date) > 0 && booked(car, date) >= open(car, date))
      const refused = inState(bookings, 'rejected', 'expired').filter((booking) => booking.car_model_id === car.id && full.some((date) => touches(booking, date)))
      return { car_model_id: car.id, dates: full.filter((date) => refused.some((booking) => touches(booking, date))), requests: refused.length }
    }).filter((row) => row.requests > 0).sort(mostFirst('requests')),
    idle_units: cars.flatMap((car) => car.units.map((unit) => ({ car_model_id: car.id, car_unit_id: unit.id, plate: unit.plate, ...idleRun(unit) })))
      .filter((run) => run.days >= 7).sort(mostFirst('days')),
  }
}
