import { type ErrorBody, type ErrorCode, errorSchema, isProblem } from '@rental/contract'
import { type AxiosError, isAxiosError } from 'axios'
import { retryAfter } from 'axios-retry'

/** `no_answer`: the call may or may not have taken effect. `unexpected`: a fault on the phone. */
export type FailureCode = ErrorCode | 'no_answer' | 'unexpected'

export class Failure extends Error {
  readonly code: FailureCode
  /** The code of each field's problem, or the server's sentence for one that this version does not know. */
  readonly fields: Record<string, string>
  readonly details: NonNullable<ErrorBody['details']>
  /** How long the server asked the app to wait, from `Retry-After`; 0 if it did not say. */
  readonly waitMs: number

  constructor(code: FailureCode, { fields = {}, field_codes = {}, details = {} }: Partial<ErrorBody> = {}, waitMs = 0) {
    super(code)
    this.waitMs = waitMs
    this.code = code
    const known = Object.entries(field_codes).filter(([, problem]) => isProblem(problem))
    this.fields = { ...fields, ...Object.fromEntries(known) }
    this.details = details
  }

  /** Whether sending the same thing again could work. */
  get canRetry(): boolean {
    return ['no_answer', 'unexpected', 'unavailable', 'rate_limited', 'internal'].includes(this.code)
  }
}

/** An answer without the API's body comes from a proxy in front of the server. */
const PROXY_CODES: Record<number, FailureCode> = { 413: 'too_large', 429: 'rate_limited', 503: 'unavailable' }

const failureOf = (error: AxiosError): Failure => {
  const body = errorSchema.safeParse(error.response?.data).data
  const code = body?.code ?? PROXY_CODES[error.response?.status ?? 0] ?? 'no_answer'
  return new Failure(code, body, retryAfter(error))
}

export const toFailure = (error: unknown): Failure => {
  if (error instanceof Failure) {
    return error
  }
  return isAxiosError(error) ? failureOf(error) : new Failure('unexpected')
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure
  }
}
