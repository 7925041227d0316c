import type { ReactElement } from 'react'
import Text from '@/components/base/Text'
import ColumnChart, { type Column } from '@/components/statistics/ColumnChart'
import FigureCard from '@/components/statistics/FigureCard'
import Note from '@/components/statistics/Note'
import { useReport } from '@/hooks/useReport'

const ResponsesCard = (): ReactElement => {
  const { t, format, counted, stats, openList } = useReport()
  if (stats.answered_requests === 0) {
    return <FigureCard name="response"><Note icon="timer" text={t('statistics.responses.none')} /></FigureCard>
  }
  const columns = stats.response_bands.map(({ from_minutes: from, to_minutes: to, count }): Column => {
    const filter = { waited_from: from, waited_under: to }
    const open = (): void => openList('answered', t('statistics.responses.answeredIn', { from, to }), { filter })
    return {
      value: count,
      tick: `${from}–${to}`,
      name: t('statistics.responses.band', { from, to }),
      text: counted('statistics.requests', count),
      onOpen: count > 0 ? open : undefined,
    }
  })
  return (
    <FigureCard name="response">
      <Text variant="caption" color="muted">{t('statistics.responses.about')}</Text>
      <ColumnChart title={t('statistics.responses.title')} columns={columns} axisText={format.number} />
    </FigureCard>
  )
}

export default ResponsesCard
