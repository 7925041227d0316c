import type { Block } from '@rental/contract'
import { blockMeets } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import BlockDialog from '@/components/allotment/BlockDialog'
import BlockRow from '@/components/allotment/BlockRow'
import CalendarCard from '@/components/allotment/CalendarCard'
import DayBookings from '@/components/allotment/DayBookings'
import DayFigures from '@/components/allotment/DayFigures'
import { CalendarKey } from '@/components/allotment/Key'
import MonthGrid from '@/components/allotment/MonthGrid'
import UndoBar from '@/components/allotment/UndoBar'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import Card from '@/components/base/Card'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import Segments from '@/components/base/Segments'
import Text from '@/components/base/Text'
import ShortList from '@/components/form/ShortList'
import SellingRulesRow from '@/components/selling/SellingRulesRow'
import { layout } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { carName, liveUnits, useCar } from '@/hooks/useCars'
import { useDayAhead, useDayWindow } from '@/hooks/useDayWindow'
import { useLastEdit } from '@/hooks/useLastEdit'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readCalendar } from '@/services/allotment'
import { readBlocks } from '@/services/blocks'
import { CALENDAR_VIEWS } from '@/utils/calendar'
import { plateMatches } from '@/utils/carSearch'

const AllotmentScreen = ({
  navigation, route: { params: { carId, date, view: asked } },
}: ScreenProps<'Allotment'>): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const view = asked === 'prices' ? 'prices' : 'stock'
  const chosen = useDayAhead(date)
  const window = useDayWindow(chosen)
  const { data: car } = useCar(carId)
  const calendar = useRead(readCalendar(carId, window.range))
  const blocks = useRead(readBlocks(carId))
  const lastEdit = useLastEdit(carId)
  const [openBlock, setOpenBlock] = useState<Block>()

  if (calendar.error?.code === 'not_found') {
    return <Screen title={t('allotment.title')}><QueryState query={calendar}>{() => null}</QueryState></Screen>
  }

  const day = calendar.data?.days.find((other) => other.date === chosen) ?? calendar.data?.days[0]
  const target = { carId, date: day?.date }
  const dayBlocks = calendar.data?.blocks.filter((block) => day && blockMeets(block, { from: day.date, to: day.date }))
    ?? []
  const otherBlocks = blocks.data?.blocks.filter((block) => !dayBlocks.some(({ id }) => id === block.id)) ?? []
  const footer = (
    <>
      {lastEdit && <UndoBar key={lastEdit.id} edit={lastEdit} />}
      <View style={layout.row}>
        <Button
          writes
          variant={isOwner ? 'secondary' : 'primary'}
          label={t('allotment.block.short')}
          disabled={car && liveUnits(car).length === 0}
          onPress={() => navigation.navigate('BlockUnit', target)}
          style={layout.fill}
        />
        {isOwner && (
          <Button
            writes
            label={t('allotment.edit.title')}
            onPress={() => navigation.navigate('EditDays', { ...target, view })}
            style={layout.fill}
          />
        )}
      </View>
    </>
  )

  return (
    <Screen
      title={t('allotment.title')}
      subtitle={car && carName(car)}
      actions={[
        {
          icon: 'view-timeline',
          label: t('allotment.timeline.title'),
          onPress: () => navigation.navigate('UnitTimeline', target),
        },
      ]}
      onRefresh={() => Promise.all([calendar.refetch(), blocks.refetch()])}
      footer={footer}
    >
      {car?.active === false && <Banner tone="neutral" icon="visibility-off" message={t('allotment.hidden')} />}
      <Segments
        options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`allotment.views.${value}`) }))}
        value={view}
        onChange={(other) => navigation.setParams({ view: other })}
      />
      <CalendarCard window={window} caption={<CalendarKey view={view} days={calendar.data?.days} />}>
        <QueryState query={calendar}>
          {({ days }) => (
            <MonthGrid
              days={days}
              view={view}
              isSelected={(other) => other === day?.date}
              onPick={(picked) => navigation.setParams({ date: picked })}
            />
          )}
        </QueryState>
      </CalendarCard>
      {calendar.data && day && (
        <>
          <DayFigures
            day={day}
            basePrice={calendar.data.base_price}
            view={view}
            blocks={dayBlocks}
            onOpenBlock={setOpenBlock}
          />
          {(['requests', 'booked'] as const).map((kind) =>
            day[kind] > 0 && <DayBookings key={kind} carId={carId} date={day.date} kind={kind} count={day[kind]} />)}
          {day.requests + day.booked === 0 && <Text color="muted">{t('allotment.day.noBookings')}</Text>}
          <Button
            small
            writes
            variant="secondary"
            icon="add"
            label={t('direct.onDay')}
            onPress={() => navigation.navigate('DirectBooking', target)}
          />
        </>
      )}
      {otherBlocks.length > 0 && (
        <Section title={t('allotment.block.list')}>
          <ShortList items={otherBlocks} matches={({ plate }, search) => plateMatches(plate, search)}>
            {(shown) => (
              <Card rows>
                {shown.map((block) => <BlockRow key={block.id} block={block} onPress={() => setOpenBlock(block)} />)}
              </Card>
            )}
          </ShortList>
        </Section>
      )}
      <Card rows><SellingRulesRow /></Card>
      {openBlock && <BlockDialog carId={carId} block={openBlock} onClose={() => setOpenBlock(undefined)} />}
    </Screen>
  )
}

export default AllotmentScreen
