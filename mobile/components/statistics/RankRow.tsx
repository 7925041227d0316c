import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import ChangeMark from '@/components/statistics/ChangeMark'
import { colors, layout, radius, sizes, space } from '@/config/theme'
import type { Change } from '@/utils/changes'

interface RankRowProps {
  title: string
  value: string
  detail?: string
  /** From 0 to 1: the length of a bar under the title. */
  share?: number
  /** A second line: what the row is, and how it did in the compared period. */
  comparison?: { about?: string, before: string, change: Change | null }
  left?: ReactNode
  /** What a screen reader says that a tap does. */
  hint?: string
  onPress?: () => void
}

/** One line of a ranking, in a `<Card rows>`. */
const RankRow = ({ title, value, detail, share, comparison, left, hint, onPress }: RankRowProps): ReactElement => {
  const body = (
    <View style={styles.body}>
      <View style={layout.row}>
        {left}
        <View style={layout.fill}>
          <View style={styles.top}>
            <Text numberOfLines={3} style={layout.fill}>{title}</Text>
            <Text variant="label">{value}</Text>
          </View>
          {comparison && (
            <View style={styles.comparison}>
              <Text variant="caption" color="muted" style={styles.about}>{comparison.about}</Text>
              <View style={styles.before}>
                <Text variant="caption" color="muted">{comparison.before}</Text>
                {comparison.change && <ChangeMark change={comparison.change} />}
              </View>
            </View>
          )}
        </View>
      </View>
      {share !== undefined && (
        <View style={styles.track}><View style={[styles.bar, { width: `${share * 100}%` }]} /></View>
      )}
      {detail ? <Text variant="caption" color="muted">{detail}</Text> : null}
    </View>
  )
  if (!onPress) {
    return <View accessible style={styles.row}>{body}</View>
  }
  return (
    <Touchable accessibilityHint={hint} onPress={() => onPress()} style={styles.row}>
      {body}
      <View style={styles.chevron}><Icon name="chevron-right" size={20} /></View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.sm },
  chevron: { marginLeft: -space.xs, marginRight: -space.sm },
  body: { flex: 1, gap: space.xs },
  top: { flexDirection: 'row', gap: space.sm },
  comparison: { ...layout.wrap, rowGap: 0 },
  about: { flexGrow: 1, flexBasis: 0, minWidth: 40 },
  before: { ...layout.wrap, flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.grid },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.brand },
})

export default RankRow
