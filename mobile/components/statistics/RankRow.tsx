import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, radius, sizes, space } from '@/config/theme'

interface RankRowProps {
  title: string
  value: string
  detail?: string
  /** From 0 to 1: the length of a bar under the title. */
  share?: number
  left?: ReactNode
  /** What a screen reader says that a tap does. */
  hint?: string
  onPress?: () => void
}

/** One line of a ranking, in a `<Card rows>`. */
const RankRow = ({ title, value, detail, share, left, hint, onPress }: RankRowProps): ReactElement => {
  const content = (
    <>
      {left}
      <View style={styles.body}>
        <View style={styles.top}>
          <Text numberOfLines={3} style={layout.fill}>{title}</Text>
          <Text variant="label">{value}</Text>
        </View>
        {share !== undefined && <View style={styles.track}><View style={[styles.bar, { width: `${share * 100}%` }]} /></View>}
        {detail ? <Text variant="caption" color="muted">{detail}</Text> : null}
      </View>
    </>
  )
  return onPress
    ? <Touchable accessibilityHint={hint} onPress={() => onPress()} style={styles.row}>{content}<View style={styles.chevron}><Icon name="chevron-right" size={20} /></View></Touchable>
    : <View accessible style={styles.row}>{content}</View>
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.sm },
  chevron: { marginLeft: -space.xs, marginRight: -space.sm },
  body: { flex: 1, gap: space.xs },
  top: { flexDirection: 'row', gap: space.sm },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.grid },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.brand },
})

export default RankRow
