import type { CalendarDay } from '@rental/contract'
import type { ReactElement } from 'react'
import { TERM_ICONS } from '@/components/allotment/DayMarks'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** A day's price and rules, in words. */
const DayTerms = ({ day, basePrice }: { day: CalendarDay, basePrice: number }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const usual = day.price_override === null
    ? t('allotment.day.isUsual')
    : t('allotment.day.usualPrice', { price: format.money(basePrice) })
  return (
    <Card rows testID="day-terms">
      <Row
        icon={TERM_ICONS.price}
        title={t('allotment.day.price', { price: format.money(day.daily_price) })}
        subtitle={usual}
      />
      {day.min_days > 1 && (
        <Row
          icon="date-range"
          title={t('allotment.day.minDays', { count: day.min_days })}
          subtitle={t('allotment.day.minDaysHint')}
        />
      )}
      {!day.handover && (
        <Row
          icon={TERM_ICONS.noHandover}
          title={t('allotment.edit.handover.stop')}
          subtitle={t('allotment.edit.handover.stopHint')}
        />
      )}
    </Card>
  )
}

export default DayTerms
