import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import ConversationCard from '@/components/chat/ConversationCard'
import { usePagedRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { listConversations } from '@/services/chat'

const ChatsScreen = (): ReactElement => {
  const t = useT()
  const conversations = usePagedRead(listConversations())
  return (
    <Screen title={t('tabs.Chats')} scroll={false}>
      <PagedList
        list={conversations}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={{ icon: 'chat', title: t('chat.emptyTitle'), message: t('chat.emptyMessage') }}
      />
    </Screen>
  )
}

export default ChatsScreen
