import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { BUSINESS, createOwner, newEmail, signInAgain, signUp } from '../../testing/world'
import { MINUTE, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

const invite = async (owner, { email }) => (await ok(owner.post('/staff/invite', { email }))).id
const openTo = async (user) => (await ok(user.get('/invitations'))).items
const answer = (user, id, word) => user.post(`/invitations/${id}/${word}`)
const statusesIn = async (owner) => (await ok(owner.get('/staff'))).items.map((member) => member.status).sort()

it('shows who invites, newest first, and takes nobody in at sign-in', async () => {
  const [first, second] = [await createOwner(server), await createOwner(server, { name: 'Bali Wheels', city: 'Kuta' })]
  const email = newEmail()
  const older = await invite(first, { email })
  await server.advanceClock(MINUTE)
  const newer = await invite(second, { email })

  const user = await signUp(server, email)
  expect(await signInAgain(server, user)).toMatchObject({ role: null, business_id: null })
  await user.get('/bookings').expect(403)
  expect(await openTo(user)).toEqual([
    { id: newer, business_name: 'Bali Wheels', business_city: 'Kuta', invited_by: second.email },
    { id: older, business_name: 'Mentari Rental', business_city: 'Jakarta', invited_by: first.email },
  ])
  expect(await openTo(first)).toEqual([])
})

it('makes staff of one who accepts, with the same token', async () => {
  const [owner, user] = [await createOwner(server), await signUp(server)]
  const id = await invite(owner, user)
  const { body } = await answer(user, id, 'accept').expect(200)
  expect(body).toMatchObject({ role: 'staff', business_id: owner.business_id, member_id: id })
  expect(await ok(user.get('/me'))).toEqual(body)
  await user.get('/bookings').expect(200)
  expect([await openTo(user), await statusesIn(owner)]).toEqual([[], ['active', 'active']])
  await answer(user, id, 'accept').expect(409)
  await answer(user, id, 'decline').expect(409)
})

it('leaves one who declines free to set up a business, and to be invited again', async () => {
  const [owner, user] = [await createOwner(server), await signUp(server)]
  const id = await invite(owner, user)
  expect((await answer(user, id, 'decline').expect(200)).body).toMatchObject({ role: null, business_id: null })
  expect([await openTo(user), await statusesIn(owner)]).toEqual([[], ['active']])
  await answer(user, id, 'accept').expect(404)
  await user.post('/business', BUSINESS).expect(201)

  const again = await invite(owner, user)
  await answer(user, again, 'accept').expect(409)
  expect(await ok(answer(user, again, 'decline'))).toMatchObject({ role: 'owner' })
})

it('finds no invitation that is another\'s, withdrawn, or from a business that has closed', async () => {
  const [owner, closing, user] = [await createOwner(server), await createOwner(server), await signUp(server)]
  const [withdrawn, closed] = [await invite(owner, user), await invite(closing, user)]
  await ok(owner.delete(`/staff/${withdrawn}`))
  await ok(closing.post('/deletion-requests'))
  expect(await openTo(user)).toEqual([])
  for (const id of [await invite(owner, { email: newEmail() }), withdrawn, closed, randomUUID()]) {
    await answer(user, id, 'accept').expect(404)
    await answer(user, id, 'decline').expect(404)
  }
})

it('gives one business to a user who accepts two and sets up a third at once', async () => {
  const user = await signUp(server)
  const ids = [await invite(await createOwner(server), user), await invite(await createOwner(server), user)]
  const answers = await Promise.all([...ids.map((id) => answer(user, id, 'accept')), user.post('/business', BUSINESS)])
  const outcomes = tally(await Promise.all(answers.map(outcome)))
  expect([{ 200: 1, already_handled: 1, invalid: 1 }, { 201: 1, already_handled: 2 }]).toContainEqual(outcomes)
})

it('repeats the answer to an acceptance that is sent again with its key', async () => {
  const user = await signUp(server)
  const id = await invite(await createOwner(server), user)
  const send = () => ok(answer(user, id, 'accept').set('Idempotency-Key', 'join'))
  expect(await send()).toEqual(await send())
})
