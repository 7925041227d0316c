import type { ReactElement } from 'react'
import PickerField, { type PickerFieldProps } from '@/components/form/PickerField'
import { useFormat } from '@/hooks/useFormat'

/** A time of day without a date, held as `09:30`. */
const TimeOfDayField = (props: Omit<PickerFieldProps, 'mode' | 'text' | 'min' | 'max'>): ReactElement => {
  const text = useFormat().timeOfDay(props.value)
  return <PickerField {...props} mode="time" text={text} />
}

export default TimeOfDayField
