import { randomUUID } from 'node:crypto'
import { ANSWER_WINDOW_MS, dayOf, daysTouched, eachDay } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { BookingEventsTable, BookingsTable } from '../../database/tables'
import { requestTerms } from '../../models/bookings/terms'
import { iso } from '../../utils/time'
import { type SampleCar, type SampleUnit, takeDays } from './fleet'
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
      reach(pickedUpAt, 'business', { state: 'picked_up', picked_up_at: iso(pickedUpAt), picked_up_on: dayOf(pickedUpAt, zone) })
      reach(returnedAt, 'business', {
        state: 'returned',
        returned_at: iso(returnedAt),
        returned_on: dayOf(returnedAt, zone),
        held_to_day: daysTouched({ start: story.span.start, end: returnedAt }, zone).to,
        notes: random.chance(0.15) ? random.pick(RETURN_NOTES) : null,
      })
    }
  }
  return { story, renter, row, events }
}

/** Each unit's odometer only goes up, from one rental to the next. */
export const driveOdometers = ({ random }: World, fleet: SampleCar[], bookings: SampleBooking[]): void => {
  const units = new Map(fleet.flatMap((car) => car.units).map((unit) => [unit.row.id, unit.row]))
  for (const { row } of bookings.filter(({ row }) => row.picked_up_at).sort((a, b) => a.story.pickedUpAt - b.story.pickedUpAt)) {
    const unit = units.get(row.car_unit_id as string) as SampleUnit['row']
    row.odometer_out = (unit.odometer ?? random.int(3000, 25_000)) + random.int(0, 12)
    if (row.state === 'returned') {
      unit.odometer = row.odometer_in = row.odometer_out + row.billed_days * random.int(40, 180)
    }
  }
}
