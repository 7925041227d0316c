import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import AmountCard from '@/components/statistics/AmountCard'
import CardTitle from '@/components/statistics/CardTitle'
import IdleCard from '@/components/statistics/IdleCard'
import SoldOutCard from '@/components/statistics/SoldOutCard'
import UsageChart from '@/components/statistics/UsageChart'
import { useToday } from '@/hooks/useNow'
import { useReport } from '@/hooks/useReport'

/** How a period that is not over yet is filling. */
const AheadPanel = (): ReactElement => {
  const { t, format, counted, stats, openList } = useReport()
  const today = useToday()
  const { bookings_on_the_books: due, upcoming_bookings: upcoming, no_shows: noShows } = stats
  const onTheBooks = t('statistics.ahead.onTheBooks')
  const fullness = t('statistics.ahead.fullness')
  const upcomingTitle = t('statistics.ahead.upcoming')
  const booked = t('statistics.ahead.booked', { percent: format.percent(stats.utilisation) })
  return (
    <>
      <AmountCard
        title={onTheBooks}
        amount={stats.on_the_books}
        about={due > 0 ? counted('statistics.ahead.dueFrom', due) : t('statistics.ahead.noneDue')}
        onOpen={due > 0 ? () => openList('onTheBooks', onTheBooks) : undefined}
      />
      <Card>
        <CardTitle title={fullness} about={stats.utilisation ? booked : undefined} />
        <UsageChart title={fullness} by="time" />
      </Card>
      <SoldOutCard which="inPeriod" rows={stats.sold_out.filter(({ dates }) => dates.some((date) => date >= today))} />
      {stats.idle_units.length > 0 && <IdleCard />}
      <AmountCard
        title={upcomingTitle}
        amount={stats.upcoming_earnings}
        about={upcoming > 0 ? counted('statistics.ahead.upcomingFrom', upcoming) : t('statistics.ahead.noUpcoming')}
        onOpen={upcoming > 0 ? () => openList('upcoming', upcomingTitle, { range: null }) : undefined}
      >
        {noShows > 0 && (
          <Button
            small
            variant="text"
            label={counted('statistics.ahead.noShows', noShows)}
            onPress={() => openList('noShows', t('bookings.flags.noShow'), { range: null })}
          />
        )}
      </AmountCard>
    </>
  )
}

export default AheadPanel
