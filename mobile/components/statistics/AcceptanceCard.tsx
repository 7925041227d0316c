import { ratioOf } from '@rental/rules'
import type { ReactElement } from 'react'
import ColumnChart, { type Column, PERCENT_AXIS } from '@/components/statistics/ColumnChart'
import FigureCard from '@/components/statistics/FigureCard'
import Note from '@/components/statistics/Note'
import TopicRow from '@/components/statistics/TopicRow'
import { useReport } from '@/hooks/useReport'
import { stretchNames } from '@/utils/charts'

const AcceptanceCard = (): ReactElement => {
  const { t, format, stats, openList } = useReport()
  const title = t('statistics.figures.acceptance')
  const columns = stats.series.map((row): Column => {
    const { accepted_requests: accepted, decided_requests: decided } = row
    const rate = ratioOf(accepted, decided)
    const counts = { accepted: format.number(accepted), decided: format.number(decided) }
    return {
      ...stretchNames(row, stats, format),
      value: (rate ?? 0) * 100,
      // A full grey bar stands for the requests, so that 0% does not look like a day without any.
      behind: rate === null ? 0 : 100,
      text: format.percent(rate),
      detail: [t(rate === null ? 'statistics.acceptance.noneThen' : 'statistics.acceptance.counts', counts), ''],
      onOpen: decided > 0 ? () => openList('decided', title, { range: row }) : undefined,
    }
  })
  const missed = stats.missed_earnings > 0 ? format.money(stats.missed_earnings) : undefined
  return (
    <FigureCard name="acceptance" footer={<TopicRow topic="missed" value={missed} />}>
      {stats.decided_requests > 0
        ? <ColumnChart title={title} columns={columns} {...PERCENT_AXIS} />
        : <Note icon="inbox" text={t('statistics.acceptance.none')} />}
    </FigureCard>
  )
}

export default AcceptanceCard
