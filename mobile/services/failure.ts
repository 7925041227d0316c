import { type ErrorBody, type ErrorCode, errorSchema } from '@rental/contract'
import { isAxiosError } from 'axios'

/** `no_answer`: the call may or may not have taken effect. `unexpected`: a fault on the phone. */
export type FailureCode = ErrorCode | 'no_answer' | 'unexpected'

export class Failure extends Error {
  readonly code: FailureCode
  readonly fields: Record<string, string>
  readonly details: NonNullable<ErrorBody['details']>

  constructor(code: FailureCode, { fields = {}, details = {} }: Partial<ErrorBody> = {}) {
    super(code)
    this.code = code
    this.fields = fields
    this.details = details
  }

  /** Whether sending the same thing again could work. */
  get canRetry(): boolean {
    return ['no_answer', 'unexpected', 'unavailable', 'internal'].includes(this.code)
  }
}

export const toFailure = (error: unknown): Failure => {
  if (error instanceof Failure) {
    return error
  }
  if (!isAxiosError(error)) {
    return new Failure('unexpected')
  }
  const body = errorSchema.safeParse(error.response?.data).data
  if (body) {
    return new Failure(body.code, body)
  }
  // Any other answer comes from a proxy in front of the server.
  return new Failure(error.response?.status === 413 ? 'too_large' : 'no_answer')
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure
  }
}
