// A business whose writes go through the real routes, and a ledger of those that the server took.
// Times and readings are written down as they were sent. Only the planner's choice of a unit is read back.
import { ok } from '../../../testing/client'
import { createOwner, createRenter, signInAgain } from '../../../testing/world'
import { localTimeIn } from './naiveFleet'
import { DAY, MINUTE } from './suite'

export const QUARTER = 15 * MINUTE

export const pick = (items, number) => items[number % items.length]

export const iso = (instant) => new Date(instant).toISOString()

export const openDesk = async (server, time_zone) => {
  const localTime = localTimeIn(time_zone)
  const dayOf = (instant) => localTime(instant).slice(0, 10)
  const midnightAfter = (instant) => {
    let next = (Math.floor(instant / QUARTER) + 1) * QUARTER
    while (dayOf(next) === dayOf(instant)) {
      next += QUARTER
    }
    return next
  }
  const ledger = { localTime, midnightAfter, turnaround: null, cars: [], blocks: [], bookings: new Map() }
  let signedInAt = server.now()

  /** An accepted booking holds the unit that the server gave it. Any other has the uses given, or those that it had. */
  const note = (booking, uses = ledger.bookings.get(booking.id)?.uses) => {
    const usesByState = { accepted: [{ unitId: booking.car_unit_id }], picked_up: uses, returned: uses }
    const noted = { ...booking, uses: usesByState[booking.state] ?? [] }
    const first = ledger.cars.flatMap((car) => car.units).find((unit) => unit.id === noted.uses[0]?.unitId)
    if (first) {
      first.added = [first.added, dayOf(Math.min(Date.parse(booking.start_at), noted.uses[0].out ?? Infinity))].sort()[0]
    }
    ledger.bookings.set(booking.id, noted)
    return noted
  }

  const desk = {
    server,
    ledger,
    owner: await createOwner(server, { time_zone }),
    renter: await createRenter(server),
    /** The kinds of write that the server took, so that a test can see that its histories were varied. */
    taken: new Set(),
    today: () => dayOf(server.now()),
    liveCar: (number) => pick(ledger.cars.filter((car) => !car.deleted), number),
    inState: (state, by) => [...ledger.bookings.values()].filter((booking) => booking.state === state)
      .sort((a, b) => Date.parse(a[by]) - Date.parse(b[by])),

    /** A rule may refuse a random step; nothing else may go wrong. */
    attempt: async (kind, request, record) => {
      const { status, body } = await request
      expect([200, 201, 204, 409, 422]).toContain(status)
      if (status >= 300) {
        return undefined
      }
      desk.taken.add(kind)
      return record(body)
    },

    /** A write that answers with its booking, and may have moved others. */
    write: (kind, request, uses?) => desk.attempt(kind, request, async (booking) => {
      const noted = note(booking, uses)
      const { items } = await ok(desk.owner.get('/bookings?state=accepted&limit=200'))
      items.forEach((accepted) => note(accepted))
      return noted
    }),

    goTo: async (instant) => {
      await server.setClock(Math.max(instant, server.now()))
      if (server.now() - signedInAt > 25 * DAY) {
        [desk.owner, signedInAt] = [await signInAgain(server, desk.owner), server.now()]
      }
    },
  }
  return desk
}
