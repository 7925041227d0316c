import { ratioOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import CardTitle from '@/components/statistics/CardTitle'
import RankRow from '@/components/statistics/RankRow'
import { useReport } from '@/hooks/useReport'

const SOURCES = ['marketplace', 'direct'] as const

/** What the marketplace brings and what its fee costs, beside what the business books itself. */
const SourcesCard = (): ReactElement => {
  const { t, format, counted, stats, openList } = useReport()
  const feeNotes = {
    marketplace: t('statistics.sources.afterFee', { fee: format.money(stats.fees) }),
    direct: t('statistics.sources.noFee'),
  }
  return (
    <Card rows>
      <CardTitle inset title={t('statistics.sources.title')} />
      {SOURCES.map((source) => {
        const { earnings, rentals } = stats.by_source[source]
        const title = t(`statistics.sources.${source}`)
        const share = ratioOf(earnings, stats.earnings)
        return (
          <RankRow
            key={source}
            title={title}
            value={format.money(earnings)}
            share={share ?? 0}
            detail={[format.percent(share), counted('statistics.rentals', rentals), feeNotes[source]].join(' · ')}
            onPress={rentals > 0 ? () => openList('earned', title, { filter: { source } }) : undefined}
          />
        )
      })}
    </Card>
  )
}

export default SourcesCard
