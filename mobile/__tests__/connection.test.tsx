import AsyncStorage from '@react-native-async-storage/async-storage'
import { endpoints } from '@rental/contract'
import { screen, waitFor } from '@testing-library/react-native'
import { call } from '@/services/data/api'
import { ok } from '../../testing/client'
import { createCar, createOwner, createStaff } from '../../testing/world'
import { device, renderApp, server, setNetwork, startApp } from './support/app'

const OFFLINE_BAR = /^Offline – last updated \d\d:\d\d$/

const cached = async () => await AsyncStorage.getItem('cache') ?? ''

const openFleet = async (user) => {
  await renderApp(user, 'Fleet')
  await screen.findByText('Toyota Avanza')
  await waitFor(async () => expect(await cached()).toMatch(/Avanza.*cached_at/))
}

const ownerWithCar = async () => {
  const owner = await createOwner(server)
  await createCar(owner)
  return owner
}

test('restarted with the server out of reach, the app shows its cache, disables writes and recovers by itself', async () => {
  const owner = await ownerWithCar()
  await openFleet(owner)

  device.lose = () => 'request'
  await renderApp(undefined, 'Fleet')
  await screen.findByText(OFFLINE_BAR)
  expect(screen.getByText('Toyota Avanza')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add a car' })).toBeDisabled()

  await createCar(owner, { make: 'Honda', model: 'Brio' })
  device.lose = () => undefined
  await screen.findByText('Honda Brio')
  // A read that was being retried may bring the car before the next health check ends the offline state.
  await waitFor(() => expect(screen.queryByText(OFFLINE_BAR)).toBeNull())
})

test('a change made during airplane mode shows after it, and one made online shows at once', async () => {
  const owner = await ownerWithCar()
  await openFleet(owner)
  await setNetwork(false)
  await screen.findByText(OFFLINE_BAR)
  await createCar(owner, { model: 'Innova' })
  await setNetwork(true)
  await screen.findByText('Toyota Innova')
  await createCar(owner, { model: 'Raize' })
  await screen.findByText('Toyota Raize')
})

test('one user never sees the cache of another', async () => {
  await openFleet(await ownerWithCar())
  device.hasNetwork = false
  device.secureStore.set('token', (await createOwner(server)).token)
  startApp()
  await screen.findByText(/not saved on the phone yet/)
  expect(await cached()).not.toContain('Avanza')
})

test('a cache in the format of 0.1.0 is dropped, not shown', async () => {
  const owner = await ownerWithCar()
  await openFleet(owner)
  await waitFor(async () => expect(await cached()).toContain('"counts"'))
  screen.unmount()
  const stored = JSON.parse((await cached()).replace('"counts"', '"unknown"').replace('"changes"', '"unheard"'))
  await AsyncStorage.setItem('cache', JSON.stringify({ ...stored, buster: stored.buster.replace(/^\d+:/, '') }))

  device.hasNetwork = false
  startApp()
  await screen.findByText(/not saved on the phone yet/)
  await setNetwork(true)
  await screen.findByText('Nothing needs you right now')
})

test('removed staff lose the business and its cache at once', async () => {
  const owner = await ownerWithCar()
  const staff = await createStaff(server, owner)
  await openFleet(staff)
  await ok(owner.delete(`/staff/${staff.member_id}`))
  await screen.findByText('Business Setup')
  await waitFor(async () => expect(await cached()).not.toMatch(/Avanza|Mentari/))
})

test('a read with no answer is tried three times in all', async () => {
  device.lose = (made) => made === 'GET /cars' && 'answer'
  await expect(call(endpoints.listCars)).rejects.toMatchObject({ code: 'no_answer' })
  expect(device.calls.filter((made) => made === 'GET /cars')).toHaveLength(3)
})
