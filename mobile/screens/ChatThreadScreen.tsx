import type { Message } from '@rental/contract'
import { type ReactElement, useRef } from 'react'
import { type FlatList, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import BookingLink from '@/components/chat/BookingLink'
import Composer from '@/components/chat/Composer'
import MessageBubble from '@/components/chat/MessageBubble'
import { layout } from '@/config/theme'
import { usePagedRead, useRead } from '@/hooks/useRead'
import { useReadMark } from '@/hooks/useReadMark'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { listMessages, readConversation } from '@/services/chat'

const ChatThreadScreen = ({ route: { params: { id } } }: ScreenProps<'ChatThread'>): ReactElement => {
  const t = useT()
  const conversation = useRead(readConversation(id))
  const messages = usePagedRead(listMessages(id))
  const list = useRef<FlatList<Message>>(null)
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const { bottom } = useSafeAreaInsets()
  useReadMark(id, messages.items)

  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0 })
  const bookingId = conversation.data?.booking_id
  return (
    <Screen
      title={conversation.data?.renter.display_name ?? t('chat.thread')}
      scroll={false}
      top={bookingId && <BookingLink id={bookingId} />}
      footer={conversation.error?.code !== 'not_found' && (
        <Composer key={id} conversationId={id} thread={messages.items} onSent={showNewest} />
      )}
    >
      {/* The footer rides up on the keyboard, so the list ends as much higher. */}
      <View style={[layout.fill, { paddingBottom: Math.max(0, keyboard - bottom) }]}>
        <PagedList
          fromBottom
          ref={list}
          list={messages}
          renderItem={(message) => <MessageBubble message={message} />}
          empty={{ icon: 'chat', title: t('chat.noMessages'), message: t('chat.startThread') }}
        />
      </View>
    </Screen>
  )
}

export default ChatThreadScreen
