import type { FleetRow } from '@rental/contract'
import { type ReactElement, useDeferredValue, useState } from 'react'
import CarSearchField from '@/components/allotment/CarSearchField'
import DayPager from '@/components/allotment/DayPager'
import DayTable from '@/components/allotment/DayTable'
import { CalendarKey } from '@/components/allotment/Key'
import { OverviewDays, OverviewLabel } from '@/components/allotment/OverviewRow'
import UndoBar from '@/components/allotment/UndoBar'
import Button from '@/components/base/Button'
import Dialog from '@/components/base/Dialog'
import EmptyState from '@/components/base/EmptyState'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { useSession } from '@/context/SessionContext'
import { useDayAhead, useDayWindow } from '@/hooks/useDayWindow'
import { useLastEdit } from '@/hooks/useLastEdit'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readFleetCalendar } from '@/services/allotment'
import { nameMatches, plateMatches } from '@/utils/carSearch'

const FleetOverviewScreen = ({ navigation, route: { params } }: ScreenProps<'FleetOverview'>): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const view = params?.view === 'prices' ? 'prices' : 'stock'
  const focus = useDayAhead(params?.date)
  const window = useDayWindow(focus)
  const query = useRead(readFleetCalendar(window.range))
  const lastEdit = useLastEdit()
  const [typed, setTyped] = useState('')
  const [keyShown, setKeyShown] = useState(false)
  const search = useDeferredValue(typed)

  const plateFound = (car: FleetRow): string | undefined =>
    (nameMatches(car, search) ? undefined : car.plates.find((plate) => plateMatches(plate, search)))

  const table = (cars: FleetRow[]): ReactElement => {
    const found = cars.filter((car) => nameMatches(car, search) || plateFound(car))
    if (found.length === 0) {
      const why = cars.length > 0 ? 'noMatch' : 'empty'
      return (
        <EmptyState
          icon={cars.length > 0 ? 'search-off' : 'directions-car'}
          title={t(`allotment.overview.${why}`)}
          message={t(`allotment.overview.${why}Hint`)}
        />
      )
    }
    return (
      <DayTable
        range={window.range}
        focus={focus}
        items={found}
        keyOf={(car) => car.car_model_id}
        corner={t('allotment.overview.cars', { count: found.length })}
        label={(car) => <OverviewLabel car={car} plate={plateFound(car)} />}
        row={(car) => <OverviewDays car={car} view={view} focus={focus} />}
        onRefresh={query.refetch}
      />
    )
  }

  const footer = isOwner && query.data?.cars.length !== 0 && (
    <>
      {lastEdit && <UndoBar key={lastEdit.id} edit={lastEdit} />}
      <Button
        small
        writes
        variant="secondary"
        icon="edit-calendar"
        label={t('allotment.edit.fleetTitle')}
        onPress={() => navigation.navigate('EditFleet', { date: window.range.from, view })}
      />
    </>
  )

  return (
    <Screen
      title={t('allotment.overview.title')}
      subtitle={t(`allotment.overview.subtitle.${view}`)}
      actions={[
        view === 'stock'
          ? {
              icon: 'sell',
              label: t('allotment.overview.showPrices'),
              onPress: () => navigation.setParams({ view: 'prices' }),
            }
          : {
              icon: 'directions-car',
              label: t('allotment.overview.showStock'),
              onPress: () => navigation.setParams({ view: 'stock' }),
            },
        { icon: 'info-outline', label: t('allotment.key.title'), onPress: () => setKeyShown(true) },
      ]}
      scroll={false}
      top={<CarSearchField value={typed} onChange={setTyped} />}
      footer={footer}
    >
      <DayPager window={window} />
      <QueryState key={window.range.from} query={query}>{({ cars }) => table(cars)}</QueryState>
      {keyShown && (
        <Dialog title={t('allotment.key.title')} onClose={() => setKeyShown(false)}>
          <CalendarKey listed view={view} days={query.data?.cars.flatMap((car) => car.days)} />
        </Dialog>
      )}
    </Screen>
  )
}

export default FleetOverviewScreen
