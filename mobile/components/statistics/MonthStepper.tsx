import { LIMITS } from '@rental/contract'
import { addDays, type Day, monthOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import { colors, layout } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

interface MonthStepperProps {
  /** Any day of the month on show. */
  day: Day
  /** It steps back no further than this day's month. */
  earliest?: Day
  onChange: (day: Day) => void
}

/** Steps from month to month, as far ahead as bookings can be made. */
const MonthStepper = ({ day, earliest, onChange }: MonthStepperProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const horizon = addDays(useToday(), LIMITS.horizonDays)
  const earlier = monthOf(day, -1)
  const later = monthOf(day, 1)
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('statistics.period.earlierMonth')}
        color={colors.text}
        disabled={earliest !== undefined && earlier.to < earliest}
        onPress={() => onChange(earlier.from)}
      />
      <Text variant="title" role="heading" align="center" aria-live="polite" style={layout.fill}>
        {format.day(day, 'MMMM YYYY')}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('statistics.period.laterMonth')}
        color={colors.text}
        disabled={later.from > horizon}
        onPress={() => onChange(later.from)}
      />
    </View>
  )
}

export default MonthStepper
