import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const CarStatisticsScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('tabs.Statistics')} />
}

export default CarStatisticsScreen
