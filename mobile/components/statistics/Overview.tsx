import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useDeferredValue } from 'react'
import Card from '@/components/base/Card'
import EmptyState from '@/components/base/EmptyState'
import Row from '@/components/base/Row'
import AcceptanceCard from '@/components/statistics/AcceptanceCard'
import CarsPanel from '@/components/statistics/CarsPanel'
import EarningsCard from '@/components/statistics/EarningsCard'
import FigureCard from '@/components/statistics/FigureCard'
import PlatesPanel from '@/components/statistics/PlatesPanel'
import ResponsesCard from '@/components/statistics/ResponsesCard'
import StatesCard from '@/components/statistics/StatesCard'
import TopicRow from '@/components/statistics/TopicRow'
import UsageChart from '@/components/statistics/UsageChart'
import { useCars } from '@/hooks/useCars'
import { useReport } from '@/hooks/useReport'

/** The six figures, each with its chart. All else is a tap below them. */
const Overview = (): ReactElement => {
  const { t, format, stats, carId } = useReport()
  const navigation = useNavigation()
  const hasNoCars = useCars().data?.length === 0
  const isBlank = stats.top_cars.length === 0 && !Object.values(stats.bookings_by_state).some(Boolean)
  // The earnings fill the first screen, so they are shown before the cards below them are built.
  const showsAll = useDeferredValue(true, false)
  const addCar = { label: t('statistics.empty.addCar'), onPress: () => navigation.navigate('CarForm') }

  return (
    <>
      {isBlank && (
        <EmptyState
          icon="insights"
          title={t('statistics.empty.title')}
          message={t(hasNoCars ? 'statistics.empty.noCars' : 'statistics.empty.noCarsThen')}
          action={hasNoCars ? addCar : undefined}
        />
      )}
      <EarningsCard />
      <Card rows>
        <Row
          icon="event-available"
          title={t('statistics.ahead.title')}
          subtitle={t('statistics.ahead.toEarn', { amount: format.money(stats.upcoming_earnings) })}
          onPress={() => navigation.navigate('StatisticsAhead', { carId })}
        />
      </Card>
      {showsAll && (
        <>
          {carId && <PlatesPanel />}
          <FigureCard name="utilisation" footer={<TopicRow topic="usage" />}>
            <UsageChart title={t('statistics.usage.overTime')} by="time" />
          </FigureCard>
          <AcceptanceCard />
          <ResponsesCard />
          <StatesCard />
          {!carId && stats.top_cars.length > 0 && <CarsPanel />}
        </>
      )}
    </>
  )
}

export default Overview
