// Worked examples of the figures that follow from holds, sources and months. `statsModel` checks them at random.
import { ok } from '../../testing/client'
import { directBooking } from '../../testing/direct'
import {
  acceptedBooking, completedBooking, createCar, createOwner, createStaff, jakarta, requestBooking, signInAgain,
} from '../../testing/world'
import { faultedFields, march, serverForFile } from './support/suite'

const MARCH = 'from=2027-03-01&to=2027-03-31'
const APRIL = 'from=2027-04-01&to=2027-04-30'

const server = serverForFile()
let owner
let car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { daily_price: 300_000 })
})

const stats = (query = MARCH) => ok(owner.get(`/stats?${query}`))
const act = (booking, action, body = {}) => ok(owner.post(`/bookings/${booking.id}/${action}`, body))
const reject = async (start, end) => act(await requestBooking(server, car, start, end), 'reject', { reason: 'Full' })

it('gives a swapped rental\'s earnings to its last unit, and its days and kilometres to each', async () => {
  const other = await createCar(owner, { model: 'Innova' })
  const booking = await acceptedBooking(server, owner, car, march(3), march(7))
  await act(booking, 'pickup', { odometer_out: 1000 })
  await server.setClock(march(4))
  await act(booking, 'swap', { unit_id: other.units[0].id, substitute: true, odometer_in: 1120, odometer_out: 50_000 })
  await server.setClock(march(7))
  await act(booking, 'return', { odometer_in: 50_300 })

  expect((await stats()).units).toMatchObject([
    { car_model_id: other.id, earnings: 1_080_000, booked_days: 4, kilometres: 300, fleet_unit_days: 5, utilisation: 0.8 },
    { car_model_id: car.id, earnings: 0, booked_days: 2, kilometres: 120, earnings_per_unit_day: 0 },
  ])
  expect(await stats(`${MARCH}&car_model_id=${car.id}`)).toMatchObject({ earnings: 0, units: [{ kilometres: 120 }] })
})

it('moves the money with a corrected return, and takes it back with an undone one', async () => {
  const booking = await completedBooking(server, owner, car, march(30), march(31), { returned_at: jakarta('2027-04-01 08:00') })
  expect(await stats(APRIL)).toMatchObject({ earnings: 270_000, on_the_books: 0 })

  await ok(owner.patch(`/bookings/${booking.id}/handover`, { returned_at: march(31, '21:00') }))
  expect(await stats(`${APRIL}&compare=Months`)).toMatchObject({
    earnings: 0, previous: { from: '2027-03-01', to: '2027-03-31', earnings: 270_000 }, units: [{ previous_earnings: 270_000 }],
  })

  await act(booking, 'undo', { state: 'returned' })
  expect(await stats()).toMatchObject({ earnings: 0, upcoming_earnings: 270_000, on_the_books: 270_000 })
})

it('counts direct and withdrawn bookings by state, and neither in the acceptance rate', async () => {
  const direct = await directBooking(owner, car, march(1), march(2), { total: 500_000 })
  const handover = { picked_up_at: march(1), odometer_out: 0, returned_at: march(2), odometer_in: 90 }
  await ok(owner.patch(`/bookings/${direct.id}/handover`, handover))
  const withdrawn = await requestBooking(server, car, march(10), march(11))
  await ok(server.marketplace.post(`/marketplace/bookings/${withdrawn.id}/withdraw`))

  expect(await stats()).toMatchObject({
    bookings_by_state: { returned: 1, cancelled: 1 },
    acceptance_rate: null,
    avg_response_seconds: null,
    missed_earnings: 0,
    fleet_unit_days: 3,
    by_source: { marketplace: { earnings: 0, rentals: 0 }, direct: { earnings: 500_000, rentals: 1 } },
  })
})

it('finds sold-out days ahead beyond the period in which their requests came', async () => {
  await acceptedBooking(server, owner, car, jakarta('2027-04-10 10:00'), jakarta('2027-04-11 10:00'))
  await reject(jakarta('2027-04-11 12:00'), jakarta('2027-04-13 12:00'))
  await reject(jakarta('2027-04-20 12:00'), jakarta('2027-04-21 12:00'))

  const soldOut = { car_model_id: car.id, dates: ['2027-04-11'], requests: 1 }
  expect(await stats()).toMatchObject({ sold_out: [], sold_out_ahead: [{ ...soldOut, net: 540_000 }] })
  expect(await stats(APRIL)).toMatchObject({ sold_out: [soldOut], sold_out_ahead: [], on_the_books: 270_000 })
})

it('judges a past day with its ended holds, and with the turnaround', async () => {
  await ok(owner.post(`/cars/${car.id}/units`, { plate: 'B 2 BB' }))
  await reject(march(5, '08:00'), march(5, '20:00'))
  await completedBooking(server, owner, car, march(5, '06:00'), march(5, '09:00'))
  await completedBooking(server, owner, car, march(5, '15:00'), march(5, '18:00'))
  await server.setClock(march(6))

  const soldOutWith = async (turnaround_minutes) => {
    await ok(owner.patch('/business', { turnaround_minutes }))
    return (await stats()).sold_out.flatMap((row) => row.dates)
  }
  expect([await soldOutWith(null), await soldOutWith(360), await soldOutWith(361)]).toEqual([['2027-03-05'], [], ['2027-03-05']])
})

it('does not call a unit idle on closed days, though they count among its days in the fleet', async () => {
  await ok(owner.put(`/cars/${car.id}/allotment`, { from: '2027-03-08', to: '2027-03-20', open_units: 0 }))
  await server.setClock(jakarta('2027-04-05 10:00'))
  owner = await signInAgain(server, owner)

  expect(await stats()).toMatchObject({ fleet_unit_days: 29, idle_units: [{ from: '2027-03-21', to: '2027-03-31', days: 11 }] })
})

it('sums a list for its owner only, and only that business\'s bookings', async () => {
  await completedBooking(server, owner, car, march(3), march(4))
  await reject(march(10), march(12))
  const none = { count: 0, net: 0 }

  expect(await ok(owner.get('/stats/sums'))).toEqual({
    count: 2, earned: { count: 1, net: 270_000 }, rejected: { count: 1, net: 540_000 }, expected: none, missed: none,
  })
  await (await createStaff(server, owner)).get('/stats/sums').expect(403)
  const stranger = await createOwner(server)
  expect((await ok(stranger.get(`/stats/sums?held_car_unit_id=${car.units[0].id}`))).count).toBe(0)
})

it.each([
  ['/stats?compare=week', 'compare'],
  ['/stats/export?format=pdf', 'format'],
  ['/bookings?outcome=withdrawn', 'outcome'],
  ['/bookings?created_hour=24', 'created_hour'],
  ['/bookings?on_days=2027-02-30', 'on_days'],
  ['/stats/sums?no_show=maybe', 'no_show'],
  ['/stats/sums?from=2027-03-02&to=2027-03-01', 'to'],
])('refuses %s', async (path, field) => {
  expect((await faultedFields(owner.get(path))).map((name) => name.split('.')[0])).toEqual([field])
})

it.each(['created_hour=0', 'held_weekday=7', 'due_to=2999-12-31', 'other_reason=false'])('takes %s by itself', async (filter) => {
  await owner.get(`/bookings?${filter}`).expect(200)
})
