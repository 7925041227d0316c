import { ok } from '../../testing/client'
import { jakarta } from '../../testing/world'
import { DAY, HOUR, march, MINUTE, outcome, serverForFile } from './support/suite'
import { openYard, refusalOf, utc } from './support/yard'

const server = serverForFile()

let yard
beforeEach(async () => {
  yard = await openYard(server)
})
const faults = async (request) => (await refusalOf(request)).field_codes
const kinds = async (booking) => (await yard.read(booking)).events.map((event) => event.kind)
const completed = async (booking) => (await yard.read(booking)).renter.completed_count
const back = async (booking, at, odometer_in = 1200) => {
  await server.setClock(at)
  return ok(yard.act(booking, 'return', { odometer_in }))
}

describe('an earlier time', () => {
  it('gives the money to the month of the return, not of its entry', async () => {
    const booking = await yard.out(march(30), march(31, '21:00'))
    await server.setClock(jakarta('2027-04-01 08:00'))
    await ok(yard.act(booking, 'return', { odometer_in: 1100, returned_at: march(31, '21:00') }))
    expect((await yard.stats()).earnings).toBe(540_000)
    expect((await yard.stats('2027-04-01', '2027-04-30')).earnings).toBe(0)
  })

  it('lets a pickup be entered after the end, but never ahead or outside its window', async () => {
    const booking = await yard.accepted(march(4), march(5))
    await server.setClock(march(5, '12:00'))
    const pickUp = (picked_up_at) => yard.act(booking, 'pickup', { odometer_out: 1, picked_up_at })
    expect(await faults(pickUp(march(5, '12:01')))).toEqual({ picked_up_at: 'in_the_future' })
    expect([await outcome(pickUp(march(4, '08:59'))), await outcome(pickUp(march(5)))]).toEqual(['too_early', 'too_late'])
    expect(await ok(pickUp(march(4, '09:00')))).toMatchObject({ picked_up_at: utc(march(4, '09:00')), overdue: true })
    const giveBack = (returned_at) => yard.act(booking, 'return', { odometer_in: 2, returned_at })
    expect(await faults(giveBack(march(4, '08:59')))).toEqual({ returned_at: 'return_before_pickup' })
    expect(await faults(giveBack(march(6)))).toEqual({ returned_at: 'in_the_future' })
  })

  it('never puts one unit with two renters, and names the other', async () => {
    const second = await yard.accepted(march(6), march(7), 0)
    const first = await yard.out(march(4), march(5), 0)
    await server.setClock(march(6, '12:00'))
    const pickUp = (picked_up_at?) => yard.act(second, 'pickup', { odometer_out: 1200, picked_up_at })
    expect((await refusalOf(pickUp())).details).toMatchObject({ cause: 'still_out', booking_ids: [first.id] })
    await ok(yard.act(first, 'return', { odometer_in: 1200, returned_at: march(6, '11:00') }))
    expect((await refusalOf(pickUp(march(6)))).details).toMatchObject({ cause: 'with_another', booking_ids: [first.id] })
    await ok(pickUp(march(6, '11:00')))
    expect(await refusalOf(yard.correct(first, { returned_at: march(6, '11:01') })))
      .toMatchObject({ code: 'unit_unavailable', details: { booking_ids: [second.id] } })
  })

  it('holds a car that leaves on the evening before its day', async () => {
    yard = await openYard(server, { units: 1 })
    const booking = await yard.accepted(march(5, '00:30'), march(6))
    await server.setClock(march(4, '23:40'))
    await ok(yard.act(booking, 'pickup', { odometer_out: 1 }))
    expect(await yard.free('2027-03-04')).toEqual([0])
    expect((await ok(yard.owner.get(`/cars/${yard.car.id}`))).free_today).toBe(0)
    expect(await yard.isOffered(march(4, '23:41'), march(4, '23:59'))).toBe(false)
    expect((await yard.read(booking)).holds).toMatchObject([{ from: utc(march(4, '23:40')), to: utc(march(6)) }])
  })
})

describe('a correction', () => {
  it('mends a slip in a reading, and keeps who changed what', async () => {
    const booking = await yard.out(march(4), march(5), 0, 452_100)
    expect(await faults(yard.act(booking, 'return', { odometer_in: 45_400 }))).toEqual({ odometer_in: 'odometer_backwards' })
    await ok(yard.correct(booking, { odometer_out: 45_210 }))
    await back(booking, march(5), 454_000)
    await ok(yard.correct(booking, { odometer_in: 45_400, notes: 'Clean' }))
    expect((await yard.stats()).units.find((unit) => unit.car_unit_id === yard.unit(0)).kilometres).toBe(190)
    const detail = await yard.read(booking)
    expect(detail.last_odometer).toBe(45_400)
    expect(detail.events.filter((event) => event.kind === 'corrected')).toMatchObject([
      { user_email: yard.owner.email, changes: [{ field: 'odometer_out', from: 452_100, to: 45_210 }] },
      { changes: [{ field: 'odometer_in', from: 454_000, to: 45_400 }, { field: 'notes', from: null, to: 'Clean' }] },
    ])
  })

  it('moves the earnings with the return, and leaves a later last reading alone', async () => {
    const first = await back(await yard.out(march(4), march(5), 0), march(6))
    await back(await yard.out(march(8), march(9), 0, 1300), march(9), 1500)
    await ok(yard.correct(first, { returned_at: march(5), odometer_in: 1250 }))
    expect(await yard.stats('2027-03-05', '2027-03-05')).toMatchObject({ earnings: 270_000, booked_unit_days: 1 })
    expect(await yard.stats('2027-03-06', '2027-03-06')).toMatchObject({ earnings: 0, booked_unit_days: 0 })
    expect((await yard.read(first)).last_odometer).toBe(1500)
  })

  it('faults the field that was sent, and saves nothing', async () => {
    const booking = await yard.out(march(4), march(6))
    expect(await faults(yard.correct(booking, { returned_at: march(4) }))).toEqual({ returned_at: 'not_back_yet' })
    expect(await faults(yard.correct(booking, { odometer_in: 1200 }))).toEqual({ odometer_in: 'not_back_yet' })
    await back(booking, march(5))
    await server.setClock(march(7))
    for (const [sent, fault] of [
      [{ odometer_out: 1201 }, { odometer_out: 'odometer_past_return' }],
      [{ odometer_in: 999 }, { odometer_in: 'odometer_backwards' }],
      [{ picked_up_at: march(5, '10:01') }, { picked_up_at: 'pickup_after_return' }],
      [{ picked_up_at: march(4, '08:00') }, { picked_up_at: 'pickup_window' }],
      [{ returned_at: march(4, '09:59') }, { returned_at: 'return_before_pickup' }],
      [{ hold: 1, odometer_in: 5000 }, { hold: 'out_of_range' }],
    ]) {
      expect(await faults(yard.correct(booking, sent))).toEqual(fault)
    }
    await ok(yard.correct(booking, { odometer_in: 1200 }))
    expect(await kinds(booking)).toEqual(['requested', 'accepted', 'picked_up', 'returned'])
    await yard.correct(await yard.request(march(10), march(11)), { notes: 'x' }).expect(409)
  })

  it('records a rental that nobody entered, even while its unit is out again', async () => {
    const forgotten = await yard.accepted(march(4, '09:00'), march(5, '09:00'), 0)
    const next = await yard.out(march(6), march(8), 0)
    const whole = { picked_up_at: march(4, '09:00'), odometer_out: 700, returned_at: march(5, '09:00'), odometer_in: 900 }
    expect(Object.keys(await faults(yard.correct(forgotten, { odometer_out: 700 })))).toEqual(['picked_up_at', 'returned_at', 'odometer_in'])
    await server.setClock(march(7))
    expect((await refusalOf(yard.correct(forgotten, { ...whole, returned_at: march(6, '11:00') }))).details.booking_ids).toEqual([next.id])
    expect(await ok(yard.correct(forgotten, whole))).toMatchObject({ state: 'returned', returned_at: utc(whole.returned_at) })
    expect(await kinds(forgotten)).toEqual(['requested', 'accepted', 'picked_up', 'returned'])
    expect([(await yard.stats()).earnings, await completed(forgotten)]).toEqual([270_000, 1])
  })
})

describe('undo', () => {
  const undo = (booking, state) => yard.act(booking, 'undo', { state })

  it('takes back a pickup for 24 hours after it was entered', async () => {
    const [first, second] = [await yard.out(march(4), march(9), 0), await yard.out(march(4), march(9), 1)]
    await undo(first, 'returned').expect(409)
    await server.advanceClock(DAY - 1)
    expect(await ok(undo(first, 'picked_up'))).toMatchObject({ state: 'accepted', picked_up_at: null, odometer_out: null, at_risk: false })
    await undo(first, 'picked_up').expect(409)
    await server.advanceClock(1)
    expect(await outcome(undo(second, 'picked_up'))).toBe('too_late')
    expect((await yard.read(second)).undo_until).toBeNull()
  })

  it('takes back a return on the wrong booking, with its money and its count, and keeps the rating', async () => {
    yard = await openYard(server, { units: 1 })
    const booking = await back(await yard.out(march(4), march(11)), march(5))
    await ok(yard.owner.post('/reviews', { booking_id: booking.id, rating: 4 }))
    await server.setClock(march(7))
    expect(await ok(undo(booking, 'returned'))).toMatchObject({ state: 'picked_up', returned_at: null, odometer_in: null })
    expect(await yard.read(booking)).toMatchObject({ review: { rating: 4 }, last_odometer: null, renter: { completed_count: 0 } })
    expect((await yard.stats()).earnings).toBe(0)
    expect(await refusalOf(yard.act(await yard.request(march(8), march(9)), 'accept')))
      .toMatchObject({ code: 'no_unit_free', details: { booking_ids: [booking.id] } })
  })

  it('moves the bookings that took the unit meanwhile, whatever the overrides say', async () => {
    const booking = await back(await yard.out(march(4), march(11), 0), march(5))
    const later = await yard.accepted(march(7), march(8), 0)
    await ok(yard.owner.put(`/cars/${yard.car.id}/allotment`, { from: '2027-03-06', to: '2027-03-11', open_units: 0 }))
    expect((await ok(yard.owner.get(`/bookings/${booking.id}/undo-preview`))).moves).toMatchObject([{ booking_id: later.id, to_unit_id: yard.unit(1) }])
    await ok(undo(booking, 'returned'))
    expect((await yard.read(later)).car_unit_id).toBe(yard.unit(1))
  })

  it('names why the unit cannot be taken back', async () => {
    const booking = await back(await yard.out(march(4), march(11), 0), march(5))
    const [onSame] = [await yard.accepted(march(7), march(8), 0), await yard.accepted(march(7), march(8), 1)]
    const refused = async () => refusalOf(undo(booking, 'returned'))
    expect(await refused()).toMatchObject({ code: 'unit_unavailable', details: { booking_ids: expect.arrayContaining([onSame.id]) } })
    await server.setClock(march(7))
    await ok(yard.act(onSame, 'pickup', { odometer_out: 1200 }))
    expect((await refused()).details).toMatchObject({ cause: 'still_out', booking_ids: [onSame.id] })
    await back(onSame, march(8))
    expect((await refused()).details).toMatchObject({ cause: 'with_another', booking_ids: [onSame.id] })
    await ok(yard.owner.patch(`/cars/${yard.car.id}/units/${yard.unit(0)}`, { status: 'retired' }))
    expect((await refused()).details.cause).toBe('retired')
    await server.setClock(march(11))
    expect((await refused()).code).toBe('too_late')
  })

  it('leaves a car overdue whose booked end has passed, also under a block and with a turnaround', async () => {
    await ok(yard.owner.patch('/business', { turnaround_minutes: 180 }))
    const next = await yard.accepted(march(5, '18:00'), march(7), 0)
    const booking = await back(await yard.out(march(4), march(5), 0), march(5))
    await yard.block(0, '2027-03-05')
    await server.advanceClock(HOUR)
    expect(await ok(undo(booking, 'returned'))).toMatchObject({ state: 'picked_up', overdue: true })
    expect(await yard.read(next)).toMatchObject({ at_risk: true })
  })
})

describe('a swap', () => {
  const swap = (booking, unit, more?) => yard.act(booking, 'swap', { unit_id: yard.unit(unit), odometer_in: 1100, odometer_out: 5000, ...more })

  it('gives each unit its own days and kilometres, and the earnings to the last', async () => {
    const booking = await yard.out(march(4), march(8), 0)
    await server.setClock(march(5, '15:00'))
    expect(await faults(swap(booking, 1, { odometer_in: 999 }))).toEqual({ odometer_in: 'odometer_backwards' })
    expect(await outcome(swap(booking, 0))).toBe('unit_unavailable')
    expect(await ok(swap(booking, 1))).toMatchObject({ state: 'picked_up', car_unit_id: yard.unit(1), odometer_out: 5000, picked_up_at: booking.picked_up_at })
    expect(await outcome(yard.act(booking, 'undo', { state: 'picked_up' }))).toBe('too_late')
    await ok(yard.correct(booking, { hold: 0, odometer_in: 1150 }))
    await back(booking, march(8), 5300)
    expect((await yard.read(booking)).holds).toMatchObject([
      { car_unit_id: yard.unit(0), from: utc(march(4)), to: utc(march(5, '15:00')), odometer_out: 1000, odometer_in: 1150 },
      { car_unit_id: yard.unit(1), from: utc(march(5, '15:00')), to: utc(march(8)), odometer_out: 5000, odometer_in: 5300 },
    ])
    expect((await yard.stats()).units).toMatchObject([
      { car_unit_id: yard.unit(1), earnings: 1_080_000, kilometres: 300, booked_days: 4 },
      { car_unit_id: yard.unit(0), earnings: 0, kilometres: 150, booked_days: 2 },
    ])
  })

  it('makes room on the new unit only when asked to', async () => {
    const later = await yard.accepted(march(7), march(9), 1)
    const booking = await yard.out(march(4), march(8), 0)
    await server.advanceClock(HOUR)
    expect(await yard.read(booking)).toMatchObject({ unit_options: [], plan_unit: { id: yard.unit(1) }, moves: [{ booking_id: later.id }] })
    expect((await refusalOf(swap(booking, 1))).details.booking_ids).toEqual([later.id])
    await ok(swap(booking, 1, { make_room: true }))
    expect((await yard.read(later)).car_unit_id).toBe(yard.unit(0))
  })

  it('works while overdue, and the new unit is then held to the end of each day', async () => {
    const booking = await yard.out(march(4), march(5), 0)
    await server.setClock(march(6))
    await ok(swap(booking, 1))
    await server.advanceClock(DAY + MINUTE)
    expect((await yard.read(booking)).holds[1]).toMatchObject({ from: utc(march(6)), to: utc(march(8, '00:00')) })
    expect(await yard.free('2027-03-07', '2027-03-08')).toEqual([1, 2])
    expect(await faults(yard.act(booking, 'return', { odometer_in: 5001, returned_at: march(5) }))).toEqual({ returned_at: 'return_before_pickup' })
  })

  it('while overdue leaves no booked time for an undone return to take back', async () => {
    const booking = await yard.out(march(4), march(5), 0)
    await yard.accepted(march(6, '08:00'), march(6, '09:00'), 1)
    await server.setClock(march(7))
    await ok(swap(booking, 1))
    await back(booking, march(7, '12:00'), 5001)
    expect(await ok(yard.act(booking, 'undo', { state: 'returned' }))).toMatchObject({ state: 'picked_up', overdue: true })
  })
})
