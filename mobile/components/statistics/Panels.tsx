import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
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
import { space } from '@/config/theme'
import { useCars } from '@/hooks/useCars'
import { useReport } from '@/hooks/useReport'

const Panels = (): ReactElement => {
  const { t, format, stats, carId } = useReport()
  const navigation = useNavigation()
  const hasNoCars = useCars().data?.length === 0
  const isBlank = stats.top_cars.length === 0 && !Object.values(stats.bookings_by_state).some(Boolean)
  // The headlines fill the first screen, so they are shown before the panels below them are built.
  const showsAll = useDeferredValue(true, false)

  return (
    <>
      <View accessible style={styles.period}>
        <Text variant="caption" weight="semibold">{format.dayRange(stats)}</Text>
        <Text variant="caption" color="muted">{t('statistics.period.against', { range: format.dayRange(stats.previous) })}</Text>
      </View>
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
        : showsAll && (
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

const styles = StyleSheet.create({
  period: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xs, marginVertical: -space.xs },
})

export default Panels
