import { type Day, dayOf, instantAt, timeOfDay } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import DayField from '@/components/form/DayField'
import type { FieldProps } from '@/components/form/FieldFrame'
import FieldNote from '@/components/form/FieldNote'
import TimeOfDayField from '@/components/form/TimeOfDayField'
import { space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'

export interface TimeFieldProps extends FieldProps {
  /** An ISO instant. */
  value: string
  onChange: (instant: string) => void
  /** The first and last days that the calendar offers. The form's schema judges the instant. */
  min?: Day
  max?: Day
}

/** A day and a time side by side, both in the business's zone, whatever the phone's is. */
const TimeField = ({ label, value, onChange, min, max, error, helper, style }: TimeFieldProps): ReactElement => {
  const t = useT()
  const zone = useSession().business.time_zone
  const day = dayOf(Date.parse(value), zone)
  const time = timeOfDay(Date.parse(value), zone)
  const change = (newDay: Day, newTime: string): void =>
    onChange(new Date(instantAt(newDay, newTime, zone)).toISOString())
  return (
    <View style={style}>
      <View style={styles.pair}>
        <DayField
          label={label}
          value={day}
          min={min}
          max={max}
          onChange={(picked) => change(picked, time)}
          style={styles.day}
        />
        <TimeOfDayField
          label={t('common.time')}
          name={t('common.timeOf', { label })}
          value={time}
          onChange={(picked) => change(day, picked)}
          style={styles.time}
        />
      </View>
      <FieldNote error={error} helper={helper} />
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.xs },
  day: { flex: 6, minWidth: 0 },
  time: { flex: 5, minWidth: 0 },
})

export default TimeField
