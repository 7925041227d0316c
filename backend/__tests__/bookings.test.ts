import { ok } from '../../testing/client'
import { openSocket } from '../../testing/sockets'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking } from '../../testing/world'
import { eventually, faultedFields, HOUR, march, MINUTE, serverForFile } from './support/suite'

const server = serverForFile()
const ids = (bookings) => bookings.map((booking) => booking.id)

let owner, car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { units: 3 })
})
const request = (start, end) => requestBooking(server, car, start, end)
const accepted = (start, end, unit?) => acceptedBooking(server, owner, car, start, end, { unit_id: car.units[unit]?.id })
const pickUp = (booking) => ok(owner.post(`/bookings/${booking.id}/pickup`, { odometer_out: 0 }))

const listed = async (query) => {
  const all = []
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(owner.get(`/bookings?${query}&limit=2&cursor=${cursor}`))
    all.push(...ids(page.items))
    cursor = page.next_cursor
  }
  return all
}

describe('GET /bookings', () => {
  it('orders live bookings by what is due next, and the rest newest first', async () => {
    const made = []
    for (const [start, end] of [[march(3, '09:50'), march(9)], [march(3, '09:30'), march(8)], [march(3, '09:40'), march(7)]]) {
      made.push(await request(start, end))
      await server.advanceClock(MINUTE)
    }
    const [a, b, c] = ids(made)
    expect(await listed('state=requested')).toEqual([a, b, c])
    await Promise.all(made.map(({ id }) => ok(owner.post(`/bookings/${id}/accept`))))
    expect(await listed('state=accepted')).toEqual([b, c, a])
    expect(await listed('state=Accepted, requested')).toEqual([c, b, a])
    await Promise.all(made.map(pickUp))
    expect(await listed('state=picked_up')).toEqual([c, b, a])
  })

  it('pages through bookings of one instant without a gap or a repeat', async () => {
    const made = await Promise.all([1, 2, 3, 4, 5].map(() => request(march(10), march(11))))
    expect((await listed('state=requested')).sort()).toEqual(ids(made).sort())
  })

  it('shows a request as expired from the instant that its hour ends', async () => {
    const { id } = await request(march(10), march(11))
    await server.advanceClock(HOUR)
    expect(await ok(owner.get(`/bookings/${id}`))).toMatchObject({ state: 'expired', events: [{ kind: 'requested' }, { kind: 'expired', by: 'system' }] })
    expect(await listed('state=requested')).toEqual([])
    expect(await listed('state=returned,expired')).toEqual([id])
    expect((await ok(owner.get('/home'))).requests).toEqual([])
  })

  it('filters by the business\'s days', async () => {
    await server.setClock(march(4, '00:30'))
    const { id } = await request(march(10), march(12, '00:00'))
    expect(await listed('created_from=2027-03-04&created_to=2027-03-04&on=2027-03-11')).toEqual([id])
    expect(await listed('created_to=2027-03-03')).toEqual([])
    expect(await listed('on=2027-03-12')).toEqual([])
  })

  it('names a bad state, limit or cursor', async () => {
    expect(await faultedFields(owner.get('/bookings?state=pending&limit=201'))).toEqual(['limit', 'state'])
    expect(await faultedFields(owner.get('/bookings?cursor=abc'))).toEqual(['cursor'])
  })
})

describe('GET /bookings/:id', () => {
  it('shows the free units on each day, and the requests that accepting would shut out', async () => {
    await accepted(march(11), march(11, '18:00'))
    await accepted(march(11), march(11, '18:00'))
    const [booking, rival] = [await request(march(10), march(12)), await request(march(11), march(14))]
    await request(march(12), march(14))
    const detail = await ok(owner.get(`/bookings/${booking.id}`))
    expect(detail.days.map((day) => [day.date, day.free])).toEqual([['2027-03-10', 3], ['2027-03-11', 1], ['2027-03-12', 3]])
    expect(detail.unit_options).toEqual([{ id: car.units[2].id, plate: car.units[2].plate, caution: null, neighbour: null }])
    expect(ids(detail.shuts_out)).toEqual([rival.id])
  })
})

describe('GET /home', () => {
  it('sorts the day into pickups, returns, overdue cars and bookings at risk', async () => {
    const [late, due, missed] = [await accepted(march(3), march(4, '08:00'), 0), await accepted(march(3), march(4, '18:00'), 1), await accepted(march(3), march(3, '20:00'), 2)]
    await accepted(march(5), march(6), 1)
    const spare = await ok(owner.post(`/cars/${car.id}/units`, { plate: 'SPARE' }))
    const [next, broken] = [await accepted(march(4, '15:00'), march(6), 0), await acceptedBooking(server, owner, car, march(20), march(22), { unit_id: spare.id })]
    await Promise.all([late, due].map(pickUp))
    await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: spare.id, from: '2027-03-22', to: '2027-03-25' }))
    await server.setClock(march(4, '08:00'))

    const home = await ok(owner.get('/home'))
    expect([home.pickups, home.returns, home.overdue, home.at_risk].map(ids)).toEqual([[missed.id, next.id], [due.id], [late.id], [next.id, broken.id]])
    await ok(owner.post(`/bookings/${late.id}/return`, { odometer_in: 1 }))
    expect(ids((await ok(owner.get('/home'))).at_risk)).toEqual([broken.id])
  })

  it('keeps the earnings from staff', async () => {
    expect(await ok((await createStaff(server, owner)).get('/home'))).not.toHaveProperty('month_earnings')
  })

  it('carries the server\'s clock in its Date header', async () => {
    expect((await owner.get('/home')).headers.date).toBe('Wed, 03 Mar 2027 02:00:00 GMT')
  })
})

describe('booking:changed', () => {
  it('reaches the business and the marketplace, for requests, answers and expiry, and no other business', async () => {
    const sockets = await Promise.all([owner, server.marketplace, await createOwner(server)].map(({ token }) => openSocket(server, token)))
    const [answered, ignored] = [await accepted(march(10), march(11)), await request(march(10), march(11))]
    await server.advanceClock(HOUR)

    const changes = [[answered, 'requested'], [answered, 'accepted'], [ignored, 'requested'], [ignored, 'expired']].map(([{ id }, state]) => ({ id, state }))
    await eventually(() => expect(sockets[0].heard('booking:changed')).toEqual(changes))
    await eventually(() => expect(sockets[1].heard('booking:changed')).toEqual(expect.arrayContaining(changes)))
    expect(sockets[2].heard('booking:changed')).toEqual([])
    sockets.forEach((socket) => socket.close())
  })
})
