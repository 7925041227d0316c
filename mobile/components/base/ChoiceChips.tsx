import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, sizes, space } from '@/config/theme'

export interface Choice<Value> {
  value: Value
  label: string
}

interface ChoiceChipsProps<Value> {
  /** What a screen reader calls the group. */
  label: string
  options: readonly Choice<Value>[]
  /** With a list, the chips are checkboxes and `onPick` should toggle; else they are radio buttons. */
  value: Value | Value[] | null | undefined
  onPick: (value: Value) => void
  disabled?: boolean
}

const ChoiceChips = <Value extends string | number>({
  label, options, value, onPick, disabled,
}: ChoiceChipsProps<Value>): ReactElement => {
  const many = Array.isArray(value)
  return (
    <View role={many ? 'group' : 'radiogroup'} aria-label={label} style={[styles.group, disabled && styles.off]}>
      {options.map((option) => {
        const checked = many ? value.includes(option.value) : option.value === value
        return (
          <Touchable
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onPick(option.value)}
            style={styles.area}
          >
            <View style={[styles.chip, checked && styles.checked]}>
              {checked && <Icon name="check" size={16} color={colors.link} />}
              <Text variant={checked ? 'label' : 'body'} color={checked ? 'link' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
  off: { opacity: 0.5 },
  area: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.smallControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: space.sm + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
})

export default ChoiceChips
