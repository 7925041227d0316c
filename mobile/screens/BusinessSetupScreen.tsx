import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const BusinessSetupScreen = (_: { email: string }): ReactElement => {
  const t = useT()
  return <Screen title={t('business.setupTitle')} />
}

export default BusinessSetupScreen
