import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { colors, space } from '@/config/theme'

/** The room under the bars. */
export const TICKS_HEIGHT = 22

const LETTER_WIDTH = 7

/** Steps that keep to the rhythm of hours, weeks and months. */
const TICK_STEPS = [2, 3, 6, 7, 12, 14, 21, 28]

/** The room that the longest of these labels needs. */
export const labelsWidth = (labels: string[]): number =>
  Math.max(...labels.map((label) => label.length)) * LETTER_WIDTH + space.xs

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
  const tickWidth = labelsWidth(ticks)
  const every = tickWidth <= column
    ? 1
    : TICK_STEPS.find((step) => step * column >= tickWidth + space.md) ?? ticks.length
  return (
    <>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.line, index === 0 && styles.base, { top: height * (1 - index / (levels.length - 1)) }]}
        >
          <Text
            variant="caption"
            color="muted"
            align="right"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.level}
          >
            {level}
          </Text>
        </View>
      ))}
      {ticks.map((tick, index) => (anchor === 'first' ? index : ticks.length - 1 - index) % every === 0 && (
        <View
          key={index}
          style={[
            styles.tick,
            {
              top: height + space.xs,
              left: Math.min((index + 0.5) * column, width + space.xs - tickWidth / 2) - styles.tick.width / 2,
            },
          ]}
        >
          <Text variant="caption" color="muted" allowFontScaling={false} style={styles.small}>{tick}</Text>
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.grid },
  base: { backgroundColor: colors.border },
  level: { position: 'absolute', top: -8, left: -65, width: 60, fontSize: 11 },
  tick: { position: 'absolute', width: 60, alignItems: 'center' },
  small: { fontSize: 11 },
})

export default ChartAxes
