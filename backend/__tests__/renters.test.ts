import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { startTestServer } from '../../testing/server'
import { acceptedBooking, createCar, createOwner, createRenter, createStaff, jakarta, requestBooking, returnedBooking } from '../../testing/world'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const LATER = [jakarta('2027-04-10 10:00'), jakarta('2027-04-12 10:00')]

const openBusiness = async () => {
  const owner = await createOwner(server)
  return { owner, car: await createCar(owner) }
}

const rentalBy = ({ owner, car }, renter) => returnedBooking(server, owner, car, { renter_id: renter.id })

describe('GET /renters/:id', () => {
  it('opens only once the renter has asked this business for a car', async () => {
    const [here, elsewhere] = [await openBusiness(), await openBusiness()]
    const renter = await createRenter(server, { id_verified: true, phone: '+62 812 5550 1234', member_since: '2024-05-01', completed_count: 12, cancel_count: 1 })
    await requestBooking(server, elsewhere.car, ...LATER, { renter_id: renter.id })
    for (const id of [renter.id, randomUUID(), 'not-an-id']) {
      await here.owner.get(`/renters/${id}`).expect(404)
    }

    await requestBooking(server, here.car, ...LATER, { renter_id: renter.id })
    const staff = await createStaff(server, here.owner)
    expect(await ok(staff.get(`/renters/${renter.id}`))).toEqual({ ...renter, source: 'marketplace', rentals: [] })
  })

  it('lists the returned and cancelled bookings here, latest first', async () => {
    const here = await openBusiness()
    const renter = await createRenter(server)
    const renter_id = renter.id
    const returned = await rentalBy(here, renter)
    const cancelled = await acceptedBooking(server, here.owner, here.car, ...LATER, { renter_id })
    await ok(server.marketplace.post(`/marketplace/bookings/${cancelled.id}/cancel`))
    await acceptedBooking(server, here.owner, here.car, ...LATER, { renter_id })
    await ok(here.owner.post(`/bookings/${(await requestBooking(server, here.car, ...LATER, { renter_id })).id}/reject`, { reason: 'Full' }))
    await rentalBy(here, await createRenter(server))

    expect(await ok(here.owner.get(`/renters/${renter_id}`))).toMatchObject({
      completed_count: 1,
      cancel_count: 1,
      rentals: [{ id: cancelled.id, state: 'cancelled' }, { id: returned.id, state: 'returned', review: null, car: { model: 'Avanza' } }],
    })
  })

  it('counts other businesses\' ratings, and never gives their notes or rentals', async () => {
    const [here, elsewhere] = [await openBusiness(), await openBusiness()]
    const renter = await createRenter(server)
    const [ours, theirs] = [await rentalBy(here, renter), await rentalBy(elsewhere, renter)]
    await ok(here.owner.post('/reviews', { booking_id: ours.id, rating: 5, note: 'Spotless' }))
    await ok(elsewhere.owner.post('/reviews', { booking_id: theirs.id, rating: 2, note: 'Smoked in the car' }))

    const profile = await here.owner.get(`/renters/${renter.id}`)
    expect(profile.body).toMatchObject({ avg_rating: 3.5, rating_count: 2, completed_count: 2, rentals: [{ id: ours.id, review: { rating: 5, note: 'Spotless' } }] })
    for (const { text } of [profile, await here.owner.get(`/bookings/${ours.id}`), await server.marketplace.get(`/marketplace/bookings/${theirs.id}`)]) {
      expect(text).not.toContain('Smoked')
    }
  })
})

describe('POST /reviews', () => {
  const standing = async ({ owner }, renter) => {
    const { avg_rating, rating_count } = await ok(owner.get(`/renters/${renter.id}`))
    return [avg_rating, rating_count]
  }

  it('adds a rating by staff to the history that the marketplace sent', async () => {
    const here = await openBusiness()
    const renter = await createRenter(server, { avg_rating: 4.5, rating_count: 4 })
    const { id } = await rentalBy(here, renter)
    const staff = await createStaff(server, here.owner)
    const { body } = await staff.post('/reviews', { booking_id: id, rating: 2, note: '  ' }).expect(201)
    expect(body).toMatchObject({ booking_id: id, business_id: here.owner.business_id, renter_id: renter.id, rating: 2, note: null })
    expect(await standing(here, renter)).toEqual([4, 5])
  })

  it('keeps the exact mean over many ratings sent at once', async () => {
    const here = await openBusiness()
    const renter = await createRenter(server)
    const reviews = []
    for (const rating of [5, 4, 4, 1, 3, 5, 2, 5, 4, 4, 5, 1, 3]) {
      reviews.push({ booking_id: (await rentalBy(here, renter)).id, rating })
    }
    await Promise.all(reviews.map((review) => here.owner.post('/reviews', review).expect(201)))
    expect(await standing(here, renter)).toEqual([46 / 13, 13])
  })

  it('takes one review for a booking, also when several arrive at once', async () => {
    const here = await openBusiness()
    const renter = await createRenter(server)
    const { id } = await rentalBy(here, renter)
    const answers = await Promise.all([1, 2, 3, 4, 5].map((rating) => here.owner.post('/reviews', { booking_id: id, rating })))
    expect(answers.map((answer) => answer.status).sort()).toEqual([201, 409, 409, 409, 409])
    expect((await here.owner.post('/reviews', { booking_id: id, rating: 9 }).expect(409)).body.code).toBe('already_handled')
    expect(await standing(here, renter)).toEqual([answers.find((answer) => answer.status === 201).body.rating, 1])
  })

  it('refuses a bad rating, a booking that is not returned, and another business\'s', async () => {
    const here = await openBusiness()
    const renter = await createRenter(server)
    const { id } = await rentalBy(here, renter)
    for (const [field, value] of [['rating', 0], ['rating', 6], ['rating', 4.5], ['rating', '5'], ['rating', undefined], ['note', 'x'.repeat(1001)], ['booking_id', undefined]]) {
      const { body } = await here.owner.post('/reviews', { booking_id: id, rating: 5, [field]: value }).expect(422)
      expect(Object.keys(body.fields)).toEqual([field])
    }
    const upcoming = await acceptedBooking(server, here.owner, here.car, ...LATER, { renter_id: renter.id })
    expect((await here.owner.post('/reviews', { booking_id: upcoming.id, rating: 5 }).expect(422)).body.fields).toEqual({ booking_id: 'Only a returned booking can be rated' })
    await (await createOwner(server)).post('/reviews', { booking_id: id, rating: 1 }).expect(404)
    expect(await standing(here, renter)).toEqual([null, 0])
  })
})
