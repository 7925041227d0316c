import { ok } from '../../testing/client'
import { startTestServer } from '../../testing/server'
import { createCar, createOwner, jakarta, requestBooking } from '../../testing/world'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

describe('a booking from request to return', () => {
  it('moves through Home, holds its unit, and ends as earnings', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { units: 2 })
    const { id } = await requestBooking(server, car, jakarta('2027-03-03 10:00'), jakarta('2027-03-05 10:00'))
    const home = () => ok(owner.get('/home'))
    const freeToday = async () => (await ok(owner.get('/cars'))).items[0].free_today

    expect((await home()).requests).toMatchObject([{ id, total: 900_000, platform_fee: 90_000 }])
    expect((await ok(owner.get(`/bookings/${id}`))).unit_options).toHaveLength(2)

    await ok(owner.post(`/bookings/${id}/accept`, {}))
    expect((await home()).pickups).toMatchObject([{ id, plate: car.units[0].plate }])
    expect(await freeToday()).toBe(1)

    await ok(owner.post(`/bookings/${id}/pickup`, { odometer_out: 1000 }))
    await owner.post(`/bookings/${id}/return`, { odometer_in: 900 }).expect(422)
    await ok(owner.post(`/bookings/${id}/return`, { odometer_in: 1200 }))

    expect(await home()).toMatchObject({ pickups: [], returns: [], month_earnings: 810_000 })
    expect(await freeToday()).toBe(2)
    expect((await ok(owner.get('/bookings?state=returned'))).items).toMatchObject([{ id, odometer_in: 1200 }])
    expect((await ok(owner.get(`/bookings/${id}`))).events.map((event) => event.kind)).toEqual(['requested', 'accepted', 'picked_up', 'returned'])
  })
})
