import { ok } from '../../testing/client'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking } from '../../testing/world'
import { faultedFields, HOUR, march, MINUTE, outcome, serverForFile } from './support/suite'

const server = serverForFile()

let owner, car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { units: 2 })
})
const act = (booking, action, body?) => owner.post(`/bookings/${booking.id}/${action}`, body)
const read = (booking) => ok(owner.get(`/bookings/${booking.id}`))
const request = (start, end) => requestBooking(server, car, start, end)
const accepted = (start, end, unit?) => acceptedBooking(server, owner, car, start, end, { unit_id: car.units[unit]?.id })

describe('POST /bookings/:id/accept', () => {
  it('records who answered and when, and tells the next one "Already handled"', async () => {
    const [booking, staff] = [await request(march(10), march(12)), await createStaff(server, owner)]
    await server.advanceClock(5 * MINUTE)
    expect(await ok(staff.post(`/bookings/${booking.id}/accept`, {})))
      .toMatchObject({ state: 'accepted', car_unit_id: car.units[0].id, responded_at: '2027-03-03T02:05:00.000Z', handled_by: (await ok(staff.get('/me'))).id })
    expect((await act(booking, 'accept').expect(409)).body).toEqual({ code: 'already_handled', message: 'Already handled' })
    await act(booking, 'reject', {}).expect(409)
    expect((await read(booking)).events).toMatchObject([{ kind: 'requested', by: 'renter' }, { kind: 'accepted', user_email: staff.email, plate: car.units[0].plate }])
  })

  it('works until the last millisecond of the hour, and not after', async () => {
    const [first, second] = [await request(march(10), march(12)), await request(march(10), march(12))]
    await server.advanceClock(HOUR - 1)
    await act(first, 'accept').expect(200)
    await server.advanceClock(1)
    await act(second, 'accept').expect(409)
    await act(second, 'reject', { reason: 'Late' }).expect(409)
  })

  it('stops at the open number although a unit stands idle, and names the full days', async () => {
    await ok(owner.put(`/cars/${car.id}/allotment`, { from: '2027-03-11', to: '2027-03-11', open_units: 1 }))
    await accepted(march(10), march(12))
    const booking = await request(march(9), march(13))
    expect((await act(booking, 'accept').expect(422)).body).toMatchObject({ code: 'no_unit_free', message: 'No unit free', details: { days: ['2027-03-11'] } })
    expect(await outcome(act(booking, 'accept', { make_room: true }))).toBe('no_unit_free')
    expect(await read(booking)).toMatchObject({ state: 'requested', unit_options: [], moves: [] })
  })

  it('refuses a named unit that is taken, blocked, or of another model', async () => {
    const spare = await ok(owner.post(`/cars/${car.id}/units`, { plate: 'SPARE' }))
    await accepted(march(10), march(12), 0)
    await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: spare.id, from: '2027-03-12', to: '2027-03-12' }))
    const booking = await request(march(11), march(12))
    for (const unit of [car.units[0], spare, (await createCar(owner)).units[0]]) {
      expect(await outcome(act(booking, 'accept', { unit_id: unit.id }))).toBe('no_unit_free')
    }
    await act(booking, 'accept', { unit_id: car.units[1].id.toUpperCase() }).expect(200)
  })

  it('avoids a same-day turnaround, and otherwise takes the tightest fit', async () => {
    await accepted(march(8), march(10), 1)
    expect((await accepted(march(10, '15:00'), march(10, '20:00'))).car_unit_id).toBe(car.units[0].id)
    await accepted(march(18), march(19), 1)
    expect((await accepted(march(20), march(21))).car_unit_id).toBe(car.units[1].id)
  })

  it('does not promise a car that left early for the time before its booked start', async () => {
    await ok(act(await accepted(march(3), march(5), 0), 'pickup', { odometer_out: 0 }))
    const booking = await request(march(3, '09:10'), march(3, '09:50'))
    expect(await outcome(act(booking, 'accept', { unit_id: car.units[0].id }))).toBe('no_unit_free')
  })

  it('refuses a rental that has already ended', async () => {
    const booking = await request(march(3, '09:00'), march(3, '09:30'))
    await server.advanceClock(30 * MINUTE)
    expect(await outcome(act(booking, 'accept'))).toBe('too_late')
    expect((await read(booking)).unit_options).toEqual([])
  })

  it('is the only action that a suspended business loses', async () => {
    const [pending, today, later] = [await request(march(20), march(21)), await accepted(march(3), march(4)), await accepted(march(10), march(11))]
    await ok(server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'suspended' }))
    expect(await outcome(act(pending, 'accept'))).toBe('business_not_active')
    await act(pending, 'reject', { reason: 'Closed' }).expect(200)
    await act(today, 'pickup', { odometer_out: 0 }).expect(200)
    await act(today, 'return', { odometer_in: 0 }).expect(200)
    await act(later, 'cancel').expect(200)
  })
})

describe('POST /bookings/:id/reject', () => {
  it('needs a reason', async () => {
    const booking = await request(march(10), march(12))
    expect(await faultedFields(act(booking, 'reject', { reason: ' ' }))).toEqual(['reason'])
    expect(await ok(act(booking, 'reject', { reason: 'In the workshop' }))).toMatchObject({ state: 'rejected', reject_reason: 'In the workshop', car_unit_id: null })
  })
})

describe('POST /bookings/:id/pickup', () => {
  it.each([
    [march(10, '08:59'), 'too_early'], [march(10, '09:00'), 200], [march(12, '09:59'), 200], [march(12), 'too_late'],
  ])('at %s answers %s', async (now, answer) => {
    const booking = await accepted(march(10), march(12))
    await server.setClock(now)
    expect(await outcome(act(booking, 'pickup', { odometer_out: 10 }))).toBe(answer)
  })

  it('refuses a unit that is blocked today, until the booking has another', async () => {
    const booking = await accepted(march(3), march(5), 0)
    await ok(owner.patch(`/cars/${car.id}/units/${car.units[0].id}`, { status: 'maintenance' }))
    expect((await act(booking, 'pickup', { odometer_out: 10 })).body).toMatchObject({ code: 'unit_unavailable', details: { cause: 'blocked' } })
    expect(await ok(act(booking, 'unit', { unit_id: car.units[1].id }))).toMatchObject({ plate: car.units[1].plate, at_risk: false })
    await act(booking, 'pickup', { odometer_out: 10 }).expect(200)
  })
})

describe('POST /bookings/:id/return', () => {
  it('refuses a lower odometer; then frees the unit at once and counts the earnings and the rental', async () => {
    const booking = await accepted(march(3), march(5))
    await act(booking, 'return', { odometer_in: 1200 }).expect(409)
    await ok(act(booking, 'pickup', { odometer_out: 1000 }))
    await act(booking, 'cancel').expect(409)
    expect(await faultedFields(act(booking, 'return', { odometer_in: 900 }))).toEqual(['odometer_in'])
    await ok(act(booking, 'return', { odometer_in: 1200, notes: 'Scratch on the door' }))
    await act(booking, 'return', { odometer_in: 1300 }).expect(409)

    expect(await read(booking)).toMatchObject({ state: 'returned', odometer_in: 1200, notes: 'Scratch on the door', renter: { completed_count: 1 } })
    expect((await ok(owner.get('/home'))).month_earnings).toBe(810_000)
    expect((await ok(owner.get(`/cars/${car.id}`))).free_today).toBe(2)
    expect((await read(await accepted(march(4), march(5), 0))).last_odometer).toBe(1200)
  })
})

describe('POST /bookings/:id/cancel', () => {
  it('is for accepted bookings only, and is not held against the renter', async () => {
    const booking = await request(march(10), march(12))
    await act(booking, 'cancel').expect(409)
    await ok(act(booking, 'accept'))
    await ok(act(booking, 'cancel', { reason: 'Accident' }))
    expect(await read(booking)).toMatchObject({ state: 'cancelled', cancelled_by: 'business', cancel_reason: 'Accident', renter: { cancel_count: 0 } })
  })
})

describe('POST /bookings/:id/unit', () => {
  it('refuses a unit that another booking holds', async () => {
    const booking = await accepted(march(10), march(12), 0)
    await accepted(march(11), march(13), 1)
    expect((await read(booking)).unit_options).toEqual([])
    expect(await outcome(act(booking, 'unit', { unit_id: car.units[1].id }))).toBe('unit_unavailable')
  })
})

describe('the database', () => {
  it('itself refuses two bookings that overlap on one unit', async () => {
    await accepted(march(10), march(12), 0)
    const { id } = await accepted(march(11), march(13), 1)
    await expect(server.sql('update holds set car_unit_id = $1 where booking_id = $2', [car.units[0].id, id])).rejects.toThrow('holds_one_holder')
  })
})
