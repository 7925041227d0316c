import { foldText } from '@rental/rules'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { directBooking } from '../../testing/direct'
import { sitesPerTest } from '../../testing/program'
import {
  acceptedBooking, createCar, createOwner, createRenter, requestBooking, signInAgain,
} from '../../testing/world'
import { released, releasedBackup } from './support/firstRelease'
import { faultedFields, serverForFile } from './support/suite'

const server = serverForFile()
const newSite = sitesPerTest()

const idsOf = (bookings) => bookings.map(({ id }) => id)

/** Every page of a search, latest start first. */
const find = async (member, query, cursor?) => {
  const { items, next_cursor } = await ok(member.get('/bookings').query({ order: 'start', ...query, cursor }))
  return [...items, ...next_cursor ? await find(member, query, next_cursor) : []]
}

describe('finding a booking', () => {
  let owner
  let cars
  const made = {}
  const nameOf = ({ id }) => Object.keys(made).find((name) => made[name].id === id)
  const found = async (query) => (await find(owner, query)).map(nameOf)

  beforeAll(async () => {
    owner = await createOwner(server)
    const withPlates = (...plates) => createCar(owner, { plates })
    cars = [await withPlates('B 1234 XY', 'D 77 ZZ'), await withPlates('AB 9 QQ')]
    const [first, second] = cars[0].units
    const named = async (display_name) => ({ renter_id: (await createRenter(server, { display_name })).id })
    const jose = await named('José O\'Brien-Nguyễn')
    const onFirstUnit = (start, end, renter) =>
      acceptedBooking(server, owner, cars[0], start, end, { ...renter, unit_id: first.id })
    made.swapped = await onFirstUnit(at(0, '09:00'), at(2, '00:00'), jose)
    await ok(owner.post(`/bookings/${made.swapped.id}/pickup`, { odometer_out: 10 }))
    await ok(owner.post(`/bookings/${made.swapped.id}/swap`, { unit_id: second.id, odometer_in: 20, odometer_out: 5 }))
    made.cancelled = await onFirstUnit(at(4), at(6), await named('王小明'))
    await ok(owner.post(`/bookings/${made.cancelled.id}/cancel`))
    made.requested = await requestBooking(server, cars[1], at(8), at(9), jose)
    made.direct = await directBooking(owner, cars[1], at(2), at(3), { customer: { name: 'PT 100% Jaya_Motor' } })
    const elsewhere = await createOwner(server)
    await acceptedBooking(server, elsewhere, await createCar(elsewhere, { plates: ['B 1234 XY'] }), at(1), at(2), jose)
  })

  it.each([
    ['jose', ['requested', 'swapped']],
    [' OBRIEN  nguyen', ['requested', 'swapped']],
    ['Jose\u0301 o’br', ['requested', 'swapped']],
    ['小明', ['cancelled']],
    ['100% jaya', ['direct']],
    ['b-1234-xy', ['cancelled', 'swapped']],
    ['77zz', ['swapped']],
    ['qq', ['direct']],
    ['nobody', []],
    ['%', []],
    ['j_se', []],
    ['jo.*en', []],
    ['\\', []],
    [' ', ['requested', 'cancelled', 'direct', 'swapped']],
  ])('takes %j for part of a name or of a plate that it had', async (q, names) => {
    expect(await found({ q })).toEqual(names)
  })

  it('takes a reference, or part of one', async () => {
    const { reference } = made.direct
    for (const q of [reference, `#${reference.toLowerCase()}`, reference.slice(1, 7)]) {
      expect(await found({ q })).toEqual(['direct'])
    }
    expect(await found({ q: reference.slice(3, 5) })).toContain('direct')
  })

  it('narrows by the days that the booked time touches, the model, the source and the state', async () => {
    expect(await found({ from: day(2), to: day(4) })).toEqual(['cancelled', 'direct'])
    expect(await found({ from: day(6) })).toEqual(['requested', 'cancelled'])
    expect(await found({ to: day(1) })).toEqual(['swapped'])
    expect(await found({ source: 'direct' })).toEqual(['direct'])
    expect(await found({ source: 'marketplace', car_model_id: cars[1].id })).toEqual(['requested'])
    expect(await found({ q: 'jose', state: 'picked_up', limit: 1 })).toEqual(['swapped'])
  })

  it('follows a renter who changes their name', async () => {
    await ok(server.marketplace.put(`/marketplace/renters/${made.cancelled.renter_id}`, { display_name: 'Xiaoming' }))
    expect([await found({ q: 'xiaoming' }), await found({ q: '小明' })]).toEqual([['cancelled'], []])
  })

  it('faults a bad filter', async () => {
    for (const [field, query] of [
      ['to', { from: day(2), to: day(1) }], ['source', { source: 'phone' }], ['order', { order: 'price' }],
      ['q', { q: 'a'.repeat(101) }],
    ]) {
      expect(await faultedFields(owner.get('/bookings').query(query))).toEqual([field])
    }
  })
})

it('finds the same whether few or many renters and plates match', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: ['K 1 RA', 'K 2 RA', 'K 3 RA', 'K 4 RA', 'K 5 RA', 'L 6 MU'] })
  for (const [index, name] of ['Wira', 'Tono', 'Wulan', 'Wira Wulan', 'Tono', 'Mutia'].entries()) {
    await directBooking(owner, car, at(0, `09:0${index}`), at(1), { customer: { name }, unit_id: car.units[index].id })
  }
  await server.sql(`
    insert into renters (id, display_name, name_key, member_since)
    select gen_random_uuid(), 'Wulan', 'wulan', '2027-01-01' from generate_series(1, 1000)`)

  const all = await find(owner, {})
  for (const q of ['wulan', 'wira', 'ra', 'mu', 'k', 'a', '1', 'n']) {
    const matches = ({ renter, plate, reference }) =>
      [renter.display_name, plate, reference].some((text) => foldText(text).includes(q))
    expect([q, idsOf(await find(owner, { q, limit: 2 }))]).toEqual([q, idsOf(all.filter(matches))])
  }
})

it('finds the names that the first release stored', async () => {
  const { now, bookings } = released()
  const site = await newSite()
  expect((await site.run(['restore', releasedBackup()])).code).toBe(0)
  const owner = await signInAgain(await site.serve({}, now), { email: 'owner@example.com' })
  expect(idsOf(await find(owner, { q: 'FOR-THE-OVERDUE' }))).toEqual([bookings['Waiting for the overdue car']])
}, 240_000)
