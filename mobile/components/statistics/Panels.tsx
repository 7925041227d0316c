import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import EmptyState from '@/components/base/EmptyState'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import CarsPanel from '@/components/statistics/CarsPanel'
import Headlines from '@/components/statistics/Headlines'
import MissedPanel from '@/components/statistics/MissedPanel'
import MoneyPanel from '@/components/statistics/MoneyPanel'
import ResponsesCard from '@/components/statistics/ResponsesCard'
import StatesCard from '@/components/statistics/StatesCard'
import UnitsPanel from '@/components/statistics/UnitsPanel'
import UtilisationPanel from '@/components/statistics/UtilisationPanel'
import { useCars } from '@/hooks/useCars'
import { useReport } from '@/hooks/useReport'

const Panels = (): ReactElement => {
  const { t, format, stats, carId } = useReport()
  const navigation = useNavigation()
  const hasNoCars = useCars().data?.length === 0
  const isBlank = stats.top_cars.length === 0 && !Object.values(stats.bookings_by_state).some(Boolean)

  return (
    <>
      <Text variant="caption" color="muted" align="center">
        <Text variant="caption" weight="semibold">{format.dayRange(stats)}</Text>
        {` ${t('statistics.period.against', { range: format.dayRange(stats.previous).replaceAll(' ', '\u00a0') })}`}
      </Text>
      <Headlines />
      {isBlank
        ? (
            <EmptyState
              icon="insights"
              title={t('statistics.empty.title')}
              message={t(hasNoCars ? 'statistics.empty.noCars' : 'statistics.empty.noCarsThen')}
              action={hasNoCars ? { label: t('statistics.empty.addCar'), onPress: () => navigation.navigate('CarForm') } : undefined}
            />
          )
        : (
            <>
              <MoneyPanel />
              {carId ? <UnitsPanel /> : <CarsPanel />}
              <MissedPanel />
              <UtilisationPanel />
              <Section title={t('tabs.Bookings')}>
                <StatesCard />
                <ResponsesCard />
              </Section>
            </>
          )}
    </>
  )
}

export default Panels
