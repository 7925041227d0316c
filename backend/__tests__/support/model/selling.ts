// The oracle's prices and selling rules.
import { daysAhead, figuresOf } from './holds'
import { DAY, MINUTE, plusDays } from './time'

const FEE_PERCENT = 10

export const termsOf = (car, day) => ({
  daily_price: car.days[day]?.price ?? car.daily_price,
  min_days: car.days[day]?.minDays ?? 1,
  handover: car.days[day]?.handover ?? true,
})

const billedDays = (world, { start, end }) =>
  Math.max(1, Math.ceil((world.wallClock(end) - world.wallClock(start)) / DAY))

/** What a booking costs over this time. A date that it is billed for already keeps its price. */
export const billFor = (world, { requestedCar, source, driverPrice, bill }, span) => {
  const dates = Array.from({ length: billedDays(world, span) }, (_, index) => plusDays(world.dayOf(span.start), index))
  const priceOn = (date) => bill?.prices[date] ?? termsOf(requestedCar, date).daily_price
  const list = dates.reduce((sum, date) => sum + priceOn(date) + driverPrice, 0)
  return {
    prices: Object.fromEntries(dates.map((date) => [date, priceOn(date)])),
    list,
    total: list,
    fee: source === 'direct' ? 0 : Math.round(list * FEE_PERCENT / 100),
  }
}

/** The runs of days at one price. */
export const linesOf = ({ prices }) => {
  const lines = []
  for (const [from, daily_price] of Object.entries(prices)) {
    if (lines.at(-1)?.daily_price === daily_price) {
      lines.at(-1).days += 1
    } else {
      lines.push({ from, days: 1, daily_price })
    }
  }
  return lines
}

const isWithin = (time, { from, to }) => (from <= to ? from <= time && time <= to : !(to < time && time < from))

/** The selling rules that a rental breaks. A change from a booking's `present` times is tested for what it changes. */
export const brokenRules = (world, car, span, present?) => {
  const { dayOf, timeOf, notice, hours } = world
  const moved = ['start', 'end'].filter((side) => span[side] !== present?.[side])
  const days = billedDays(world, span)
  const keepsLength = present && dayOf(present.start) === dayOf(span.start) && days >= billedDays(world, present)
  return Object.entries({
    min_days: !keepsLength && days < termsOf(car, dayOf(span.start)).min_days,
    no_handover: moved.some((side) => !termsOf(car, dayOf(span[side])).handover),
    notice: notice !== null && moved.includes('start') && span.start < world.now + notice * MINUTE,
    hours: hours !== null && moved.some((side) => !isWithin(timeOf(span[side]), hours)),
  }).filter(([, isBroken]) => isBroken).map(([cause]) => cause)
}

export const meetsClosedDay = (world, car, span, present?) => daysAhead(world, span)
  .some((day) => figuresOf(world, car, day).open === 0 && !(present && world.daysOf(present).includes(day)))

export const isUpgrade = (car, requested) => car.seats >= requested.seats && car.daily_price >= requested.daily_price
  && !(requested.transmission === 'automatic' && car.transmission === 'manual')
