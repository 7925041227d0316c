import { type Ack, type ClientEvents, endpoints, type Message, type MessageDraft, type Page } from '@rental/contract'
import type { InfiniteData, QueryClient } from '@tanstack/react-query'
import type { Socket } from 'socket.io-client'
import { REQUEST_TIMEOUT_MS } from '@/config/settings'
import { pagesKey } from '@/hooks/useRead'
import type { Translate } from '@/lang/i18n'
import { Failure } from '@/services/failure'

/** Emits one event and waits for its acknowledgement. Rejects with a `Failure`, and never queues. */
export const ask = async <Extra extends object, Name extends keyof ClientEvents = keyof ClientEvents>(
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
export const rememberMessage = async (client: QueryClient, message: Message): Promise<void> => {
  const queryKey = pagesKey('messages', endpoints.listMessages, { params: { id: message.chat_channel_id } })
  const state = client.getQueryState(queryKey)
  // An answer on its way may predate the message, and a stale thread may have a gap before it.
  const mustRefetch = state?.isInvalidated || state?.fetchStatus === 'fetching'
  void client.cancelQueries({ queryKey })
  client.setQueryData<InfiniteData<Page<Message>>>(queryKey, (data) => data && {
    ...data,
    pages: data.pages.map((page, index) => (index > 0
      ? page
      : { ...page, items: [message, ...page.items.filter(({ id }) => id !== message.id)].sort((a, b) => b.position - a.position) })),
  })
  if (mustRefetch) {
    await client.invalidateQueries({ queryKey })
  }
}

export const sendMessage = async (socket: Socket, client: QueryClient, conversationId: string, draft: MessageDraft): Promise<void> => {
  const { message } = await ask<{ message: Message }>(socket, 'message:send', { ...draft, chat_channel_id: conversationId })
  void rememberMessage(client, message)
}

/** A message in one line. */
export const previewOf = ({ text, image_url }: Message, t: Translate): string => text?.replace(/\s+/g, ' ') ?? t(image_url ? 'chat.photo' : 'location.pin')
