import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { createStaff } from '../../testing/world'
import { eventually, HOUR, march, MINUTE, outcome, serverForFile } from './support/suite'
import { openYard, refusalOf, utc } from './support/yard'

const server = serverForFile()

let yard
beforeEach(async () => {
  yard = await openYard(server, { units: 1, driver_price: 100_000 })
})
const faults = async (request) => (await refusalOf(request)).field_codes
const answer = (booking, verb, body?) => yard.act(booking, `changes/${booking.change.id}/${verb}`, body)
const editDays = (from, to, fields) => ok(yard.owner.put(`/cars/${yard.car.id}/allotment`, { from, to, ...fields }))

describe('a withdrawn request', () => {
  const withdraw = (booking) => server.marketplace.post(`/marketplace/bookings/${booking.id}/withdraw`)

  it('counts against nobody', async () => {
    const request = await yard.request(march(10), march(11))
    await server.advanceClock(5 * MINUTE)
    const withdrawn = await ok(withdraw(request))
    expect(withdrawn).toMatchObject({ state: 'cancelled', cancelled_by: 'renter', responded_at: null })
    await server.advanceClock(HOUR)
    expect(await ok(withdraw(request))).toEqual(withdrawn)
    expect((await yard.read(request)).renter.cancel_count).toBe(0)
    expect(await yard.stats()).toMatchObject({ acceptance_rate: null, missed_earnings: 0, bookings_by_state: { cancelled: 1 } })
    await yard.act(request, 'accept').expect(409)
  })

  it('is too late once it has been answered or has expired', async () => {
    const [accepted, lapsed] = [await yard.accepted(march(10), march(11)), await yard.request(march(10), march(11))]
    await withdraw(accepted).expect(409)
    await ok(server.marketplace.post(`/marketplace/bookings/${accepted.id}/cancel`))
    await withdraw(accepted).expect(409)
    await server.advanceClock(HOUR)
    await withdraw(lapsed).expect(409)
  })
})

describe('a renter\'s change', () => {
  it('extends a rental on its own unit, once a member accepts', async () => {
    const booking = await yard.out(march(3), march(5))
    const asked = (await yard.askChange(booking, { end_at: march(7) }).expect(201)).body
    expect(asked).toMatchObject({ end_at: booking.end_at, total: 600_000, change: { state: 'pending', total: 1_200_000, platform_fee: 120_000 } })
    expect(await yard.free('2027-03-06')).toEqual([1])
    expect((await ok(yard.owner.get('/home'))).changes).toMatchObject([{ id: booking.id }])
    expect((await yard.read(booking)).change_outlook).toMatchObject({ plan: { moves: [] }, obstacles: null })
    const staff = await createStaff(server, yard.owner)
    expect(await ok(staff.post(`/bookings/${booking.id}/changes/${asked.change.id}/accept`)))
      .toMatchObject({ end_at: utc(march(7)), total: 1_200_000, price: { days: 4 }, change: { state: 'accepted' }, responded_at: booking.responded_at })
    await answer(asked, 'accept').expect(409)
    expect(await yard.free('2027-03-06')).toEqual([0])
    expect((await yard.read(booking)).events.slice(-2).map(({ kind }) => kind)).toEqual(['change_asked', 'dates_changed'])
  })

  it('keeps the price of each date that it had, and the driver\'s; other dates take today\'s', async () => {
    const request = await yard.request(march(10), march(12), { with_driver: true })
    await ok(yard.act(request, 'accept'))
    await ok(yard.owner.patch(`/cars/${yard.car.id}`, { daily_price: 400_000, driver_price: 150_000 }))
    await editDays('2027-03-11', '2027-03-12', { daily_price: 500_000 })
    const times = { start_at: march(11), end_at: march(14) }
    expect(await refusalOf(yard.askChange(request, { ...times, expected_total: 1 }))).toMatchObject({ code: 'price_changed', details: { total: 1_500_000 } })
    expect((await ok(answer(await ok(yard.askChange(request, times)), 'accept'))).price.lines).toEqual([
      { from: '2027-03-11', days: 1, daily_price: 300_000 },
      { from: '2027-03-12', days: 1, daily_price: 500_000 },
      { from: '2027-03-13', days: 1, daily_price: 400_000 },
    ])
  })

  it('is replaced by a newer one, and a repeated id changes nothing', async () => {
    const booking = await yard.accepted(march(10), march(12))
    const first = { id: randomUUID(), end_at: march(13) }
    const [older, newer] = [await ok(yard.askChange(booking, first)), await ok(yard.askChange(booking, { end_at: march(14) }))]
    expect((await yard.askChange(booking, first).expect(200)).body.change).toEqual(newer.change)
    await answer(older, 'accept').expect(409)
    expect(await ok(answer(newer, 'reject', { reason: 'Service' })))
      .toMatchObject({ end_at: booking.end_at, change: { state: 'rejected', reject_reason: 'Service' } })
  })

  it('expires after 60 minutes, or as soon as the state or the dates change', async () => {
    const booking = await yard.accepted(march(3, '11:00'), march(5))
    const lapsed = await ok(yard.askChange(booking, { end_at: march(6) }))
    await server.advanceClock(HOUR)
    await answer(lapsed, 'accept').expect(409)
    await eventually(async () => expect((await yard.read(booking)).events.at(-1).kind).toBe('change_expired'))
    for (const [action, body] of [['dates', { end_at: march(5, '12:00') }], ['pickup', { odometer_out: 1 }]]) {
      await ok(yard.askChange(booking, { end_at: march(6) }))
      expect((await ok(yard.act(booking, action, body))).change.state).toBe('expired')
    }
    expect((await ok(yard.owner.get('/home'))).changes).toEqual([])
  })

  it('is refused as a request would be, but only for what it changes', async () => {
    const booking = await yard.out(march(3), march(5))
    await editDays('2027-03-04', '2027-03-04', { open_units: 0 })
    await editDays('2027-03-07', '2027-03-07', { open_units: 0 })
    await server.setClock(march(5, '15:00'))
    expect(await faults(yard.askChange(booking, { start_at: march(6), end_at: march(7) }))).toEqual({ start_at: 'start_fixed' })
    expect(await faults(yard.askChange(booking, { end_at: march(5, '14:00') }))).toEqual({ end_at: 'in_the_past' })
    expect((await refusalOf(yard.askChange(booking, { end_at: march(8) }))).details).toEqual({ days: ['2027-03-07'] })
    expect(await ok(answer(await ok(yard.askChange(booking, { end_at: march(6) })), 'accept'))).toMatchObject({ overdue: false })
    await yard.askChange(await yard.request(march(20), march(21)), {}).expect(409)
  })

  it('names the booking in its way, and moves it only when asked to', async () => {
    yard = await openYard(server)
    const next = await yard.accepted(march(6), march(8), 0)
    const asked = await ok(yard.askChange(await yard.out(march(3), march(5), 0), { end_at: march(7) }))
    expect((await yard.read(asked)).change_outlook.plan.moves).toMatchObject([{ booking_id: next.id }])
    expect(await refusalOf(answer(asked, 'accept'))).toMatchObject({ code: 'no_unit_free', details: { booking_ids: [next.id] } })
    expect((await ok(answer(asked, 'accept', { make_room: true }))).car_unit_id).toBe(yard.unit(0))
    expect((await yard.read(next)).car_unit_id).toBe(yard.unit(1))
  })
})

describe('the owner\'s dates for a marketplace booking', () => {
  it('enclose those that the renter agreed to, at the same price', async () => {
    const booking = await yard.accepted(march(10), march(12))
    const change = (body) => yard.act(booking, 'dates', body)
    expect(await ok(change({ start_at: march(9), end_at: march(14) })))
      .toMatchObject({ start_at: utc(march(9)), total: booking.total, price: booking.price })
    expect(await yard.free('2027-03-08', '2027-03-09')).toEqual([1, 0])
    await ok(change({ start_at: march(10), end_at: march(12, '12:00') }))
    expect(await faults(change({ end_at: march(12, '09:59') }))).toEqual({ end_at: 'agreed_dates' })
    expect(await faults(change({ start_at: march(10, '10:01') }))).toEqual({ start_at: 'agreed_dates' })
    expect(await faults(change({ total: 1 }))).toEqual({ total: 'price_agreed' })
    expect((await yard.read(booking)).events.at(-1).changes).toEqual([
      { field: 'start_at', from: utc(march(9)), to: utc(march(10)) },
      { field: 'end_at', from: utc(march(14)), to: utc(march(12, '12:00')) },
    ])
  })

  it('need the stock, and take another unit where the present one has no room', async () => {
    yard = await openYard(server)
    const booking = await yard.accepted(march(10), march(12), 0)
    await yard.accepted(march(13), march(15), 0)
    await yard.accepted(march(15), march(16), 1)
    expect(await outcome(yard.act(booking, 'dates', { end_at: march(15, '12:00'), make_room: true }))).toBe('no_unit_free')
    expect((await ok(yard.act(booking, 'dates', { end_at: march(14) }))).car_unit_id).toBe(yard.unit(1))
  })
})
