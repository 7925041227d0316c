import { type Day, type DayRange, eachDay, weekdayOf } from '@rental/rules'
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { Animated, FlatList, Platform, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Text from '@/components/base/Text'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

export const COLUMN_WIDTH = 48
const ROW_HEIGHT = 52
const LABEL_WIDTH = 112

interface DayTableProps<Item> {
  range: DayRange
  /** Scrolled into view, after the day before it, if it is in the range. */
  focus: Day
  items: Item[]
  keyOf: (item: Item) => string
  /** Over the labels. */
  corner: string
  label: (item: Item) => ReactNode
  /** As wide as the days. `scrolled` is how far they have been moved to the left. */
  row: (item: Item, scrolled: Animated.Value) => ReactNode
  /** Behind the rows, as wide as the days. */
  backdrop?: ReactNode
  onRefresh: () => unknown
}

const DayHeading = ({ day }: { day: Day }): ReactElement => {
  const format = useFormat()
  const isToday = day === useToday()
  const startsMonth = day.endsWith('-01')
  return (
    <View style={styles.heading}>
      <Text {...CELL_TEXT} variant="caption" color={startsMonth ? 'link' : 'muted'} weight={startsMonth || weekdayOf(day) > 5 ? 'bold' : 'regular'}>
        {format.day(day, startsMonth ? 'MMM' : 'ddd')}
      </Text>
      <View style={[styles.date, isToday && styles.today]}>
        <Text {...CELL_TEXT} variant="label" color={isToday ? 'white' : 'text'}>{format.day(day, 'D')}</Text>
      </View>
    </View>
  )
}

/** Rows by days. The dates stay on top and the labels on the left, and only the rows near the screen are drawn. */
const DayTable = <Item extends object>({ range, focus, items, keyOf, corner, label, row, backdrop, onRefresh }: DayTableProps<Item>): ReactElement => {
  const refreshControl = usePullToRefresh(onRefresh)
  const days = eachDay(range)
  const scroller = useRef<ScrollView>(null)
  const width = LABEL_WIDTH + days.length * COLUMN_WIDTH
  const farthest = width - Math.min(useWindowDimensions().width, sizes.content)
  const focusX = Math.min(Math.max(0, days.indexOf(focus) - 1) * COLUMN_WIDTH, farthest)
  // A phone cannot scroll before its first layout, so it starts there; the labels must start there too.
  const [firstOffset] = useState({ x: focusX, y: 0 })
  const [scrolled] = useState(() => new Animated.Value(focusX))
  useEffect(() => scroller.current?.scrollTo({ x: focusX, animated: false }), [focusX])
  const pinned = [styles.label, { transform: [{ translateX: scrolled }] }]
  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      contentOffset={firstOffset}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], { useNativeDriver: Platform.OS !== 'web' })}
      style={styles.table}
    >
      <View style={{ width }}>
        <View style={styles.backdrop}>{backdrop}</View>
        <Animated.View style={[pinned, styles.margin]} />
        <View style={styles.head}>
          <Animated.View style={pinned}><Text {...CELL_TEXT} variant="caption" color="muted">{corner}</Text></Animated.View>
          {days.map((day) => <DayHeading key={day} day={day} />)}
        </View>
        <FlatList
          testID="day-table"
          data={items}
          keyExtractor={keyOf}
          getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
          initialNumToRender={12}
          maxToRenderPerBatch={4}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          style={styles.list}
          renderItem={({ item }) => (
            <View testID={`row-${keyOf(item)}`} style={styles.row}>
              <Animated.View style={pinned}>{label(item)}</Animated.View>
              <View style={styles.days}>{row(item, scrolled)}</View>
            </View>
          )}
        />
      </View>
    </Animated.ScrollView>
  )
}

const styles = StyleSheet.create({
  table: { flex: 1, marginBottom: -1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  backdrop: { position: 'absolute', inset: 0, left: LABEL_WIDTH, flexDirection: 'row' },
  margin: { position: 'absolute', top: 0, bottom: 0, zIndex: 0 },
  head: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  heading: { width: COLUMN_WIDTH, alignItems: 'center', paddingVertical: 4 },
  date: { minWidth: 26, alignItems: 'center', paddingVertical: 1, borderRadius: radius.round },
  today: { backgroundColor: colors.primary },
  list: { flex: 1 },
  row: { height: ROW_HEIGHT, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.disabled },
  label: { zIndex: 1, width: LABEL_WIDTH, justifyContent: 'center', paddingLeft: space.sm, paddingRight: 3, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.card },
  days: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
})

export default DayTable
