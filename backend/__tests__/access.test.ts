import { endpoints } from '@rental/contract'
import { ok } from '../../testing/client'
import { openSocket } from '../../testing/sockets'
import { acceptedBooking, createCar, createStaff } from '../../testing/world'
import { chatEvents } from '../src/realtime/chatEvents'
import { callRoute, quietOwner, samplesFor, watchRows } from './support/everyRoute'
import { march, serverForFile } from './support/suite'

const server = serverForFile()

const CALLERS = ['owner', 'staff', 'removed staff', 'another business', 'marketplace key', 'admin key', 'no token']

// What each caller gets for a call about the owner's things. On a route with no id, another business acts on its own.
const anyone = (status) => CALLERS.map(() => status)
const anyUser = (status) => [status, status, status, status, 401, 401, 401]
const members = (status) => [status, status, 403, status, 401, 401, 401]
const itsMembers = (status) => [status, status, 403, 404, 401, 401, 401]
const owners = (status) => [status, 403, 403, status, 401, 401, 401]
const itsOwner = (status) => [status, 403, 403, 404, 401, 401, 401]
const marketplace = (status) => [401, 401, 401, 401, status, 401, 401]
const admin = (status) => [401, 401, 401, 401, 401, status, 401]

const ROUTES = {
  sendCode: anyone(204),
  login: anyone(200),
  logout: anyUser(204),
  readMe: anyUser(200),
  updateMe: anyUser(200),
  addDevice: anyUser(204),
  requestDeletion: anyUser(201),
  readBusiness: [200, 200, 404, 200, 401, 401, 401],
  createBusiness: [422, 422, 201, 422, 401, 401, 401],
  updateBusiness: owners(200),
  listCars: members(200),
  createCar: owners(201),
  readCar: itsMembers(200),
  updateCar: itsMembers(200),
  deleteCar: itsOwner(204),
  addUnit: itsMembers(201),
  updateUnit: itsMembers(200),
  upload: members(201),
  readCalendar: itsMembers(200),
  writeOverrides: itsOwner(200),
  readFleetCalendar: members(200),
  editFleet: owners(200),
  closeFleet: owners(200),
  undoEdit: itsOwner(204),
  readFleetTimeline: members(200),
  readTimeline: itsMembers(200),
  listBlocks: itsMembers(200),
  previewBlock: itsMembers(200),
  createBlock: itsMembers(201),
  updateBlock: itsMembers(200),
  endBlock: itsMembers(204),
  readHome: members(200),
  listBookings: members(200),
  readBooking: itsMembers(200),
  acceptBooking: itsMembers(200),
  rejectBooking: itsMembers(200),
  pickUpBooking: itsMembers(200),
  returnBooking: itsMembers(200),
  cancelBooking: itsMembers(200),
  changeBookingUnit: itsMembers(200),
  listSubstitutes: itsMembers(200),
  swapUnit: itsMembers(200),
  correctHandover: itsMembers(200),
  undoHandover: itsMembers(200),
  previewUndo: itsMembers(200),
  changeDates: itsOwner(200),
  previewDates: itsOwner(200),
  acceptChange: itsMembers(200),
  rejectChange: itsMembers(200),
  readAvailability: members(200),
  planDirectBooking: itsMembers(200),
  createDirectBooking: itsMembers(201),
  suggestCustomers: members(200),
  updateCustomer: itsMembers(200),
  readRenter: itsMembers(200),
  createReview: itsMembers(201),
  readStats: owners(200),
  readListSums: owners(200),
  exportStats: owners(200),
  listConversations: members(200),
  countUnreadChats: members(200),
  readConversation: itsMembers(200),
  listMessages: itsMembers(200),
  listStaff: owners(200),
  inviteStaff: owners(201),
  removeStaff: itsOwner(204),
  listInvitations: anyUser(200),
  // The one who is invited is the removed staff member.
  acceptInvitation: [404, 404, 200, 404, 401, 401, 401],
  declineInvitation: [404, 404, 200, 404, 401, 401, 401],
  putRenter: marketplace(200),
  searchCars: marketplace(200),
  readOfferedCar: marketplace(200),
  quoteCar: marketplace(200),
  requestBooking: marketplace(201),
  readFeed: marketplace(200),
  readMarketplaceBooking: marketplace(200),
  cancelAsRenter: marketplace(200),
  withdrawRequest: marketplace(200),
  askForChange: marketplace(201),
  listMessagesAsRenter: marketplace(200),
  sendMessageAsRenter: marketplace(201),
  adminListBusinesses: admin(200),
  adminSetBusinessStatus: admin(200),
  adminListDeletionRequests: admin(200),
  adminCompleteDeletion: admin(200),
}

const CHAT = ['ok', 'ok', 'not_allowed', 'not_found', 'unauthorized', 'unauthorized', 'unauthorized']
const EVENTS = { 'channel:join': CHAT, 'message:send': CHAT, 'conversation:read': CHAT }

/** These end their caller's token or change a membership, so each gets people of its own. */
const USES_UP_CALLERS = ['logout', 'requestDeletion', 'createBusiness', 'acceptInvitation', 'declineInvitation']

const castCallers = async () => {
  const [owner, other] = [await quietOwner(server), await quietOwner(server)]
  const [staff, removed] = [await createStaff(server, owner), await createStaff(server, owner)]
  await ok(owner.delete(`/staff/${removed.member_id}`))
  return [owner, staff, removed, other, server.marketplace, server.admin, server.anonymous]
}

let regulars, ownersIds, storedRows
beforeAll(async () => {
  regulars = await castCallers()
  const booking = await acceptedBooking(server, regulars[0], await createCar(regulars[0]), march(3), march(4))
  ownersIds = new RegExp([booking.id, booking.business_id, booking.car_model_id, booking.renter_id].join('|'))
  storedRows = await watchRows(server)
})

const byCaller = (answers) => Object.fromEntries(CALLERS.map((caller, index) => [caller, answers[index]]))

it('has a row for every route and every socket event', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(endpoints).sort())
  expect(Object.keys(EVENTS).sort()).toEqual(Object.keys(chatEvents).sort())
})

it.each(Object.keys(ROUTES))('%s', async (name) => {
  const callers = USES_UP_CALLERS.includes(name) ? await castCallers() : regulars
  const makeSample = samplesFor(server, callers[0], callers[2])[name]
  const statuses = []
  let sample
  for (const index of [...callers.keys()].reverse()) {
    sample ??= await makeSample()
    const before = await storedRows()
    const { status, body, text } = await callRoute(callers[index], name, sample)
    statuses[index] = status
    if (status >= 400) {
      expect(await storedRows()).toEqual(before)
    } else {
      sample = undefined
      const { response, produces } = endpoints[name]
      expect(response?.safeParse(produces ? text : body).error).toBeUndefined()
    }
    if (CALLERS[index] === 'another business' && name !== 'login') {
      expect(text).not.toMatch(ownersIds)
    }
  }
  expect(byCaller(statuses)).toEqual(byCaller(ROUTES[name]))
})

it.each(Object.keys(EVENTS))('%s', async (event) => {
  const { body } = await samplesFor(server, regulars[0])[event]()
  const answers = await Promise.all(regulars.map(({ token }) => openSocket(server, token).then(async (socket) => {
    const { code = 'ok' } = await socket.ask(event, body)
    socket.close()
    return code
  }, (refusal) => refusal.message)))
  expect(byCaller(answers)).toEqual(byCaller(EVENTS[event]))
})
