import type { Db } from '../database/tables'
import { findConversation, pageOfConversations } from '../models/conversations'
import { findThread, pageOfMessages, type Thread } from '../models/messages'
import { findScopeOf } from '../models/offers'
import type { Controller } from '../routes/route'
import { found } from '../utils/errors'
import { postMessage } from './postMessage'

const renterThread = async (db: Db, conversationId: string): Promise<Thread> =>
  ({ ...found(await findScopeOf(db, 'conversations', conversationId)), conversationId })

export const listConversations: Controller<'listConversations'> = ({ scope, query }) => pageOfConversations(scope, query())

export const readConversation: Controller<'readConversation'> = async ({ scope, params }) => found(await findConversation(scope, params.id))

export const listMessages: Controller<'listMessages'> = async ({ scope, params, query }) => pageOfMessages(found(await findThread(scope, params.id)), query())

export const listMessagesAsRenter: Controller<'listMessagesAsRenter'> = async ({ db, params, query }) => pageOfMessages(await renterThread(db, params.id), query())

export const sendMessageAsRenter: Controller<'sendMessageAsRenter'> = async ({ db, broadcast, params, body }) =>
  postMessage(broadcast, await renterThread(db, params.id), { sender: 'renter', user_id: null }, body())
