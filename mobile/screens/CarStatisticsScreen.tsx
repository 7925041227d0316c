import type { ReactElement } from 'react'
import ReportScreen from '@/components/statistics/ReportScreen'
import type { ScreenProps } from '@/navigation/routes'

const CarStatisticsScreen = ({ route: { params } }: ScreenProps<'CarStatistics'>): ReactElement =>
  <ReportScreen carId={params.carId} initial={params} />

export default CarStatisticsScreen
