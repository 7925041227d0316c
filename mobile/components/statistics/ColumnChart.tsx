import { type ReactElement, useDeferredValue, useRef, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native'
import ChartAxes, { labelsWidth, TICKS_HEIGHT } from '@/components/statistics/ChartAxes'
import ChartReadout, { type Readout } from '@/components/statistics/ChartReadout'
import ColumnPlot from '@/components/statistics/ColumnPlot'
import { colors, sizes, space } from '@/config/theme'
import { axisValues } from '@/utils/charts'

export interface Column extends Readout {
  value: number
  /** Drawn in grey behind the value. */
  behind?: number
  /** Under the axis. */
  tick: string
}

interface ColumnChartProps {
  title: string
  columns: Column[]
  axisText: (value: number) => string
  /** The top of the axis, where it is fixed. */
  most?: number
  anchor?: 'first' | 'last'
  height?: number
}

export const PERCENT_AXIS = { most: 100, axisText: (value: number): string => `${value}%` }

/** The page's and the card's padding and the card's border, on both sides. */
const MARGINS = 4 * space.md + 2

/** How far a finger moves sideways before it counts as sliding along the columns, and not as scrolling. */
const SLIDE = 10

const spoken = ({ name, text, detail }: Column): string =>
  `${name}: ${text}${detail ? ` (${detail.filter(Boolean).join(': ')})` : ''}`

/** The last of the highest columns; where all are 0, the last that leads somewhere. */
const firstPick = (columns: Column[]): number => {
  const heights = columns.map((column) => (column.onOpen ? column.value : -1))
  return heights.lastIndexOf(Math.max(...heights))
}

/** Bars in a card. A tap or a slide picks a column, whose exact value stands below and opens its bookings. */
const ColumnChart = (props: ColumnChartProps): ReactElement => {
  const { title, columns, axisText, most, anchor = 'last', height = 88 } = props
  const values = columns.map((column) => column.value)
  const behind = columns.map((column) => column.behind ?? 0)
  const levels = axisValues(most ?? Math.max(...values, ...behind))
  const labels = levels.map((level) => axisText(level))
  const gutter = labelsWidth(labels) + space.xs
  const width = Math.min(useWindowDimensions().width, sizes.content) - MARGINS - gutter
  const [chosen, setChosen] = useState<number>()
  const index = chosen ?? firstPick(columns)
  const picked = columns[index]
  const touchedAt = useRef(0)
  // The bars take longest to build, so the figures around them are shown first.
  const showsBars = useDeferredValue(true, false)

  const pick = ({ nativeEvent }: GestureResponderEvent): void =>
    setChosen(Math.max(0, Math.min(columns.length - 1, Math.floor(nativeEvent.locationX / width * columns.length))))

  const plot = { width, height, most: levels.at(-1) ?? 1 }
  const hasBehind = behind.some(Boolean)
  const columnWidth = width / columns.length
  const ticks = columns.map((column) => column.tick)

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${columns.map(spoken).join('; ')}`}
        style={{ width, height: height + TICKS_HEIGHT, marginLeft: gutter }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (touchedAt.current = nativeEvent.pageX)}
        onResponderMove={(event) => Math.abs(event.nativeEvent.pageX - touchedAt.current) > SLIDE && pick(event)}
        onResponderRelease={pick}
      >
        <View aria-hidden style={styles.drawing}>
          <View style={[styles.picked, { height, width: columnWidth, left: index * columnWidth }]} />
          <ChartAxes levels={labels} ticks={ticks} anchor={anchor} width={width} height={height} />
          {showsBars && hasBehind && <ColumnPlot {...plot} values={behind} fill={0.84} color={colors.border} />}
          {showsBars && <ColumnPlot {...plot} values={values} fill={hasBehind ? 0.5 : 0.68} color={colors.brand} />}
        </View>
      </View>
      {picked && <ChartReadout {...picked} />}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingTop: space.sm },
  drawing: { flex: 1, pointerEvents: 'none' },
  picked: { position: 'absolute', borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.tint },
})

export default ColumnChart
