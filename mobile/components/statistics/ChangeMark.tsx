import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { radius, tones } from '@/config/theme'
import type { Change } from '@/utils/figures'

const ICONS = { up: 'arrow-upward', down: 'arrow-downward', same: 'drag-handle' } as const

const ChangeMark = ({ change: { direction, good, amount } }: { change: Change }): ReactElement => {
  const tone = direction === 'same' ? tones.neutral : tones[good ? 'success' : 'danger']
  return (
    <View style={[styles.mark, { backgroundColor: tone.background }]}>
      <Icon name={ICONS[direction]} size={13} color={tone.text} />
      <Text variant="caption" weight="semibold" style={{ color: tone.text }}>{amount}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 5, paddingRight: 7, paddingVertical: 2, borderRadius: radius.round },
})

export default ChangeMark
