import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'

const WIDEST_BAR = 32

/** The library leaves this much room above the highest value. */
const HEADROOM = 10

interface ColumnPlotProps {
  values: number[]
  most: number
  width: number
  height: number
  /** The part of its column that a bar fills. */
  fill: number
  color: string
}

/** One layer of bars that fills its parent exactly, so that layers, lines and touches all share the same columns. */
const ColumnPlot = ({ values, most, width, height, fill, color }: ColumnPlotProps): ReactElement => {
  const column = width / values.length
  const barWidth = Math.min(column, WIDEST_BAR / 0.8) * fill
  const corner = Math.min(3, barWidth / 2)
  return (
    <View style={[styles.layer, { left: (column - barWidth) / 2 }]}>
      <BarChart
        // A small amount must not look like none.
        data={values.map((value) => ({
          value: value > 0 ? Math.max(value, 2 * most / height) : 0,
          frontColor: value > 0 ? color : 'transparent',
        }))}
        maxValue={most}
        width={width}
        height={height}
        barWidth={barWidth}
        spacing={column - barWidth}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={corner}
        barBorderTopRightRadius={corner}
        yAxisExtraHeight={HEADROOM}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -HEADROOM, right: 0 },
})

// A finger that slides over the chart changes no bar.
export default memo(ColumnPlot, (before, after) => JSON.stringify(before) === JSON.stringify(after))
