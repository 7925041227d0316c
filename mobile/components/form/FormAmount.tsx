import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import FormText, { type FormTextProps } from '@/components/form/FormText'

/** A price, an odometer or a count. It holds the text as typed; `typedAmount` in the schema reads it. */
const FormAmount = <Typed extends FieldValues, Values>(props: FormTextProps<Typed, Values>): ReactElement => (
  <FormText inputMode="decimal" autoCorrect={false} autoComplete="off" {...props} />
)

export default FormAmount
