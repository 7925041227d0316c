import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const BusinessProfileScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('business.profileTitle')} />
}

export default BusinessProfileScreen
