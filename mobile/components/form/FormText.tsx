import type { ReactElement } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import TextField, { type TextFieldProps } from '@/components/form/TextField'

export interface Bound<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>
  name: Path<Typed>
}

export type FormTextProps<Typed extends FieldValues, Values> = Bound<Typed, Values>
  & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>
  & {
    /** Shows no error until the field has been left or the form sent. */
    patient?: boolean
  }

const FormText = <Typed extends FieldValues, Values>({
  control, name, patient, ...props
}: FormTextProps<Typed, Values>): ReactElement => {
  const { field, fieldState, formState } = useController({ control, name })
  // Half an e-mail address is not yet a mistake.
  const error = patient && !fieldState.isTouched && formState.submitCount === 0 ? undefined : fieldState.error?.message
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  )
}

export default FormText
