import {
  type Ack, type ClientEvents, type Conversation, endpoints, type Message, type MessageDraft,
} from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import type { Socket } from 'socket.io-client'
import { REQUEST_TIMEOUT_MS } from '@/config/settings'
import type { Translate } from '@/lang/i18n'
import { type PagedRead, pagedRead, type Read, read, withItems } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import type { Write } from '@/services/data/write'
import { Failure } from '@/services/failure'

/** Two screenfuls: each message refetches the pages that are loaded. */
const CONVERSATIONS_PER_PAGE = 20

export const listConversations = (): PagedRead<Conversation> =>
  pagedRead('conversations', endpoints.listConversations, { query: { limit: CONVERSATIONS_PER_PAGE } })

export const readConversation = (id: string): Read<Conversation> =>
  read('conversations', endpoints.readConversation, { params: { id } })

export const readUnreadChats = (): Read<{ count: number }> => read('unread', endpoints.countUnreadChats, {})

/** The cached rows of the chat list. */
export const listedConversations = (client: QueryClient): Conversation[] =>
  client.getQueryData(listConversations().queryKey)?.pages.flatMap((page) => page.items) ?? []

export const listMessages = (conversationId: string): PagedRead<Message> =>
  pagedRead('messages', endpoints.listMessages, { params: { id: conversationId } })

/** Emits one event and waits for its acknowledgement. Rejects with a `Failure`, and never queues. */
const ask = async <Extra extends object, Name extends keyof ClientEvents = keyof ClientEvents>(
  socket: Socket,
  name: Name,
  payload: Parameters<ClientEvents[Name]>[0],
): Promise<Extra> => {
  const ack: Ack<Extra> | undefined = socket.connected
    ? await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck<string>(name, payload).catch(() => undefined)
    : undefined
  if (!ack?.ok) {
    throw new Failure(ack?.code ?? 'no_answer', ack)
  }
  return ack
}

/** Adds a message to its thread, if that thread is cached. */
const storeMessage = async (client: QueryClient, message: Message): Promise<void> => {
  const { queryKey } = listMessages(message.chat_channel_id)
  const state = client.getQueryState(queryKey)
  // An answer on its way may predate the message, and a stale thread may have a gap before it.
  const mustRefetch = state?.isInvalidated || state?.fetchStatus === 'fetching'
  void client.cancelQueries({ queryKey })
  const withMessage = (items: Message[]): Message[] =>
    [message, ...items.filter(({ id }) => id !== message.id)].sort((a, b) => b.position - a.position)
  client.setQueryData(queryKey, (thread) =>
    thread && withItems(thread, (items, page) => (page === thread.pages[0] ? withMessage(items) : items)))
  if (mustRefetch) {
    await client.invalidateQueries({ queryKey })
  }
}

export const onConversationChanged = (client: QueryClient): void =>
  refetchAfterEvent(client, ['unread', 'conversations'])

export const onMessage = (client: QueryClient, message: Message): void => {
  void storeMessage(client, message)
  onConversationChanged(client)
}

/** The draft's `client_id` is its idempotency key: the server stores a repeat once. */
export const sendMessage = (socket: Socket, conversationId: string, draft: MessageDraft): Write<void> =>
  async ({ client }) => {
    const payload = { ...draft, chat_channel_id: conversationId }
    const { message } = await ask<{ message: Message }>(socket, 'message:send', payload)
    void storeMessage(client, message)
  }

export const joinChannel = (socket: Socket, conversationId: string): Promise<object> =>
  ask(socket, 'channel:join', { chat_channel_id: conversationId })

export const markRead = (socket: Socket, conversationId: string, upToId: string): Promise<object> =>
  ask(socket, 'conversation:read', { chat_channel_id: conversationId, message_id: upToId })

/** A message in one line. */
export const previewOf = ({ text, image_url }: Message, t: Translate): string =>
  text?.replace(/\s+/g, ' ') ?? t(image_url ? 'chat.photo' : 'location.pin')
