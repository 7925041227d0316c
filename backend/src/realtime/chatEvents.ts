import { businessMessageBody, channelPayload, type ClientEvents, readPayload } from '@rental/contract'
import type { Socket } from 'socket.io'
import { postMessage } from '../controllers/chat/postMessage'
import type { MemberCaller } from '../middlewares/access'
import { findPosition, findThread, markReadUpTo, type Thread } from '../models/chat/messages'
import { checked, found, idOf } from '../utils/errors'
import { type Broadcast, rooms } from './broadcast'

export interface EventCall extends MemberCaller {
  broadcast: Broadcast
  socket: Socket
  payload: unknown
}

const threadOf = async ({ scope, payload }: EventCall): Promise<Thread> =>
  found(await findThread(scope, idOf(checked(channelPayload, payload).chat_channel_id)))

/** Each gives what its acknowledgement carries beside `ok`. */
export const chatEvents: Record<keyof ClientEvents, (call: EventCall) => Promise<object | void>> = {
  'channel:join': async (call) => {
    await call.socket.join(rooms.channel((await threadOf(call)).conversationId))
  },

  'message:send': async (call) => ({
    message: await postMessage(
      call.broadcast,
      await threadOf(call),
      { sender: 'business', user_id: call.user.id },
      checked(businessMessageBody, call.payload),
    ),
  }),

  'conversation:read': async (call) => {
    const thread = await threadOf(call)
    const { message_id } = checked(readPayload, call.payload)
    if (await markReadUpTo(thread, message_id ? found(await findPosition(thread, message_id)) : undefined)) {
      call.broadcast.conversationRead(thread.businessId, thread.conversationId)
    }
  },
}
