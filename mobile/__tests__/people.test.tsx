import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openURL } from 'expo-linking'
import { Platform } from 'react-native'
import { ok } from '../../testing/client'
import { createCar, createOwner, createRenter, createStaff, jakarta, requestBooking, returnedBooking } from '../../testing/world'
import { device, fill, press, renderApp, server, setNetwork } from './support/app'

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))

const openRenter = async (fields?) => {
  const owner = await createOwner(server)
  const renter = await createRenter(server, fields)
  const booking = await returnedBooking(server, owner, await createCar(owner), { renter_id: renter.id })
  await renderApp(owner, 'RenterProfile', { id: renter.id })
  return { owner, booking }
}

/** `press` would wait for the first tap's handler, which lasts until its question is answered. */
const confirmed = async (name, answer) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
  await press(answer)
}

describe('Renter Profile', () => {
  it('opens the dialler with the bare number, and says so when there is none', async () => {
    await openRenter({ phone: '+62 (812) 5550-1234' })
    await press('Call +62 (812) 5550-1234')
    expect(openURL).toHaveBeenLastCalledWith('tel:+6281255501234')

    openURL.mockRejectedValueOnce(new Error('No app handles tel:'))
    await press(/^Call/)
    await screen.findByText('This device cannot make calls')
  })

  it('keeps a rating that did not arrive, for Retry', async () => {
    const { owner, booking } = await openRenter()
    await press('Rate this rental')
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull()
    await press('4 of 5', 'radio')
    await fill({ 'Note (optional)': 'On time' })
    device.lose = (call) => call === 'POST /reviews' && 'request'
    await press('Save')
    await screen.findByRole('button', { name: 'Retry' })
    device.lose = () => undefined
    await press('Retry')
    await screen.findByText('Rating saved')
    expect((await ok(owner.get(`/bookings/${booking.id}`))).review).toEqual({ rating: 4, note: 'On time' })
  })
})

describe('Settings', () => {
  const SAVED_AS_OFF = Platform.select({ ios: { value: false, disabled: false }, android: { on: false, enabled: true } })
  const mailSwitch = () => screen.getByLabelText('Requests by e-mail')

  it('saves a switch, and takes back a change that fails', async () => {
    const owner = await createOwner(server)
    await renderApp(owner, 'Settings')
    fireEvent(mailSwitch(), 'valueChange', false)
    await waitFor(() => expect(mailSwitch().props).toMatchObject(SAVED_AS_OFF))
    expect((await ok(owner.get('/me'))).notifications).toEqual({ requests: true, messages: true, request_emails: false })

    device.lose = (call) => call === 'PATCH /me' && 'request'
    fireEvent(mailSwitch(), 'valueChange', true)
    await screen.findByText(/^No answer from the server/)
    await waitFor(() => expect(mailSwitch().props).toMatchObject(SAVED_AS_OFF))

    await press('Bahasa Indonesia', 'radio')
    await screen.findByRole('radio', { name: 'English', checked: true })
    expect(device.calls.filter((call) => call === 'PATCH /me')).toHaveLength(3)
  })

  it('allows only signing out while offline', async () => {
    await renderApp(await createOwner(server), 'Settings')
    await setNetwork(false)
    await screen.findByRole('button', { name: 'Request Data Deletion', disabled: true })
    expect(screen.getByRole('radio', { name: 'Bahasa Indonesia' })).toBeDisabled()
    await press(/^Sign out/)
    await screen.findByRole('button', { name: 'Sign in' })
  })

  it('lets staff of a busy business leave, and then ask for deletion', async () => {
    const owner = await createOwner(server)
    await requestBooking(server, await createCar(owner), jakarta('2027-03-10 10:00'), jakarta('2027-03-12 10:00'))
    const staff = await createStaff(server, owner)
    await renderApp(staff, 'Settings')
    await confirmed('Request Data Deletion', 'Delete my data')
    await screen.findByText(/Leave it first/)

    await confirmed('Leave this business', 'Leave')
    await screen.findByLabelText('Business name')
    await confirmed('Request Data Deletion', 'Delete my data')
    await screen.findByRole('button', { name: 'Sign in' })
    expect((await ok(server.admin.get('/admin/deletion-requests'))).items).toMatchObject([{ email: staff.email, status: 'received' }])
  })
})

test('a phone that was away keeps nothing of a business that its user has left for another', async () => {
  const [first, second] = [await createOwner(server), await createOwner(server, { name: 'Bali Wheels' })]
  await createCar(first)
  const staff = await createStaff(server, first)
  const cache = () => AsyncStorage.getItem('cache')
  await renderApp(staff, 'Fleet')
  await waitFor(async () => expect(await cache()).toContain('Avanza'))

  await setNetwork(false)
  await ok(first.delete(`/staff/${staff.member_id}`))
  const invitation = await ok(second.post('/staff/invite', { email: staff.email }))
  await ok(staff.post(`/invitations/${invitation.id}/accept`))
  await setNetwork(true)
  await waitFor(async () => expect(await cache()).toContain('Bali Wheels'))
  expect(await cache()).not.toMatch(/Avanza|Mentari/)
})
