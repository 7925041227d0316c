import type { Block } from '@rental/contract'
import { type ReactElement, type ReactNode, useState } from 'react'
import BarDialog from '@/components/allotment/BarDialog'
import BlockDialog from '@/components/allotment/BlockDialog'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import DayPager from '@/components/allotment/DayPager'
import DayTable from '@/components/allotment/DayTable'
import { Key } from '@/components/allotment/Key'
import { BAR_LOOKS } from '@/components/allotment/TimelineBar'
import { TimelineBackdrop, TimelineRow } from '@/components/allotment/TimelineRow'
import Button from '@/components/base/Button'
import EmptyState from '@/components/base/EmptyState'
import Icon from '@/components/base/Icon'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import { tones } from '@/config/theme'
import { carName, useCar } from '@/hooks/useCars'
import { useDayAhead, useDayWindow } from '@/hooks/useDayWindow'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readTimeline } from '@/services/blocks'

const KEY = [
  ['accepted', 'states.accepted'],
  ['picked_up', 'states.picked_up'],
  ['overdue', 'allotment.timeline.overdue'],
  ['atRisk', 'allotment.timeline.atRisk'],
  ['blocked', 'allotment.timeline.blocked'],
] as const

const markOf = (kind: keyof typeof BAR_LOOKS): ReactNode => <Icon name={BAR_LOOKS[kind].icon} size={13} color={tones[BAR_LOOKS[kind].tone].text} />

const UnitTimelineScreen = ({ navigation, route: { params: { carId, date } } }: ScreenProps<'UnitTimeline'>): ReactElement => {
  const t = useT()
  const focus = useDayAhead(date)
  const window = useDayWindow(focus)
  const { range } = window
  const { data: car } = useCar(carId)
  const query = useRead(readTimeline(carId, range))
  const [openBooking, setOpenBooking] = useState<string>()
  const [openBlock, setOpenBlock] = useState<Block>()

  const table = ({ units, bookings, blocks }: NonNullable<typeof query.data>): ReactElement => (
    <>
      <DayTable
        range={range}
        focus={focus}
        items={units}
        keyOf={(unit) => unit.id}
        corner={t('allotment.timeline.units', { count: units.length })}
        label={(unit) => <Text {...CELL_TEXT} numberOfLines={2} variant="label">{unit.plate}</Text>}
        backdrop={<TimelineBackdrop range={range} />}
        row={({ id, plate }, scrolled) => (
          <TimelineRow
            range={range}
            plate={plate}
            bookings={bookings.filter((booking) => booking.unit_id === id)}
            blocks={blocks.filter((block) => block.unit_id === id)}
            scrolled={scrolled}
            onOpenBooking={setOpenBooking}
            onOpenBlock={setOpenBlock}
          />
        )}
        onRefresh={query.refetch}
      />
      <Key entries={KEY.map(([kind, meaning]) => [markOf(kind), t(meaning)])} />
    </>
  )

  const canBlock = query.error?.code !== 'not_found' && query.data?.units.length !== 0
  return (
    <Screen
      title={t('allotment.timeline.title')}
      subtitle={car && carName(car)}
      scroll={false}
      footer={canBlock && <Button small writes variant="secondary" icon="build" label={t('allotment.block.title')} onPress={() => navigation.navigate('BlockUnit', { carId, date: range.from })} />}
    >
      <DayPager window={window} />
      <QueryState key={range.from} query={query}>
        {(timeline) => (timeline.units.length > 0 ? table(timeline) : <EmptyState icon="directions-car" title={t('allotment.timeline.noUnits')} message={t('allotment.timeline.noUnitsHint')} />)}
      </QueryState>
      {openBooking && <BarDialog bookingId={openBooking} onClose={() => setOpenBooking(undefined)} />}
      {openBlock && <BlockDialog carId={carId} block={openBlock} onClose={() => setOpenBlock(undefined)} />}
    </Screen>
  )
}

export default UnitTimelineScreen
