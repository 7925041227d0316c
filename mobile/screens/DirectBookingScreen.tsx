import type { ReactElement } from 'react'
import EmptyState from '@/components/base/EmptyState'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import DirectBookingEditor from '@/components/direct/DirectBookingEditor'
import { useCars } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const DirectBookingScreen = ({ navigation, route: { params = {} } }: ScreenProps<'DirectBooking'>): ReactElement => {
  const t = useT()
  const cars = useCars()
  if (cars.data?.length) {
    return <DirectBookingEditor cars={cars.data} start={params} />
  }
  const openFleet = (): void => navigation.popTo('Tabs', { screen: 'Fleet' })
  return (
    <Screen title={t('direct.title')}>
      <QueryState query={cars}>
        {() => (
          <EmptyState
            icon="directions-car"
            title={t('bookings.home.noCarsTitle')}
            message={t('direct.car.noCars')}
            action={{ label: t('bookings.home.openFleet'), onPress: openFleet }}
          />
        )}
      </QueryState>
    </Screen>
  )
}

export default DirectBookingScreen
