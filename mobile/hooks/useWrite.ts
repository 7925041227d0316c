import { QueryClientContext } from '@tanstack/react-query'
import { useContext, useRef, useState } from 'react'
import { useMessages } from '@/hooks/useMessages'
import { type Failure, toFailure } from '@/services/failure'
import { toast } from '@/services/feedback'
import { type QueryRoot, refresh } from '@/services/queryKeys'

export interface WriteOptions<Input, Result> {
  send: (input: Input) => Promise<Result>
  /** Refetched after success, and after any failure that may mean the screen is out of date. Usually from `STALE_AFTER`. */
  stale?: readonly QueryRoot[]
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

export interface Write<Input> extends WriteStatus {
  run: (input: Input) => Promise<void>
}

/** How long a write stays busy for the refetch that shows its effect. */
const REFETCH_WAIT_MS = 1500

const waitBriefly = (work: Promise<unknown>): Promise<void> => new Promise((resolve) => {
  const timer = setTimeout(resolve, REFETCH_WAIT_MS)
  void work.finally(() => {
    clearTimeout(timer)
    resolve()
  })
})

/** One change on the server. It is sent once: never queued, never repeated by itself, and a double tap counts as one. */
export const useWrite = <Input = void, Result = unknown>(options: WriteOptions<Input, Result>): Write<Input> => {
  const client = useContext(QueryClientContext)
  const { failureText } = useMessages()
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)
  const last = useRef<{ input: Input, running: boolean }>(null)

  const refetch = async (roots: readonly QueryRoot[] = []): Promise<void> => client && refresh(client, roots)

  const fail = (error: Failure, input: Input): void => {
    void refetch([...options.stale ?? [], ...error.code === 'not_allowed' ? ['me' as const] : []])
    if (options.onFail?.(error, input) === true) {
      return
    }
    if (options.toastFailures || error.code === 'not_allowed' || error.code === 'already_handled') {
      toast.error(failureText(error))
    } else {
      setFailure(error)
    }
  }

  const run = async (input: Input): Promise<void> => {
    if (last.current?.running) {
      return
    }
    const attempt = { input, running: true }
    last.current = attempt
    setBusy(true)
    setFailure(null)
    try {
      const result = await options.send(input)
      await waitBriefly(refetch(options.stale))
      if (options.success) {
        toast.success(options.success)
      }
      options.onDone?.(result, input)
    } catch (error) {
      fail(toFailure(error), input)
    } finally {
      attempt.running = false
      setBusy(false)
    }
  }

  return { run, busy, failure, retry: () => last.current && run(last.current.input), reset: () => setFailure(null) }
}
