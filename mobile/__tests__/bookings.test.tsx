import { screen } from '@testing-library/react-native'
import { ok } from '../../testing/client'
import { acceptedBooking, createCar, createOwner, createStaff, jakarta, requestBooking } from '../../testing/world'
import { device, fill, navigate, press, renderApp, server, setNetwork } from './support/app'

const FROM = jakarta('2027-03-03 09:30')
const TO = jakarta('2027-03-05 09:30')

const read = (member, { id }) => ok(member.get(`/bookings/${id}`))

const pendingRequest = async (plates = ['B 1111 AA', 'B 2222 BB']) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates })
  return { owner, car, request: await requestBooking(server, car, FROM, TO) }
}

const openRequest = async (member, { id }) => {
  await renderApp(member, 'BookingDetail', { id })
  await screen.findByTestId('unit-plate')
}

const sent = (action) => device.calls.filter((call) => call.startsWith('POST') && call.endsWith(action))

describe('accepting', () => {
  test('from Home, on a unit of the user\'s choice, with a vibration', async () => {
    const { owner, request } = await pendingRequest()
    await renderApp(owner)
    await press(/Sari Wulandari/)
    await press('Change')
    await press(/B 2222 BB/, 'radio')
    await press('Accept')
    await screen.findByText('Accepted on B 2222 BB')
    expect(await read(owner, request)).toMatchObject({ state: 'accepted', plate: 'B 2222 BB' })
    expect(device.haptics).toEqual(['success'])
  })

  test('among many units, shows the best few, and finds any other by its plate', async () => {
    const { owner, request } = await pendingRequest(Array.from({ length: 45 }, (_, index) => `B ${1001 + index} AA`))
    await openRequest(owner, request)
    await press('Change')
    await press('Show 20 more')
    expect(screen.getAllByRole('radio')).toHaveLength(40)
    await fill({ 'Search by name or plate': 'b1045' })
    expect(screen.getAllByRole('radio')).toHaveLength(2)
    await press(/B 1045 AA/, 'radio')
    await press('Accept')
    await screen.findByText('Accepted on B 1045 AA')
  })

  test('"No unit free" names the full days, and goes once there is room', async () => {
    const { owner, car, request } = await pendingRequest(['B 1111 AA'])
    const rival = await acceptedBooking(server, owner, car, jakarta('2027-03-05 08:00'), jakarta('2027-03-06 08:00'))
    await renderApp(owner, 'BookingDetail', { id: request.id })
    await press('Accept')
    await screen.findByText('No unit free')
    expect(screen.getByRole('button', { name: 'Fri 5 Mar' })).toBeOnTheScreen()
    expect(device.haptics).toEqual([])

    await ok(owner.post(`/bookings/${rival.id}/cancel`, {}))
    await screen.findByText('The only free unit')
    expect(screen.queryByText('No unit free')).toBeNull()
  })

  test('a colleague\'s answer replaces the buttons and says who gave it', async () => {
    const { owner, request } = await pendingRequest()
    const staff = await createStaff(server, owner)
    await openRequest(staff, request)
    await ok(owner.post(`/bookings/${request.id}/accept`, {}))
    await screen.findByText('Already handled')
    expect(screen.getByText(new RegExp(`Accepted by ${owner.email}\\s+Wed 3 Mar, 09:00 · B 1111 AA`))).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull()
  })

  test('a lost answer is found to be the user\'s own success, without sending again', async () => {
    const { owner, request } = await pendingRequest()
    await openRequest(owner, request)
    device.lose = (call) => (call.endsWith('/accept') ? 'answer' : undefined)
    await press('Accept')
    await screen.findByText('Accepted by you')
    expect(screen.queryByText(/Already handled|No answer/)).toBeNull()
    expect(sent('/accept')).toHaveLength(1)
  })

  test('Retry after a lost answer that could not be checked is not "Already handled"', async () => {
    const { owner, request } = await pendingRequest()
    await openRequest(owner, request)
    // Reads come back only with the second try, so that the screen cannot learn the truth sooner.
    device.lose = (call) => (call.includes(request.id) && sent('/accept').length < 2 ? 'answer' : undefined)
    await press('Accept')
    await screen.findByText(/^No answer from the server/)
    await press('Accept')
    await screen.findByText('Accepted on B 1111 AA')
    expect(screen.queryByText('Already handled')).toBeNull()
  })

  test('an accept that never arrived leaves the request open', async () => {
    const { owner, request } = await pendingRequest()
    await openRequest(owner, request)
    device.lose = (call) => (call.endsWith('/accept') ? 'request' : undefined)
    await press('Accept')
    await screen.findByText(/^No answer from the server/)
    expect((await read(owner, request)).state).toBe('requested')
    device.lose = () => undefined
    await press('Retry')
    await screen.findByText('Accepted on B 1111 AA')
  })

  test('offline, a request opens from its row on Home, with both answers disabled', async () => {
    const { owner } = await pendingRequest()
    await renderApp(owner)
    await screen.findByText('Sari Wulandari')
    await setNetwork(false)
    await press(/Sari Wulandari/)
    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled()
    expect(screen.getByTestId('countdown')).toBeOnTheScreen()
  })
})

test('a filtered list adds up earnings for the owner, and not for staff', async () => {
  const { owner, request } = await pendingRequest()
  await ok(owner.post(`/bookings/${request.id}/accept`, {}))
  await ok(owner.post(`/bookings/${request.id}/pickup`, { odometer_out: 1 }))
  await ok(owner.post(`/bookings/${request.id}/return`, { odometer_in: 2 }))
  const march = { title: 'March', filter: { returned_from: '2027-03-01', returned_to: '2027-03-31' } }
  await renderApp(owner, 'BookingList', march)
  await screen.findByText('Earned on 1 booking')
  expect(screen.getAllByText(/^Rp.810,000$/)).toHaveLength(2)

  await renderApp(await createStaff(server, owner), 'BookingList', march)
  await screen.findByText(/^Rp.900,000$/)
  expect(screen.queryByText(/810,000/)).toBeNull()
})

describe('rejecting', () => {
  test('needs a reason, and takes the user\'s own words', async () => {
    const { owner, request } = await pendingRequest()
    await openRequest(owner, request)
    await press('Reject')
    await press('Reject request')
    await screen.findByText('Required')
    await fill({ Reason: ' Closed for Nyepi ' })
    await press('Reject request')
    await screen.findByText('Request rejected')
    expect(await read(owner, request)).toMatchObject({ state: 'rejected', reject_reason: 'Closed for Nyepi' })
    expect(device.haptics).toEqual(['warning'])
  })

  test('a quick reason is shown in Indonesian and stored in English', async () => {
    const { owner, request } = await pendingRequest()
    await ok(owner.patch('/me', { language: 'id' }))
    await openRequest(owner, request)
    await press('Tolak')
    await press('Mobil sedang diservis', 'radio')
    await press('Tolak permintaan')
    await screen.findByText('Alasan: Mobil sedang diservis')
    expect((await read(owner, request)).reject_reason).toBe('Car in maintenance')
  })
})

describe('handing over', () => {
  test('takes odometers as people type them, survives a lost answer, and hints at the last reading next time', async () => {
    const { owner, car, request } = await pendingRequest(['B 1111 AA'])
    await ok(owner.post(`/bookings/${request.id}/accept`, {}))
    await renderApp(owner, 'BookingDetail', { id: request.id })
    await press('Mark Picked Up')
    await fill({ Odometer: '12.500 km' })
    await press('Confirm pickup')

    await press('Mark Returned')
    await fill({ Odometer: '12 499', 'Notes (optional)': 'Umbrella left in the boot' })
    await press('Confirm return')
    await screen.findByText('Must be at least the reading at pick-up')
    device.lose = (call) => (call.endsWith('/return') ? 'answer' : undefined)
    await fill({ Odometer: '12,840' })
    await press('Confirm return')
    await screen.findByRole('button', { name: 'Rate the renter' })
    expect(await read(owner, request)).toMatchObject({ state: 'returned', odometer_out: 12_500, odometer_in: 12_840, notes: 'Umbrella left in the boot' })

    const next = await acceptedBooking(server, owner, car, FROM, TO)
    await navigate('BookingDetail', { id: next.id })
    await press('Mark Picked Up')
    await screen.findByText('Last reading: 12,840 km')
  })

  test('an overdue car is flagged by the server\'s clock, not the phone\'s', async () => {
    const { owner, request } = await pendingRequest()
    await ok(owner.post(`/bookings/${request.id}/accept`, {}))
    await ok(owner.post(`/bookings/${request.id}/pickup`, { odometer_out: 1 }))
    await server.setClock(jakarta('2027-03-06 12:30'))
    await renderApp(owner)
    expect(await screen.findByText('Overdue by 1 d 3 h')).toBeOnTheScreen()
  })
})
