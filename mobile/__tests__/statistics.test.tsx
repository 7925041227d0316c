import { EXPORT_TYPES } from '@rental/contract'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { exportStats } from '@/services/statistics'
import { axisValues } from '@/utils/charts'
import { choiceOf } from '@/utils/periods'
import { completedBooking, createCar, createOwner, createRenter, jakarta } from '../../testing/world'
import { device, press, renderApp, server, setNetwork } from './support/app'

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4]

const ownerWithRental = async () => {
  const owner = await createOwner(server)
  const renter = await createRenter(server, { display_name: 'Zoë Kartika' })
  await completedBooking(server, owner, await createCar(owner), jakarta('2027-03-03 10:00'), jakarta('2027-03-05 10:00'), { renter_id: renter.id })
  return owner
}

test('shows the figures, reads out the chart, and shares both exports', async () => {
  await renderApp(await ownerWithRental(), 'Statistics')
  await screen.findByRole('button', { name: /^Earnings: Rp.810,000/ })
  const chart = screen.getByRole('img', { name: /^Earnings\. .*Thu 4 Mar: Rp.0; Fri 5 Mar: Rp.810,000$/ })

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 0 } })
  expect(screen.getAllByTestId('readout')[0]).toHaveTextContent(/^Thu 4 FebRp.0$/)

  await press(/^Sources, fees and export/)
  await press(/Export workbook/)
  await waitFor(() => expect(device.shared).toHaveLength(1))
  await press(/Export CSV/)
  await waitFor(() => expect(device.shared).toHaveLength(2))
  const [workbook, csv] = device.shared
  expect(workbook).toMatchObject({ name: 'earnings-2027-02-04-to-2027-03-05.xlsx', mimeType: EXPORT_TYPES.xlsx })
  expect([...workbook.bytes.slice(0, 4)]).toEqual(ZIP_SIGNATURE)
  expect(csv).toMatchObject({ name: 'earnings-2027-02-04-to-2027-03-05.csv', mimeType: 'text/csv' })
  expect(Buffer.from(csv.bytes).toString()).toMatch(/^\ufeffbooking_id,.*\r\n.*Zoë Kartika.*,810000,marketplace,\w{8}\r\n$/)

  await setNetwork(false)
  expect(screen.getByRole('button', { name: /^Marketplace/ })).toHaveTextContent(/Rp.810,000/)
  expect(screen.getByRole('button', { name: /Export workbook/ })).toBeDisabled()
})

test('an export that is refused shares nothing, and its refusal is understood', async () => {
  const owner = await ownerWithRental()
  await renderApp(owner, 'StatisticsTopic', { topic: 'money' })
  await screen.findByRole('button', { name: /Export workbook/ })
  await expect(exportStats({ from: '2027-03-05', to: '2027-03-01' }, 'xlsx')).rejects.toMatchObject({ code: 'invalid' })
  expect(device.shared).toEqual([])
})

test.each([
  ['2027-03-01', '2027-03-07', 'days', { kind: 'week' }],
  ['2027-03-01', '2027-03-07', 'months', { kind: 'calendarMonth', day: '2027-03-01' }],
  ['2027-02-01', '2027-02-28', undefined, { kind: 'calendarMonth', day: '2027-02-01' }],
  ['2027-02-01', '2027-02-27', 'months', { kind: 'custom', range: { from: '2027-02-01', to: '2027-02-27' } }],
])('on 7 March, %s to %s compared by %s opens as the same choice', (from, to, comparison, choice) => {
  expect(choiceOf({ from, to }, comparison, '2027-03-07')).toEqual(choice)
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
