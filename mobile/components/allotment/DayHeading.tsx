import { type Day, weekdayOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'

export const COLUMN_WIDTH = 48
/** One day fills the narrowest phone. */
export const HOURS_WIDTH = 240
export const HOUR_MARKS = [3, 6, 9, 12, 15, 18, 21]

export const showsHours = (dayWidth: number): boolean => dayWidth >= HOURS_WIDTH

const HOUR_WIDTH = HOURS_WIDTH / (HOUR_MARKS.length + 1)

/** The top of a day's column. A wide one has the hours under its date. */
const DayHeading = ({ day, width, onPress }: { day: Day, width: number, onPress?: () => void }): ReactElement => {
  const format = useFormat()
  const isToday = day === useToday()
  const startsMonth = day.endsWith('-01')
  const hasHours = showsHours(width)
  const content = (
    <>
      {!hasHours && (
        <Text
          {...CELL_TEXT}
          variant="caption"
          color={startsMonth ? 'link' : 'muted'}
          weight={startsMonth || weekdayOf(day) > 5 ? 'bold' : 'regular'}
        >
          {format.day(day, startsMonth ? 'MMM' : 'ddd')}
        </Text>
      )}
      <View style={[styles.date, hasHours && styles.wide, isToday && styles.today]}>
        <Text {...CELL_TEXT} variant="label" color={isToday ? 'white' : 'text'}>
          {format.day(day, hasHours ? undefined : 'D')}
        </Text>
      </View>
      {hasHours && (
        <View style={styles.hours}>
          {HOUR_MARKS.map((hour) => (
            <Text key={hour} {...CELL_TEXT} variant="caption" color="muted" align="center" style={styles.hour}>
              {String(hour).padStart(2, '0')}
            </Text>
          ))}
        </View>
      )}
    </>
  )
  const style = [styles.heading, { width }]
  return onPress
    ? <Touchable aria-label={format.day(day)} onPress={onPress} style={style}>{content}</Touchable>
    : <View style={style}>{content}</View>
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: 4 },
  date: { minWidth: 26, alignItems: 'center', paddingVertical: 1, borderRadius: radius.round },
  wide: { paddingHorizontal: 10 },
  today: { backgroundColor: colors.primary },
  hours: { flexDirection: 'row' },
  hour: { width: HOUR_WIDTH },
})

export default DayHeading
