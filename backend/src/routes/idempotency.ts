import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { type Endpoint, IDEMPOTENCY_HEADER, idempotencyKeyField, takesIdempotencyKey } from '@rental/contract'
import type { Request } from 'express'
import { type Answer, findAnswer, isKeyTaken, type KeyedWrite } from '../models/accounts/storedAnswers'
import { ApiError, invalid, isUnavailable } from '../utils/errors'
import { confirmCaller } from './caller'
import { commitWrite, type FramedCall, type Write } from './commitWrite'

/** A call's work: one write, or slow work that then gives the write. */
export type Work = Write | { prepare: () => Promise<Write> }

/** The order of an object's fields is no part of what it says. */
const withSortedFields = (_name: string, value: unknown): unknown =>
  (value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)))
    : value)

const hashFile = async (file: string): Promise<string> => {
  const hash = createHash('sha256')
  await pipeline(createReadStream(file), hash)
  return hash.digest('hex')
}

const describeRequest = async ({ method, path, body, file }: Request): Promise<string> => {
  const content: unknown = file ? await hashFile(file.path) : body ?? {}
  return JSON.stringify([method, path.toLowerCase(), content], withSortedFields)
}

const keyedWriteOf = async ({ request, user, tokens }: FramedCall): Promise<KeyedWrite | undefined> => {
  const key = request.get(IDEMPOTENCY_HEADER)
  if (!key || !user) {
    return undefined
  }
  if (!idempotencyKeyField.safeParse(key).success) {
    throw invalid(IDEMPOTENCY_HEADER, 'too_long')
  }
  return {
    userId: user.id,
    businessId: user.membership?.businessId ?? null,
    key: tokens.fingerprint(key),
    request: tokens.fingerprint(await describeRequest(request)),
  }
}

const earlierAnswer = async (call: FramedCall, keyed: KeyedWrite): Promise<Answer | undefined> => {
  const [earlier] = await Promise.all([findAnswer(call.db, keyed, Date.now()), confirmCaller(call.db, call)])
  if (earlier && earlier.request !== keyed.request) {
    throw invalid(IDEMPOTENCY_HEADER, 'key_reused')
  }
  return earlier
}

const writeOf = async (work: Work): Promise<Write> => ('prepare' in work ? work.prepare() : work)

/**
 * Most keys are new, so the write is simply tried. A repeat is either refused because of what the first call did,
 * or finds its key taken and is rolled back. Either way the first answer has been committed by then.
 * Slow work, such as a mail, cannot be rolled back, so the key is looked up before it.
 */
const runKeyed = async (call: FramedCall, keyed: KeyedWrite, work: Work): Promise<Answer> => {
  const known = 'prepare' in work && await earlierAnswer(call, keyed)
  try {
    return known || await commitWrite(call, await writeOf(work), keyed)
  } catch (error) {
    const earlier = !isUnavailable(error) && await earlierAnswer(call, keyed)
    if (!earlier) {
      throw isKeyTaken(error) ? new ApiError('already_handled') : error
    }
    return earlier
  }
}

/** The latest call under each key in this process. A repeat waits for it, and so does no slow work twice. */
const underWay = new Map<string, Promise<Answer>>()

/** Does a call's work. Under an `Idempotency-Key` it takes effect once, and every repeat gets the first answer. */
export const runOnce = async (endpoint: Endpoint, call: FramedCall, work: Work): Promise<Answer> => {
  if (!takesIdempotencyKey(endpoint)) {
    const [answer] = await Promise.all([(await writeOf(work))(call), confirmCaller(call.db, call)])
    return answer
  }
  const keyed = await keyedWriteOf(call)
  if (!keyed) {
    return commitWrite(call, await writeOf(work))
  }
  const name = keyed.userId + keyed.key
  const run = (): Promise<Answer> => runKeyed(call, keyed, work)
  const running = underWay.get(name)?.then(run, run) ?? run()
  underWay.set(name, running)
  return running.finally(() => underWay.get(name) === running && underWay.delete(name))
}
