import { randomUUID } from 'node:crypto'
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

export interface SampleBooking {
  story: Story
  renter: SampleRenter
  row: Insertable<BookingsTable>
  events: Insertable<BookingEventsTable>[]
}

/** A unit has one booking on a day, a late return included, so no day is overbooked and no handover waits for a car. */
const takeUnit = ({ random, clock }: World, { car, span, createdAt, cancelledAt, returnedAt }: Story): SampleUnit | undefined => {
  const days = eachDay(daysTouched({ start: span.start, end: Math.max(span.end, returnedAt + 1) }, clock.zone))
  const requestedOn = dayOf(createdAt, clock.zone)
  const free = car.units.filter((unit) => unit.row.added_on <= requestedOn && days.every((day) => (unit.takenUntil.get(day) ?? 0) < createdAt))
  const unit = free.length > 0 ? random.pick(free) : undefined
  if (unit) {
    takeDays(unit, days, cancelledAt)
  }
  return unit
}

const request = ({ random, clock: { zone }, businessId, feePercent }: World, { car, span, createdAt }: Story, renter: SampleRenter): SampleBooking['row'] => {
  const driverPrice = random.chance(0.25) ? car.row.driver_price : null
  const delivered = random.chance(0.3)
  return {
    id: randomUUID(),
    business_id: businessId,
    car_model_id: car.row.id,
    renter_id: renter.row.id,
    conversation_id: renter.conversationId,
    state: 'requested',
    with_driver: driverPrice !== null,
    delivery_lat: delivered ? PREMISES.lat + random.int(-400, 400) / 10_000 : null,
    delivery_lng: delivered ? PREMISES.lng + random.int(-400, 400) / 10_000 : null,
    ...requestTerms(span, { dailyPrice: car.row.daily_price, driverPrice: driverPrice ?? 0, feePercent }, { now: createdAt, today: dayOf(createdAt, zone), zone }),
  }
}

/** Plays a story up to now. Stories compete for units in the order in which they are played. */
export const playStory = (world: World, story: Story, renter: SampleRenter): SampleBooking => {
  const { random, clock: { now, zone } } = world
  const row = request(world, story, renter)
  const events: SampleBooking['events'] = []
  const reach = (at: number, by: BookingEventsTable['by'], changes: Partial<SampleBooking['row']> & Pick<BookingsTable, 'state'>, userId = random.pick(world.userIds)): void => {
    if (at <= now) {
      Object.assign(row, changes)
      events.push({ booking_id: row.id, kind: changes.state, at: iso(at), by, user_id: by === 'business' ? userId : null, car_unit_id: changes.car_unit_id })
    }
  }
  const { answer, answeredAt, cancelledAt, pickedUpAt, returnedAt } = story
  const response = { responded_at: iso(answeredAt), handled_by: random.pick(world.userIds) }
  const unit = answer === 'accept' ? takeUnit(world, story) : undefined

  reach(story.createdAt, 'renter', { state: 'requested' })
  if (answer === 'none') {
    reach(story.createdAt + ANSWER_WINDOW_MS, 'system', { state: 'expired' })
  } else if (!unit) {
    reach(answeredAt, 'business', { ...response, state: 'rejected', reject_reason: answer === 'accept' ? NO_CAR_FREE : random.pick(REJECT_REASONS) }, response.handled_by)
  } else {
    reach(answeredAt, 'business', { ...response, state: 'accepted', car_unit_id: unit.row.id }, response.handled_by)
    if (cancelledAt) {
      const by = random.chance(0.8) ? 'renter' : 'business'
      reach(cancelledAt, by, { state: 'cancelled', cancelled_at: iso(cancelledAt), cancelled_by: by, cancel_reason: by === 'business' ? random.pick(CANCEL_REASONS) : null })
    } else {
      reach(pickedUpAt, 'business', { state: 'picked_up', picked_up_at: iso(pickedUpAt) })
      reach(returnedAt, 'business', {
        state: 'returned',
        returned_at: iso(returnedAt),
        returned_on: dayOf(returnedAt, zone),
        notes: random.chance(0.15) ? random.pick(RETURN_NOTES) : null,
      })
    }
  }
  return { story, renter, row, events }
}

/** Each unit's odometer only goes up, from one rental to the next. */
export const driveOdometers = ({ random }: World, bookings: SampleBooking[]): void => {
  const readings = new Map<unknown, number>()
  for (const { row } of bookings.filter(({ row }) => row.picked_up_at).sort((a, b) => a.story.pickedUpAt - b.story.pickedUpAt)) {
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
