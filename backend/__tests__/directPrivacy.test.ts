// The marketplace never learns of a direct booking or its customer.
import { randomUUID } from 'node:crypto'
import { endpoints } from '@rental/contract'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { directBooking } from '../../testing/direct'
import { KEYS } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { acceptedBooking, createCar, createOwner, requestBooking } from '../../testing/world'
import { chatEvents } from '../src/realtime/chatEvents'
import { callRoute } from './support/everyRoute'
import { eventually, serverForFile } from './support/suite'

const server = serverForFile()

const CUSTOMER = { name: 'Zulkarnaen Rahasia', phone: '0899 4321 8765' }
const NOTES = 'Left a passport as deposit'

const MARKETPLACE_ROUTES = Object.keys(endpoints).filter((name) => endpoints[name].access === 'marketplace')

/** Takes direct bookings through every write that there is, with the marketplace's own bookings around them. */
const liveThroughEverything = async (owner, car) => {
  const [first, second] = car.units
  const enter = (start, end, fields = {}) =>
    directBooking(owner, car, start, end, { customer: CUSTOMER, notes: NOTES, ...fields })
  const act = ({ id }, action, body = {}) => ok(owner.post(`/bookings/${id}/${action}`, body))

  const driven = await enter(at(0, '09:00'), at(1))
  await act(driven, 'unit', { unit_id: second.id })
  await act(driven, 'pickup', { odometer_out: 10 })
  await act(driven, 'swap', { unit_id: first.id, odometer_in: 20, odometer_out: 30 })
  await act(driven, 'dates', { end_at: at(2) })
  await act(driven, 'return', { odometer_in: 40 })
  await ok(owner.patch(`/bookings/${driven.id}/handover`, { odometer_in: 50 }))
  await act(driven, 'undo', { state: 'returned' })
  await ok(owner.patch(`/customers/${driven.renter_id}`, CUSTOMER))
  const cancelled = await enter(at(5), at(6))
  await act(cancelled, 'cancel', { reason: NOTES })

  // Each unit has one of two days, so an accept for both must move a direct booking.
  const split = [
    await enter(at(10), at(10, '18:00'), { unit_id: first.id }),
    await enter(at(11), at(11, '18:00'), { unit_id: second.id }),
  ]
  const request = await requestBooking(server, car, at(10), at(11, '18:00'))
  const accepted = await act(request, 'accept', { make_room: true })
  const units = await Promise.all(split.map(async ({ id }) => (await ok(owner.get(`/bookings/${id}`))).car_unit_id))
  expect(units[0]).toBe(units[1])

  // These two stand in the way of anything that the marketplace asks for on day 13.
  const blocking = [await enter(at(13), at(14)), await enter(at(13), at(14))]
  return { direct: [driven, cancelled, ...split, ...blocking], accepted }
}

it('finds no trace in any route, socket event or feed item', async () => {
  const socket = await openSocket(server, KEYS.MARKETPLACE_KEY)
  const heard = []
  socket.onAny((...event) => heard.push(event))
  const owner = await createOwner(server)
  const car = await createCar(owner, { units: 2 })
  const { direct, accepted } = await liveThroughEverything(owner, car)
  const customerId = direct[0].renter_id
  const fullDays = { start_at: at(13), end_at: at(14) }
  const request = { ...fullDays, id: randomUUID(), car_model_id: car.id, renter_id: accepted.renter_id }

  const onEachDirect = (body?) => direct.map(({ id }) => [{ params: { id }, body }, 404])
  const onOwn = (status, parts = {}) => [{ params: { id: accepted.id }, ...parts }, status]
  const inChat = (status, body?) => [
    ...onEachDirect(body),
    [{ params: { id: customerId }, body }, 404],
    [{ params: { id: accepted.conversation_id }, body }, status],
  ]
  const change = { id: randomUUID(), start_at: at(10), end_at: at(14) }
  const calls = {
    putRenter: [[{ params: { id: customerId }, body: { display_name: 'Taken over' } }, 404]],
    searchCars: [[{}, 200], [{ query: fullDays }, 200]],
    readOfferedCar: [[{ params: { id: car.id }, query: { from: day(0), to: day(20) } }, 200]],
    quoteCar: [[{ params: { id: car.id }, query: fullDays }, 200]],
    requestBooking: [
      ...direct.map(({ id }) => [{ body: { ...request, id } }, 409]),
      [{ body: { ...request, renter_id: customerId } }, 404],
      [{ body: request }, 201],
    ],
    readMarketplaceBooking: [...onEachDirect(), onOwn(200)],
    askForChange: [...onEachDirect(change), onOwn(201, { body: change })],
    withdrawRequest: [...onEachDirect(), [{ params: { id: request.id } }, 200]],
    cancelAsRenter: [...onEachDirect(), onOwn(200)],
    listMessagesAsRenter: inChat(200),
    sendMessageAsRenter: inChat(201, { client_id: 'first', text: 'Halo' }),
    readFeed: [[{ query: { limit: 200 } }, 200]],
  }
  expect(Object.keys(calls).sort()).toEqual(MARKETPLACE_ROUTES.sort())

  const seen = []
  for (const [name, samples] of Object.entries(calls)) {
    for (const [sample, status] of samples) {
      const { status: answered, text } = await callRoute(server.marketplace, name, sample)
      expect([name, sample, answered]).toEqual([name, sample, status])
      seen.push(text)
    }
  }
  expect(seen.at(-1)).toContain(accepted.id)
  for (const event of Object.keys(chatEvents)) {
    expect(await socket.ask(event, { chat_channel_id: direct[0].id })).toMatchObject({ code: 'unauthorized' })
  }

  // Events come in order, so once this one is there, none is still on its way.
  const last = await acceptedBooking(server, owner, car, at(20), at(21))
  await eventually(() => expect(socket.heard('booking:changed')).toContainEqual({ id: last.id, state: 'accepted' }))
  socket.close()
  const everything = JSON.stringify([seen, heard])
  const ids = direct.flatMap(({ id, reference }) => [id, reference])
  const traces = [...ids, customerId, ...Object.values(CUSTOMER), NOTES, 'direct']
  expect(traces.filter((trace) => everything.includes(trace))).toEqual([])
  expect(await ok(owner.get(`/renters/${customerId}`))).toMatchObject({ display_name: CUSTOMER.name, cancel_count: 0 })
})

it('tells the business\'s own members, and mails nobody', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner)
  const socket = await openSocket(server, owner.token)
  const mailsBefore = server.mailsTo(owner.email).length
  const { id } = await directBooking(owner, car, at(1), at(2), { customer: CUSTOMER })
  await eventually(() => expect(socket.heard('booking:changed')).toEqual([{ id, state: 'accepted' }]))
  socket.close()

  await requestBooking(server, car, at(5), at(6))
  await eventually(() => expect(server.mailsTo(owner.email).length).toBeGreaterThan(mailsBefore))
  expect(server.mailsTo(owner.email).slice(mailsBefore)).toEqual([expect.not.stringContaining('Zulkarnaen')])
})
