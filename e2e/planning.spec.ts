import { at } from '../testing/days'
import { createCar, createStaff, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'
import { by, fleetOf, read } from './rentals'

const [A, B] = ['B 1111 AA', 'B 2222 BB']
const INNOVA = { model: 'Innova', daily_price: 700_000, plates: ['B 7777 UP'] }
const BRIO = { make: 'Honda', model: 'Brio', seats: 5, daily_price: 300_000, plates: ['B 5555 LO'] }

test('one tap on Home gets a waiting renter a car, and moves the later booking that was in its way', async ({
  app, clock, page, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A, B)
  await handOver(await book(0, at(0, '09:00'), at(1, '09:00'), 'Overdue Oki'))
  const waiting = await book(0, at(1, '12:30'), at(5), 'Waiting Wati')
  const later = await book(1, at(4), at(6), 'Later Lina')
  await clock.set(at(1, '12:00'))
  await app.open(owner)

  const card = page.getByTestId(`booking-${waiting.id}`)
  await expect(card).toContainText('At risk')
  await expect(card).toContainText(`${A} is still out with a late renter, due 09:00.`)
  await expect(card).toContainText(new RegExp(`Later Lina.*${B} → ${A}`))
  await app.button(`Move to ${B}`).click()
  await expect(app.text(`Moved to ${B}`)).toBeVisible()
  expect(await read(owner, waiting)).toMatchObject({ plate: B, at_risk: false })
  expect(await read(owner, later)).toMatchObject({ plate: A, at_risk: false })
  await expect(page.getByRole('heading', { name: 'At risk' })).toBeHidden()
})

test('the unit picker says why a unit has a caution, and points out twin plates', async ({
  app, clock, page, server,
}) => {
  const { owner, car, book, handOver } = await fleetOf(server, A, B, 'B 3333 CC', 'B 4444 DD')
  const makeTwin = 'update car_units set plate = $1, plate_key = $2, twin_no = 1 where id = $3'
  await server.sql(makeTwin, ['B-3333-CC', 'B3333CC', car.units[3].id])
  await handOver(await book(0, at(0, '09:00'), at(1, '09:00')))
  await book(1, at(1, '21:00'), at(2, '10:00'))
  await clock.set(at(1, '20:00'))
  const request = await requestBooking(server, car, at(2, '11:00'), at(3))
  await app.open(owner, `bookings/${request.id}`)
  await app.button('Change').click()

  await expect(page.getByRole('radio')).toHaveText([
    /Best fit.*Same plate as B.3333.CC/, /Same plate as B.3333.CC/,
    /B 2222 BB.*Back at 10:00 that day/, /B 1111 AA.*Still out, due 09:00/,
  ])
  await page.getByRole('radio', { name: A }).click()
  await expect(app.text('Still out, due 09:00')).toBeVisible()
  await app.button('Accept').click()
  await expect(app.text(`Accepted on ${A}`)).toBeVisible()
})

test('a plan that avoids a same-day changeover is offered first, and the plain unit stays a choice', async ({
  app, page, server,
}) => {
  const { owner, car, book } = await fleetOf(server, A, B)
  const others = [await book(0, at(5), at(7), 'Early Eka'), await book(1, at(8), at(9), 'Later Lina')]
  const request = await requestBooking(server, car, at(7, '12:00'), at(8, '18:00'))
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text('It fits if 1 booking changes unit')).toBeVisible()

  await app.button('Change').click()
  await page.getByRole('radio', { name: /Back at 10:00 that day/ }).click()
  await expect(app.button('Accept')).toBeVisible()
  await expect(app.text('It fits if 1 booking changes unit')).toBeHidden()
  await app.button('Change').click()
  await page.getByRole('radio', { name: /After 1 booking changes unit/ }).click()
  await app.button('Accept and move 1 booking').click()
  await expect(app.text(/^Accepted on/)).toBeVisible()
  const [accepted, early, later] = await Promise.all([request, ...others].map((booking) => read(owner, booking)))
  expect(early.plate).toBe(later.plate)
  expect(accepted.plate).not.toBe(early.plate)
})

test('"No unit free" names who is in the way, and offers upgrades only, at the agreed price', async ({
  app, page, server,
}) => {
  const { owner, car, book } = await fleetOf(server, A)
  const innova = await createCar(owner, INNOVA)
  await createCar(owner, BRIO)
  await book(0, at(5), at(8), 'Budi Santoso')
  const request = await requestBooking(server, car, at(6), at(7))
  await app.open(owner, `bookings/${request.id}`)
  await app.button('Accept').click()
  await expect(page.getByRole('alert')).toContainText(new RegExp(`No unit free.*Budi Santoso · ${A}`))

  await app.button('Offer an upgrade').click()
  await expect(page.getByRole('radio')).toHaveText([/B 7777 UP.*Upgrade.*Toyota Innova/])
  await app.button('Accept with upgrade').click()
  await expect(app.text('Instead of Toyota Avanza')).toBeVisible()
  expect(await read(owner, request))
    .toMatchObject({ state: 'accepted', car_model_id: innova.id, requested_car_model_id: car.id, total: request.total })
})

test('an at-risk booking is offered the other models, and a lesser one only once its renter has agreed', async ({
  app, clock, page, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A)
  await createCar(owner, INNOVA)
  await createCar(owner, BRIO)
  await handOver(await book(0, at(0, '09:00'), at(0, '18:00'), 'Overdue Oki'))
  const waiting = await book(0, at(1), at(3), 'Waiting Wati')
  await clock.set(at(1, '09:30'))
  await app.open(owner)
  await app.button('Offer another model').click()
  await expect(page.getByRole('radio')).toHaveText([/Upgrade/, /Lesser model/])
  await page.getByRole('radio', { name: 'B 5555 LO' }).click()

  await app.button('Change unit').click()
  await expect(app.text('Has Waiting Wati agreed?')).toBeVisible()
  await app.button('Not yet').click()
  expect((await read(owner, waiting)).plate).toBe(A)
  await app.button('Change unit').click()
  await app.button('Yes, agreed').click()
  await expect(app.text('Moved to B 5555 LO')).toBeVisible()
  expect(await read(owner, waiting)).toMatchObject({ at_risk: false, total: waiting.total })
})

test('where only the whole-day rule refuses, the app says so, and leads the owner to the turnaround', async ({
  app, page, server,
}) => {
  const { owner, car, book } = await fleetOf(server, A)
  await book(0, at(5), at(7))
  const request = await requestBooking(server, car, at(7, '15:00'), at(9), await by(server, 'Budi Santoso'))
  await app.open(await createStaff(server, owner), `bookings/${request.id}`)
  await expect(app.text('The owner can allow same-day rentals.')).toBeVisible()

  await app.open(owner, `bookings/${request.id}`)
  await app.button('Accept').click()
  await expect(page.getByRole('alert')).toContainText(new RegExp(`No unit free${A} is back at 10:00`))
  await app.button('Allow same-day rentals').click()
  await page.getByRole('switch').first().click()
  await app.button('Save').click()
  await app.button('Accept').click()
  await expect(app.text(`Accepted on ${A}`)).toBeVisible()
})

test('a swap that needs a move shows it first, and makes it', async ({ app, clock, page, server }) => {
  const { owner, book, handOver } = await fleetOf(server, A, B)
  const out = await handOver(await book(0, at(0, '09:00'), at(4)))
  const later = await book(1, at(3), at(6), 'Later Lina')
  await clock.set(at(1))
  await app.open(owner, `bookings/${out.id}`)
  await app.button('Swap').click()
  await expect(page.getByTestId('dialog')).toContainText(new RegExp(`Later Lina.*${B} → ${A}`))
  await app.button('Next').click()
  await app.fill({ [`Odometer of ${A}`]: '45300', [`Odometer of ${B}`]: '7000' })
  await app.button('Swap car').click()
  await expect(app.text(`Block ${A}?`)).toBeVisible()
  expect([(await read(owner, out)).plate, (await read(owner, later)).plate]).toEqual([B, A])
})

test('a car that breaks down is swapped for another model, at the agreed price', async ({ app, clock, page, server }) => {
  const { owner, book, handOver } = await fleetOf(server, A)
  await createCar(owner, INNOVA)
  const out = await handOver(await book(0, at(0, '09:00'), at(4)))
  await clock.set(at(1))
  await app.open(owner, `bookings/${out.id}`)
  await app.button('Swap').click()
  await page.getByRole('radio', { name: 'B 7777 UP' }).click()
  await app.button('Next').click()
  await app.fill({ [`Odometer of ${A}`]: '45300', 'Odometer of B 7777 UP': '7000' })
  await app.button('Swap car').click()
  await expect(app.text(`Block ${A}?`)).toBeVisible()
  expect(await read(owner, out)).toMatchObject({ plate: 'B 7777 UP', car: { model: 'Innova' }, total: out.total })
})
