import { addDays, type UsageFigures, weekdayOf } from '@rental/rules'
import type { ReactElement } from 'react'
import ColumnChart, { type Column, PERCENT_AXIS } from '@/components/statistics/ColumnChart'
import Note from '@/components/statistics/Note'
import { useReport } from '@/hooks/useReport'
import { stretchNames } from '@/utils/charts'

/** How full the fleet is, over the period or on each day of the week. */
const UsageChart = ({ title, by }: { title: string, by: 'time' | 'weekday' }): ReactElement => {
  const { t, format, stats, openList } = useReport()
  if (!stats.utilisation) {
    const cause = stats.utilisation === null ? 'noneOpen' : 'noneBooked'
    return <Note icon="event-busy" text={t(`statistics.usage.${cause}`)} />
  }

  const columnOf = (usage: UsageFigures, open: () => void): Omit<Column, 'tick' | 'name'> => {
    const counts = { booked: format.number(usage.booked_unit_days), open: format.number(usage.open_unit_days) }
    return {
      value: (usage.utilisation ?? 0) * 100,
      text: format.percent(usage.utilisation),
      detail: [t(usage.utilisation === null ? 'statistics.usage.closed' : 'statistics.usage.unitDays', counts), ''],
      onOpen: usage.booked_unit_days > 0 ? open : undefined,
    }
  }
  const overTime = (): Column[] => stats.series.map((row) => ({
    ...stretchNames(row, stats, format),
    ...columnOf(row, () => openList('held', t('statistics.usage.booked'), { range: row })),
  }))
  const byWeekday = (): Column[] => stats.weekdays.map((row) => {
    const day = addDays(stats.from, row.weekday - weekdayOf(stats.from))
    const name = format.day(day, 'dddd')
    const open = (): void =>
      openList('held', t('statistics.usage.bookedOn', { weekday: name }), { filter: { held_weekday: row.weekday } })
    return { name, tick: format.day(day, 'ddd'), ...columnOf(row, open) }
  })
  return <ColumnChart title={title} columns={by === 'time' ? overTime() : byWeekday()} {...PERCENT_AXIS} />
}

export default UsageChart
