import { randomUUID } from 'node:crypto'
import type { BookingSource } from '@rental/contract'
import { ANSWER_WINDOW_MS, dayOf, daysTouched, eachDay } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { BookingEventsTable, BookingsTable, HoldsTable } from '../../database/bookingTables'
import { holdRows } from '../../models/bookings/holds'
import { requestTerms } from '../../models/bookings/terms'
import { stayOf } from '../../models/bookings/view'
import { iso } from '../../utils/time'
import { type SampleUnit, takeDays } from './fleet'
import { PREMISES, type World } from './plan'
import type { SampleRenter } from './renters'
import type { Story } from './stories'
import { CANCEL_REASONS, NO_CAR_FREE, REJECT_REASONS, RETURN_NOTES } from './words'

type Row = Insertable<BookingsTable>

export interface SampleBooking {
  story: Story
  renter: SampleRenter
  row: Row
  events: Insertable<BookingEventsTable>[]
}

/** A unit has one booking on a day, a late return included, so no day is overbooked and no handover waits for a car. */
const takeUnit = (
  { random, clock }: World,
  { car, span, createdAt, cancelledAt, returnedAt }: Story,
): SampleUnit | undefined => {
  const days = eachDay(daysTouched({ start: span.start, end: Math.max(span.end, returnedAt + 1) }, clock.zone))
  const requestedOn = dayOf(createdAt, clock.zone)
  const free = car.units.filter((unit) => unit.row.added_on <= requestedOn
    && days.every((day) => (unit.takenUntil.get(day) ?? 0) < createdAt))
  const unit = free.length > 0 ? random.pick(free) : undefined
  if (unit) {
    takeDays(unit, days, cancelledAt)
  }
  return unit
}

const newRow = (world: World, { car, span, createdAt }: Story, renter: SampleRenter, source: BookingSource): Row => {
  const { random, clock: { zone } } = world
  const isDirect = source === 'direct'
  const driverPrice = random.chance(0.25) ? car.row.driver_price : null
  const delivered = !isDirect && random.chance(0.3)
  const feePercent = isDirect ? 0 : world.feePercent
  const tariff = { dailyPrice: car.row.daily_price, driverPrice: driverPrice ?? 0, feePercent }
  return {
    id: randomUUID(),
    business_id: world.businessId,
    source,
    car_model_id: car.row.id,
    renter_id: renter.row.id,
    conversation_id: renter.conversationId,
    state: 'requested',
    with_driver: driverPrice !== null,
    delivery_lat: delivered ? PREMISES.lat + random.int(-400, 400) / 10_000 : null,
    delivery_lng: delivered ? PREMISES.lng + random.int(-400, 400) / 10_000 : null,
    ...requestTerms(span, tariff, { now: createdAt, today: dayOf(createdAt, zone), zone }),
  }
}

/** One step of a booking's life. */
interface Step {
  at: number
  by: BookingEventsTable['by']
  set: Partial<Row> & Pick<Row, 'state'>
}

const cancelStep = ({ random }: World, at: number, by: 'business' | 'renter'): Step => {
  const cancel_reason = by === 'business' ? random.pick(CANCEL_REASONS) : null
  return { at, by, set: { state: 'cancelled', cancelled_at: iso(at), cancelled_by: by, cancel_reason } }
}

const answerStep = (world: World, { answer, createdAt, answeredAt }: Story, unit?: SampleUnit): Step => {
  const { random, userIds } = world
  if (answer === 'none') {
    return { at: createdAt + ANSWER_WINDOW_MS, by: 'system', set: { state: 'expired' } }
  }
  if (answer === 'withdraw') {
    return cancelStep(world, answeredAt, 'renter')
  }
  const outcome: Step['set'] = unit
    ? { state: 'accepted', car_unit_id: unit.row.id }
    : { state: 'rejected', reject_reason: answer === 'accept' ? NO_CAR_FREE : random.pick(REJECT_REASONS) }
  const response = { responded_at: iso(answeredAt), handled_by: random.pick(userIds) }
  return { at: answeredAt, by: 'business', set: { ...outcome, ...response } }
}

const stepsOnceAccepted = (
  world: World,
  { cancelledAt, pickedUpAt, returnedAt }: Story,
  source: BookingSource,
): Step[] => {
  const { random, clock } = world
  if (cancelledAt) {
    return [cancelStep(world, cancelledAt, source === 'marketplace' && random.chance(0.8) ? 'renter' : 'business')]
  }
  const returned = { returned_at: iso(returnedAt), returned_on: dayOf(returnedAt, clock.zone) }
  const notes = random.chance(0.15) ? random.pick(RETURN_NOTES) : null
  return [
    { at: pickedUpAt, by: 'business', set: { state: 'picked_up', picked_up_at: iso(pickedUpAt) } },
    { at: returnedAt, by: 'business', set: { state: 'returned', ...returned, notes } },
  ]
}

/** Plays a story up to now. Stories compete for units in the order in which they are played. */
export const playStory = (
  world: World,
  story: Story,
  renterFrom: (source: BookingSource) => SampleRenter,
): SampleBooking => {
  const { random, clock, userIds } = world
  const unit = story.unit ?? (story.answer === 'accept' ? takeUnit(world, story) : undefined)
  const source = story.isDirect && unit ? 'direct' : 'marketplace'
  const renter = renterFrom(source)
  const row = newRow(world, story, renter, source)

  const at = story.createdAt
  const opening: Step[] = source === 'direct'
    ? [{ at, by: 'business', set: { state: 'accepted', car_unit_id: unit?.row.id, handled_by: random.pick(userIds) } }]
    : [{ at, by: 'renter', set: { state: 'requested' } }, answerStep(world, story, unit)]
  const steps = [...opening, ...unit ? stepsOnceAccepted(world, story, source) : []]
    .filter((step) => step.at <= clock.now)

  Object.assign(row, ...steps.map((step) => step.set))
  const events = steps.map(({ by, set, ...step }) => ({
    booking_id: row.id,
    kind: set.state,
    at: iso(step.at),
    by,
    user_id: by === 'business' ? set.handled_by ?? random.pick(userIds) : null,
    car_unit_id: set.car_unit_id,
  }))
  return { story, renter, row, events }
}

/** Each unit's odometer only goes up, from one rental to the next. */
export const driveOdometers = ({ random }: World, bookings: SampleBooking[]): void => {
  const readings = new Map<unknown, number>()
  const driven = bookings.filter(({ row }) => row.picked_up_at).sort((a, b) => a.story.pickedUpAt - b.story.pickedUpAt)
  for (const { row } of driven) {
    row.odometer_out = (readings.get(row.car_unit_id) ?? random.int(3000, 25_000)) + random.int(0, 12)
    if (row.state === 'returned') {
      row.odometer_in = row.odometer_out + row.billed_days * random.int(40, 180)
      readings.set(row.car_unit_id, row.odometer_in)
    }
  }
}

/** A sample booking keeps its one unit, so its hold follows from its row. */
export const holdsOf = ({ businessId, clock }: World, { row }: SampleBooking): HoldsTable[] => {
  const timeOf = (instant?: string | null): number | null => (instant ? Date.parse(instant) : null)
  const uses = !row.car_unit_id || row.state === 'cancelled' ? [] : [{
    carId: row.car_model_id,
    unitId: row.car_unit_id,
    outAt: timeOf(row.picked_up_at),
    backAt: timeOf(row.returned_at),
    odometerOut: row.odometer_out ?? null,
    odometerIn: row.odometer_in ?? null,
  }]
  return holdRows({ ...stayOf(row), id: row.id, businessId, isDirect: row.source === 'direct' }, uses, clock.zone)
}
