import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { acceptedBooking, createCar, createOwner, requestBooking } from '../../testing/world'
import { outcome, serverForFile } from './support/suite'

const server = serverForFile()

// One unit is booked on the first day and the other on the second; the request is for both.
let owner, car, request
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { units: 2 })
  for (const [index, unit] of car.units.entries()) {
    await acceptedBooking(server, owner, car, at(index + 1), at(index + 1, '18:00'), { unit_id: unit.id })
  }
  request = await requestBooking(server, car, at(1), at(2, '18:00'))
})

const accept = (body, { id } = request) => outcome(owner.post(`/bookings/${id}/accept`, body))
const placed = async () => (await ok(owner.get(`/cars/${car.id}/timeline`))).bookings

describe('POST /bookings/:id/accept with make_room', () => {
  it('makes the move that the booking showed, where a plain accept fails, and changes no dates', async () => {
    const before = await placed()
    const { moves } = await ok(owner.get(`/bookings/${request.id}`))
    expect(moves).toHaveLength(1)
    expect([await accept({}), await accept({ make_room: true })]).toEqual(['no_unit_free', 200])
    expect((await placed()).filter(({ id }) => id !== request.id)).toEqual(before.map((booking) => ({ ...booking, unit_id: moves[0].to_unit_id })))
    expect((await ok(owner.get(`/cars/${car.id}/allotment?to=${day(3)}`))).days.map(({ free }) => free)).toEqual([2, 0, 0, 2])
  })

  it('plans afresh, so an override saved since stops it', async () => {
    const before = await placed()
    await ok(owner.put(`/cars/${car.id}/allotment`, { from: day(2), to: day(2), open_units: 1 }))
    expect(await accept({ make_room: true })).toBe('no_unit_free')
    expect(await placed()).toEqual(before)
  })

  it('offers no move and no unit while the business may not accept', async () => {
    const plain = await requestBooking(server, car, at(5), at(6))
    await ok(server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'suspended' }))
    for (const { id } of [request, plain]) {
      expect(await ok(owner.get(`/bookings/${id}`))).toMatchObject({ unit_options: [], moves: [] })
    }
  })

  it('takes its moves back when the accept itself fails', async () => {
    const before = await placed()
    await server.sql(`alter table bookings add constraint fault check (id <> '${request.id}' or state = 'requested')`)
    const { status } = await owner.post(`/bookings/${request.id}/accept`, { make_room: true })
    await server.sql('alter table bookings drop constraint fault')
    expect(status).toBe(500)
    expect(await placed()).toEqual(before)
  })

  it('gives the room to one of two requests that ask at once', async () => {
    const rival = await requestBooking(server, car, at(1), at(2, '18:00'))
    expect((await Promise.all([request, rival].map((booking) => accept({ make_room: true }, booking)))).sort()).toEqual([200, 'no_unit_free'])
    expect(await placed()).toHaveLength(3)
  })
})
