import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import ExpiredCard from '@/components/statistics/ExpiredCard'
import PreventExpiry from '@/components/statistics/PreventExpiry'
import ReasonsCard from '@/components/statistics/ReasonsCard'
import SoldOutCard from '@/components/statistics/SoldOutCard'
import { colors } from '@/config/theme'
import { useReport } from '@/hooks/useReport'

const MissedPanel = (): ReactElement => {
  const { t, stats } = useReport()
  const { expired, rejected } = stats.bookings_by_state
  if (expired + rejected + stats.sold_out.length === 0) {
    return (
      <Card rows>
        <Row
          left={<Icon name="check-circle" color={colors.success} />}
          title={t('statistics.missed.nothing')}
          subtitle={t('statistics.missed.nothingWhy')}
        />
      </Card>
    )
  }
  return (
    <>
      {expired > 0 && <ExpiredCard />}
      {expired > 0 && <PreventExpiry />}
      <SoldOutCard which="ahead" rows={stats.sold_out_ahead} />
      {rejected > 0 && <ReasonsCard />}
      <SoldOutCard which="inPeriod" rows={stats.sold_out} />
    </>
  )
}

export default MissedPanel
