import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import FormAmount from '@/components/form/FormAmount'
import { colors, layout, sizes, space } from '@/config/theme'
import type { EditForm } from '@/hooks/useEditForm'

interface CountFieldProps {
  editor: EditForm
  name: 'open_units' | 'min_days'
  min: number
  max: number
  label: string
  unit: string
  helper?: string
  /** What a screen reader calls the two buttons. */
  steps: { fewer: string, more: string }
}

/** A whole number of the days editor, to type or to step through. */
const CountField = ({ editor, name, min, max, steps, ...field }: CountFieldProps): ReactElement => {
  const count = Math.min(Number.parseInt(editor.typed[name], 10) || 0, max + 1)
  const stepTo = (value: number): void => editor.form.setValue(name, String(value), { shouldValidate: true })
  return (
    <View style={styles.stepper}>
      <FormAmount
        {...field}
        control={editor.control}
        name={name}
        inputMode="numeric"
        selectTextOnFocus
        style={layout.fill}
      />
      <View style={styles.steps}>
        <IconButton
          icon="remove-circle-outline"
          label={steps.fewer}
          color={colors.link}
          disabled={count <= min}
          onPress={() => stepTo(count - 1)}
        />
        <IconButton
          icon="add-circle-outline"
          label={steps.more}
          color={colors.link}
          disabled={count >= max}
          onPress={() => stepTo(count + 1)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: space.xs },
  steps: { height: sizes.control, flexDirection: 'row', alignItems: 'center' },
})

export default CountField
