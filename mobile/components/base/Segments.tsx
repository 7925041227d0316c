import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Choice } from '@/components/base/ChoiceChips'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, sizes, space } from '@/config/theme'

interface SegmentsProps<Value> {
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Two to four views of one screen. Each has the role `tab`. */
const Segments = <Value extends string | number>({ options, value, onChange }: SegmentsProps<Value>): ReactElement => (
  <View role="tablist" style={styles.track}>
    {options.map((option) => {
      const selected = option.value === value
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, selected && styles.selected]}
        >
          <Text
            variant="label"
            color={selected ? 'white' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      )
    })}
  </View>
)

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 13 },
})

export default Segments
