import type { ReactElement } from 'react'
import PickerField, { type PickerFieldProps } from '@/components/form/PickerField'
import { useStore } from '@/hooks/useStore'
import { languageStore } from '@/lang/i18n'

/** A time of day without a date, held as `09:30`. */
const TimeOfDayField = (props: Omit<PickerFieldProps, 'mode' | 'text' | 'min' | 'max'>): ReactElement => {
  const text = useStore(languageStore) === 'id' ? props.value.replace(':', '.') : props.value
  return <PickerField {...props} mode="time" text={text} />
}

export default TimeOfDayField
