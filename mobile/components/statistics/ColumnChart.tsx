import { type ReactElement, useDeferredValue, useRef, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import ChartAxes, { labelsWidth, TICKS_HEIGHT } from '@/components/statistics/ChartAxes'
import ColumnPlot from '@/components/statistics/ColumnPlot'
import { colors, layout, radius, sizes, space } from '@/config/theme'
import { axisValues } from '@/utils/charts'

export interface Column {
  value: number
  /** Drawn in grey behind the value. */
  behind?: number
  /** Under the axis. */
  tick: string
  name: string
  /** The exact value. */
  text: string
  /** A second line, as a name and a value. */
  detail?: [name: string, text: string]
  onOpen?: () => void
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

/** The page's and the card's padding and the card's border, on both sides. */
const MARGINS = 4 * space.md + 2

/** How far a finger moves sideways before it counts as sliding along the columns, and not as scrolling. */
const SLIDE = 10

const spoken = ({ name, text, detail }: Column): string => `${name}: ${text}${detail ? ` (${detail.filter(Boolean).join(': ')})` : ''}`

/** Bars in a card. A tap or a slide picks a column, the highest at first, and its exact value stands below. */
const ColumnChart = ({ title, columns, axisText, most, anchor = 'last', height = 110 }: ColumnChartProps): ReactElement => {
  const values = columns.map((column) => column.value)
  const behind = columns.map((column) => column.behind ?? 0)
  const levels = axisValues(most ?? Math.max(...values, ...behind))
  const labels = levels.map((level) => axisText(level))
  const gutter = labelsWidth(labels) + space.xs
  const width = Math.min(useWindowDimensions().width, sizes.content) - MARGINS - gutter
  const [chosen, setChosen] = useState<number>()
  const index = chosen ?? values.lastIndexOf(Math.max(...values))
  const picked = columns[index]
  const touchedAt = useRef(0)
  // The bars take longest to build, so the figures around them are shown first.
  const showsBars = useDeferredValue(true, false)

  const pick = ({ nativeEvent }: GestureResponderEvent): void =>
    setChosen(Math.max(0, Math.min(columns.length - 1, Math.floor(nativeEvent.locationX / width * columns.length))))

  const plot = { width, height, most: levels.at(-1) ?? 1 }
  const hasBehind = behind.some(Boolean)
  const readout = picked && (
    <>
      <View style={layout.fill}>
        <View style={styles.line}>
          <Text style={styles.name}>{picked.name}</Text>
          <Text variant="label">{picked.text}</Text>
        </View>
        {picked.detail && (
          <View style={styles.line}>
            {picked.detail.map((part, place) => <Text key={place} variant="caption" color="muted" style={styles.name}>{part}</Text>)}
          </View>
        )}
      </View>
      {picked.onOpen && <Icon name="chevron-right" size={20} color={colors.link} />}
    </>
  )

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
          <View style={[styles.picked, { height, width: width / columns.length, left: index * width / columns.length }]} />
          <ChartAxes levels={labels} ticks={columns.map((column) => column.tick)} anchor={anchor} width={width} height={height} />
          {showsBars && hasBehind && <ColumnPlot {...plot} values={behind} fill={0.84} color={colors.border} />}
          {showsBars && <ColumnPlot {...plot} values={values} fill={hasBehind ? 0.5 : 0.68} color={colors.brand} />}
        </View>
      </View>
      {picked?.onOpen
        ? <Touchable testID="readout" onPress={picked.onOpen} style={styles.readout}>{readout}</Touchable>
        : <View accessible testID="readout" style={styles.readout}>{readout}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingTop: space.sm },
  drawing: { flex: 1, pointerEvents: 'none' },
  picked: { position: 'absolute', borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.tint },
  readout: { ...layout.row, gap: space.xs, minHeight: sizes.touch, paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: radius.card, backgroundColor: colors.tint },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { flexShrink: 1 },
})

export default ColumnChart
