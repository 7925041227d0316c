import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { axisValues } from '@/utils/charts'
import { completedBooking, createCar, createOwner, createRenter, jakarta } from '../../testing/world'
import { device, press, renderApp, server, setNetwork } from './support/app'

const ownerWithRental = async () => {
  const owner = await createOwner(server)
  const renter = await createRenter(server, { display_name: 'Zoë Kartika' })
  await completedBooking(server, owner, await createCar(owner), jakarta('2027-03-03 10:00'), jakarta('2027-03-05 10:00'), { renter_id: renter.id })
  return owner
}

test('shows the figures, reads out the chart, and shares the CSV', async () => {
  await renderApp(await ownerWithRental(), 'Statistics')
  await screen.findByRole('button', { name: /^Earnings: Rp.810,000/ })
  const chart = screen.getByRole('img', { name: /^Earnings\. .*Thu 4 Mar: Rp.0; Fri 5 Mar: Rp.810,000$/ })

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 0 } })
  expect(screen.getAllByTestId('readout')[0]).toHaveTextContent(/^Thu 4 FebRp.0$/)

  await press('Export CSV')
  await waitFor(() => expect(device.shared).toHaveLength(1))
  expect(device.shared[0]).toMatchObject({
    name: 'earnings-2027-02-04-to-2027-03-05.csv', mimeType: 'text/csv', text: expect.stringMatching(/^\ufeffbooking_id,.*\r\n.*Zoë Kartika.*,810000\r\n$/),
  })

  await setNetwork(false)
  expect(screen.getByRole('button', { name: /^Earnings: Rp.810,000/ })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled()
})

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [9, [0, 5, 10]],
  [100, [0, 25, 50, 75, 100]],
  [810_000, [0, 250_000, 500_000, 750_000, 1_000_000]],
])('an axis up to %d has whole, round values', (most, values) => {
  expect(axisValues(most)).toEqual(values)
})
