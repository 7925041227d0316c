import type { ReactElement } from 'react'
import ReportScreen from '@/components/statistics/ReportScreen'
import type { ScreenProps } from '@/navigation/routes'

const StatisticsTopicScreen = ({ route: { params } }: ScreenProps<'StatisticsTopic'>): ReactElement =>
  <ReportScreen topic={params.topic} carId={params.carId} initial={params} />

export default StatisticsTopicScreen
