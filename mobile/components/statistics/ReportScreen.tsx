import type { ReactElement } from 'react'
import AheadPanel from '@/components/statistics/AheadPanel'
import ComparisonPicker from '@/components/statistics/ComparisonPicker'
import MissedPanel from '@/components/statistics/MissedPanel'
import MoneyPanel from '@/components/statistics/MoneyPanel'
import Overview from '@/components/statistics/Overview'
import PeriodPicker from '@/components/statistics/PeriodPicker'
import PlatesPanel from '@/components/statistics/PlatesPanel'
import ReportFrame from '@/components/statistics/ReportFrame'
import UsagePanel from '@/components/statistics/UsagePanel'
import { useToday } from '@/hooks/useNow'
import { useStatsPeriod } from '@/hooks/useStatsPeriod'
import { useT } from '@/hooks/useT'
import type { StatisticsTopic } from '@/navigation/routes'
import type { PeriodParams } from '@/utils/periods'

const PANELS: Record<StatisticsTopic, () => ReactElement> = {
  money: MoneyPanel,
  plates: PlatesPanel,
  usage: UsagePanel,
  missed: MissedPanel,
}

interface ReportScreenProps {
  carId?: string
  /** Without one, or with one that a link made up, the six figures. */
  topic?: StatisticsTopic
  initial?: PeriodParams
}

/** Figures for a period that the owner picks. A period that has not begun has no results yet, only bookings. */
const ReportScreen = ({ carId, topic: asked, initial }: ReportScreenProps): ReactElement => {
  const t = useT()
  const today = useToday()
  const period = useStatsPeriod(initial)
  const topic = asked && Object.keys(PANELS).includes(asked) ? asked : undefined
  const isAhead = !topic && period.days.from > today
  const FirstPanel = isAhead ? AheadPanel : Overview
  const Panel = topic ? PANELS[topic] : FirstPanel
  return (
    <ReportFrame
      title={t(topic ? `statistics.topics.${topic}.title` : 'tabs.Statistics')}
      carId={carId}
      days={period.days}
      comparison={period.comparison}
      top={<PeriodPicker period={period} />}
      lead={<ComparisonPicker period={period} compares={!isAhead && (!topic || topic === 'plates')} />}
    >
      <Panel />
    </ReportFrame>
  )
}

export default ReportScreen
