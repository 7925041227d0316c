// A call that succeeds, for every route and socket event. The access table and the bad-input sweep both start from these.
import { randomUUID } from 'node:crypto'
import { endpoints, pathTo } from '@rental/contract'
import sharp from 'sharp'
import { ok } from '../../../testing/client'
import { directBody, directBooking } from '../../../testing/direct'
import { acceptedBooking, BUSINESS, CAR, createCar, createOwner, createRenter, newEmail, PASSWORD, requestBooking, signUp } from '../../../testing/world'
import { march } from './suite'

const TIMES = { start_at: march(10), end_at: march(12) }
const DAYS = { from: '2027-03-20', to: '2027-03-21' }

/** An owner whose requests send no mail, so that nothing changes behind a test's back. */
export const quietOwner = async (server) => {
  const owner = await createOwner(server)
  await ok(owner.patch('/me', { notifications: { request_emails: false } }))
  return owner
}

export const samplesFor = (server, owner, invitee = owner) => {
  const invitation = async () => ok((await createOwner(server)).post('/staff/invite', { email: invitee.email }))
  const car = () => createCar(owner, { units: 2 })
  const requested = async () => requestBooking(server, await car(), march(10), march(12))
  const accepted = async () => acceptedBooking(server, owner, await car(), march(3), march(5))
  const pickedUp = async () => ok(owner.post(`/bookings/${(await accepted()).id}/pickup`, { odometer_out: 10 }))
  const returned = async () => ok(owner.post(`/bookings/${(await pickedUp()).id}/return`, { odometer_in: 20 }))
  const otherUnit = async ({ id }) => ({ unit_id: (await ok(owner.get(`/bookings/${id}`))).unit_options[0].id })
  const change = () => ({ id: randomUUID(), start_at: march(3), end_at: march(6) })
  const pendingChange = async ({ id }) => {
    const asked = await ok(server.marketplace.post(`/marketplace/bookings/${id}/changes`, change()))
    return { params: { id, change_id: asked.change.id }, body: {} }
  }
  const conversation = async () => ({ id: (await requested()).conversation_id })
  const customer = async () =>
    (await directBooking(owner, await car(), march(10), march(12), { customer: { name: randomUUID() } })).renter
  const block = ({ units }) => ({ unit_id: units[0].id, ...DAYS })
  const plate = () => randomUUID().slice(0, 8)

  const plain = (parts = {}) => async () => parts
  const on = (make, parts = () => ({})) => async () => {
    const thing = await make()
    return { params: { id: thing.id }, ...await parts(thing) }
  }
  const withBody = (make, body) => on(make, () => ({ body }))
  const inChannel = (fields) => async () => ({ body: { chat_channel_id: (await conversation()).id, ...fields } })
  const blockParams = async (own) =>
    ({ id: own.id, block_id: (await ok(owner.post(`/cars/${own.id}/blocks`, block(own)))).id })

  return {
    sendCode: async () => ({ body: { email: newEmail() } }),
    login: plain({ body: { email: owner.email, password: PASSWORD } }),
    logout: plain(),
    readMe: plain(),
    updateMe: plain({ body: { language: 'id' } }),
    addDevice: plain({ body: { token: 'local-device' } }),
    readBusiness: plain(),
    createBusiness: plain({ body: BUSINESS }),
    updateBusiness: plain({ body: { city: 'Bogor' } }),
    listCars: plain(),
    createCar: async () => ({ body: { ...CAR, plates: [plate()] } }),
    readCar: on(car),
    updateCar: withBody(car, { seats: 5 }),
    deleteCar: on(car),
    addUnit: on(car, () => ({ body: { plate: plate() } })),
    updateUnit: on(car, ({ id, units }) => ({ params: { id, unit_id: units[0].id }, body: { plate: plate() } })),
    upload: async () => ({ file: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png().toBuffer() }),
    readCalendar: on(car),
    writeOverrides: withBody(car, { ...DAYS, open_units: 1 }),
    readFleetCalendar: plain(),
    editFleet: plain({ body: { ...DAYS, price_percent: 30, min_days: 2 } }),
    closeFleet: plain({ body: DAYS }),
    undoEdit: on(async () => ({ id: (await ok(owner.put(`/cars/${(await car()).id}/allotment`, { ...DAYS, open_units: 1 }))).edit_id })),
    readFleetTimeline: plain(),
    readTimeline: on(car),
    listBlocks: on(car),
    previewBlock: on(car, (own) => ({ query: block(own) })),
    createBlock: on(car, (own) => ({ body: block(own) })),
    updateBlock: on(car, async (own) => ({ params: await blockParams(own), body: { reason: 'repair' } })),
    endBlock: on(car, async (own) => ({ params: await blockParams(own) })),
    readHome: plain(),
    listBookings: plain(),
    readBooking: on(requested),
    acceptBooking: withBody(requested, {}),
    rejectBooking: withBody(requested, { reason: 'No driver' }),
    pickUpBooking: withBody(accepted, { odometer_out: 10 }),
    returnBooking: withBody(pickedUp, { odometer_in: 20 }),
    cancelBooking: withBody(accepted, {}),
    changeBookingUnit: on(accepted, async (booking) => ({ body: await otherUnit(booking) })),
    listSubstitutes: on(requested),
    swapUnit: on(pickedUp, async (booking) => ({ body: { ...await otherUnit(booking), odometer_in: 20, odometer_out: 5 } })),
    correctHandover: withBody(returned, { odometer_in: 30 }),
    undoHandover: withBody(returned, { state: 'returned' }),
    previewUndo: on(returned),
    changeDates: withBody(accepted, { end_at: march(6) }),
    previewDates: on(accepted, () => ({ query: { end_at: march(6) } })),
    acceptChange: on(accepted, pendingChange),
    rejectChange: on(accepted, pendingChange),
    readAvailability: plain({ query: TIMES }),
    planDirectBooking: on(car, () => ({ query: TIMES })),
    createDirectBooking: async () => ({ body: directBody(await car(), TIMES.start_at, TIMES.end_at) }),
    suggestCustomers: plain({ query: { q: 'budi' } }),
    updateCustomer: withBody(customer, { phone: '0812 0000 1111' }),
    readRenter: on(async () => (await requested()).renter),
    createReview: async () => ({ body: { booking_id: (await returned()).id, rating: 5 } }),
    readStats: plain({ query: { from: '2027-03-01', to: '2027-03-31' } }),
    readListSums: plain({ query: { state: 'returned' } }),
    exportStats: plain({ query: { from: '2027-03-01', to: '2027-03-31' } }),
    listConversations: plain(),
    countUnreadChats: plain(),
    readConversation: on(conversation),
    listMessages: on(conversation),
    listStaff: plain(),
    inviteStaff: async () => ({ body: { email: newEmail() } }),
    removeStaff: on(() => ok(owner.post('/staff/invite', { email: newEmail() }))),
    listInvitations: plain(),
    acceptInvitation: on(invitation),
    declineInvitation: on(invitation),
    requestDeletion: plain(),
    putRenter: withBody(() => ({ id: randomUUID() }), { display_name: 'Bayu' }),
    searchCars: plain({ query: { start_at: march(10), end_at: march(11) } }),
    readOfferedCar: on(car, () => ({ query: DAYS })),
    quoteCar: on(car, () => ({ query: { start_at: march(10), end_at: march(11) } })),
    requestBooking: async () => ({
      body: { id: randomUUID(), car_model_id: (await car()).id, renter_id: (await createRenter(server)).id, start_at: march(10), end_at: march(11) },
    }),
    readFeed: plain(),
    readMarketplaceBooking: on(requested),
    cancelAsRenter: on(accepted),
    withdrawRequest: on(requested),
    askForChange: on(accepted, () => ({ body: change() })),
    listMessagesAsRenter: on(conversation),
    sendMessageAsRenter: withBody(conversation, { client_id: 'first', text: 'Halo' }),
    adminListBusinesses: plain(),
    adminSetBusinessStatus: withBody(() => owner.business, { status: 'active' }),
    adminListDeletionRequests: plain(),
    adminCompleteDeletion: on(async () => ok((await signUp(server)).post('/deletion-requests'))),
    'channel:join': inChannel(),
    'message:send': inChannel({ client_id: 'first', text: 'Halo' }),
    'conversation:read': inChannel(),
  }
}

export const callRoute = (client, name, { params, query = {}, body, file }) => {
  const request = client[endpoints[name].method](pathTo(endpoints[name], params), body).query(query)
  return file ? request.attach('file', file, 'photo.png') : request
}

/** Counts of tries, and what the server works off by itself. */
const UNWATCHED = ['rate_limits', 'sign_in_codes', 'socket_io_attachments', 'waiting_mails']

/** Gives the function that sums up every other stored row. */
export const watchRows = async (server) => {
  const tables = await server.sql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)", [UNWATCHED])
  const statement = `select ${tables.map(({ tablename }) => `(select sum(hashtext(t::text)) from ${tablename} t) as ${tablename}`).join(', ')}`
  return async () => (await server.sql(statement))[0]
}
