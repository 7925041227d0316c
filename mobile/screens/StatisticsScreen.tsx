import type { ReactElement } from 'react'
import ReportScreen from '@/components/statistics/ReportScreen'

const StatisticsScreen = (): ReactElement => <ReportScreen />

export default StatisticsScreen
