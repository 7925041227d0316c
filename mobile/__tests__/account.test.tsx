import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { ok } from '../../testing/client'
import { createOwner, newEmail, PASSWORD, signInAgain, signUp } from '../../testing/world'
import { device, fill, navigate, press, renderApp, server } from './support/app'

const DETAILS = { 'Business name': 'Mentari Rental', 'Phone number': '0812-5550-1234', City: 'Denpasar', 'Pickup address': 'Jl. Sunset Road 88' }

test('Acceptance check 1: Setup', async () => {
  const email = newEmail()
  device.timeZone = 'Asia/Makassar'
  await renderApp()
  await press('Sign up', 'tab')
  await fill({ 'E-mail': email, Password: PASSWORD })
  await press('Sign up')
  await screen.findByLabelText('Code')
  await fill({ Code: server.lastCode(email) })
  await press('Confirm')

  await fill(DETAILS)
  expect(device.locationAsked).toBe(0)
  await press('Use my location')
  let pin = { lat: -6.26012, lng: 106.81345 }
  if (Platform.OS === 'ios') {
    pin = { lat: -8.7, lng: 115.17 }
    fireEvent.press(await screen.findByTestId('map'), { nativeEvent: { coordinate: { latitude: pin.lat, longitude: pin.lng } } })
  } else {
    await screen.findByText('-6.26012, 106.81345')
  }
  await press('Save')

  await screen.findByText('Pending Review')
  await navigate('Fleet')
  await screen.findByText('Add your first car')
  expect(await ok((await signInAgain(server, { email })).get('/business'))).toMatchObject({ status: 'pending_review', time_zone: 'Asia/Makassar', ...pin })
})

test('with location denied, a typed address is enough', async () => {
  const user = await signUp(server)
  device.position = null
  await renderApp(user)
  await press('Use my location')
  await screen.findByText(/Type the address instead/)
  await fill(DETAILS)
  await press('Save')
  await screen.findByText('Pending Review')
  expect(await ok(user.get('/business'))).toMatchObject({ address: 'Jl. Sunset Road 88', lat: null })
})

test('a wrong code shows on the form; the right one signs in, and a restart keeps the session', async () => {
  const { email } = await createOwner(server)
  await renderApp()
  await press('Sign in with a code')
  await fill({ 'E-mail': email })
  await press('Send code')
  await screen.findByLabelText('Code')
  const code = server.lastCode(email)
  await fill({ Code: code === '111111' ? '222222' : '111111' })
  await press('Confirm')
  await screen.findByText('That code is wrong or no longer works')

  await fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` })
  await press('Confirm')
  await screen.findByTestId('tab-Home')
  await renderApp()
  expect(screen.getByTestId('tab-Home')).toBeOnTheScreen()
})
