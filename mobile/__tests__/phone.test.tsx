// Where a phone differs from a browser.
import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { createCar, createOwner, newEmail } from '../../testing/world'
import { device, fill, press, renderApp, server, setNetwork } from './support/app'

const onAndroid = Platform.OS === 'android' ? test : test.skip

test('the app comes back online when the server answers, though the phone never reports the network', async () => {
  const owner = await createOwner(server)
  await createCar(owner)
  await renderApp(owner, 'Fleet')
  await screen.findByText('Toyota Avanza')
  await setNetwork(false)
  await screen.findByRole('button', { name: 'Add a car', disabled: true })

  device.hasNetwork = true
  expect(await screen.findByRole('button', { name: 'Add a car', disabled: false })).toBeOnTheScreen()
})

test('toasts stand above the keyboard', async () => {
  const keyboard = jest.mocked(useKeyboardState)
  const closed = keyboard.getMockImplementation()
  keyboard.mockImplementation((select) => select({ isVisible: true, height: 300 }))
  try {
    await renderApp()
    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 300 })
  } finally {
    keyboard.mockImplementation(closed)
  }
})

onAndroid('Back on the code step returns to the address, as it was typed', async () => {
  const listeners = new Set()
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const isBackHandled = () => [...listeners].reverse().some((listener) => listener())
  const email = newEmail()
  await renderApp()
  await press('Sign in with a code')
  await fill({ 'E-mail': email })
  await press('Send code')
  await screen.findByLabelText('Code')

  act(() => expect(isBackHandled()).toBe(true))
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email)
  expect(isBackHandled()).toBe(false)
  spy.mockRestore()
})
