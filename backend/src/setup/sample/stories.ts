import {
  addDays, type Day, DAY_MS, daysBetween, daysTouched, eachDay, HOUR_MS, MINUTE_MS, type Span, startOfDay, weekdayOf,
} from '@rental/rules'
import { isFreeOn, type SampleCar, type SampleUnit, takeDays } from './fleet'
import { LONGEST_LEAD_DAYS, type World } from './plan'
import type { Random } from './random'

/** All that happens to one request if there is a car for it, the part that lies ahead included. */
export interface Story {
  car: SampleCar
  span: Span
  createdAt: number
  /** The business's own customer, who is booked at once if a unit is free, and else tries the marketplace. */
  isDirect?: boolean
  /** With `withdraw`, it is the renter who acts first. */
  answer: 'accept' | 'reject' | 'withdraw' | 'none'
  answeredAt: number
  /** Kept for it beforehand. Any other story takes what is free. */
  unit?: SampleUnit
  cancelledAt?: number
  pickedUpAt: number
  returnedAt: number
  /** A message from the renter that nobody has read yet. */
  unread?: { text: string, at: number }
}

const BY_WEEKDAY = [0.6, 0.55, 0.6, 0.75, 1, 0.95, 0.6]
const BY_MONTH = [0.7, 0.55, 0.6, 0.6, 0.7, 0.85, 0.9, 0.75, 0.6, 0.6, 0.65, 0.95]
const A_LEBARAN = '2025-03-31'
const LUNAR_YEAR_DAYS = 354.367
const LONGEST_STAY_DAYS = 14
const DIRECT_SHARE = 0.15

/** From 0 to 1: weekends, school holidays and the days around Lebaran are busy, and the business grows. */
const demandOn = (day: Day, age: number): number => {
  const lunarYears = daysBetween(A_LEBARAN, day) / LUNAR_YEAR_DAYS
  const atLebaran = Math.abs(lunarYears - Math.round(lunarYears)) * LUNAR_YEAR_DAYS < 5
  const usual = (BY_WEEKDAY[weekdayOf(day) - 1] ?? 0) * (BY_MONTH[Number(day.slice(5, 7)) - 1] ?? 0)
  return (atLebaran ? 1 : usual) * (0.75 + 0.25 * age)
}

const minutes = (random: Random, min: number, max: number): number => random.int(min * MINUTE_MS, max * MINUTE_MS)

/** Mostly on time; now and then hours or a day late, or well before the end. */
const returnTime = (random: Random, { start, end }: Span): number => {
  if (random.chance(0.08)) {
    return end + (random.chance(0.2) ? DAY_MS : 0) + minutes(random, 30, 120)
  }
  return end - (end - start > 2 * DAY_MS && random.chance(0.08) ? DAY_MS : 0) - minutes(random, 0, 60)
}

const OTHER_ANSWERS = [['none', 0.04], ['reject', 0.04], ['withdraw', 0.02]] as const

const drawAnswer = (random: Random): Story['answer'] =>
  OTHER_ANSWERS.find(([, share]) => random.chance(share))?.[0] ?? 'accept'

const tell = (random: Random, car: SampleCar, span: Span, createdAt: number): Story => {
  const answeredAt = createdAt + Math.round(MINUTE_MS * Math.min(58, 0.5 + random.around(8)))
  return {
    car,
    span,
    createdAt,
    answer: drawAnswer(random),
    answeredAt,
    cancelledAt: random.chance(0.06) ? random.int(answeredAt + 1, span.start) : undefined,
    pickedUpAt: span.start + minutes(random, -20, 25),
    returnedAt: returnTime(random, span),
  }
}

/**
 * Requests made up to now, oldest first. The more of them for each car, the shorter the stays, so that most still fit.
 */
export const everydayStories = (world: World, fleet: SampleCar[], count: number): Story[] => {
  const { random, clock, openedOn, historyDays } = world
  const days = eachDay({ from: addDays(openedOn, 1), to: addDays(clock.today, LONGEST_LEAD_DAYS) })
    .map((day, index, all) => ({ midnight: startOfDay(day, clock.zone), demand: demandOn(day, index / all.length) }))
  const openedAt = startOfDay(addDays(openedOn, 1), clock.zone)
  const carOfEachUnit = fleet.flatMap((car) => car.units.map(() => car))
  const meanNights = Math.min(3, Math.max(0.5, 0.7 * carOfEachUnit.length * historyDays / count - 1))

  const stories: Story[] = []
  while (stories.length < count) {
    const { midnight, demand } = random.pick(days)
    const leadDays = Math.floor(random.around(random.chance(0.6) ? 4 : 20))
    const createdAt = midnight - leadDays * DAY_MS + minutes(random, 6 * 60, 22 * 60)
    const nights = Math.min(LONGEST_STAY_DAYS, Math.round(random.around(meanNights)))
    const start = midnight + random.int(7, nights > 0 ? 17 : 9) * HOUR_MS
    if (random.chance(demand) && leadDays <= LONGEST_LEAD_DAYS
      && createdAt >= openedAt && createdAt <= Math.min(clock.now, start - 2 * HOUR_MS)) {
      const span = { start, end: start + (nights * DAY_MS || 12 * HOUR_MS) }
      const story = tell(random, random.pick(carOfEachUnit), span, createdAt)
      stories.push({ ...story, isDirect: random.chance(DIRECT_SHARE) })
    }
  }
  return stories.sort((a, b) => a.createdAt - b.createdAt)
}

/** Gives the late car and the renter who waits for it one unit, and keeps another free for that renter to move to. */
const putOnOneUnit = (late: Story, waiting: Story, zone: string): void => {
  const daysOfBoth = eachDay(daysTouched({ start: late.span.start, end: waiting.span.end }, zone))
  const daysOfWaiting = eachDay(daysTouched(waiting.span, zone))
  const shared = late.car.units.find((unit) => isFreeOn(unit, daysOfBoth))
  const spare = late.car.units.find((unit) => unit !== shared && isFreeOn(unit, daysOfWaiting))
  if (shared && spare) {
    takeDays(shared, daysOfBoth)
    takeDays(spare, daysOfWaiting)
    late.unit = shared
    Object.assign(waiting, { car: late.car, unit: shared })
  }
}

/**
 * Whatever the hour, today has an overdue car with a renter waiting for it, two returns and two pickups still to come,
 * and unread messages.
 */
export const todaysStories = ({ random, clock }: World, fleet: SampleCar[]): Story[] => {
  const inHours = (hours: number): number => (Math.floor(clock.now / HOUR_MS) + hours) * HOUR_MS
  const laterToday = (hours: number): number =>
    Math.min(Math.max(inHours(hours), clock.endOfToday - (17 - hours) * HOUR_MS), clock.endOfToday - 1000)
  const endingAt = (end: number, days: number): Span => ({ start: end - days * DAY_MS, end })
  const startingAt = (start: number, days: number): Span => ({ start, end: start + days * DAY_MS })
  const lastNight = startOfDay(clock.today, clock.zone) - 3 * HOUR_MS
  const scenes = [
    { span: endingAt(lastNight, 3), text: 'Sorry, a landslide closed the road from Dieng. We are on our way.' },
    { span: startingAt(laterToday(1), 2), text: 'Halo, titik penjemputannya di mana ya?' },
    { span: endingAt(laterToday(2), 2) },
    { span: endingAt(laterToday(5), 4) },
    { span: startingAt(laterToday(3), 3), isDirect: true },
  ]
  const stories = scenes.map(({ span, text, isDirect }, index): Story => ({
    ...tell(
      random,
      fleet[(index + 1) % fleet.length] as SampleCar,
      span,
      span.start - minutes(random, 2 * 24 * 60, 6 * 24 * 60),
    ),
    isDirect,
    answer: 'accept',
    cancelledAt: undefined,
    pickedUpAt: span.start,
    returnedAt: Math.max(span.end, clock.now + 1),
    unread: text ? { text, at: clock.now - minutes(random, 3, 25) } : undefined,
  }))
  putOnOneUnit(stories[0] as Story, stories[1] as Story, clock.zone)
  return stories
}
