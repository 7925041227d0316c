import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import CardTitle from '@/components/statistics/CardTitle'
import IdleCard from '@/components/statistics/IdleCard'
import UsageChart from '@/components/statistics/UsageChart'
import { useReport } from '@/hooks/useReport'

const UsagePanel = (): ReactElement => {
  const { t, format, counted, stats } = useReport()
  const title = t('statistics.usage.byWeekday')
  const about = t('statistics.usage.summary', {
    booked: format.number(stats.booked_unit_days),
    open: format.number(stats.open_unit_days),
    billed: counted('statistics.days', stats.billed_days),
  })
  return (
    <>
      <Card>
        <CardTitle title={title} about={about} />
        <UsageChart title={title} by="weekday" />
      </Card>
      <IdleCard />
    </>
  )
}

export default UsagePanel
