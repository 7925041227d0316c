import { monthOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import AheadPanel from '@/components/statistics/AheadPanel'
import MonthStepper from '@/components/statistics/MonthStepper'
import ReportFrame from '@/components/statistics/ReportFrame'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'

/** This month and those to come, each as a whole. */
const StatisticsAheadScreen = ({ route: { params } }: ScreenProps<'StatisticsAhead'>): ReactElement => {
  const t = useT()
  const today = useToday()
  const [day, setDay] = useState(today)
  return (
    <ReportFrame
      title={t('statistics.ahead.title')}
      carId={params?.carId}
      days={monthOf(day)}
      comparison="months"
      top={<MonthStepper day={day} earliest={today} onChange={setDay} />}
    >
      <AheadPanel />
    </ReportFrame>
  )
}

export default StatisticsAheadScreen
