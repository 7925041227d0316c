import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const AllotmentScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('allotment.title')} />
}

export default AllotmentScreen
