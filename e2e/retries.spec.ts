// Each write loses its answer after the server has acted. Its retry must change nothing more, and end as a success.
import { randomUUID } from 'node:crypto'
import { picture } from '../testing/chat'
import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { directBooking } from '../testing/direct'
import {
  acceptedBooking, createCar, createOwner, createStaff, newEmail, requestBooking, returnedBooking, signUp,
} from '../testing/world'
import { expect } from './fixtures'
import { test as base, WAYS_TO_LOSE } from './proxy'

const PLATES = ['B 1111 AA', 'B 2222 BB']

const test = base.extend({
  /** What a row's steps work with: an owner with one car of two units, and the page. */
  yard: async ({ app, page, server }, use) => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { plates: PLATES })
    const accepted = (from = at(0, '09:30'), to = at(2)) =>
      acceptedBooking(server, owner, car, from, to, { unit_id: car.units[0].id })
    const cards = page.getByTestId(/^booking-[\da-f-]{36}$/).filter({ visible: true })
    const segment = (name) => page.getByRole('tab', { name }).click()
    await use({
      app, page, server, owner, car, accepted,
      requested: () => requestBooking(server, car, at(3), at(4)),
      pickedUp: async () => ok(owner.post(`/bookings/${(await accepted()).id}/pickup`, { odometer_out: 1000 })),
      open: (path) => app.open(owner, path),
      confirm: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
      free: (offset) => page.getByTestId(`day-${day(offset)}`).filter({ visible: true }).getByTestId('free'),
      /** Opens the only booking of a list, which is then cached and must not stay as it was. */
      openFrom: async (list) => {
        await app.open(owner, 'bookings')
        await segment(list)
        await app.button(/Sari Wulandari/).click()
      },
      expectMoved: async (from, to, text) => {
        await app.button('Back').click()
        await segment(from)
        await expect(app.button(/Sari Wulandari/)).toHaveCount(from === to ? 1 : 0)
        await segment(to)
        await expect(cards.getByRole('button', { name: /Sari Wulandari/ })).toContainText([text])
      },
    })
  },
})

const editDays = async ({ app, page, car, open }) => {
  await open(`cars/${car.id}/allotment`)
  await app.button('Edit days').click()
  await page.getByRole('tab', { name: 'Close all' }).click()
}

const openChange = async ({ server, accepted, openFrom }) => {
  const { id } = await accepted(at(3), at(4))
  const change = { id: randomUUID(), start_at: at(3), end_at: at(6) }
  await ok(server.marketplace.post(`/marketplace/bookings/${id}/changes`, change))
  await openFrom('Requests')
}

/**
 * `call` is the write. `reach` goes up to the tap that sends it, and `send` is that tap. A write with `again` has no
 * Retry button, so the user repeats the tap. `shows` checks the screens afterwards.
 */
const WRITES = {
  'accept a request': {
    call: /^POST .*\/accept$/,
    reach: (yard) => yard.requested().then(() => yard.openFrom('Requests')),
    send: ({ app }) => app.button('Accept').click(),
    shows: async ({ app, expectMoved }) => {
      await expect(app.text(/^Accepted on B/)).toBeVisible()
      await expectMoved('Requests', 'Upcoming', 'Accepted')
    },
  },
  'reject a request': {
    call: /^POST .*\/reject$/,
    reach: async ({ app, requested, openFrom }) => {
      await requested()
      await openFrom('Requests')
      await app.button('Reject').click()
      await app.fill({ Reason: 'No driver' })
    },
    send: ({ app }) => app.button('Reject request').click(),
    shows: ({ expectMoved }) => expectMoved('Requests', 'Past', 'Rejected'),
  },
  'hand a car over': {
    call: /^POST .*\/pickup$/,
    reach: async ({ app, accepted, openFrom }) => {
      await accepted()
      await openFrom('Upcoming')
      await app.button('Mark Picked Up').click()
      await app.fill({ Odometer: '1000' })
    },
    send: ({ app }) => app.button('Confirm pickup').click(),
    shows: ({ expectMoved }) => expectMoved('Upcoming', 'Ongoing', 'Picked up'),
  },
  'take a car back': {
    call: /^POST .*\/return$/,
    reach: async ({ app, pickedUp, openFrom }) => {
      await pickedUp()
      await openFrom('Ongoing')
      await app.button('Mark Returned').click()
      await app.fill({ Odometer: '1200' })
    },
    send: ({ app }) => app.button('Confirm return').click(),
    shows: ({ expectMoved }) => expectMoved('Ongoing', 'Past', 'Returned'),
  },
  'cancel a booking': {
    call: /^POST .*\/cancel$/,
    reach: async ({ app, accepted, openFrom }) => {
      await accepted(at(3), at(4))
      await openFrom('Upcoming')
      await app.button('Cancel').click()
    },
    send: ({ app }) => app.button('Cancel booking').click(),
    shows: ({ expectMoved }) => expectMoved('Upcoming', 'Past', 'Cancelled'),
  },
  'change a booking\'s unit': {
    call: /^POST .*\/unit$/,
    reach: async ({ app, accepted, openFrom }) => {
      await accepted(at(3), at(4))
      await openFrom('Upcoming')
      await app.button('Change').click()
    },
    send: ({ confirm }) => confirm('Change unit'),
    shows: ({ expectMoved }) => expectMoved('Upcoming', 'Upcoming', PLATES[1]),
  },
  'rescue an at-risk booking': {
    call: /^POST .*\/unit$/,
    reach: async ({ accepted, owner, car, open }) => {
      await accepted(at(3), at(4))
      await ok(owner.patch(`/cars/${car.id}/units/${car.units[0].id}`, { status: 'maintenance' }))
      await open('')
    },
    send: ({ app }) => app.button(`Move to ${PLATES[1]}`).click(),
    shows: async ({ app }) => {
      await expect(app.text(`Moved to ${PLATES[1]}`)).toBeVisible()
      await expect(app.text('Nothing needs you right now')).toBeVisible()
    },
  },
  'swap a car': {
    call: /^POST .*\/swap$/,
    reach: async ({ app, pickedUp, openFrom }) => {
      await pickedUp()
      await openFrom('Ongoing')
      await app.button('Swap').click()
      await app.button('Next').click()
      await app.fill({ [`Odometer of ${PLATES[0]}`]: '1010', [`Odometer of ${PLATES[1]}`]: '500' })
    },
    send: ({ confirm }) => confirm('Swap car'),
    shows: ({ app, expectMoved }) =>
      app.button('Keep on sale').click().then(() => expectMoved('Ongoing', 'Ongoing', PLATES[1])),
  },
  'correct a handover': {
    call: /^PATCH .*\/handover$/,
    reach: async ({ app, pickedUp, open }) => {
      await open(`bookings/${(await pickedUp()).id}`)
      await app.button('Correct').click()
      await app.fill({ Notes: 'Scratch on the door' })
    },
    send: ({ confirm }) => confirm('Save'),
    shows: ({ app }) => expect(app.text('Handover corrected')).toBeVisible(),
  },
  'undo a pickup': {
    call: /^POST \/bookings\/.*\/undo$/,
    reach: async ({ app, pickedUp, openFrom }) => {
      await pickedUp()
      await openFrom('Ongoing')
      await app.button(/^More/).click()
      await app.button(/^Undo pickup/).click()
    },
    send: ({ confirm }) => confirm('Undo pickup'),
    shows: ({ expectMoved }) => expectMoved('Ongoing', 'Upcoming', 'Accepted'),
  },
  'change the dates': {
    call: /^POST .*\/dates$/,
    reach: async ({ app, accepted, openFrom }) => {
      await accepted(at(3), at(4))
      await openFrom('Upcoming')
      await app.button('Change dates').click()
      await app.field('End').fill(day(6))
    },
    send: ({ confirm }) => confirm('Save dates'),
    shows: ({ expectMoved }) => expectMoved('Upcoming', 'Upcoming', '9 Mar'),
  },
  'accept a renter\'s new dates': {
    call: /^POST .*\/changes\/.*\/accept$/,
    reach: openChange,
    send: ({ app }) => app.button('Accept new dates').click(),
    shows: ({ expectMoved }) => expectMoved('Requests', 'Upcoming', '9 Mar'),
  },
  'reject a renter\'s new dates': {
    call: /^POST .*\/changes\/.*\/reject$/,
    reach: (yard) => openChange(yard).then(() => yard.app.button('Reject').click()),
    send: ({ confirm }) => confirm('Reject new dates'),
    shows: ({ expectMoved }) => expectMoved('Requests', 'Upcoming', '7 Mar'),
  },
  'enter a direct booking': {
    call: /^POST \/bookings$/,
    reach: async ({ app, page, open }) => {
      await open(`new-booking?date=${day(2)}`)
      await page.getByRole('radio', { name: /Toyota Avanza/ }).click()
      await app.fill({ Name: 'Wayan' })
    },
    send: ({ app }) => app.button(/^Save · /).click(),
    shows: async ({ app, owner }) => {
      await expect(app.text('Booking Detail')).toBeVisible()
      expect((await ok(owner.get('/bookings'))).items).toHaveLength(1)
    },
  },
  'edit a customer': {
    call: /^PATCH \/customers\//,
    reach: async ({ app, owner, car, open }) => {
      await open(`renters/${(await directBooking(owner, car, at(3), at(4))).renter_id}`)
      await app.button('Edit name or phone').click()
      await app.fill({ Name: 'Budi Santosa' })
    },
    send: ({ confirm }) => confirm('Save'),
    shows: ({ page }) => expect(page.getByRole('heading', { name: 'Budi Santosa' })).toBeVisible(),
  },
  'rate a renter': {
    call: /^POST \/reviews$/,
    reach: async ({ app, page, server, owner, car, open }) => {
      await open(`renters/${(await returnedBooking(server, owner, car)).renter_id}`)
      await app.button('Rate this rental').click()
      await page.getByRole('radio', { name: '4 of 5' }).click()
    },
    send: ({ confirm }) => confirm('Save'),
    shows: ({ page }) => expect(page.getByRole('group', { name: '1 rating: 4.0' })).toBeVisible(),
  },
  'add a car': {
    call: /^POST \/cars$/,
    reach: async ({ app, open }) => {
      await open('fleet')
      await app.button('Add a car').click()
      await app.fill({ Make: 'Honda', Model: 'Brio', Year: '2023', Seats: '5', 'Daily price': '350000', 'Plate numbers': 'B 3 C' })
    },
    send: ({ app }) => app.button('Save').click(),
    shows: ({ app }) => expect(app.button(/Honda Brio/)).toContainText(['1 unit available today']),
  },
  'edit a car': {
    call: /^PATCH \/cars\/[^/]+$/,
    reach: async ({ app, open }) => {
      await open('fleet')
      await app.button(/Toyota Avanza/).click()
      await app.button('Edit car').click()
      await app.fill({ Model: 'Veloz' })
    },
    send: ({ app }) => app.button('Save').click(),
    shows: async ({ app }) => {
      await expect(app.button('Edit car')).toBeVisible()
      await app.button('Back').click()
      await expect(app.button(/^Toyota/)).toContainText(['Veloz'])
    },
  },
  'upload a photo': {
    call: /^POST \/uploads$/,
    reach: ({ car, open }) => open(`car-form/${car.id}`),
    send: async ({ app, page }) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.button('Add photos').click()])
      await chooser.setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer: await picture().jpeg().toBuffer() })
    },
    shows: ({ app }) => expect(app.text('1 / 8')).toBeVisible(),
  },
  'hide a car': {
    call: /^PATCH \/cars\/[^/]+$/,
    again: true,
    reach: ({ car, open }) => open(`cars/${car.id}`),
    send: ({ page }) => page.getByRole('switch', { name: 'Shown to renters' }).click(),
    shows: ({ page }) => expect(page.getByRole('switch', { name: 'Shown to renters' })).not.toBeChecked(),
  },
  'delete a car': {
    call: /^DELETE \/cars\//,
    again: true,
    reach: ({ app, open }) => open('fleet').then(() => app.button(/Toyota Avanza/).click()),
    send: ({ app, confirm }) => app.button('Delete car').click().then(() => confirm('Delete')),
    shows: ({ app }) => expect(app.text('Add your first car')).toBeVisible(),
  },
  'add a unit': {
    call: /^POST .*\/units$/,
    reach: async ({ app, car, open }) => {
      await open(`cars/${car.id}`)
      await app.button('Add unit').click()
      await app.fill({ 'Plate number': 'B 3333 CC' })
    },
    send: ({ confirm }) => confirm('Save'),
    shows: ({ app }) => expect(app.text('3 units available today')).toBeVisible(),
  },
  'start maintenance': {
    call: /^PATCH .*\/units\//,
    reach: ({ app, car, open }) => open(`cars/${car.id}`).then(() => app.button(/B 1111 AA/).click()),
    send: ({ app }) => app.button(/Start maintenance/).click(),
    shows: ({ app }) => expect(app.text('1 unit available today')).toBeVisible(),
  },
  'close a day': {
    call: /^PUT .*\/allotment$/,
    reach: editDays,
    send: ({ app }) => app.button('Save').click(),
    // Had the retry made a second edit, Undo would only bring the first one back.
    shows: async ({ app, free }) => {
      await app.button('Undo').click()
      await expect(free(0)).toHaveText('2')
    },
  },
  'undo an edit': {
    call: /^POST \/allotment\/edits\//,
    reach: (yard) => editDays(yard).then(() => yard.app.button('Save').click()),
    send: ({ app }) => app.button('Undo').click(),
    shows: ({ free }) => expect(free(0)).toHaveText('2'),
  },
  'close the whole fleet': {
    call: /^PUT \/allotment$/,
    reach: ({ page, open }) => open('fleet/edit').then(() => page.getByRole('tab', { name: 'Close all' }).click()),
    send: ({ app }) => app.button('Save').click(),
    shows: async ({ app, free }) => {
      await expect(app.button('Undo')).toBeVisible()
      await expect(free(0)).toHaveText('0')
    },
  },
  'block a unit': {
    call: /^POST .*\/blocks$/,
    reach: async ({ app, page, car, open }) => {
      await open(`cars/${car.id}/allotment`)
      await app.button('Block unit').click()
      await page.getByRole('radio', { name: PLATES[0] }).click()
      await expect(app.text('No booking is affected.')).toBeVisible()
    },
    send: ({ app }) => app.button('Save').click(),
    shows: async ({ app, free }) => {
      await expect(free(0)).toHaveText('1')
      await expect(app.text(`${PLATES[0]} · Service`)).not.toHaveCount(0)
    },
  },
  'edit a block': {
    call: /^PATCH .*\/blocks\//,
    reach: async ({ app, owner, car, open }) => {
      const block = await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day(2), to: day(2) }))
      await open(`cars/${car.id}/allotment`)
      await app.text(`${block.plate} · Service`).click()
      await app.button('Edit block').click()
      await app.field('To').fill(day(3))
    },
    send: ({ app }) => app.button('Save').click(),
    shows: ({ free }) => expect(free(3)).toHaveText('1'),
  },
  'remove a block': {
    call: /^DELETE .*\/blocks\//,
    reach: async ({ app, owner, car, open }) => {
      await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day(2), to: day(2), reason: 'repair' }))
      await open(`cars/${car.id}/allotment`)
      await app.text(`${PLATES[0]} · Repair`).click()
    },
    send: ({ app }) => app.button('Remove block').click(),
    shows: ({ free }) => expect(free(2)).toHaveText('2'),
  },
  'set up a business': {
    call: /^POST \/business$/,
    reach: async ({ app, server }) => {
      await app.open(await signUp(server))
      await app.fill({ 'Business name': 'Surya', 'Phone number': '081255501234', City: 'Bogor', 'Pickup address': 'Jl. Raya 1' })
    },
    send: ({ app }) => app.button('Save').click(),
    shows: ({ app }) => expect(app.text('Pending Review')).toBeVisible(),
  },
  'edit the business': {
    call: /^PATCH \/business$/,
    reach: ({ app, open }) => open('settings/business').then(() => app.fill({ 'Business name': 'Surya Rental' })),
    send: ({ app }) => app.button('Save').click(),
    shows: ({ page }) => expect(page.getByRole('heading', { name: 'Surya Rental' })).toBeVisible(),
  },
  'set a selling rule': {
    call: /^PATCH \/business$/,
    reach: ({ page, open }) => open('settings/selling').then(() => page.getByRole('switch', { name: 'Notice' }).click()),
    send: ({ app }) => app.button('Save').click(),
    shows: ({ app }) => expect(app.tab('Home')).toBeVisible(),
  },
  'join a business': {
    call: /^POST \/invitations\/.*\/accept$/,
    reach: async ({ app, server, owner }) => {
      const user = await signUp(server)
      await ok(owner.post('/staff/invite', { email: user.email }))
      await app.open(user)
    },
    send: ({ app }) => app.button('Join').click(),
    shows: ({ page }) => expect(page.getByRole('heading', { name: 'Mentari Rental' })).toBeVisible(),
  },
  'invite staff': {
    call: /^POST \/staff\/invite$/,
    reach: async ({ app, open }) => {
      await open('settings/staff')
      await app.button('Invite by e-mail').click()
      await app.fill({ 'E-mail': newEmail() })
    },
    send: ({ confirm }) => confirm('Send'),
    shows: ({ app }) => expect(app.text('Invited, has not joined yet')).toHaveCount(1),
  },
  'remove staff': {
    call: /^DELETE \/staff\//,
    again: true,
    reach: ({ server, owner, open }) => createStaff(server, owner).then(() => open('settings/staff')),
    send: ({ app, confirm }) => app.button(/^Remove user-/).click().then(() => confirm('Remove')),
    shows: ({ app }) => expect(app.button(/^Remove user-/)).toHaveCount(0),
  },
  'change the language': {
    call: /^PATCH \/me$/,
    again: true,
    reach: ({ open }) => open('settings'),
    send: ({ page }) => page.getByRole('radio', { name: 'Bahasa Indonesia' }).click(),
    shows: ({ app }) => expect(app.button('Ajukan Penghapusan Data')).toBeVisible(),
  },
}

Object.entries(WRITES).forEach(([name, { call, again, reach, send, shows }], index) => {
  const loss = WAYS_TO_LOSE[index % WAYS_TO_LOSE.length]

  test(`${name}: the retry of a lost answer (${loss}) takes effect once`, async ({ app, network, yard }) => {
    await reach(yard)
    // Held reads use up the browser's six connections, so those of the app's start must be over.
    await expect.poll(() => network.callsTo(/^(POST \/devices|GET \/invitations)$/)).not.toEqual([])
    await expect.poll(() => network.calls.filter(({ status }) => !status)).toEqual([])
    // With the news held back, only the retry can tell the screen what happened.
    network.fate = (made) => call.test(made) && (network.holdNews() ?? loss)
    await send(yard)
    await expect(app.text(/^(No answer from the server|Server tidak menjawab)/)).toBeVisible()

    network.fate = () => undefined
    const lost = network.callsTo(call).length
    await (again ? send(yard) : app.button('Retry').click())
    await expect.poll(() => network.callsTo(call)[lost]?.status).toBeLessThan(300)
    const [first, ...repeats] = network.callsTo(call).map(({ key, body }) => ({ key, body }))
    expect(first.key).toBeTruthy()
    expect(repeats).toEqual(repeats.map(() => first))

    network.mend()
    await shows(yard)
    await expect(app.text(/Already handled|Duplicate plate|no longer exists/)).toHaveCount(0)
  })
})
