import { LIMITS } from '@rental/contract'
import { addDays, type DayRange, laterDay } from '@rental/rules'
import type { ReactElement } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import DayField from '@/components/form/DayField'
import { layout, space } from '@/config/theme'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

interface PeriodFieldsProps {
  value: DayRange
  onChange: (range: DayRange) => void
  errors: FieldErrors<DayRange>
  /** Hides the last day. */
  openEnded?: boolean
}

/** A first day that passes the last takes the last along. */
const PeriodFields = ({ value: { from, to }, onChange, errors, openEnded }: PeriodFieldsProps): ReactElement => {
  const t = useT()
  const today = useToday()
  const shared = { max: addDays(today, LIMITS.horizonDays), style: layout.fill }
  return (
    <View style={styles.pair}>
      <DayField
        {...shared}
        label={t('allotment.edit.from')}
        value={from}
        min={today}
        error={errors.from?.message}
        onChange={(day) => onChange({ from: day, to: laterDay(day, to) })}
      />
      {!openEnded && (
        <DayField
          {...shared}
          label={t('allotment.edit.to')}
          value={to}
          min={from}
          error={errors.to?.message}
          onChange={(day) => onChange({ from, to: day })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
})

export default PeriodFields
