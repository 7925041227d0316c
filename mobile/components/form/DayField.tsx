import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import type { FieldProps } from '@/components/form/FieldFrame'
import PickerField from '@/components/form/PickerField'
import { useFormat } from '@/hooks/useFormat'

export interface DayFieldProps extends FieldProps {
  value: Day
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

const DayField = (props: DayFieldProps): ReactElement => (
  <PickerField {...props} mode="date" text={useFormat().day(props.value, 'D MMM YYYY')} />
)

export default DayField
