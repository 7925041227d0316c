import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const SettingsScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('common.settings')} />
}

export default SettingsScreen
