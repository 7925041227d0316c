import type { Message, MessageDraft } from '@rental/contract'
import { type Author, storeMessage, type Thread } from '../../models/chat/messages'
import { ownsUploads } from '../../models/stock/uploads'
import type { Broadcast } from '../../realtime/broadcast'
import { invalid } from '../../utils/errors'

/** The way of every message, from either side: stored first, then announced once. */
export const postMessage = async (
  broadcast: Broadcast,
  thread: Thread,
  author: Author,
  draft: MessageDraft,
): Promise<Message> => {
  if (draft.image_url?.startsWith('/') && !await ownsUploads(thread, [draft.image_url])) {
    throw invalid('image_url', 'unknown_image')
  }
  const { message, isNew } = await storeMessage(thread, author, draft)
  if (isNew) {
    broadcast.messageStored(thread.businessId, message)
  }
  return message
}
