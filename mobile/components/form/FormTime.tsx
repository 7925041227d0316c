import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import type { Bound } from '@/components/form/FormText'
import TimeField, { type TimeFieldProps } from '@/components/form/TimeField'

type FormTimeProps<Typed extends FieldValues, Values>
  = Bound<Typed, Values> & Omit<TimeFieldProps, 'value' | 'onChange' | 'error'>

/** A day and a time, which the form holds as an ISO instant. */
const FormTime = <Typed extends FieldValues, Values>(
  { control, name, ...props }: FormTimeProps<Typed, Values>,
): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  return <TimeField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
}

export default FormTime
