import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useMessages } from '@/hooks/useMessages'
import { createIntent } from '@/services/data/intent'
import type { Write } from '@/services/data/write'
import { type Failure, toFailure } from '@/services/failure'
import { toast } from '@/services/feedback'

export interface WriteOptions<Input, Result> {
  /** Gives a service's write; or a promise, for work that changes nothing in the cache, such as signing in. */
  send: (input: Input) => Write<Result> | Promise<Result>
  /** The toast after success. */
  success?: string
  onDone?: (result: Result, input: Input) => void
  /** Return true when the failure has been shown, so that it is not shown again. */
  onFail?: (failure: Failure, input: Input) => boolean | void
  /** For a switch or a menu item, which has no place for a `SaveError`. */
  toastFailures?: boolean
}

export interface WriteStatus {
  busy: boolean
  /** What `SaveError` shows. "Not allowed" and "Already handled" are toasts instead. */
  failure: Failure | null
  retry: () => void
  reset: () => void
}

export interface WriteControl<Input> extends WriteStatus {
  run: (input: Input) => Promise<void>
}

/** The options are those of the render in which the user pressed: the write itself changes what later ones see. */
type Attempt<Input, Result> = WriteOptions<Input, Result> & { input: Input }

/**
 * One change on the server. It is never queued or repeated by itself, and a double tap counts as one.
 * After a lost answer, the same request goes out with the same `Idempotency-Key`, so it takes effect once.
 */
export const useWrite = <Input = void, Result = unknown>(options: WriteOptions<Input, Result>): WriteControl<Input> => {
  const client = useQueryClient()
  const { failureText } = useMessages()
  const [intent] = useState(createIntent)
  const running = useRef(false)

  const mutation = useMutation({
    mutationFn: async ({ send, input }: Attempt<Input, Result>) => {
      try {
        const sent = send(input)
        return await (typeof sent === 'function' ? sent({ client, intent }) : sent)
      } catch (error) {
        throw toFailure(error)
      }
    },
    onSuccess: (result, { success, onDone, input }) => {
      intent.end()
      if (success) {
        toast.success(success)
      }
      onDone?.(result, input)
    },
    onError: (failure, { onFail, toastFailures, input }) => {
      if (!failure.canRetry) {
        intent.end()
      }
      if (onFail?.(failure, input) === true) {
        mutation.reset()
      } else if (toastFailures || failure.code === 'not_allowed' || failure.code === 'already_handled') {
        toast.error(failureText(failure))
        mutation.reset()
      }
    },
  })

  const run = async (input: Input): Promise<void> => {
    if (!running.current) {
      running.current = true
      await mutation.mutateAsync({ ...options, input }).catch(() => undefined)
      running.current = false
    }
  }

  const retry = (): void => void (mutation.variables && run(mutation.variables.input))
  return { run, retry, busy: mutation.isPending, failure: mutation.error, reset: mutation.reset }
}
