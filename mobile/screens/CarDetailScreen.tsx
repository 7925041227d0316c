import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const CarDetailScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('tabs.Fleet')} />
}

export default CarDetailScreen
