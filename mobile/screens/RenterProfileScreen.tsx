import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const RenterProfileScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('renter.title')} />
}

export default RenterProfileScreen
