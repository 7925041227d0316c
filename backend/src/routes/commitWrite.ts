import type { Request } from 'express'
import { type Answer, type KeyedWrite, storeAnswer } from '../models/accounts/storedAnswers'
import { inTransaction } from '../models/scope'
import { holdBroadcast } from '../realtime/broadcast'
import type { Services } from '../services'
import { type AnyCaller, confirmingCaller } from './caller'

/** A call, as far as this frame knows it. */
export type FramedCall = Services & AnyCaller & { request: Request }

export type Write = (call: FramedCall) => Promise<Answer>

/** Commits a user's write, together with its answer if it has a key, and only then tells the sockets. */
export const commitWrite = async (call: FramedCall, write: Write, keyed?: KeyedWrite): Promise<Answer> => {
  const { broadcast, release } = holdBroadcast(call.broadcast)
  const committed = await inTransaction(call.db, async (db) => {
    const framed = { ...call, db, broadcast, scope: call.scope && { ...call.scope, db } }
    const answer = await confirmingCaller(db, call, () => write(framed))
    if (keyed) {
      await storeAnswer(db, keyed, answer, Date.now())
    }
    return answer
  })
  release()
  return committed
}
