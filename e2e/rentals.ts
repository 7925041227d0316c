// What the browser tests of bookings share.
import { ok } from '../testing/client'
import { acceptedBooking, createCar, createOwner, createRenter } from '../testing/world'

export const read = (member, { id }) => ok(member.get(`/bookings/${id}`))

/** The fields of a request by a new renter of this name. */
export const by = async (server, display_name) => ({ renter_id: (await createRenter(server, { display_name })).id })

/** A business with one model, and ways to book its units by their place in `plates`. */
export const fleetOf = async (server, ...plates) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates })
  const book = async (unit, from, to, name = 'Sari Wulandari') =>
    acceptedBooking(server, owner, car, from, to, { unit_id: car.units[unit].id, ...await by(server, name) })
  const handOver = ({ id }, odometer_out = 45_210) => ok(owner.post(`/bookings/${id}/pickup`, { odometer_out }))
  const takeBack = ({ id }, odometer_in = 45_210) => ok(owner.post(`/bookings/${id}/return`, { odometer_in }))
  return { owner, car, book, handOver, takeBack }
}

/** Types into a day and time field. */
export const setTime = async (app, label, day, time) => {
  await app.field(label).fill(day)
  await app.field(`${label}, time`).fill(time)
}

/** Opens one of the actions that Booking Detail keeps under "More actions". */
export const chooseMore = async (app, page, name) => {
  await app.button(/^More actions/).click()
  await page.getByTestId('dialog').getByRole('button', { name }).click()
}
