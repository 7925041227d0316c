import { endpoints } from '@rental/contract'
import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import ConversationCard from '@/components/chat/ConversationCard'
import { usePagedRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'

const ChatsScreen = (): ReactElement => {
  const t = useT()
  const conversations = usePagedRead('conversations', endpoints.listConversations, {})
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
