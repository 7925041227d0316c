// Every figure of /stats, counted day by day from a ledger of what was done. It shares no code with the product.
import { daysOf, naiveFleet, shiftDay, sum } from './naiveFleet'

const STATES = ['requested', 'accepted', 'rejected', 'expired', 'picked_up', 'returned', 'cancelled']
const BANDS = [[0, 5], [5, 15], [15, 30], [30, 45], [45, 60]]

const divide = (above, below) => (below ? above / below : null)
const net = (booking) => booking.total - booking.platform_fee
const waited = (booking) => Date.parse(booking.responded_at) - Date.parse(booking.created_at)
const inState = (list, ...states) => list.filter((booking) => states.includes(booking.state))
const takings = (returned) => ({ earnings: sum(returned, net), rentals: returned.length })
const mostFirst = (key) => (a, b) => b[key] - a[key]
const endsOf = (dates) => ({ from: dates[0], to: dates.at(-1) })
const monthsOf = (dates) => [...new Set(dates.map((date) => date.slice(0, 7)))]

const daysOfMonthBefore = (date, months) => {
  const month = new Date(Date.UTC(date.slice(0, 4), date.slice(5, 7) - 1 - months)).toISOString().slice(0, 7)
  return daysOf(`${month}-01`, shiftDay(`${month}-01`, 31)).filter((each) => each.startsWith(month))
}

/** The days with which some of a period's days are compared; null for a daily bar that has none. */
const comparedDays = (some, dates, compare, isDailyBar = false) => {
  if (compare === 'days') {
    return some.map((date) => shiftDay(date, -dates.length))
  }
  const months = compare === 'year' ? 12 : monthsOf(dates).length
  const same = (date) => daysOfMonthBefore(date, months)[date.slice(8) - 1]
  const last = (date) => daysOfMonthBefore(date, months).at(-1)
  const { from, to } = endsOf(some)
  const end = shiftDay(to, 1).endsWith('-01') ? last(to) : same(to) ?? last(to)
  return isDailyBar && !same(from) ? null : daysOf(same(from) ?? last(from), end)
}

export const naiveStats = (ledger, now, { from, to, car_model_id, compare = 'days' }) => {
  const fleet = naiveFleet(ledger, now)
  const { day, today, holders, inFleet, blocked, onSale, isSoldOut } = fleet
  const cars = ledger.cars.filter((car) => !car_model_id || car.id === car_model_id)
  const bookings = fleet.bookings.filter((booking) => cars.some((car) => car.id === booking.car_model_id))

  const isBooked = (unit, date) => holders(unit, date).length > 0
  const booked = (car, date) => car.units.filter((unit) => isBooked(unit, date)).length
  const usage = (dates, models = cars) => {
    const total = (count) => sum(models, (car) => sum(dates, (date) => count(car, date)))
    const open_unit_days = total((car, date) => Math.max(booked(car, date), onSale(car, date)))
    return { booked_unit_days: total(booked), open_unit_days, utilisation: divide(total(booked), open_unit_days) }
  }
  const returnedOn = (dates, among = bookings) =>
    inState(among, 'returned').filter((booking) => dates.includes(day(booking.uses.at(-1).back)))
  const createdOn = (dates) => bookings.filter((booking) => dates.includes(day(booking.created_at)))
  const fleetDays = (unit, dates) => dates.filter((date) => date <= today && inFleet(unit, date))
  const yieldOf = (units, dates) => {
    const earned = takings(returnedOn(dates).filter(({ uses }) => units.some((unit) => unit.id === uses.at(-1).unitId)))
    const fleet_unit_days = sum(units, (unit) => fleetDays(unit, dates).length)
    return { ...earned, fleet_unit_days, earnings_per_unit_day: divide(earned.earnings, fleet_unit_days) }
  }
  const decisions = (dates) => {
    const requests = createdOn(dates).filter((booking) => booking.source === 'marketplace' && !booking.wasWithdrawn)
    const accepted_requests = inState(requests, 'accepted', 'picked_up', 'returned', 'cancelled').length
    return { accepted_requests, decided_requests: accepted_requests + inState(requests, 'rejected', 'expired').length }
  }

  const headline = (dates) => {
    const [returned, created, decided] = [returnedOn(dates), createdOn(dates), decisions(dates)]
    const answered = created.filter((booking) => booking.responded_at)
    return {
      ...endsOf(dates),
      ...yieldOf(cars.flatMap((car) => car.units), dates),
      ...usage(dates),
      ...decided,
      gross: sum(returned, (booking) => booking.total),
      fees: sum(returned, (booking) => booking.platform_fee),
      billed_days: sum(returned, (booking) => booking.price.days),
      missed_earnings: sum(inState(created, 'expired'), net),
      bookings_by_state: Object.fromEntries(STATES.map((state) => [state, inState(created, state).length])),
      acceptance_rate: divide(decided.accepted_requests, decided.decided_requests),
      answered_requests: answered.length,
      total_response_seconds: sum(answered, waited) / 1000,
      avg_response_seconds: divide(sum(answered, waited) / 1000, answered.length),
    }
  }

  const dates = daysOf(from, to)
  const before = comparedDays(dates, dates, compare)
  const isDaily = dates.length <= 92
  const stretches = isDaily
    ? dates.map((date) => [date])
    : monthsOf(dates).map((month) => dates.filter((date) => date.startsWith(month)))
  const created = createdOn(dates)
  const upcoming = inState(bookings, 'accepted', 'picked_up').filter((booking) => !booking.isNoShow)
  const onTheBooks = [...upcoming, ...inState(bookings, 'returned')].filter(({ end }) => dates.includes(day(end)))
  const reasons = inState(created, 'rejected').map((booking) => booking.reject_reason)
  const fromSource = (source) => takings(returnedOn(dates).filter((booking) => booking.source === source))

  const asEarlier = ({ earnings, rentals, earnings_per_unit_day, utilisation }) => ({
    previous_earnings: earnings,
    previous_rentals: rentals,
    previous_earnings_per_unit_day: earnings_per_unit_day,
    previous_utilisation: utilisation,
  })
  const unitFigures = (unit, some) => {
    const uses = returnedOn(some, fleet.bookings).flatMap((booking) => booking.uses)
    const ownDays = fleetDays(unit, some)
    return {
      ...yieldOf([unit], some),
      booked_days: some.filter((date) => isBooked(unit, date)).length,
      utilisation: divide(ownDays.filter((date) => isBooked(unit, date)).length, ownDays.length),
      kilometres: sum(uses.filter((use) => use.unitId === unit.id), (use) => use.odometerIn - use.odometerOut),
    }
  }
  const nameOf = (car, unit) => ({ car_model_id: car.id, car_unit_id: unit.id, plate: unit.plate })
  const unitRows = (car) => car.units.flatMap((unit) => {
    const [figures, earlier] = [unitFigures(unit, dates), unitFigures(unit, before)]
    const wasUsed = figures.rentals + figures.booked_days + figures.kilometres > 0
    const row = { ...nameOf(car, unit), ...figures, ...asEarlier(earlier), previous_kilometres: earlier.kilometres }
    return wasUsed || (unit.added <= to && !(unit.retired <= from)) ? row : []
  })
  const carFigures = (car, some) => ({ ...yieldOf(car.units, some), ...usage(some, [car]) })

  const idleRun = (car, unit) => {
    const stood = (date) => date >= from && date <= today && inFleet(unit, date)
      && !blocked(unit, date) && !isBooked(unit, date) && onSale(car, date) > 0
    const runEndingOn = (date) => (stood(date) ? 1 + runEndingOn(shiftDay(date, -1)) : 0)
    const [longest] = dates.map((date) => ({ to: date, days: runEndingOn(date) })).reverse().sort(mostFirst('days'))
    return { ...nameOf(car, unit), from: shiftDay(longest.to, 1 - longest.days), ...longest }
  }
  const soldOut = (requests, counts) => cars.map((car) => {
    const lostDays = (booking) => booking.days.filter((date) => counts(date) && isSoldOut(car, date))
    const lost = inState(requests, 'rejected', 'expired')
      .filter((booking) => booking.car_model_id === car.id && lostDays(booking).length > 0)
    const asked = [...new Set(lost.flatMap(lostDays))].sort()
    return { car_model_id: car.id, dates: asked, requests: lost.length, net: sum(lost, net) }
  }).filter((row) => row.requests > 0)

  return {
    ...headline(dates),
    previous: headline(before),
    upcoming_earnings: sum(upcoming, net),
    upcoming_bookings: upcoming.length,
    no_shows: bookings.filter((booking) => booking.isNoShow).length,
    on_the_books: sum(onTheBooks, net),
    bookings_on_the_books: onTheBooks.length,
    by_source: { marketplace: fromSource('marketplace'), direct: fromSource('direct') },
    series: stretches.map((some) => {
      const earlier = comparedDays(some, dates, compare, isDaily)
      const previous = earlier && { ...endsOf(earlier), earnings: sum(returnedOn(earlier), net) }
      return { ...endsOf(some), earnings: sum(returnedOn(some), net), ...usage(some), ...decisions(some), previous }
    }),
    weekdays: [1, 2, 3, 4, 5, 6, 7].map((weekday) =>
      ({ weekday, ...usage(dates.filter((date) => new Date(date).getUTCDay() === weekday % 7)) })),
    response_bands: BANDS.map(([from_minutes, to_minutes]) => {
      const isWithin = (booking) => waited(booking) >= from_minutes * 60_000 && waited(booking) < to_minutes * 60_000
      return { from_minutes, to_minutes, count: created.filter(isWithin).length }
    }),
    top_cars: cars.filter((car) => car_model_id || unitRows(car).length > 0).map((car) => ({
      car_model_id: car.id, make: car.make, model: car.model, year: car.year, photo: null,
      ...carFigures(car, dates), ...asEarlier(carFigures(car, before)),
    })).sort(mostFirst('earnings')),
    units: cars.flatMap(unitRows).sort(mostFirst('earnings')),
    expired_by_hour: Array.from({ length: 24 }, (_, hour) => inState(created, 'expired')
      .filter((booking) => Number(ledger.localTime(booking.created_at).slice(11, 13)) === hour).length),
    reject_reasons: [...new Set(reasons)].sort()
      .map((reason) => ({ reason, count: reasons.filter((each) => each === reason).length }))
      .sort(mostFirst('count')).slice(0, 5),
    sold_out: soldOut(bookings, (date) => dates.includes(date)).map(({ net: _net, ...row }) => row).sort(mostFirst('requests')),
    sold_out_ahead: soldOut(created, (date) => date >= today).sort(mostFirst('net')),
    idle_units: cars.flatMap((car) => car.units.map((unit) => idleRun(car, unit)))
      .filter((run) => run.days >= 7).sort(mostFirst('days')),
  }
}
