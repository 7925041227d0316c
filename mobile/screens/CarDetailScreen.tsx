import { addDays } from '@rental/rules'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import QueryState from '@/components/base/QueryState'
import Row from '@/components/base/Row'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import { CarOffer, CarTags } from '@/components/fleet/CarFacts'
import CarOwnerActions from '@/components/fleet/CarOwnerActions'
import PhotoStrip from '@/components/fleet/PhotoStrip'
import UnitList from '@/components/fleet/UnitList'
import { useSession } from '@/context/SessionContext'
import { carName, useCar } from '@/hooks/useCars'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

const CarDetailScreen = ({ navigation, route: { params: { id } } }: ScreenProps<'CarDetail'>): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const { isOwner } = useSession()
  const query = useCar(id)
  const found = query.error?.code === 'not_found' ? undefined : query.data

  return (
    <Screen
      title={found ? carName(found) : t('fleet.car')}
      actions={found
        && [{ icon: 'edit', label: t('fleet.edit'), onPress: () => navigation.navigate('CarForm', { id }) }]}
      onRefresh={query.refetch}
      footer={found && (
        <Button
          icon="calendar-month"
          label={t('fleet.detail.allotment')}
          onPress={() => navigation.navigate('Allotment', { carId: id })}
        />
      )}
    >
      <QueryState query={query}>
        {(car) => (
          <>
            <Card>
              <PhotoStrip photos={car.photos} />
              <CarTags car={car} />
              <CarOffer car={car} />
              {car.driver_price !== null && (
                <Text color="muted" align="right">
                  {t('fleet.withDriver', { price: format.money(car.driver_price) })}
                </Text>
              )}
            </Card>
            <UnitList car={car} />
            <Card rows>
              <Row
                icon="view-timeline"
                title={t('fleet.detail.timeline')}
                subtitle={t('fleet.detail.timelineHint')}
                onPress={() => navigation.navigate('UnitTimeline', { carId: id })}
              />
              {isOwner && (
                <Row
                  icon="bar-chart"
                  title={t('fleet.detail.statistics')}
                  subtitle={t('fleet.detail.statisticsHint')}
                  onPress={() => navigation.navigate('CarStatistics', {
                    carId: id,
                    from: addDays(today, -29),
                    to: today,
                  })}
                />
              )}
            </Card>
            {isOwner && <CarOwnerActions car={car} />}
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export default CarDetailScreen
