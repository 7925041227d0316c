import type { ReactElement } from 'react'
import Screen from '@/components/base/Screen'
import { useT } from '@/hooks/useT'

const ChatThreadScreen = (): ReactElement => {
  const t = useT()
  return <Screen title={t('tabs.Chats')} />
}

export default ChatThreadScreen
