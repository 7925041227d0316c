import type { ReactElement } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import TextField, { type TextFieldProps } from '@/components/form/TextField'

export interface Bound<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>
  name: Path<Typed>
}

export type FormTextProps<Typed extends FieldValues, Values> = Bound<Typed, Values> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>

const FormText = <Typed extends FieldValues, Values>({ control, name, ...props }: FormTextProps<Typed, Values>): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  return <TextField {...props} ref={field.ref} value={field.value ?? ''} onChangeText={field.onChange} onBlur={field.onBlur} error={fieldState.error?.message} />
}

export default FormText
