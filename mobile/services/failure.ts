import { type ErrorBody, type ErrorCode, errorSchema, isProblem } from '@rental/contract'
import { isAxiosError } from 'axios'

/** `no_answer`: the call may or may not have taken effect. `unexpected`: a fault on the phone. */
export type FailureCode = ErrorCode | 'no_answer' | 'unexpected'

export class Failure extends Error {
  readonly code: FailureCode
  /** The code of each field's problem, or the server's sentence for one that this version does not know. */
  readonly fields: Record<string, string>
  readonly details: NonNullable<ErrorBody['details']>

  constructor(code: FailureCode, { fields = {}, field_codes = {}, details = {} }: Partial<ErrorBody> = {}) {
    super(code)
    this.code = code
    const known = Object.entries(field_codes).filter(([, problem]) => isProblem(problem))
    this.fields = { ...fields, ...Object.fromEntries(known) }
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
