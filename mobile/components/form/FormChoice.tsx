import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'
import ChoiceChips, { type Choice } from '@/components/base/ChoiceChips'
import Text from '@/components/base/Text'
import FieldNote from '@/components/form/FieldNote'
import type { Bound } from '@/components/form/FormText'

interface FormChoiceProps<Typed extends FieldValues, Values> extends Bound<Typed, Values> {
  label: string
  options: readonly Choice<string | number>[]
  helper?: string
  /** For choices that lead elsewhere, and leave the field as it is. */
  instead?: Record<string, () => void>
}

const FormChoice = <Typed extends FieldValues, Values>(
  { control, name, label, options, helper, instead }: FormChoiceProps<Typed, Values>,
): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  const pick = (value: string | number): void => (instead?.[value] ?? field.onChange)(value)
  return (
    <View>
      <Text color="muted">{label}</Text>
      <ChoiceChips<string | number> label={label} options={options} value={field.value} onPick={pick} />
      <FieldNote error={fieldState.error?.message} helper={helper} />
    </View>
  )
}

export default FormChoice
