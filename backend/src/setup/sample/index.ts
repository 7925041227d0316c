import { randomUUID } from 'node:crypto'
import { addDays, clockAt, DEFAULT_TIME_ZONE, eachDay, startOfDay } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { Tables } from '../../database/tables'
import { iso } from '../../utils/time'
import { driveOdometers, holdsOf, playStory } from './bookings'
import { createChats } from './chats'
import { createFleet, takeDays } from './fleet'
import { PREMISES, type SamplePlan, type World } from './plan'
import { createRandom } from './random'
import { renterSupply, settleWithRenter } from './renters'
import { everydayStories, todaysStories } from './stories'

type SampleTable = 'users' | 'businesses' | 'members' | 'uploads' | 'car_models' | 'car_units' | 'unit_blocks'
  | 'allotment_overrides' | 'renters' | 'conversations' | 'messages' | 'bookings' | 'holds' | 'booking_events'
  | 'renter_reviews'

/** Rows by table. A table comes after those that it refers to. */
export type Sample = { [Table in SampleTable]: Insertable<Tables[Table]>[] }

export const SAMPLE_EMAILS = { ownerEmail: 'owner@example.com', staffEmail: 'staff@example.com' }

const BUSINESS = {
  ...PREMISES,
  name: 'Merapi Jaya Rental',
  city: 'Yogyakarta',
  address: 'Jl. Margo Utomo 18, Gowongan',
  phone: '+62 800 0000 0100',
  status: 'active',
  bank_name: 'BCA',
  account_no: '0001234567',
} as const

const createBusiness = (world: World): Pick<Sample, 'users' | 'businesses' | 'members' | 'uploads'> => {
  const { ownerEmail, staffEmail, passwordHash, photos = [], userIds, businessId, openedOn, clock } = world
  const created_at = iso(startOfDay(openedOn, clock.zone))
  const users = [ownerEmail, staffEmail].map((email, index) => ({
    id: userIds[index],
    email,
    password_hash: passwordHash,
    created_at,
  }))
  return {
    users,
    businesses: [{ ...BUSINESS, id: businessId, time_zone: clock.zone, created_at }],
    members: users.map(({ id, email }) =>
      ({
        business_id: businessId,
        user_id: id,
        role: email === ownerEmail ? 'owner' : 'staff',
        invited_email: email,
        status: 'active',
        created_at,
      })),
    uploads: photos.map((url) => ({ url, business_id: businessId, user_id: userIds[0], created_at })),
  }
}

/** One active business, with a history that the API's own routes could have produced. */
export const generateSample = (plan: SamplePlan): Sample => {
  const clock = clockAt(plan.now, DEFAULT_TIME_ZONE)
  const world: World = {
    ...plan,
    clock,
    random: createRandom(plan.seed),
    businessId: randomUUID(),
    userIds: [randomUUID(), randomUUID()],
    openedOn: addDays(clock.today, -plan.historyDays),
  }
  const fleet = createFleet(world)
  // The very first unit is kept free, so that a request that starts at once can always be accepted and handed over.
  fleet[0]?.units
    .slice(0, 1)
    .forEach((unit) => takeDays(unit, eachDay({ from: clock.today, to: addDays(clock.today, 3) })))

  const today = todaysStories(world, fleet).slice(0, plan.bookings)
  const nextRenter = renterSupply(world)
  const bookings = [...today, ...everydayStories(world, fleet, plan.bookings - today.length)]
    .map((story, index) => playStory(world, story, (source) => nextRenter(source, index < today.length)))
    .sort((a, b) => a.story.createdAt - b.story.createdAt)
  driveOdometers(world, bookings)
  const reviews = bookings.flatMap((booking) => settleWithRenter(world, booking))

  return {
    ...createBusiness(world),
    car_models: fleet.map((car) => car.row),
    car_units: fleet.flatMap((car) => car.units.map((unit) => unit.row)),
    unit_blocks: fleet.flatMap((car) => car.blocks),
    allotment_overrides: fleet.flatMap((car) => car.overrides),
    renters: [...new Set(bookings.map((booking) => booking.renter.row))],
    ...createChats(world, bookings),
    bookings: bookings.map((booking) => booking.row),
    holds: bookings.flatMap((booking) => holdsOf(world, booking)),
    booking_events: bookings.flatMap((booking) => booking.events),
    renter_reviews: reviews,
  }
}
