// The server starts a call as the user that it recalls. Here that user changes behind its back, as another process would do it.
import { endpoints, isUserAccess } from '@rental/contract'
import { ok } from '../../testing/client'
import { openSocket } from '../../testing/sockets'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking } from '../../testing/world'
import { callRoute, quietOwner, samplesFor, watchRows } from './support/everyRoute'
import { eventually, march, outcome, serverForFile } from './support/suite'

const server = serverForFile()

const endSessions = ({ email }) =>
  server.sql('delete from sessions where user_id = (select id from users where email = $1)', [email])

const changeMember = ({ email }, change, values = []) =>
  server.sql(`update members set ${change} where user_id = (select id from users where email = $1)`, [email, ...values])

const ROUTES = Object.keys(endpoints).filter((name) => isUserAccess(endpoints[name].access))

it.each(ROUTES)('%s tells and changes nothing for a session that has just ended', async (name) => {
  const owner = await quietOwner(server)
  const sample = await samplesFor(server, owner)[name]()
  await ok(owner.get('/me'))
  await endSessions(owner)
  const storedRows = await watchRows(server)
  const before = await storedRows()
  expect(await outcome(callRoute(owner, name, sample))).toBe('unauthorized')
  expect(await storedRows()).toEqual(before)
})

it('keeps a stored answer from a member who has just been removed', async () => {
  const owner = await createOwner(server)
  const staff = await createStaff(server, owner)
  const { id } = await requestBooking(server, await createCar(owner), march(10), march(12))
  const accept = () => staff.post(`/bookings/${id}/accept`, {}).set('Idempotency-Key', 'once')
  await ok(accept())
  await changeMember(staff, "status = 'removed'")
  expect(await outcome(accept())).toBe('not_allowed')
})

it('announces nothing of a removed member\'s Accept, and leaves the request to the others', async () => {
  const owner = await createOwner(server)
  const staff = await createStaff(server, owner)
  const { id } = await requestBooking(server, await createCar(owner), march(10), march(12))
  const socket = await openSocket(server, owner.token)
  await ok(staff.get('/home'))
  await changeMember(staff, "status = 'removed'")
  expect(await outcome(staff.post(`/bookings/${id}/accept`, {}))).toBe('not_allowed')
  await ok(owner.post(`/bookings/${id}/reject`, { reason: 'No driver' }))
  await eventually(() => expect(socket.heard('booking:changed')).toEqual([{ id, state: 'rejected' }]))
  socket.close()
})

it('reads and writes in the business that the user has just moved to', async () => {
  const [first, second] = [await createOwner(server), await createOwner(server)]
  const staff = await createStaff(server, first)
  const request = async (owner) => (await requestBooking(server, await createCar(owner), march(10), march(12))).id
  const [there, here] = [await request(first), await request(second)]
  const moveTo = (owner) => changeMember(staff, 'business_id = $2', [owner.business_id])

  await ok(staff.get('/home'))
  await moveTo(second)
  expect((await ok(staff.get('/home'))).requests.map(({ id }) => id)).toEqual([here])
  await moveTo(first)
  expect(await outcome(staff.post(`/bookings/${here}/accept`, {}))).toBe('not_found')
  await moveTo(second)
  expect(await outcome(staff.post(`/bookings/${here}/accept`, {}))).toBe(200)
  expect((await ok(first.get(`/bookings/${there}`))).state).toBe('requested')
})

it('shows the earnings by the role that the user has now', async () => {
  const owner = await createOwner(server)
  await ok(owner.get('/home'))
  await changeMember(owner, "role = 'staff'")
  expect(await ok(owner.get('/home'))).not.toHaveProperty('month_earnings')
  await changeMember(owner, "role = 'owner'")
  expect(await outcome(owner.get('/stats'))).toBe(200)
})

it('gives a booking and its units as of one moment, while it changes model', async () => {
  const owner = await createOwner(server)
  const cars = [await createCar(owner, { units: 2 }), await createCar(owner, { units: 2 })]
  const { id } = await acceptedBooking(server, owner, cars[0], march(10), march(12), { unit_id: cars[0].units[0].id })
  const details = []
  for (let turn = 1; turn <= 12; turn += 1) {
    const move = ok(owner.post(`/bookings/${id}/unit`, { unit_id: cars[turn % 2].units[0].id, substitute: true }))
    details.push(...await Promise.all([1, 2, 3, 4].map(() => ok(owner.get(`/bookings/${id}`)))))
    await move
  }
  const spareOf = (carId) => cars.find((car) => car.id === carId).units[1].id
  expect(details.map((detail) => detail.unit_options.map((unit) => unit.id)))
    .toEqual(details.map((detail) => [spareOf(detail.car_model_id)]))
})
