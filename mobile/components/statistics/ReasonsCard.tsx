import { sumOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import CardTitle from '@/components/statistics/CardTitle'
import RankRow from '@/components/statistics/RankRow'
import { useReport } from '@/hooks/useReport'
import type { BookingFilter } from '@/services/bookingLists'
import { rejectReasonText } from '@/utils/rejectReasons'

const ReasonsCard = (): ReactElement => {
  const { t, format, counted, stats, openList } = useReport()
  const { rejected } = stats.bookings_by_state
  const others = rejected - sumOf(stats.reject_reasons, (reason) => reason.count)
  const open = (title: string, filter?: BookingFilter): void =>
    openList('created', title, { filter: { state: 'rejected', ...filter } })
  const rowOf = (title: string, count: number, filter: BookingFilter): ReactElement => (
    <RankRow
      key={filter.reject_reason ?? ''}
      title={title}
      value={format.number(count)}
      share={count / rejected}
      onPress={() => open(title, filter)}
    />
  )
  return (
    <Card rows>
      <CardTitle inset title={t('statistics.missed.reasons')} />
      {stats.reject_reasons.map(({ reason, count }) =>
        rowOf(rejectReasonText(reason, t), count, { reject_reason: reason }))}
      {others > 0 && rowOf(t('statistics.missed.otherReasons'), others, { other_reason: 'true' })}
      <Button
        small
        variant="text"
        label={counted('statistics.missed.seeRejected', rejected)}
        onPress={() => open(t('states.rejected'))}
      />
    </Card>
  )
}

export default ReasonsCard
