import type { Stats } from '@rental/contract'
import { addDays, weekdayOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import CardTitle from '@/components/statistics/CardTitle'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import Note from '@/components/statistics/Note'
import { useReport } from '@/hooks/useReport'
import { stretchNames } from '@/utils/charts'

type Usage = Pick<Stats, 'booked_unit_days' | 'open_unit_days' | 'utilisation'>

const UtilisationPanel = (): ReactElement => {
  const { t, format, counted, stats } = useReport()
  const counts = (usage: Usage): Record<string, string> => ({ booked: format.number(usage.booked_unit_days), open: format.number(usage.open_unit_days) })
  const columnOf = (usage: Usage, names: Pick<Column, 'tick' | 'name'>): Column => ({
    ...names,
    value: (usage.utilisation ?? 0) * 100,
    text: format.percent(usage.utilisation),
    detail: [t(usage.utilisation === null ? 'statistics.usage.closed' : 'statistics.usage.unitDays', counts(usage)), ''],
  })
  const chartOf = (title: string, columns: Column[], about?: string): ReactElement => (
    <Card>
      <CardTitle title={title} about={about} />
      <ColumnChart title={title} columns={columns} most={100} axisText={(value) => `${value}%`} />
    </Card>
  )
  const weekdays = stats.weekdays.map((row) => {
    const day = addDays(stats.from, row.weekday - weekdayOf(stats.from))
    return columnOf(row, { tick: format.day(day, 'ddd'), name: format.day(day, 'dddd') })
  })

  return (
    <Section title={t('statistics.figures.utilisation')}>
      {stats.utilisation
        ? (
            <>
              {chartOf(
                t('statistics.usage.overTime'),
                stats.series.map((row) => columnOf(row, stretchNames(row, stats, format))),
                t('statistics.usage.summary', { ...counts(stats), billed: counted('statistics.days', stats.billed_days) }),
              )}
              {chartOf(t('statistics.usage.byWeekday'), weekdays)}
            </>
          )
        : <Card><Note icon="event-busy" text={t(stats.utilisation === null ? 'statistics.usage.noneOpen' : 'statistics.usage.noneBooked')} /></Card>}
    </Section>
  )
}

export default UtilisationPanel
