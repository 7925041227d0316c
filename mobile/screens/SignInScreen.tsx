import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const SignInScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('auth.title')} />
}

export default SignInScreen
