import type { Db } from '../../database/tables'
import { findBusiness } from '../../models/accounts/businesses'
import { countUnreadConversations, findConversation, pageOfConversations } from '../../models/chat/conversations'
import { findThread, pageOfMessages, type Thread } from '../../models/chat/messages'
import { findScopeOf } from '../../models/marketplace/offers'
import { ApiError, found } from '../../utils/errors'
import type { Controller } from '../controller'
import { postMessage } from './postMessage'

const renterThread = async (db: Db, conversationId: string): Promise<Thread> =>
  ({ ...found(await findScopeOf(db, 'conversations', conversationId)), conversationId })

export const listConversations: Controller<'listConversations'> = ({ scope, query }) =>
  pageOfConversations(scope, query())

export const countUnreadChats: Controller<'countUnreadChats'> = async ({ scope }) =>
  ({ count: await countUnreadConversations(scope) })

export const readConversation: Controller<'readConversation'> = async ({ scope, params }) =>
  found(await findConversation(scope, params.id))

export const listMessages: Controller<'listMessages'> = async ({ scope, params, query }) =>
  pageOfMessages(found(await findThread(scope, params.id)), query())

export const listMessagesAsRenter: Controller<'listMessagesAsRenter'> = async ({ db, params, query }) =>
  pageOfMessages(await renterThread(db, params.id), query())

/** A business whose owner has asked for deletion takes no more messages: nobody would read or erase them. */
export const sendMessageAsRenter: Controller<'sendMessageAsRenter'> = async ({ db, broadcast, params, body }) => {
  const thread = await renterThread(db, params.id)
  if (found(await findBusiness(thread)).closed_at) {
    throw new ApiError('not_found')
  }
  return postMessage(broadcast, thread, { sender: 'renter', user_id: null }, body())
}
