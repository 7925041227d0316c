import { LIMITS } from '@rental/contract'
import { addDays, dayOf, HOUR_MS, MINUTE_MS } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChips from '@/components/base/ChoiceChips'
import TimeField from '@/components/form/TimeField'
import { space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import type { DirectBookingForm } from '@/hooks/useDirectBookingForm'
import { useNow, useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { daysLater } from '@/utils/firstTimes'

const USUAL_DAYS = [1, 2, 3, 7]

/** A form that was opened for a customer at the counter should not call its own start late. */
const LATE_AFTER_MS = HOUR_MS

/** Moving the pickup takes the return along, so the length stays. */
const RentalTimes = ({ booking }: { booking: DirectBookingForm }): ReactElement => {
  const t = useT()
  const zone = useSession().business.time_zone
  const today = useToday()
  const now = useNow(MINUTE_MS)
  const { form, typed: { start_at, end_at }, room } = booking
  const errorOf = (field: 'start_at' | 'end_at'): string | undefined =>
    form.formState.errors[field]?.message ?? room.availability.error?.fields[field]

  const setEnd = (end: string): void => {
    form.setValue('end_at', end)
    booking.reset()
  }
  const setStart = (start: string): void => {
    form.setValue('start_at', start)
    setEnd(new Date(Date.parse(start) + Date.parse(end_at) - Date.parse(start_at)).toISOString())
  }

  return (
    <View style={styles.times}>
      <TimeField
        label={t('direct.pickup')}
        value={start_at}
        onChange={setStart}
        min={addDays(today, -LIMITS.lateDirectDays)}
        max={addDays(today, LIMITS.horizonDays)}
        error={errorOf('start_at')}
        helper={Date.parse(start_at) < now - LATE_AFTER_MS ? t('direct.backDated') : undefined}
      />
      <TimeField
        label={t('direct.return')}
        value={end_at}
        onChange={setEnd}
        min={dayOf(Date.parse(start_at), zone)}
        error={Date.parse(end_at) > Date.parse(start_at) ? errorOf('end_at') : 'end_before_start'}
      />
      <ChoiceChips
        label={t('direct.length')}
        options={USUAL_DAYS.map((count) => ({ value: count, label: t('direct.days', { count }) }))}
        value={USUAL_DAYS.find((days) => daysLater(start_at, days, zone) === end_at)}
        onPick={(days) => setEnd(daysLater(start_at, days, zone))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  times: { gap: space.sm },
})

export default RentalTimes
