import type { ReactElement } from 'react'
import AmountCard from '@/components/statistics/AmountCard'
import CardTitle from '@/components/statistics/CardTitle'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import { useReport } from '@/hooks/useReport'

const ExpiredCard = (): ReactElement => {
  const { t, format, counted, stats, openList } = useReport()
  const title = t('states.expired')
  const columns = stats.expired_by_hour.map((count, hour): Column => {
    const name = `${format.hour(hour)} – ${format.hour(hour + 1)}`
    const filter = { state: 'expired', created_hour: hour }
    const open = (): void => openList('created', `${title} · ${name}`, { filter })
    return {
      name,
      value: count,
      tick: format.hour(hour),
      text: counted('statistics.requests', count),
      onOpen: count > 0 ? open : undefined,
    }
  })
  return (
    <AmountCard
      title={title}
      amount={stats.missed_earnings}
      about={counted('statistics.missed.expired', stats.bookings_by_state.expired)}
      onOpen={() => openList('created', title, { filter: { state: 'expired' } })}
    >
      <CardTitle title={t('statistics.missed.hours')} />
      <ColumnChart title={t('statistics.missed.hours')} columns={columns} axisText={format.number} anchor="first" />
    </AmountCard>
  )
}

export default ExpiredCard
