import { LIMITS, type Message, type MessageDraft } from '@rental/contract'
import { nanoid } from 'nanoid/non-secure'
import { useEffect } from 'react'
import { useSocket } from '@/context/SocketContext'
import { useStore } from '@/hooks/useStore'
import { useWrite } from '@/hooks/useWrite'
import { sendMessage } from '@/services/chat'
import { changeDraft, confirmSent, draftsStore } from '@/services/chatDrafts'
import type { Failure } from '@/services/failure'
import { tokenStore } from '@/services/session'

/** One message on its way to the server: the text, or else a photo or a pin. */
export interface Outgoing {
  send: (content: Omit<MessageDraft, 'client_id'>) => void
  busy: boolean
  failure: Failure | null
  /** Sent and not acknowledged, now or before the thread was last left. */
  unconfirmed?: MessageDraft
  discard: () => void
}

interface Thread {
  id: string
  messages: Message[]
  onSent: () => void
}

const useOutgoing = (slot: 'message' | 'attachment', { id, messages, onSent }: Thread): Outgoing => {
  const { socket } = useSocket()
  const unconfirmed = useStore(draftsStore)[id]?.[slot]
  const keep = (draft?: MessageDraft): void => changeDraft(id, () => ({ [slot]: draft }))
  const { run, busy, failure, reset } = useWrite({
    send: (draft: MessageDraft) => sendMessage(socket, id, draft),
    onDone: (_, { client_id }) => {
      confirmSent(id, client_id)
      onSent()
    },
  })

  // One that was left waiting may turn out to have arrived.
  const arrivedId = !busy && !failure && messages.find((row) => row.client_id === unconfirmed?.client_id)?.client_id
  useEffect(() => {
    if (arrivedId) {
      confirmSent(id, arrivedId)
    }
  }, [id, arrivedId])

  const send: Outgoing['send'] = (content) => {
    // An upload can end after the user has signed out.
    if (!tokenStore.get()) {
      return
    }
    const last = draftsStore.get()[id]?.[slot]
    const isRepeat = last && JSON.stringify({ ...last, ...content }) === JSON.stringify(last)
    const draft = isRepeat ? last : { ...content, client_id: nanoid() }
    keep(draft)
    void run(draft)
  }

  const discard = (): void => {
    keep(undefined)
    reset()
  }

  return { send, busy, failure, unconfirmed, discard }
}

interface Composing {
  typed: string
  setTyped: (typed: string) => void
  /** How many characters the text is over the limit. */
  excess: number
  message: Outgoing
  attachment: Outgoing
}

/** What the user types and sends in one thread. It is kept on the phone until the server has it. */
export const useComposer = (id: string, messages: Message[], onSent: () => void): Composing => {
  const typed = useStore(draftsStore)[id]?.typed ?? ''
  const message = useOutgoing('message', { id, messages, onSent })
  const attachment = useOutgoing('attachment', { id, messages, onSent })
  // A text that has been rewritten no longer waits for Retry: Send sends the new one.
  const stillTyped = typed.trimStart().startsWith(message.unconfirmed?.text ?? '') && typed !== ''
  return {
    typed,
    setTyped: (text) => changeDraft(id, () => ({ typed: text })),
    excess: typed.trim().length - LIMITS.messageLength,
    message: { ...message, unconfirmed: stillTyped ? message.unconfirmed : undefined },
    attachment,
  }
}
