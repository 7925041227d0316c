import type { CalendarDay } from '@rental/contract'
import type { Day } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import DayCell from '@/components/allotment/DayCell'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Text from '@/components/base/Text'
import { layout } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { type CalendarView, dayOnWeekday, hasTerms, inWeeks, WEEKDAYS } from '@/utils/calendar'

const CELL_HEIGHT = 60
const MARKS_HEIGHT = 11
const GAP = 2

/** The room that five weeks take, to keep while they load. */
export const GRID_HEIGHT = 5 * (CELL_HEIGHT + GAP) + 20

interface MonthGridProps {
  days: CalendarDay[]
  view: CalendarView
  isSelected: (day: Day) => boolean
  onPick: (day: Day) => void
}

const MonthGrid = ({ days, view, isSelected, onPick }: MonthGridProps): ReactElement => {
  const format = useFormat()
  const today = useToday()
  const marksTerms = days.some((day) => hasTerms(day, view))
  const cell = (day: CalendarDay): ReactElement => {
    const { date } = day
    const startsMonth = date.endsWith('-01')
    return (
      <DayCell
        key={date}
        day={day}
        view={view}
        marksTerms={marksTerms}
        name={format.day(date)}
        selected={isSelected(date)}
        onPress={() => onPick(date)}
        style={[styles.cell, marksTerms && styles.marked]}
      >
        <Text
          {...CELL_TEXT}
          color={date === today ? 'link' : 'text'}
          weight={date === today || startsMonth ? 'bold' : 'regular'}
          style={styles.date}
        >
          {format.day(date, startsMonth && day.requests === 0 ? 'D MMM' : 'D')}
        </Text>
      </DayCell>
    )
  }
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} {...CELL_TEXT} variant="caption" color="muted" align="center" style={styles.weekday}>
            {format.day(dayOnWeekday(weekday), 'ddd')}
          </Text>
        ))}
      </View>
      {inWeeks(days).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (day ? cell(day) : <View key={column} style={layout.fill} />))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  week: { flexDirection: 'row', gap: GAP },
  weekday: { flex: 1, height: 20 },
  cell: { flex: 1, height: CELL_HEIGHT },
  marked: { height: CELL_HEIGHT + MARKS_HEIGHT },
  date: { alignSelf: 'stretch', paddingLeft: 5, fontSize: 11, lineHeight: 14 },
})

export default MonthGrid
