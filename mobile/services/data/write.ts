import type { Endpoint } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { type Answer, type CallInput, send, type UncheckedInput } from '@/services/data/api'
import type { Intent } from '@/services/data/intent'
import type { Root } from '@/services/data/read'
import { cancelOnShow, refetchAfterEvent, refetchAfterWrite } from '@/services/data/refetch'
import { toFailure } from '@/services/failure'
import { atMost } from '@/utils/wait'

/** How long a write whose answer is not stored stays busy for the refetch that shows its effect. */
const REFETCH_WAIT_MS = 1500

export interface WriteContext {
  client: QueryClient
  intent: Intent
}

/** One change on the server, not yet sent. `useWrite` sends it; a service may call one inside another. */
export type Write<Result> = (context: WriteContext) => Promise<Result>

/** What a write does to the cache. */
export interface Effects<Result> {
  /** Refetched where it is on show: after success, and after a failure, which may mean that the screen is behind. */
  stale: readonly Root[]
  /** Puts the answer into the cache, so that the screen need not wait for the refetch. */
  store?: (client: QueryClient, answer: Result) => void
}

export const write = <E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  { stale, store }: Effects<Answer<E>>,
): Write<Answer<E>> => async ({ client, intent }) => {
  const idempotencyKey = intent.keyFor([endpoint.method, endpoint.path, input])
  const sending = send<Answer<E>>(endpoint, { ...input as UncheckedInput, idempotencyKey })
  const refetching = refetchAfterWrite(client, stale, sending)

  const answer = await sending.catch((error: unknown) => {
    if (toFailure(error).code === 'not_allowed') {
      refetchAfterEvent(client, ['me'])
    }
    throw error
  })
  if (store) {
    await cancelOnShow(client, stale)
    store(client, answer)
  } else {
    await atMost(REFETCH_WAIT_MS, refetching)
  }
  return answer
}
