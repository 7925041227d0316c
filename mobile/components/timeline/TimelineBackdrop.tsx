import { type DayRange, dayCount, eachDay, MINUTE_MS, weekdayOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { HOUR_MARKS, showsHours } from '@/components/allotment/DayHeading'
import { colors } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useNow } from '@/hooks/useNow'
import { placeOf } from '@/utils/timeline'

/** The days' columns, with weekends shaded, and a line at the present time. */
const TimelineBackdrop = ({ range, dayWidth }: { range: DayRange, dayWidth: number }): ReactElement => {
  const now = placeOf(useNow(10 * MINUTE_MS), range, useSession().business.time_zone)
  const hours = showsHours(dayWidth) ? HOUR_MARKS : []
  return (
    <>
      {eachDay(range).map((day) => (
        <View key={day} style={[styles.day, { width: dayWidth }, weekdayOf(day) > 5 && styles.weekend]}>
          {hours.map((hour) => <View key={hour} style={[styles.line, styles.hour, { left: hour / 24 * dayWidth }]} />)}
        </View>
      ))}
      {now >= 0 && now < dayCount(range) && <View style={[styles.line, styles.now, { left: now * dayWidth }]} />}
    </>
  )
}

const styles = StyleSheet.create({
  day: { borderRightWidth: 1, borderRightColor: colors.border },
  weekend: { backgroundColor: colors.page },
  line: { position: 'absolute', top: 0, bottom: 0 },
  hour: { width: 1, backgroundColor: colors.grid },
  now: { width: 1.5, backgroundColor: colors.brand },
})

export default TimelineBackdrop
