import { randomUUID } from 'node:crypto'
import { ok } from '../../../testing/client'
import { acceptedBooking, createCar, createOwner, requestBooking } from '../../../testing/world'

export const utc = (instant) => new Date(instant).toISOString()

/** A new business with one model at Rp 300,000 a day, and short ways to act in it. Units are named by their index. */
export const openYard = async (server, { units = 2, ...fields } = {}) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { units, daily_price: 300_000, ...fields })
  const act = (booking, action, body?) => owner.post(`/bookings/${booking.id}/${action}`, body)
  const accepted = (start, end, unit?) => acceptedBooking(server, owner, car, start, end, { unit_id: car.units[unit]?.id })
  return {
    owner,
    car,
    act,
    accepted,
    unit: (index) => car.units[index].id,
    request: (start, end, more?) => requestBooking(server, car, start, end, more),
    read: (booking) => ok(owner.get(`/bookings/${booking.id}`)),
    correct: (booking, body) => owner.patch(`/bookings/${booking.id}/handover`, body),
    /** Accepted, and handed over at its start, to which the clock moves. */
    out: async (start, end, unit?, odometer_out = 1000) => {
      const booking = await accepted(start, end, unit)
      await server.setClock(start)
      return ok(act(booking, 'pickup', { odometer_out }))
    },
    block: (unit, from, to = from) => ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[unit].id, from, to })),
    askChange: (booking, fields) => server.marketplace.post(`/marketplace/bookings/${booking.id}/changes`, {
      id: randomUUID(), start_at: booking.start_at, end_at: booking.end_at, ...fields,
    }),
    free: async (from, to = from, id = car.id) =>
      (await ok(owner.get(`/cars/${id}/allotment?from=${from}&to=${to}`))).days.map((day) => day.free),
    stats: (from = '2027-03-01', to = '2027-03-31') => ok(owner.get(`/stats?from=${from}&to=${to}&car_model_id=${car.id}`)),
    /** Whether the marketplace's search offers the model. */
    isOffered: async (start_at, end_at) => {
      const city = (await ok(owner.patch('/business', { city: car.id }))).city
      return (await ok(server.marketplace.get('/marketplace/cars').query({ city, start_at, end_at }))).items.some(({ id }) => id === car.id)
    },
  }
}

/** The body of a 422. */
export const refusalOf = async (request) => (await request.expect(422)).body
