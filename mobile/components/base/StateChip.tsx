import type { BookingState } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { radius, sizes, space, stateColors, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'

const StateChip = ({ state }: { state: BookingState | 'withdrawn' }): ReactElement => {
  const t = useT()
  const { background, text } = state === 'withdrawn' ? tones.neutral : stateColors[state]
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Text variant="caption" weight="semibold" style={{ color: text }}>{t(`states.${state}`)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { minHeight: sizes.chip, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.round },
})

export default StateChip
