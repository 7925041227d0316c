import { type ErrorBody, type ErrorCode, ERRORS, fieldErrors, idField, type Problem, PROBLEMS } from '@rental/contract'
import type { z } from 'zod'
import { describeFault, logger, traceFault } from './logger'

interface Refusal extends Pick<ErrorBody, 'fields' | 'details'> {
  message?: string
  retryAfterSeconds?: number
  cause?: unknown
}

/** An answer other than success. Thrown inside a transaction, it also rolls everything back. */
export class ApiError extends Error {
  readonly status: number
  readonly body: ErrorBody
  readonly retryAfterSeconds: number | undefined

  constructor(code: ErrorCode, { message = ERRORS[code].message, fields, details, retryAfterSeconds, cause }: Refusal = {}) {
    super(message, { cause })
    this.status = ERRORS[code].status
    this.body = { code, message, fields, details }
    this.retryAfterSeconds = retryAfterSeconds
  }
}

/** Something that the operator must mend. A command prints its message alone, with no stack. */
export class StartupError extends Error {}

export const invalid = (field: string, problem: Problem): ApiError =>
  new ApiError('invalid', { message: PROBLEMS[problem], fields: { [field]: PROBLEMS[problem] } })

export const found = <Thing>(thing: Thing | null | undefined): Thing => {
  if (thing == null) {
    throw new ApiError('not_found')
  }
  return thing
}

/** A malformed id names nothing, so it is a 404. */
export const idOf = (text: unknown): string => found(idField.safeParse(text).data)

/** The id that a body or a query gives in this field, if any. Read it before the other fields, so that 404 comes before 422. */
export const namedId = (input: Record<string, unknown> | undefined, field: string): string | undefined =>
  (typeof input?.[field] === 'string' && input[field] !== '' ? idOf(input[field]) : undefined)

export const checked = <Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> => {
  const result = schema.safeParse(input)
  if (!result.success) {
    throw new ApiError('invalid', { fields: fieldErrors(result.error) })
  }
  return result.data
}

/** What a caller is told of any failure. Faults of the server are logged here, and never described to the caller. */
export const toApiError = (error: unknown): ApiError => {
  const answer = error instanceof ApiError ? error : new ApiError('internal', { cause: error })
  if (answer.status >= 500) {
    logger.error(answer.status === 500 ? traceFault(answer.cause) : describeFault(answer))
  }
  return answer
}
