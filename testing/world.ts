// Builds what a test needs through the real routes. Each test makes its own business, so tests can share a server.
import { randomUUID } from 'node:crypto'
import { clientOf, ok } from './client'

export const PASSWORD = 'correct horse battery'

const unique = () => randomUUID().slice(0, 8)

export const newEmail = () => `user-${unique()}@example.com`

/** `jakarta('2027-03-10 10:00')` is that wall-clock time in the default zone. */
export const jakarta = (time) => `${time.replace(' ', 'T')}:00+07:00`

export const BUSINESS = { name: 'Mentari Rental', city: 'Jakarta', address: 'Jl. Kemang Raya 12', phone: '+62 21 555 0100' }

export const CAR = { make: 'Toyota', model: 'Avanza', year: 2022, transmission: 'automatic', seats: 7, fuel: 'petrol', daily_price: 450_000 }

/** A signed-in user: a client, with `email`, `token`, `role` and `business_id`. */
export const signUp = async (server, email = newEmail()) => {
  const code = await (server.plantCode ? server.plantCode(email).then(() => '000000') : ok(server.anonymous.post('/auth/code', { email })).then(() => server.lastCode(email)))
  const session = await ok(server.anonymous.post('/auth/login', { email, code, new_password: PASSWORD }))
  return { ...clientOf(server.url, session.token), ...session, email }
}

/** The same user with a fresh token, for after the clock has moved more than 30 days. */
export const signInAgain = async (server, user) => {
  const session = await ok(server.anonymous.post('/auth/login', { email: user.email, password: PASSWORD }))
  return { ...user, ...clientOf(server.url, session.token), ...session }
}

/** The owner of a new business, which is active unless `status` says otherwise. */
export const createOwner = async (server, { status = 'active', email = newEmail(), ...fields } = {}) => {
  const user = await signUp(server, email)
  const { id } = await ok(user.post('/business', { ...BUSINESS, ...fields }))
  const business = await ok(server.admin.patch(`/admin/businesses/${id}`, { status }))
  return { ...user, role: 'owner', business_id: id, business }
}

export const createStaff = async (server, owner, email = newEmail()) => {
  const member = await ok(owner.post('/staff/invite', { email }))
  const user = await signUp(server, email)
  const { role, business_id } = await ok(user.post(`/invitations/${member.id}/accept`))
  return { ...user, role, business_id, member_id: member.id }
}

export const createCar = (owner, { units = 1, ...fields } = {}) =>
  ok(owner.post('/cars', { ...CAR, plates: Array.from({ length: units }, (_, index) => `B ${index + 1} ${unique().toUpperCase()}`), ...fields }))

export const createRenter = (server, fields = {}) =>
  ok(server.marketplace.put(`/marketplace/renters/${randomUUID()}`, { display_name: 'Sari Wulandari', ...fields }))

/** A request for the car from `start_at` to `end_at`, by a new renter unless `renter_id` is given. */
export const requestBooking = async (server, car, start_at, end_at, fields = {}) => ok(server.marketplace.post('/marketplace/bookings', {
  id: randomUUID(), car_model_id: car.id, renter_id: fields.renter_id ?? (await createRenter(server)).id, start_at, end_at, ...fields,
}))

export const acceptedBooking = async (server, member, car, start_at, end_at, { unit_id, ...fields } = {}) =>
  ok(member.post(`/bookings/${(await requestBooking(server, car, start_at, end_at, fields)).id}/accept`, { unit_id }))

/** A rental of one day from `now`, handed over and taken back at once. */
export const returnedBooking = async (server, member, car, { notes, ...fields } = {}) => {
  const { id } = await acceptedBooking(server, member, car, new Date(server.now()).toISOString(), new Date(server.now() + 86_400_000).toISOString(), fields)
  await ok(member.post(`/bookings/${id}/pickup`, { odometer_out: 1000 }))
  return ok(member.post(`/bookings/${id}/return`, { odometer_in: 1000, notes }))
}

/** A rental that runs its course: the clock moves to its start, and then to its return. */
export const completedBooking = async (server, member, car, start_at, end_at, { returned_at = end_at, kilometres = 200, ...fields } = {}) => {
  const { id } = await acceptedBooking(server, member, car, start_at, end_at, fields)
  await server.setClock(start_at)
  await ok(member.post(`/bookings/${id}/pickup`, { odometer_out: 1000 }))
  await server.setClock(returned_at)
  return ok(member.post(`/bookings/${id}/return`, { odometer_in: 1000 + kilometres }))
}
