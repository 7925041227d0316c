import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import CardTitle from '@/components/statistics/CardTitle'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import Note from '@/components/statistics/Note'
import { useReport } from '@/hooks/useReport'

const ResponsesCard = (): ReactElement => {
  const { t, format, counted, stats } = useReport()
  const title = t('statistics.responses.title')
  const columns = stats.response_bands.map(({ from_minutes: from, to_minutes: to, count }): Column => ({
    value: count,
    tick: `${from}–${to}`,
    name: t('statistics.responses.band', { from, to }),
    text: counted('statistics.requests', count),
  }))
  return (
    <Card>
      <CardTitle title={title} about={t('statistics.responses.about')} />
      {stats.answered_requests > 0 ? <ColumnChart title={title} columns={columns} axisText={format.number} /> : <Note icon="timer" text={t('statistics.responses.none')} />}
    </Card>
  )
}

export default ResponsesCard
