import AsyncStorage from '@react-native-async-storage/async-storage'
import type { MessageDraft } from '@rental/contract'
import { createStore } from '@/utils/store'

const STORAGE_KEY = 'drafts'

/** What a thread holds that the server may not have. */
export interface ChatDraft {
  /** The text in the field. */
  typed?: string
  /** The text that was sent and not acknowledged. It keeps its `client_id`, so that it cannot be stored twice. */
  message?: MessageDraft
  /** The same for a photo or a map pin. */
  attachment?: MessageDraft
}

/** By conversation. */
export const draftsStore = createStore<Record<string, ChatDraft>>({})

export const loadDrafts = async (): Promise<void> => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).then((text) => JSON.parse(text ?? '{}')).catch(() => ({}))
  draftsStore.set(stored)
}

/** A phone whose storage is full still keeps the drafts while the app runs. */
const saveDrafts = (drafts: Record<string, ChatDraft>): Promise<void> => {
  draftsStore.set(drafts)
  const saving = Object.keys(drafts).length > 0
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(drafts))
    : AsyncStorage.removeItem(STORAGE_KEY)
  return saving.catch(() => undefined)
}

export const changeDraft = (conversationId: string, change: (draft: ChatDraft) => ChatDraft): void => {
  const { [conversationId]: before = {}, ...others } = draftsStore.get()
  const draft = { ...before, ...change(before) }
  const holdsSomething = Boolean(draft.typed || draft.attachment)
  void saveDrafts(holdsSomething ? { ...others, [conversationId]: draft } : others)
}

const without = (sent: string, typed: string): string =>
  (typed.trimStart().startsWith(sent) ? typed.trimStart().slice(sent.length).trimStart() : typed)

/** The server has this message. What was typed while it was on its way stays. */
export const confirmSent = (conversationId: string, clientId: string): void =>
  changeDraft(conversationId, ({ typed = '', message, attachment }) => ({
    ...message?.client_id === clientId && { message: undefined, typed: without(message.text ?? '', typed) },
    ...attachment?.client_id === clientId && { attachment: undefined },
  }))

export const forgetDrafts = (): Promise<void> => saveDrafts({})
