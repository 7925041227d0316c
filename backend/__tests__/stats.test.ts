import { statsSchema } from '@rental/contract'
import { ok } from '../../testing/client'
import { acceptedBooking, completedBooking, createCar, createOwner, createStaff, jakarta, requestBooking, signInAgain } from '../../testing/world'
import { march, MINUTE, serverForFile } from './support/suite'

const MARCH = 'from=2027-03-01&to=2027-03-31'
const NO_BOOKINGS = { requested: 0, accepted: 0, rejected: 0, expired: 0, picked_up: 0, returned: 0, cancelled: 0 }

const server = serverForFile()
let owner
beforeEach(async () => {
  owner = await createOwner(server)
})

const stats = (query = MARCH) => ok(owner.get(`/stats?${query}`))
const at = (time) => march(...time.split(' '))
const request = (car, start = '10 10:00', end = '12 10:00') => requestBooking(server, car, at(start), at(end))
const rent = (car, start, end, options?) => completedBooking(server, owner, car, at(start), at(end), options)

describe('GET /stats', () => {
  it('gives an empty business zeros for sums and null for ratios', async () => {
    const answer = await stats('from=&to=')

    expect(statsSchema.strict().parse(answer)).toMatchObject({
      from: '2027-02-02', to: '2027-03-03', earnings: 0, bookings_by_state: NO_BOOKINGS, top_cars: [],
      acceptance_rate: null, avg_response_seconds: null, utilisation: null, previous: { from: '2027-01-03', to: '2027-02-01', utilisation: null },
    })
    expect(answer.series).toHaveLength(30)
  })

  it('counts a return at 00:30 on 1 April in April, and nothing in March', async () => {
    await rent(await createCar(owner), '30 00:30', '31 23:30', { returned_at: jakarta('2027-04-01 00:30') })

    const april = await stats('from=2027-04-01&to=2027-04-30')
    expect(april).toMatchObject({ earnings: 810_000, gross: 900_000, fees: 90_000, billed_days: 2, previous: { earnings: 0 } })
    expect(april.series[0]).toMatchObject({ from: '2027-04-01', earnings: 810_000, booked_unit_days: 1 })
    expect((await stats()).earnings).toBe(0)
    expect((await ok(owner.get('/home'))).month_earnings).toBe(810_000)
  })

  it('lowers the acceptance rate at the instant that a request expires', async () => {
    const car = await createCar(owner, { units: 2 })
    const [answered] = [await request(car), await request(car)]
    await server.advanceClock(5 * MINUTE)
    await ok(owner.post(`/bookings/${answered.id}/accept`, {}))

    await server.advanceClock(55 * MINUTE - 1)
    expect(await stats()).toMatchObject({ acceptance_rate: 1, missed_earnings: 0, bookings_by_state: { requested: 1, expired: 0 } })

    await server.advanceClock(1)
    const after = await stats()
    expect(after).toMatchObject({ acceptance_rate: 0.5, missed_earnings: 810_000, avg_response_seconds: 300, bookings_by_state: { requested: 0, expired: 1 } })
    expect(after.expired_by_hour.indexOf(1)).toBe(9)
    expect(after.response_bands.map((band) => band.count)).toEqual([0, 1, 0, 0, 0])
  })

  it('counts a unit once on a day when it comes back and goes out again', async () => {
    const car = await createCar(owner)
    await rent(car, '04 10:00', '05 10:00')
    await rent(car, '05 12:00', '06 00:00')

    expect(await stats('from=2027-03-04&to=2027-03-07')).toMatchObject({ booked_unit_days: 2, open_unit_days: 4, utilisation: 0.5, billed_days: 2 })
  })

  it('leaves a no-show out of what is to come, and keeps an overdue car in it', async () => {
    const car = await createCar(owner, { units: 2 })
    await acceptedBooking(server, owner, car, at('03 10:00'), at('04 10:00'))
    const out = await acceptedBooking(server, owner, car, at('03 10:00'), at('05 10:00'))
    await ok(owner.post(`/bookings/${out.id}/pickup`, { odometer_out: 0 }))
    expect(await stats()).toMatchObject({ upcoming_earnings: 1_215_000, upcoming_bookings: 2, no_shows: 0, booked_unit_days: 5 })

    await server.setClock(at('08 09:00'))
    expect(await stats()).toMatchObject({ upcoming_earnings: 810_000, upcoming_bookings: 1, no_shows: 1, booked_unit_days: 6 })
  })

  it('names the sold-out days, the reasons given and the units that stood', async () => {
    const [wanted, spare] = [await createCar(owner), await createCar(owner, { model: 'Innova' })]
    await acceptedBooking(server, owner, wanted, at('10 10:00'), at('11 10:00'))
    for (const [reason, start, end] of [['Fully booked', '11 12:00', '13 12:00'], ['fully BOOKED ', '09 12:00', '10 12:00'], ['Too far', '20 12:00', '21 12:00']]) {
      await ok(owner.post(`/bookings/${(await request(wanted, start, end)).id}/reject`, { reason }))
    }
    await ok(owner.post(`/cars/${wanted.id}/blocks`, { unit_id: wanted.units[0].id, from: '2027-03-05', to: '2027-03-05' }))
    await server.setClock(at('10 09:00'))

    const answer = await stats()
    expect(answer.reject_reasons).toEqual([{ reason: 'Fully booked', count: 2 }, { reason: 'Too far', count: 1 }])
    expect(answer.sold_out).toEqual([{ car_model_id: wanted.id, dates: ['2027-03-10', '2027-03-11'], requests: 2 }])
    expect(answer.idle_units).toMatchObject([{ plate: spare.units[0].plate, from: '2027-03-03', to: '2027-03-10', days: 8 }])
  })

  it('leaves last month unchanged when a car is added or deleted today, and still opens the deleted one', async () => {
    const car = await createCar(owner, { units: 2 })
    await rent(car, '04 10:00', '06 10:00', { kilometres: 320 })
    await server.setClock(jakarta('2027-04-10 09:00'))
    owner = await signInAgain(server, owner)
    const before = await stats()

    await createCar(owner, { units: 3 })
    await ok(owner.delete(`/cars/${car.id}`))

    expect(await stats()).toEqual(before)
    expect(await stats(`${MARCH}&car_model_id=${car.id}`)).toMatchObject({
      earnings: 810_000,
      top_cars: [{ car_model_id: car.id, model: 'Avanza', open_unit_days: 58 }],
      units: [{ earnings: 810_000, booked_days: 3, kilometres: 320 }, { earnings: 0, booked_days: 0, kilometres: 0 }],
    })
  })

  it('charts 92 days by day and 93 by month', async () => {
    expect((await stats('from=2027-01-15&to=2027-04-16')).series).toHaveLength(92)
    expect((await stats('from=2027-01-15&to=2027-04-17')).series.map(({ from, to }) => `${from} ${to}`))
      .toEqual(['2027-01-15 2027-01-31', '2027-02-01 2027-02-28', '2027-03-01 2027-03-31', '2027-04-01 2027-04-17'])
  })

  it('gives one picture while cars are coming back', async () => {
    const car = await createCar(owner, { units: 12 })
    const ids = []
    while (ids.length < car.units.length) {
      ids.push((await acceptedBooking(server, owner, car, at('03 10:00'), at('05 10:00'))).id)
      await ok(owner.post(`/bookings/${ids.at(-1)}/pickup`, { odometer_out: 0 }))
    }

    const answers = await Promise.all(ids.map(async (id) => (await Promise.all([stats(), ok(owner.post(`/bookings/${id}/return`, { odometer_in: 1 }))]))[0]))

    for (const { earnings, upcoming_earnings, top_cars, bookings_by_state } of answers) {
      expect([earnings + upcoming_earnings, top_cars[0].earnings, bookings_by_state.returned * 810_000]).toEqual([12 * 810_000, earnings, earnings])
    }
  })
})

describe.each(['/stats', '/stats/export'])('the guards of GET %s', (path) => {
  it.each([
    ['from=2027-03-02&to=2027-03-01', { to: 'The end must not come before the start' }],
    ['from=2022-01-01&to=2027-01-05', { to: 'The period is too long' }],
    ['from=2027-02-30&to=2027-03-01', { from: 'Use a real date, as YYYY-MM-DD' }],
  ])('refuses %s', async (query, fields) => {
    expect((await owner.get(`${path}?${query}`).expect(422)).body).toMatchObject({ code: 'invalid', fields })
  })

  it.each(['from=2022-01-01&to=2027-01-04', 'from=1970-01-01&to=1970-01-01', 'to=2999-12-31', 'from=2028-01-01'])('takes %s', async (query) => {
    await owner.get(`${path}?${query}`).expect(200)
  })

  it("is not for staff, nor about another business's car", async () => {
    await (await createStaff(server, owner)).get(`${path}?${MARCH}`).expect(403)
    await owner.get(`${path}?${MARCH}&car_model_id=${(await createCar(await createOwner(server))).id}`).expect(404)
  })
})
