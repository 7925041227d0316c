import { dayField } from '@rental/contract'
import { rangesMeet } from '@rental/rules'
import { type ReactElement, useDeferredValue, useState } from 'react'
import CarSearchField from '@/components/allotment/CarSearchField'
import DayPager from '@/components/allotment/DayPager'
import Dialog from '@/components/base/Dialog'
import type { IconButtonProps } from '@/components/base/IconButton'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import TimelineKey from '@/components/timeline/TimelineKey'
import TimelineTable from '@/components/timeline/TimelineTable'
import { carName, liveUnits, useCars } from '@/hooks/useCars'
import { useDayWindow } from '@/hooks/useDayWindow'
import { useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readTimeline } from '@/services/timeline'
import type { TimelineScale } from '@/utils/timeline'

/** No more than these fit on a small phone, and need no search. */
const FEW_UNITS = 6

/** A phone shows five days at once, and a month of a large fleet would fill half of the offline cache. */
const PAGING = { length: 14, behind: 2 }

/** The whole fleet's plates by the hour, or one model's. */
const UnitTimelineScreen = ({ navigation, route: { params = {} } }: ScreenProps<'UnitTimeline'>): ReactElement => {
  const t = useT()
  const { carId, unitId } = params
  const today = useToday()
  const asked = dayField.safeParse(params.date).data ?? today
  const window = useDayWindow(asked, PAGING)
  const { range } = window
  const query = useRead(readTimeline(range, carId))
  const fleet = useCars().data ?? []
  const car = fleet.find(({ id }) => id === carId)
  const [scale, setScale] = useState<TimelineScale>('days')
  const [keyShown, setKeyShown] = useState(false)
  const [typed, setTyped] = useState('')
  const search = useDeferredValue(typed)

  const unitCount = (car ? [car] : fleet).flatMap(liveUnits).length
  const focus = [asked, today].find((day) => rangesMeet(range, { from: day, to: day })) ?? range.from
  const zoom = (): void => setScale(scale === 'days' ? 'hours' : 'days')
  const showFleet: IconButtonProps = {
    icon: 'filter-list-off',
    label: t('allotment.timeline.showFleet'),
    onPress: () => navigation.setParams({ carId: undefined }),
  }

  return (
    <Screen
      title={t('allotment.timeline.title')}
      subtitle={carId ? car && carName(car) : t('allotment.timeline.fleet')}
      actions={[
        ...carId && fleet.length > 1 ? [showFleet] : [],
        scale === 'days'
          ? { icon: 'zoom-in', label: t('allotment.timeline.showHours'), onPress: zoom }
          : { icon: 'zoom-out', label: t('allotment.timeline.showDays'), onPress: zoom },
        { icon: 'info-outline', label: t('allotment.key.title'), onPress: () => setKeyShown(true) },
      ]}
      scroll={false}
      top={(unitCount > FEW_UNITS || typed !== '') && <CarSearchField value={typed} onChange={setTyped} />}
    >
      <DayPager window={window} />
      <QueryState key={`${carId}/${range.from}`} query={query}>
        {(timeline) => (
          <TimelineTable
            timeline={timeline}
            range={range}
            focus={focus}
            unitId={unitId}
            grouped={!carId}
            search={search}
            scale={scale}
            onZoom={zoom}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {keyShown && <Dialog title={t('allotment.key.title')} onClose={() => setKeyShown(false)}><TimelineKey /></Dialog>}
    </Screen>
  )
}

export default UnitTimelineScreen
