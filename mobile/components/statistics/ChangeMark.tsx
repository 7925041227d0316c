import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, radius, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { type Change, spokenChange } from '@/utils/changes'

const ICONS = { up: 'arrow-upward', down: 'arrow-downward', same: 'drag-handle' } as const

const ChangeMark = ({ change }: { change: Change }): ReactElement => {
  const t = useT()
  const { direction, good, amount } = change
  const tone = direction === 'same' ? tones.neutral : tones[good ? 'success' : 'danger']
  return (
    <View role="img" aria-label={spokenChange(change, t)} style={[styles.mark, { backgroundColor: tone.background }]}>
      <Icon name={ICONS[direction]} size={13} color={tone.text} />
      <Text variant="caption" weight="semibold" style={{ color: tone.text }}>{amount}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { ...layout.row, gap: 2, paddingLeft: 5, paddingRight: 7, paddingVertical: 2, borderRadius: radius.round },
})

export default ChangeMark
