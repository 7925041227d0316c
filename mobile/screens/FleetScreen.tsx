import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import List from '@/components/base/List'
import QueryState from '@/components/base/QueryState'
import Row from '@/components/base/Row'
import Screen from '@/components/base/Screen'
import CarCard from '@/components/fleet/CarCard'
import { useSession } from '@/context/SessionContext'
import { useCars } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'

const FleetScreen = (): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const { isOwner } = useSession()
  const cars = useCars()

  const overview = (
    <Card rows>
      <Row
        icon="calendar-view-month"
        title={t('fleet.overview')}
        subtitle={t('fleet.overviewHint')}
        onPress={() => navigation.navigate('FleetOverview')}
      />
      <Row
        icon="view-timeline"
        title={t('fleet.detail.timeline')}
        subtitle={t('fleet.detail.timelineHint')}
        onPress={() => navigation.navigate('UnitTimeline')}
      />
    </Card>
  )
  return (
    <Screen
      title={t('tabs.Fleet')}
      scroll={false}
      footer={isOwner && (
        <Button writes icon="add" label={t('fleet.add')} onPress={() => navigation.navigate('CarForm')} />
      )}
    >
      <QueryState query={cars}>
        {(items) => (
          <List
            items={items}
            renderItem={(car) => <CarCard car={car} />}
            onRefresh={cars.refetch}
            ListHeaderComponent={items.length > 0 ? overview : null}
            empty={{
              icon: 'directions-car',
              title: t('fleet.emptyTitle'),
              message: t(isOwner ? 'fleet.emptyMessage' : 'fleet.emptyForStaff'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  )
}

export default FleetScreen
