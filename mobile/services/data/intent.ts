import { nanoid } from 'nanoid/non-secure'

/** What the user means to do with one form or button, from the first try until the server's answer is known. */
export interface Intent {
  /** The `Idempotency-Key` for a request: the last one while the request is the same, or else a new one. */
  keyFor: (request: unknown) => string
  /** The answer is known, so the next try is a new intent. */
  end: () => void
}

export const createIntent = (): Intent => {
  let last: { request: string, key: string } | undefined
  return {
    keyFor: (request) => {
      const text = JSON.stringify(request)
      last = last?.request === text ? last : { request: text, key: nanoid(32) }
      return last.key
    },
    end: () => {
      last = undefined
    },
  }
}
