import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import DayPager from '@/components/allotment/DayPager'
import { GRID_HEIGHT } from '@/components/allotment/MonthGrid'
import Card from '@/components/base/Card'
import type { DayWindow } from '@/hooks/useDayWindow'

interface CalendarCardProps {
  window: DayWindow
  /** A `MonthGrid`, or why there is none. */
  children: ReactNode
  caption: ReactNode
}

const CalendarCard = ({ window, children, caption }: CalendarCardProps): ReactElement => (
  <Card style={styles.card}>
    <DayPager window={window} />
    <View style={styles.grid}>{children}</View>
    {caption}
  </Card>
)

const styles = StyleSheet.create({
  // What leaves seven cells of 44 on a phone 360 wide.
  card: { gap: 0, padding: 4 },
  grid: { minHeight: GRID_HEIGHT },
})

export default CalendarCard
