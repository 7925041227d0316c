import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { colors, space } from '@/config/theme'

/** The room for the values on the left, and for the ticks below. */
export const GUTTER = { left: 48, bottom: 22 }

const LETTER_WIDTH = 7

interface ChartAxesProps {
  /** One for each line, from the bottom up. */
  levels: string[]
  /** One for each column. As many are shown as fit. */
  ticks: string[]
  /** Which end is sure of a tick. */
  anchor: 'first' | 'last'
  width: number
  height: number
}

const ChartAxes = ({ levels, ticks, anchor, width, height }: ChartAxesProps): ReactElement => {
  const column = width / ticks.length
  const tickWidth = Math.max(...ticks.map((tick) => tick.length)) * LETTER_WIDTH + space.xs
  const every = tickWidth <= column ? 1 : Math.ceil((tickWidth + space.md) / column)
  return (
    <>
      {levels.map((level, index) => (
        <View key={index} style={[styles.line, index === 0 && styles.base, { top: height * (1 - index / (levels.length - 1)) }]}>
          <Text variant="caption" color="muted" align="right" numberOfLines={1} allowFontScaling={false} style={styles.level}>{level}</Text>
        </View>
      ))}
      {ticks.map((tick, index) => (anchor === 'first' ? index : ticks.length - 1 - index) % every === 0 && (
        <View key={index} style={[styles.tick, { top: height + space.xs, left: Math.min((index + 0.5) * column, width + space.xs - tickWidth / 2) - styles.tick.width / 2 }]}>
          <Text variant="caption" color="muted" allowFontScaling={false} style={styles.small}>{tick}</Text>
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.grid },
  base: { backgroundColor: colors.border },
  level: { position: 'absolute', top: -8, left: -GUTTER.left - space.sm, width: GUTTER.left + space.xs, fontSize: 11 },
  tick: { position: 'absolute', width: 60, alignItems: 'center' },
  small: { fontSize: 11 },
})

export default ChartAxes
