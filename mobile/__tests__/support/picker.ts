import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { press } from './app'
import { device } from './device'

/** Opens a day or time field, and answers the phone's picker with `2027-03-10` or `09:30`. */
export const pick = async (label, value) => {
  const date = new Date(value.includes(':') ? `2020-01-15T${value}` : `${value}T12:00`)
  await press(label)
  if (Platform.OS === 'android') {
    await act(async () => device.androidPicker.onValueChange({}, date))
  } else {
    fireEvent(await screen.findByTestId('picker'), 'valueChange', {}, date)
    await press('Done')
  }
}
