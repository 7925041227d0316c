import { type Day, type DayRange, eachDay } from '@rental/rules'
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { Animated, FlatList, Platform, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import DayHeading, { COLUMN_WIDTH, showsHours } from '@/components/allotment/DayHeading'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Text from '@/components/base/Text'
import { colors, sizes, space } from '@/config/theme'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

const ROW_HEIGHT = 52
const LABEL_WIDTH = 112

interface DayTableProps<Item> {
  range: DayRange
  /** Scrolled into view, if it is in the range. */
  focus: Day
  /** When this changes, the day in view stays there. */
  dayWidth?: number
  items: Item[]
  keyOf: (item: Item) => string
  heightOf?: (item: Item) => number
  /** The key of the item that is scrolled into view at first. */
  firstKey?: string
  /** Over the labels. */
  corner: string
  /** For an item that heads a group: it takes the screen's width, in place of a label and a row. */
  band?: (item: Item) => ReactNode
  label: (item: Item) => ReactNode
  /** As wide as the days. `scrolled` is how far they have been moved to the left. */
  row: (item: Item, scrolled: Animated.Value) => ReactNode
  /** Behind the rows, as wide as the days. */
  backdrop?: ReactNode
  /** Makes the dates buttons. The one that is tapped counts as the day in view. */
  onPickDay?: () => void
  onRefresh: () => unknown
}

/** Narrow columns show the day before the one in view too. */
const daysOfLead = (dayWidth: number): number => (showsHours(dayWidth) ? 0 : 1)

const offsetOfDay = (index: number, dayWidth: number, farthest: number): number =>
  Math.min(Math.max(0, index - daysOfLead(dayWidth)) * dayWidth, farthest)

/** Rows by days. The dates stay on top and the labels on the left, and only the rows near the screen are drawn. */
const DayTable = <Item extends object>(props: DayTableProps<Item>): ReactElement => {
  const { range, focus, dayWidth = COLUMN_WIDTH, items, keyOf, heightOf = () => ROW_HEIGHT, onPickDay } = props
  const refreshControl = usePullToRefresh(props.onRefresh)
  const days = eachDay(range)
  const width = LABEL_WIDTH + days.length * dayWidth
  const screenWidth = Math.min(useWindowDimensions().width, sizes.content)
  const farthest = width - screenWidth
  const focusIndex = days.indexOf(focus)

  const scroller = useRef<ScrollView>(null)
  const dayInView = useRef(focusIndex)
  // A phone cannot scroll before its first layout, so it starts there; the labels must start there too.
  const [firstOffset] = useState({ x: offsetOfDay(focusIndex, dayWidth, farthest), y: 0 })
  const [scrolled] = useState(() => new Animated.Value(firstOffset.x))
  useLayoutEffect(() => {
    dayInView.current = focusIndex
  }, [focusIndex])
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ x: offsetOfDay(dayInView.current, dayWidth, farthest), animated: false })
  }, [focusIndex, dayWidth, farthest])
  useEffect(() => {
    const listener = scrolled.addListener(({ value }) => {
      dayInView.current = Math.round(value / dayWidth) + daysOfLead(dayWidth)
    })
    return () => scrolled.removeListener(listener)
  }, [scrolled, dayWidth])
  const pickDay = (index: number): void => {
    dayInView.current = index
    onPickDay?.()
  }

  const tops = [0]
  items.forEach((item, index) => tops.push((tops[index] ?? 0) + heightOf(item)))
  const list = useRef<FlatList<Item>>(null)
  const keyToShow = useRef(props.firstKey)
  const showFirstItem = (): void => {
    const index = items.findIndex((item) => keyOf(item) === keyToShow.current)
    keyToShow.current = undefined
    if (index > 0) {
      list.current?.scrollToOffset({ offset: Math.max(0, (tops[index] ?? 0) - 2 * ROW_HEIGHT), animated: false })
    }
  }

  const follows = { transform: [{ translateX: scrolled }] }
  const renderItem = ({ item }: { item: Item }): ReactElement => {
    const height = heightOf(item)
    const band = props.band?.(item)
    return band
      ? (
          <View style={[styles.row, styles.band, { height }]}>
            <Animated.View style={[styles.bandText, follows, { width: screenWidth }]}>{band}</Animated.View>
          </View>
        )
      : (
          <View testID={`row-${keyOf(item)}`} style={[styles.row, { height }]}>
            <Animated.View style={[styles.label, follows]}>{props.label(item)}</Animated.View>
            <View style={styles.days}>{props.row(item, scrolled)}</View>
          </View>
        )
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      contentOffset={firstOffset}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrolled } } }],
        { useNativeDriver: Platform.OS !== 'web' },
      )}
      style={styles.table}
    >
      <View style={{ width }}>
        <View style={styles.backdrop}>{props.backdrop}</View>
        <Animated.View style={[styles.label, follows, styles.margin]} />
        <View style={styles.head}>
          <Animated.View style={[styles.label, follows]}>
            <Text {...CELL_TEXT} variant="caption" color="muted">{props.corner}</Text>
          </Animated.View>
          {days.map((day, index) => (
            <DayHeading key={day} day={day} width={dayWidth} onPress={onPickDay && (() => pickDay(index))} />
          ))}
        </View>
        <FlatList
          ref={list}
          testID="day-table"
          data={items}
          keyExtractor={keyOf}
          getItemLayout={(_, index) => {
            const [offset = 0, next = offset] = tops.slice(index, index + 2)
            return { index, offset, length: next - offset }
          }}
          onContentSizeChange={showFirstItem}
          initialNumToRender={12}
          maxToRenderPerBatch={4}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          style={styles.list}
          renderItem={renderItem}
        />
      </View>
    </Animated.ScrollView>
  )
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginBottom: -1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  backdrop: { position: 'absolute', inset: 0, left: LABEL_WIDTH, flexDirection: 'row' },
  margin: { position: 'absolute', top: 0, bottom: 0, zIndex: 0 },
  head: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  list: { flex: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.disabled },
  band: { backgroundColor: colors.grid },
  bandText: { justifyContent: 'center', paddingHorizontal: space.sm },
  label: {
    zIndex: 1,
    width: LABEL_WIDTH,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: 3,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  days: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
})

export default DayTable
