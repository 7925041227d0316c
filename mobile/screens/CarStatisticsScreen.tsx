import type { ReactElement } from 'react'
import ReportScreen from '@/components/statistics/ReportScreen'
import type { ScreenProps } from '@/navigation/routes'

/** A link may leave the period out. */
const CarStatisticsScreen = ({ route: { params: { carId, from, to } } }: ScreenProps<'CarStatistics'>): ReactElement =>
  <ReportScreen carId={carId} initial={from && to ? { from, to } : undefined} />

export default CarStatisticsScreen
